import type {OwnStory, StoryInput} from '@halqa/contract';
import {useAppSelector} from '../../context/services';
import {useDrafts} from '../../hooks/useDraft';
import {useList} from '../../hooks/useList';
import {removeRepeats} from '../../services/cache/lists';
import {draftPrefixes} from '../../store/drafts';
import {selectQueue} from '../../store/selectors';

export const NEW_DRAFT_ID = 'new';

export type StoryEntry = {
  id: string;
  status: OwnStory['status'] | 'queued' | 'draft';
  input: StoryInput;
  /** The server's copy, if it has one. */
  story?: OwnStory;
  /** Why the latest text was refused or is delayed. */
  errorCode?: string;
};

/** The member's drafts, queued stories and stored stories as one list. */
export function useMyStories() {
  const source = useList('listMyStories', {});
  const queue = useAppSelector(selectQueue);
  const drafts = useDrafts<StoryInput>(draftPrefixes.story);

  const queuedEntries = queue
    .flatMap(({subjectId, draft, lastErrorCode}): StoryEntry[] =>
      draft?.key.startsWith(draftPrefixes.story)
        ? [
            {
              id: subjectId,
              status: 'queued',
              input: draft.values as StoryInput,
              errorCode:
                lastErrorCode === 'dailyStoryLimit' ? lastErrorCode : undefined,
            },
          ]
        : [],
    )
    .reverse();
  const storedEntries = source.items.map((story): StoryEntry => ({
    id: story.id,
    status: story.status,
    input: story,
    story,
    errorCode: drafts.find(draft => draft.id === story.id)?.refusal?.code,
  }));
  const sentEntries = removeRepeats([...queuedEntries, ...storedEntries]);
  const draftEntries = drafts
    .filter(
      ({id, values}) =>
        (values.body || values.title) &&
        !sentEntries.some(entry => entry.id === id),
    )
    .map(({id, values, refusal}): StoryEntry => ({
      id,
      status: 'draft',
      input: values,
      errorCode: refusal?.code,
    }));
  const isBeingDeleted = ({id}: StoryEntry) =>
    queue.some(
      item => item.subjectId === id && item.request.name === 'deleteStory',
    );

  return {
    source,
    entries: [...draftEntries, ...sentEntries].filter(
      entry => !isBeingDeleted(entry),
    ),
  };
}
