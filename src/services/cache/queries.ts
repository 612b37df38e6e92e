import {
  limits,
  routes,
  type Page,
  type RouteInput,
  type RouteName,
  type RouteResponse,
} from '@halqa/contract';
import {QueryClient} from '@tanstack/react-query';
import type {Store} from '../../store/createStore';
import {selectOwnerId} from '../../store/selectors';
import type {Api} from '../api/createApi';
import {RequestError} from '../api/RequestError';
import {
  applyFirstPage,
  applyNextPage,
  removeRepeats,
  replaceListItem,
  type CachedList,
  type Identified,
  type ListItem,
  type ListRouteName,
} from './lists';

const STALE_AFTER_MS = 30_000;

/** The phone joins these lists with others, so it needs every page of them. */
const COMPLETE_LISTS: RouteName[] = [
  'listMyStories',
  'listMyApplications',
  'listEditorAlbumMedia',
];

type KeyInput = {params?: {id?: string}; query?: Record<string, unknown>};
/** ownerId is null for public data, which every account on the phone shares. */
export type CacheKey = readonly [
  name: RouteName,
  input: KeyInput,
  ownerId: string | null,
];

export type ListData<Name extends ListRouteName> = RouteResponse<Name> &
  CachedList<ListItem<Name>>;

export function createQueryClient() {
  const queryClient = new QueryClient({
    defaultOptions: {
      // NetInfo can be wrong either way, so requests are always tried.
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: STALE_AFTER_MS,
        gcTime: Infinity,
      },
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
  // No search history is kept, in memory either.
  queryClient.setQueryDefaults(['search'], {gcTime: 0});
  // Editors act on what they see, so their screens check again each time they open.
  for (const [name, {access}] of Object.entries(routes)) {
    if (access === 'editor') {
      queryClient.setQueryDefaults([name], {
        staleTime: name === 'listTimeZones' ? Infinity : 0,
      });
    }
  }
  return queryClient;
}

/** Builds react-query options from the route table. */
export function createQueries({
  api,
  store,
  queryClient,
}: {
  api: Api;
  store: Store;
  queryClient: QueryClient;
}) {
  function getKey<Name extends RouteName>(
    name: Name,
    input: RouteInput<Name>,
  ): CacheKey {
    const ownerId =
      routes[name].access === 'anyone' ? null : selectOwnerId(store.getState());
    return [name, input as KeyInput, ownerId];
  }

  async function requestByKey(
    [name, input, ownerId]: CacheKey,
    extraQuery?: object,
  ): Promise<unknown> {
    if (ownerId !== null && ownerId !== store.getState().session.user?.id) {
      // Another account's query must never be filled with this account's data.
      throw new RequestError('cancelled');
    }
    return api.request(name, {
      ...input,
      query: {...input.query, ...extraQuery},
    } as never);
  }

  const requestPage = (key: CacheKey, extraQuery?: object) =>
    requestByKey(key, extraQuery) as Promise<Page<Identified>>;

  async function requestAllPages(
    key: CacheKey,
    cursor?: string,
  ): Promise<Page<Identified>> {
    const page = await requestPage(key, {cursor, limit: limits.maxPageSize});
    const rest = page.nextCursor
      ? await requestAllPages(key, page.nextCursor)
      : undefined;
    return {items: [...page.items, ...(rest?.items ?? [])], nextCursor: null};
  }

  return {
    getKey,

    getOptions<Name extends RouteName>(name: Name, input: RouteInput<Name>) {
      const queryKey = getKey(name, input);
      return {
        queryKey,
        queryFn: () => requestByKey(queryKey) as Promise<RouteResponse<Name>>,
      };
    },

    /** A refresh costs one request, however many pages are loaded. */
    getListOptions<Name extends ListRouteName>(
      name: Name,
      input: RouteInput<Name>,
    ) {
      const queryKey = getKey(name, input);
      async function queryFn() {
        const page = await (COMPLETE_LISTS.includes(name)
          ? requestAllPages(queryKey)
          : requestPage(queryKey));
        return applyFirstPage(
          queryClient.getQueryData<CachedList>(queryKey),
          page,
        ) as ListData<Name>;
      }
      return {queryKey, queryFn};
    },

    async loadNextPage(queryKey: CacheKey) {
      const cursor = queryClient.getQueryData<CachedList>(queryKey)?.nextCursor;
      if (cursor) {
        const page = await requestPage(queryKey, {cursor});
        // A refresh may have replaced the list meanwhile.
        queryClient.setQueryData<CachedList>(queryKey, list =>
          list?.nextCursor === cursor ? applyNextPage(list, page) : undefined,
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
      return removeRepeats(
        lists.flatMap(([, list]) => list?.items ?? []),
      ).filter(item => item.topic === query.topic);
    },

    /** Marks these routes' data stale, and refetches what is on screen. */
    invalidateRoutes(...names: RouteName[]) {
      return queryClient.invalidateQueries({
        predicate: query => names.includes(query.queryKey[0] as RouteName),
      });
    },

    /** Applies a write's answer to every cached list of a route. Null removes the item. */
    replaceInLists<Name extends ListRouteName>(
      name: Name,
      id: string,
      item: ListItem<Name> | null,
    ) {
      queryClient.setQueriesData<CachedList>({queryKey: [name]}, list =>
        list?.items.some(candidate => candidate.id === id)
          ? replaceListItem(list, id, item as Identified | null)
          : undefined,
      );
    },

    /** Puts a write's answer first in a list, which is then refetched. */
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
