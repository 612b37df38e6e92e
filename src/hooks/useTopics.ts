import {useAppLanguage} from '../context/services';
import {useRouteQuery} from './useRouteQuery';

export function useTopics() {
  const {data, ...source} = useRouteQuery('listTopics', {
    query: {locale: useAppLanguage()},
  });
  const topics = data?.items ?? [];
  return {
    ...source,
    topics,
    findTopic: (id: string) => topics.find(topic => topic.id === id),
  };
}
