import {
  limits,
  routes,
  type RouteInput,
  type RouteName,
  type RouteResponse,
} from '@halqa/contract';
import type {QueryClient, QueryKey} from '@tanstack/react-query';
import type {Store} from '../../store/createStore';
import {selectOwnerId} from '../../store/selectors';
import type {Api} from '../api/createApi';
import {RequestError} from '../api/RequestError';
import {
  applyFirstPage,
  applyNextPage,
  getFirstPage,
  removeDuplicates,
  replaceListItem,
  type CachedList,
  type FetchedPage,
  type Identified,
  type ListItem,
  type ListRouteName,
} from './lists';
import type {CachePersistence} from './persistence';

/** The phone joins these lists with others, so it needs every page of them. */
const COMPLETE_LISTS: RouteName[] = [
  'listMyStories',
  'listMyApplications',
  'listEditorAlbumMedia',
];

type KeyInput = {
  params?: {id?: string; name?: string};
  query?: Record<string, unknown>;
};
/** ownerId is null for public data, which every account on the phone shares. */
export type CacheKey = readonly [
  name: RouteName,
  input: KeyInput,
  ownerId: string | null,
];

type ListData<Name extends ListRouteName> = RouteResponse<Name> &
  CachedList<ListItem<Name>>;

/** Builds react-query options from the route table. */
export function createQueries({
  api,
  store,
  queryClient,
  persistence,
}: {
  api: Api;
  store: Store;
  queryClient: QueryClient;
  persistence: CachePersistence;
}) {
  const pendingPages = new Set<{name: RouteName; removedIds: Set<string>}>();

  function getKey<Name extends RouteName>(
    name: Name,
    input: RouteInput<Name>,
  ): CacheKey {
    const ownerId =
      routes[name].access === 'anyone' ? null : selectOwnerId(store.getState());
    return [name, input as KeyInput, ownerId];
  }

  /** Resolves to cachedResponse when the server confirms its etag. */
  async function requestByKey<Response extends {etag?: string}>(
    [name, input, ownerId]: CacheKey,
    extraQuery: object,
    cachedResponse?: Response,
  ): Promise<Response> {
    if (ownerId !== null && ownerId !== store.getState().session.user?.id) {
      // Another account's query must never be filled with this account's data.
      throw new RequestError('cancelled');
    }
    const response = await api.requestIfChanged(
      name,
      {...input, query: {...input.query, ...extraQuery}} as never,
      cachedResponse?.etag,
    );
    return (response ?? cachedResponse) as Response;
  }

  /** Leaves out the items that were removed from the cache during the request. */
  async function requestPage(
    key: CacheKey,
    extraQuery: object,
    cachedPage?: FetchedPage,
  ) {
    const pendingPage = {name: key[0], removedIds: new Set<string>()};
    pendingPages.add(pendingPage);
    const page = await requestByKey(key, extraQuery, cachedPage).finally(() =>
      pendingPages.delete(pendingPage),
    );
    const items = page.items.filter(({id}) => !pendingPage.removedIds.has(id));
    return items.length < page.items.length
      ? {...page, items, etag: undefined}
      : page;
  }

  async function getRestoredData<Data>(key: CacheKey) {
    await persistence.restoreAll();
    return queryClient.getQueryData<Data>(key);
  }

  async function requestAllPages(
    key: CacheKey,
    cursor?: string,
  ): Promise<FetchedPage> {
    const page = await requestPage(key, {cursor, limit: limits.maxPageSize});
    const rest = page.nextCursor
      ? await requestAllPages(key, page.nextCursor)
      : undefined;
    return {items: [...page.items, ...(rest?.items ?? [])], nextCursor: null};
  }

  /** Changes cached data without making it count as fresh, as setQueryData alone would. */
  function patchData<Data>(queryKey: QueryKey, update: (data: Data) => Data) {
    const state = queryClient.getQueryState<Data>(queryKey);
    const data = state?.data && update(state.data);
    if (state && data !== state.data) {
      queryClient.setQueryData(queryKey, data, {
        updatedAt: state.dataUpdatedAt,
      });
      if (state.isInvalidated) {
        queryClient.invalidateQueries({
          queryKey,
          exact: true,
          refetchType: 'none',
        });
      }
    }
  }

  return {
    getKey,
    patchData,

    getOptions<Name extends RouteName>(name: Name, input: RouteInput<Name>) {
      const queryKey = getKey(name, input);
      async function queryFn() {
        const cachedResponse = await getRestoredData<{etag?: string}>(queryKey);
        return (await requestByKey(
          queryKey,
          {},
          cachedResponse,
        )) as RouteResponse<Name>;
      }
      return {queryKey, queryFn};
    },

    /** A refresh costs one request, however many pages are loaded. */
    getListOptions<Name extends ListRouteName>(
      name: Name,
      input: RouteInput<Name>,
    ) {
      const queryKey = getKey(name, input);
      async function queryFn() {
        const list = await getRestoredData<CachedList>(queryKey);
        const page = await (COMPLETE_LISTS.includes(name)
          ? requestAllPages(queryKey)
          : requestPage(queryKey, {}, list && getFirstPage(list)));
        return applyFirstPage(
          name,
          queryClient.getQueryData<CachedList>(queryKey),
          page,
        ) as ListData<Name>;
      }
      return {queryKey, queryFn};
    },

    /** Loads pages until the item at index is verified, or the list ends. */
    async loadThrough(queryKey: CacheKey, index: number) {
      const getList = () => queryClient.getQueryData<CachedList>(queryKey);
      for (
        let list = getList();
        list?.nextCursor && list.verifiedCount <= index;
        list = getList()
      ) {
        const cursor = list.nextCursor;
        const page = await requestPage(queryKey, {cursor});
        // A refresh may have replaced the list meanwhile.
        patchData<CachedList>(queryKey, current =>
          current.nextCursor === cursor
            ? applyNextPage(queryKey[0], current, page)
            : current,
        );
      }
    },

    /** The cached items of a topic, to show before its own list arrives or offline. */
    deriveTopicItems([name, {query}]: CacheKey): Identified[] {
      if (!query?.topic) {
        return [];
      }
      const unfilteredQuery = {
        locale: query.locale,
        ...(query.kind ? {kind: query.kind} : {}),
      };
      const lists = queryClient.getQueriesData<
        CachedList<Identified & {topic: string}>
      >({queryKey: [name, {query: unfilteredQuery}]});
      return removeDuplicates(
        lists.flatMap(([, list]) => list?.items ?? []),
      ).filter(item => item.topic === query.topic);
    },

    /** Filters id out of the responses of route name that are in flight. */
    removeFromPendingPages(name: RouteName, id: string) {
      for (const pendingPage of pendingPages) {
        if (pendingPage.name === name) {
          pendingPage.removedIds.add(id);
        }
      }
    },

    /** Marks these routes' data stale, and refetches what is on screen. */
    invalidateRoutes(...names: RouteName[]) {
      return queryClient.invalidateQueries({
        predicate: query => names.includes(query.queryKey[0] as RouteName),
      });
    },

    /** Applies a write's response to every cached list of a route. Null removes the item. */
    replaceInLists<Name extends ListRouteName>(
      name: Name,
      id: string,
      item: ListItem<Name> | null,
    ) {
      for (const [queryKey] of queryClient.getQueriesData({queryKey: [name]})) {
        patchData<CachedList>(queryKey, list =>
          replaceListItem(
            list,
            candidate => candidate.id === id,
            item as Identified | null,
          ),
        );
      }
    },

    /** Puts a write's response first in a list, which is then refetched. */
    prependToList<Name extends ListRouteName>(
      name: Name,
      input: RouteInput<Name>,
      item: ListItem<Name> & Identified,
    ) {
      const queryKey = getKey(name, input);
      queryClient.setQueryData<CachedList>(queryKey, list => {
        const items = [
          item,
          ...(list?.items ?? []).filter(other => other.id !== item.id),
        ];
        return {items, nextCursor: null, verifiedCount: items.length};
      });
      queryClient.invalidateQueries({queryKey});
    },
  };
}
export type Queries = ReturnType<typeof createQueries>;
