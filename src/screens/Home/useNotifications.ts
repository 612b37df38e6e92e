import {limits} from '@halqa/contract';
import {useAppLanguage, useAppSelector} from '../../context/services';
import {useRouteQuery} from '../../hooks/useRouteQuery';
import {selectActivity} from '../../store/selectors';

export function useNotifications() {
  const {data, ...source} = useRouteQuery('listMyNotifications', {
    query: {locale: useAppLanguage(), limit: limits.maxPageSize},
  });
  const {readSequence, shownSequence} = useAppSelector(selectActivity);
  const notifications = data?.items ?? [];
  const unreadCount =
    shownSequence === null
      ? 0
      : notifications.filter(({sequence}) => sequence > readSequence).length;
  return {source, notifications, readSequence, unreadCount};
}
