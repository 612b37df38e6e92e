import {
  getThumbUrl,
  languages,
  summarizeMarkdown,
  type Language,
} from '@halqa/contract';
import {updateSyncProgress} from '../../store/offline';
import {selectLanguage} from '../../store/selectors';
import type {CoreServices} from '../coreServices';
import {hasElapsed} from '../elapsedTime';
import type {CacheKey, Queries} from './queries';

// A tab is also refreshed whenever the reader opens it.
const PREFETCH_INTERVAL_MS = 30 * 60_000;

type QueryOptions = {queryKey: CacheKey; queryFn(): Promise<unknown>};
type CoverList = {items?: {coverUrl?: string | null}[]};

/** The most important first, since the connection may not last. */
function listPublicQueries(
  {getOptions, getListOptions}: Queries,
  locale: Language,
): QueryOptions[] {
  const query = {locale};
  return [
    // In both languages, because the reader can switch while offline.
    ...languages.flatMap(language => [
      getOptions('getPage', {
        params: {name: 'help'},
        query: {locale: language},
      }),
      getOptions('listTopics', {query: {locale: language}}),
    ]),
    getListOptions('listArticles', {query: {locale, kind: 'post'}}),
    getListOptions('listStories', {query}),
    getListOptions('listArticles', {query: {locale, kind: 'article'}}),
    getListOptions('listEvents', {query}),
    getListOptions('listQuizzes', {query}),
    getListOptions('listAlbums', {query}),
    getOptions('getPage', {params: {name: 'about'}, query}),
  ];
}

function listPersonalQueries(
  {getOptions, getListOptions}: Queries,
  locale: Language,
): QueryOptions[] {
  return [
    getListOptions('listMyApplications', {query: {locale}}),
    getListOptions('listMyAttempts', {}),
    getOptions('listMyBestScores', {}),
  ];
}

/**
 * Caches each tab's first page and its thumbnails.
 * Sends one request at a time: on a slow link, parallel ones would all time out.
 */
export async function prefetchTabs({
  platform,
  store,
  queryClient,
  queries,
}: CoreServices) {
  const locale = selectLanguage(store.getState());
  const isDue = hasElapsed(
    PREFETCH_INTERVAL_MS,
    store.getState().offline.lastPrefetchAt,
  );
  const isMissing = ({queryKey}: QueryOptions) =>
    !queryClient.getQueryData(queryKey);
  const coverUrls: string[] = [];

  for (const options of listPublicQueries(queries, locale)) {
    if (isDue || isMissing(options)) {
      const {items = []} = (await queryClient.fetchQuery({
        ...options,
        staleTime: PREFETCH_INTERVAL_MS,
      })) as CoverList;
      coverUrls.push(...items.flatMap(item => item.coverUrl ?? []));
    }
  }
  platform.imageCache.prefetch(
    coverUrls.map(url => platform.apiUrl + getThumbUrl(url)),
  );
  if (isDue) {
    store.dispatch(updateSyncProgress({lastPrefetchAt: Date.now()}));
  }

  if (store.getState().session.user) {
    // These have no ETag, so they are fetched only while missing.
    for (const options of listPersonalQueries(queries, locale)) {
      await queryClient.ensureQueryData(options);
    }
  }
}

export function pinSavedImages({platform, store, items}: CoreServices) {
  const copies = items.listCopies('article');
  const imageUrls = store
    .getState()
    .offline.savedItems.flatMap(({type, id}) => {
      const article = copies.find(
        copy => copy.type === type && copy.item.id === id,
      )?.item;
      const coverUrls = article?.coverUrl
        ? [article.coverUrl, getThumbUrl(article.coverUrl)]
        : [];
      return [
        ...coverUrls,
        ...summarizeMarkdown(article?.body ?? '').imageUrls,
      ];
    });
  return platform.imageCache.setPinnedUrls(
    imageUrls.map(url => platform.apiUrl + url),
  );
}
