import {
  createArticleResult,
  createStoryResult,
  type Article,
  type Language,
  type RouteInput,
  type RouteName,
  type RouteResponse,
  type SearchResult,
  type Story,
} from '@halqa/contract';
import type {QueryClient} from '@tanstack/react-query';
import type {Store} from '../../store/createStore';
import {removeSavedItem} from '../../store/offline';
import {selectIsSaved, selectLanguage} from '../../store/selectors';
import type {Api} from '../api/createApi';
import {getErrorCode} from '../api/RequestError';
import {
  isCachedList,
  replaceListItem,
  type CachedList,
  type Identified,
} from './lists';
import type {CacheKey, Queries} from './queries';

const ITEM_ROUTES = {
  article: {get: 'getArticle', list: 'listArticles', isLocalized: false},
  story: {get: 'getStory', list: 'listStories', isLocalized: false},
  quiz: {get: 'getQuiz', list: 'listQuizzes', isLocalized: false},
  event: {get: 'getEvent', list: 'listEvents', isLocalized: true},
  album: {get: 'getAlbum', list: 'listAlbums', isLocalized: true},
} as const;

export type ItemType = keyof typeof ITEM_ROUTES;
export const itemTypes = Object.keys(ITEM_ROUTES) as ItemType[];
export type Item<Type extends ItemType = ItemType> = RouteResponse<
  (typeof ITEM_ROUTES)[Type]['get']
>;

/** The type of the single item that a route returns. */
export function findItemType(name: RouteName): ItemType | undefined {
  return itemTypes.find(type => ITEM_ROUTES[type].get === name);
}

/** One cached copy of an item: in a list, in search results, or under its own key. */
export type ItemCopy<Type extends ItemType = ItemType> = {
  type: Type;
  item: Item<Type>;
  queryKey: CacheKey;
  updatedAt: number;
};

/** Undefined for a type whose items are the same in every locale. */
export function getCopyLocale({type, queryKey}: ItemCopy) {
  return ITEM_ROUTES[type].isLocalized
    ? (queryKey[1].query?.locale as Language)
    : undefined;
}

// An edit to one of these can take an item out of a filtered list.
const FILTER_FIELDS = ['kind', 'topic'];

function belongsInList(
  {queryKey: [, {query = {}}], item: previous}: ItemCopy,
  item: Item,
): boolean {
  const fields: Record<string, unknown> = item;
  return (
    previous.language === item.language &&
    FILTER_FIELDS.every(
      field => !query[field] || query[field] === fields[field],
    )
  );
}

/** A search result wraps its item; any other entry is the item. */
function unwrapEntry(name: RouteName, type: ItemType, entry: unknown) {
  const item =
    name === 'search' ? (entry as Record<string, unknown>)[type] : entry;
  return item as Item | null | undefined;
}

function createSearchResult(type: ItemType, item: Item): SearchResult {
  return type === 'story'
    ? createStoryResult(item as Story)
    : createArticleResult(item as Article);
}

/** The list entry that replaces copy, or null if item no longer matches the list. */
function createListEntry(copy: ItemCopy, item: Item): Identified | null {
  if (copy.queryKey[0] === 'search') {
    return createSearchResult(copy.type, item);
  }
  return belongsInList(copy, item) ? item : null;
}

/** Finds and updates public items wherever the cache holds them. */
export function createItemCache({
  api,
  store,
  queryClient,
  queries,
}: {
  api: Api;
  store: Store;
  queryClient: QueryClient;
  queries: Queries;
}) {
  function getInput(
    type: ItemType,
    id: string,
    locale = selectLanguage(store.getState()),
  ) {
    return {
      params: {id},
      ...(ITEM_ROUTES[type].isLocalized && {query: {locale}}),
    } as RouteInput<(typeof ITEM_ROUTES)[ItemType]['get']>;
  }

  const getKey = (type: ItemType, id: string) =>
    queries.getKey(ITEM_ROUTES[type].get, getInput(type, id));

  /** Newest first. */
  function listCopies<Type extends ItemType>(type: Type): ItemCopy<Type>[] {
    return [ITEM_ROUTES[type].list, ITEM_ROUTES[type].get, 'search']
      .flatMap(name => queryClient.getQueryCache().findAll({queryKey: [name]}))
      .sort(
        (first, second) =>
          second.state.dataUpdatedAt - first.state.dataUpdatedAt,
      )
      .flatMap(({queryKey, state: {data, dataUpdatedAt}}) =>
        (isCachedList(data) ? data.items : [data])
          .filter(Boolean)
          .flatMap(
            entry => unwrapEntry(queryKey[0] as RouteName, type, entry) ?? [],
          )
          .map(item => ({
            type,
            item: item as Item<Type>,
            queryKey: queryKey as CacheKey,
            updatedAt: dataUpdatedAt,
          })),
      );
  }

  function replaceCopy(copy: ItemCopy, item: Item | null) {
    const {type, queryKey} = copy;
    const isCopy = (entry: Identified) =>
      unwrapEntry(queryKey[0], type, entry)?.id === copy.item.id;
    queries.patchData<CachedList | Item | null>(queryKey, data =>
      isCachedList(data)
        ? replaceListItem(data, isCopy, item && createListEntry(copy, item))
        : item,
    );
  }

  function removeItems(type: ItemType, ids: string[]) {
    const removedIds = new Set(ids);
    listCopies(type)
      .filter(copy => removedIds.has(copy.item.id))
      .forEach(copy => replaceCopy(copy, null));
    for (const id of ids) {
      queries.removeFromPendingPages(ITEM_ROUTES[type].list, id);
      if (selectIsSaved(store.getState(), {type, id})) {
        store.dispatch(removeSavedItem({type, id}));
      }
      if (type === 'album') {
        queryClient.removeQueries({
          queryKey: ['listAlbumMedia', {params: {id}}],
        });
      }
    }
  }

  const removeItem = (type: ItemType, id: string) => removeItems(type, [id]);

  /** Resolves to null, and removes every copy, when the item is no longer public. */
  async function fetchItem<Type extends ItemType>(
    type: Type,
    id: string,
    locale?: Language,
  ) {
    try {
      return (await api.request<(typeof ITEM_ROUTES)[ItemType]['get']>(
        ITEM_ROUTES[type].get,
        getInput(type, id, locale),
      )) as Item<Type>;
    } catch (error) {
      // A link can carry text that is not an id at all.
      if (!['notFound', 'invalidInput'].includes(getErrorCode(error))) {
        throw error;
      }
      removeItem(type, id);
      return null;
    }
  }

  return {
    listCopies,
    replaceCopy,
    removeItem,
    removeItems,
    fetchItem,

    /** Starts from a listed copy, so that opening an item waits for no request. */
    getOptions<Type extends ItemType>(type: Type, id: string) {
      const findCopy = () =>
        listCopies<ItemType>(type).find(copy => copy.item.id === id);
      return {
        queryKey: getKey(type, id),
        queryFn: () => fetchItem(type, id),
        initialData: () => findCopy()?.item as Item<Type> | null | undefined,
        initialDataUpdatedAt: () => findCopy()?.updatedAt,
        // listChanges reports every change to these, so a copy is not fetched again.
        ...((type === 'article' || type === 'story') && {
          staleTime: ({state}: {state: {data: unknown}}) =>
            state.data ? Infinity : 0,
        }),
      };
    },

    setItem(type: ItemType, item: Item) {
      queryClient.setQueryData(getKey(type, item.id), item);
    },
  };
}
export type ItemCache = ReturnType<typeof createItemCache>;
