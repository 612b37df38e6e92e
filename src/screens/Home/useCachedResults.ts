import {
  createArticleResult,
  createStoryResult,
  type SearchResult,
} from '@halqa/contract';
import {notifyManager} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {useServices} from '../../context/services';
import type {ItemCache} from '../../services/cache/items';
import {removeDuplicates} from '../../services/cache/lists';

function getPublicationTime({article, story}: SearchResult): string {
  return article?.publishedAt ?? story?.approvedAt ?? '';
}

function listCachedResults(items: ItemCache): SearchResult[] {
  const results = [
    ...items.listCopies('article').map(copy => createArticleResult(copy.item)),
    ...items.listCopies('story').map(copy => createStoryResult(copy.item)),
  ];
  return removeDuplicates(results).sort(
    (first, second) =>
      Date.parse(getPublicationTime(second)) -
      Date.parse(getPublicationTime(first)),
  );
}

/** Every article and story on this phone, newest first. */
export function useCachedResults(): SearchResult[] {
  const {items, queryClient} = useServices();
  const [results, setResults] = useState(() => listCachedResults(items));
  useEffect(
    () =>
      queryClient.getQueryCache().subscribe(
        notifyManager.batchCalls(event => {
          if (
            event.type === 'updated' &&
            event.action.type === 'success' &&
            event.query.queryKey[0] !== 'search'
          ) {
            setResults(listCachedResults(items));
          }
        }),
      ),
    [items, queryClient],
  );
  return results;
}
