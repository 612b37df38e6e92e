import {limits} from '@halqa/contract';
import {useEffect} from 'react';
import {GRID_COLUMN_COUNT} from '../../components/gallery/MediaTile';
import {useServices} from '../../context/services';
import {useList} from '../../hooks/useList';
import {ignoreFailure} from '../../utils/async';

const PREFETCHED_THUMBNAIL_COUNT = 2 * GRID_COLUMN_COUNT;

function getListInput(albumId: string) {
  return {params: {id: albumId}, query: {limit: limits.maxPageSize}};
}

export function useAlbumMedia(albumId: string) {
  return useList('listAlbumMedia', getListInput(albumId));
}

/** Caches an album's first page and first rows once, so that it opens offline. */
export function usePrefetchAlbumMedia(albumId: string, isEnabled: boolean) {
  const {platform, queries, queryClient} = useServices();
  useEffect(() => {
    if (isEnabled) {
      queryClient
        .ensureQueryData(
          queries.getListOptions('listAlbumMedia', getListInput(albumId)),
        )
        .then(({items}) =>
          platform.imageCache.prefetch(
            items
              .slice(0, PREFETCHED_THUMBNAIL_COUNT)
              .map(item => platform.apiUrl + item.thumbUrl),
          ),
        )
        .catch(ignoreFailure);
    }
  }, [platform, queries, queryClient, albumId, isEnabled]);
}
