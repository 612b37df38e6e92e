import type {Language, RouteInput, RouteResponse} from '@halqa/contract';
import type {QueryClient} from '@tanstack/react-query';
import type {Store} from '../../store/createStore';
import {removeSavedItem} from '../../store/offline';
import {selectLanguage} from '../../store/selectors';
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
export type Item<Type extends ItemType = ItemType> = RouteResponse<
  (typeof ITEM_ROUTES)[Type]['get']
>;

/** One cached copy of an item: in a list, or under the item's own key. */
export type ItemCopy<Type extends ItemType = ItemType> = {
  item: Item<Type>;
  queryKey: CacheKey;
  updatedAt: number;
};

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
    return [ITEM_ROUTES[type].list, ITEM_ROUTES[type].get]
      .flatMap(name => queryClient.getQueryCache().findAll({queryKey: [name]}))
      .sort(
        (first, second) =>
          second.state.dataUpdatedAt - first.state.dataUpdatedAt,
      )
      .flatMap(({queryKey, state: {data, dataUpdatedAt}}) =>
        (isCachedList(data) ? data.items : [data])
          .filter(Boolean)
          .map(item => ({
            item: item as Item<Type>,
            queryKey: queryKey as CacheKey,
            updatedAt: dataUpdatedAt,
          })),
      );
  }

  function replaceCopy(copy: ItemCopy, item: Item | null) {
    const {queryKey, updatedAt} = copy;
    const listedItem = item && belongsInList(copy, item) ? item : null;
    queryClient.setQueryData<CachedList | Identified | null>(
      queryKey,
      data =>
        isCachedList(data)
          ? replaceListItem(data, copy.item.id, listedItem)
          : item,
      {updatedAt},
    );
  }

  function removeItem(type: ItemType, id: string) {
    listCopies(type)
      .filter(copy => copy.item.id === id)
      .forEach(copy => replaceCopy(copy, null));
    queries.replaceInLists('search', id, null);
    queryClient.removeQueries({queryKey: ['listAlbumMedia', {params: {id}}]});
    store.dispatch(removeSavedItem(id));
  }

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
      };
    },

    setItem(type: ItemType, item: Item) {
      queryClient.setQueryData(getKey(type, item.id), item);
    },
  };
}
export type ItemCache = ReturnType<typeof createItemCache>;
