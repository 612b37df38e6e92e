import type {NetworkEvent} from '@halqa/contract';
import {useQuery} from '@tanstack/react-query';
import {useServices} from '../../context/services';
import {useLoadStatus} from '../../hooks/useList';

/** Shows the cached event and refetches it: placesLeft changes without a new version. */
export function useFreshEvent(id: string) {
  const {items, queryClient} = useServices();
  const options = items.getOptions('event', id);
  const query = useQuery({
    ...options,
    refetchOnMount: 'always',
    // An event opened from the other language's list stays in that language.
    queryFn: () =>
      items.fetchItem(
        'event',
        id,
        queryClient.getQueryData<NetworkEvent>(options.queryKey)?.language,
      ),
  });
  return {
    event: query.data,
    source: {status: useLoadStatus(query), refresh: () => query.refetch()},
  };
}
