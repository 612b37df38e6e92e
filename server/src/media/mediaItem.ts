import {
  getImageFileName,
  getMediaUrl,
  THUMB_FILE_NAME,
  VIDEO_FILE_NAME,
  type MediaItem,
} from '@halqa/contract';

export function toMediaItem(
  row: Omit<MediaItem, 'url' | 'thumbUrl'> & {fileId: string},
): MediaItem {
  return {
    ...row,
    url: getMediaUrl(
      row.fileId,
      row.type === 'video' ? VIDEO_FILE_NAME : getImageFileName(row),
    ),
    thumbUrl: getMediaUrl(row.fileId, THUMB_FILE_NAME),
  };
}
