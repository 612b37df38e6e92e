import {limits} from '@halqa/contract';
import {useAppLanguage, useAppSelector} from '../context/services';
import {selectActivity} from '../store/selectors';
import {useRouteQuery} from './useRouteQuery';

/** The member's recent notifications, newest first. */
export function useNotifications() {
  const {data, ...source} = useRouteQuery('listMyNotifications', {
    query: {locale: useAppLanguage(), limit: limits.maxPageSize},
  });
  const activity = useAppSelector(selectActivity);
  // Until the first catch-up, every notification is older than the sign-in.
  const readSequence =
    activity.shownSequence === null ? Infinity : activity.readSequence;
  const notifications = data?.items ?? [];
  const unreadCount = notifications.filter(
    ({sequence}) => sequence > readSequence,
  ).length;
  return {source, notifications, readSequence, unreadCount};
}
