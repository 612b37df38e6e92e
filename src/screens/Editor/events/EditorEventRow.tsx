import {
  selectTextLanguage,
  selectText,
  type EditorEvent,
} from '@halqa/contract';
import type {TFunction} from 'i18next';
import moment from 'moment';
import {useTranslation} from 'react-i18next';
import type {BadgeProps} from '../../../components/basics';
import {EventRow} from '../../../components/events/EventRow';
import {UsersIcon} from '../../../components/icons';
import {useAppLanguage} from '../../../context/services';

type Props = {event: EditorEvent; badge: BadgeProps; onPress: () => void};

export function describeAccepted(
  t: TFunction,
  {capacity, applicationCounts: {accepted}}: EditorEvent,
): string {
  return capacity === null
    ? t('applications.accepted', {accepted})
    : t('applications.acceptedOf', {accepted, capacity});
}

export function EditorEventRow({event, ...props}: Props) {
  const {t} = useTranslation();
  const language = selectTextLanguage(event.title, useAppLanguage());
  return (
    <EventRow
      {...props}
      title={selectText(event.title, language)}
      location={selectText(event.location, language)}
      language={language}
      start={moment.utc(event.startsAt)}
      isOver={event.isOver}
      detail={{icon: UsersIcon, text: describeAccepted(t, event)}}
    />
  );
}
