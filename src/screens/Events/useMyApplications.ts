import type {OwnApplication, RawAnswers} from '@halqa/contract';
import type {ShownApplicationStatus} from '../../components/events/applicationBadge';
import {useAppLanguage, useAppSelector} from '../../context/services';
import {useDrafts} from '../../hooks/useDraft';
import {useList} from '../../hooks/useList';
import {draftPrefixes} from '../../store/drafts';
import {selectIsOffline, selectQueue} from '../../store/selectors';

export type ApplicationEntry = {
  id: string;
  eventId: string;
  status: ShownApplicationStatus;
  answers: RawAnswers;
  /** The server's copy, if it has one. */
  application?: OwnApplication;
  refusalCode?: string;
};

/** The member's returned, queued and stored applications as one list. */
export function useMyApplications() {
  const source = useList('listMyApplications', {
    query: {locale: useAppLanguage()},
  });
  const queue = useAppSelector(selectQueue);
  const isOffline = useAppSelector(selectIsOffline);
  const drafts = useDrafts<RawAnswers>(draftPrefixes.application);

  const entries: ApplicationEntry[] = [
    ...drafts.flatMap(({key, id, values, refusal}) =>
      refusal
        ? {
            id: key,
            eventId: id,
            status: 'returned' as const,
            answers: values,
            refusalCode: refusal.code,
          }
        : [],
    ),
    ...queue.flatMap(
      ({subjectId, request, lastErrorCode}): ApplicationEntry | [] =>
        request.name === 'createApplication' &&
        !source.items.some(({id}) => id === request.input.body.id)
          ? {
              ...request.input.body,
              eventId: subjectId,
              status: isOffline || lastErrorCode ? 'queued' : 'sending',
            }
          : [],
    ),
    ...source.items.map(application => ({...application, application})),
  ];

  return {
    source,
    entries,
    /** The status that replaces the Apply button, if any. */
    getActiveStatus: (eventId: string) =>
      entries.find(
        entry =>
          entry.eventId === eventId &&
          entry.status !== 'withdrawn' &&
          entry.status !== 'returned',
      )?.status,
  };
}
