import {limits} from '@halqa/contract';
import {useList} from '../../hooks/useList';

export function useAlbumMedia(albumId: string) {
  return useList('listAlbumMedia', {
    params: {id: albumId},
    query: {limit: limits.maxPageSize},
  });
}
