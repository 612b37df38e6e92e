import {routes, type RouteInput} from '@halqa/contract';
import {hashKey, useMutation, useQuery} from '@tanstack/react-query';
import {useAppSelector, useServices} from '../context/services';
import type {ListItem, ListRouteName} from '../services/cache/lists';
import {selectOwnerId} from '../store/selectors';
import {GUEST_ID} from '../store/session';
import {useRefetchOnFocus} from './useRefetchOnFocus';

export type LoadStatus = 'loading' | 'failed' | 'ready';

/** What ItemList needs to know about the data behind it. */
export type ListSource = {
  status: LoadStatus;
  refresh(): Promise<unknown>;
  hasRefreshFailed?: boolean;
  nextPageStatus?: LoadStatus;
  /** Loads more pages if the item at index is near the end of the fresh ones. */
  loadThrough?(index: number): void;
};

const PREFETCH_DISTANCE = 8;

/** Re-renders when the account changes, because that changes personal query keys. */
export function useMayCall(name: keyof typeof routes): boolean {
  return (
    useAppSelector(selectOwnerId) !== GUEST_ID ||
    routes[name].access === 'anyone'
  );
}

export function useLoadStatus({
  data,
  isError,
}: {
  data: unknown;
  isError: boolean;
}): LoadStatus {
  const isCacheRestored = useAppSelector(
    state => state.runtime.isCacheRestored,
  );
  if (data !== undefined) {
    return 'ready';
  }
  return isError && isCacheRestored ? 'failed' : 'loading';
}

export function useList<Name extends ListRouteName>(
  name: Name,
  input: RouteInput<Name>,
  options: {
    isEnabled?: boolean;
    getRefetchInterval?: (items: ListItem<Name>[]) => number | false;
  } = {},
) {
  const {queries, syncCache} = useServices();
  const queryOptions = queries.getListOptions(name, input);
  const enabled = useMayCall(name) && options.isEnabled !== false;
  const query = useQuery({
    ...queryOptions,
    enabled,
    refetchInterval: ({state}) =>
      options.getRefetchInterval?.(state.data?.items ?? []) ?? false,
  });
  const nextPage = useMutation({
    mutationFn: (index: number) =>
      queries.loadThrough(queryOptions.queryKey, index),
    // Two scroll events in one frame must not download the same page twice.
    scope: {id: hashKey(queryOptions.queryKey)},
  });
  useRefetchOnFocus(queryOptions.queryKey);

  const {data} = query;
  const source: ListSource = {
    status: useLoadStatus(query),
    refresh: () => Promise.all([query.refetch(), syncCache()]),
    hasRefreshFailed: query.isRefetchError,
    nextPageStatus: (
      {
        pending: 'loading',
        error: 'failed',
        idle: 'ready',
        success: 'ready',
      } as const
    )[nextPage.status],
    loadThrough(index) {
      if (
        data?.nextCursor &&
        index + PREFETCH_DISTANCE >= data.verifiedCount &&
        !nextPage.isPending
      ) {
        nextPage.mutate(index + PREFETCH_DISTANCE);
      }
    },
  };
  return {
    ...source,
    data,
    items: (data?.items ??
      queries.deriveTopicItems(queryOptions.queryKey)) as ListItem<Name>[],
  };
}
