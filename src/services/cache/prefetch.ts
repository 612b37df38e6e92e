import {getThumbUrl, summarizeMarkdown} from '@halqa/contract';
import {selectLanguage} from '../../store/selectors';
import type {CoreServices} from '../coreServices';

/** Fills the cache with the first page of every tab, and their small images. */
export async function prefetchTabs({
  platform,
  store,
  queryClient,
  queries,
}: CoreServices) {
  const query = {locale: selectLanguage(store.getState())};
  const {getOptions, getListOptions} = queries;
  const prefetchCovers = (list: {items: {coverUrl: string | null}[]}) =>
    platform.imageCache.prefetch(
      list.items.flatMap(({coverUrl}) =>
        coverUrl ? platform.apiUrl + getThumbUrl(coverUrl) : [],
      ),
    );

  await Promise.allSettled([
    queryClient
      .fetchQuery(
        getListOptions('listArticles', {query: {...query, kind: 'post'}}),
      )
      .then(prefetchCovers),
    queryClient
      .fetchQuery(
        getListOptions('listArticles', {query: {...query, kind: 'article'}}),
      )
      .then(prefetchCovers),
    queryClient
      .fetchQuery(getListOptions('listEvents', {query}))
      .then(prefetchCovers),
    queryClient
      .fetchQuery(getListOptions('listAlbums', {query}))
      .then(prefetchCovers),
    queryClient.fetchQuery(getListOptions('listStories', {query})),
    queryClient.fetchQuery(getListOptions('listQuizzes', {query})),
    queryClient.fetchQuery(
      getOptions('getPage', {params: {name: 'help'}, query}),
    ),
    queryClient.fetchQuery(
      getOptions('getPage', {params: {name: 'about'}, query}),
    ),
  ]);
  if (store.getState().session.user) {
    // These cannot answer 304, so they are fetched only while missing.
    await Promise.allSettled([
      queryClient.ensureQueryData(
        getListOptions('listMyApplications', {query}),
      ),
      queryClient.ensureQueryData(getListOptions('listMyAttempts', {})),
      queryClient.ensureQueryData(getOptions('listMyBestScores', {})),
    ]);
  }
}

export function pinSavedImages({platform, store, items}: CoreServices) {
  const copies = items.listCopies('article');
  const imageUrls = store.getState().offline.savedItems.flatMap(({id}) => {
    const article = copies.find(copy => copy.item.id === id)?.item;
    const coverUrls = article?.coverUrl
      ? [article.coverUrl, getThumbUrl(article.coverUrl)]
      : [];
    return [...coverUrls, ...summarizeMarkdown(article?.body ?? '').imageUrls];
  });
  return platform.imageCache.setPinnedUrls(
    imageUrls.map(url => platform.apiUrl + url),
  );
}
