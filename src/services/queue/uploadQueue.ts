import {limits, type MediaItem} from '@halqa/contract';
import {updateRuntime} from '../../store/runtime';
import {selectOwnerId} from '../../store/selectors';
import {
  addUploads,
  removeUpload,
  setUploadError,
  type Upload,
} from '../../store/uploads';
import {ignoreFailure} from '../../utils/async';
import {createId} from '../../utils/createId';
import {getErrorCode} from '../api/RequestError';
import type {CachedList} from '../cache/lists';
import type {CoreServices} from '../coreServices';
import type {PickedFile} from '../platform';

/** What a change to an album's items makes stale. */
export const ALBUM_ROUTES = [
  'getEditorAlbum',
  'listEditorAlbums',
  'listEditorAlbumMedia',
  'listAlbums',
  'getAlbum',
  'listAlbumMedia',
] as const;

const PHOTO_FILE_NAME = /\.(jpe?g|png|webp|hei[cf])$/i;
const PERMANENT_ERROR_CODES = [
  'photoTooLarge',
  'photoTooManyPixels',
  'videoTooLarge',
  'unsupportedFile',
];

/** Null when the file fits, or when the picker gave too little to tell. */
export function findSizeError({name, mimeType, byteSize = 0}: PickedFile) {
  const isPhoto = mimeType
    ? mimeType.startsWith('image/')
    : PHOTO_FILE_NAME.test(name);
  if (isPhoto && byteSize > limits.photoBytes) {
    return 'photoTooLarge';
  }
  return byteSize > limits.videoBytes ? 'videoTooLarge' : null;
}

export function canRetryUpload({errorCode}: Upload): boolean {
  return errorCode !== null && !PERMANENT_ERROR_CODES.includes(errorCode);
}

/** A picked copy takes space, and still holds the original's location tags. */
export function deleteUnqueuedCopies({platform, store}: CoreServices) {
  return platform.mediaPicker.deleteCopies(
    store.getState().uploads.map(upload => upload.file),
  );
}

/** Sends one file at a time, which keeps the picked order and suits a weak signal. */
export function createUploadQueue({
  platform,
  store,
  api,
  queries,
  queryClient,
}: CoreServices) {
  let isSending = false;

  const isQueued = (id: string) =>
    store.getState().uploads.some(upload => upload.id === id);

  function findNextUpload() {
    const state = store.getState();
    return state.uploads.find(
      ({ownerId, errorCode}) => ownerId === selectOwnerId(state) && !errorCode,
    );
  }

  /** Refetching instead would cost every page of the album after every file. */
  function appendToGrid(albumId: string, item: MediaItem) {
    queryClient.setQueryData<CachedList<MediaItem>>(
      queries.getKey('listEditorAlbumMedia', {params: {id: albumId}}),
      list =>
        list?.items.every(other => other.id !== item.id)
          ? {...list, items: [...list.items, item]}
          : undefined,
    );
  }

  async function sendUpload({id, albumId, file}: Upload) {
    const controller = new AbortController();
    // Cancel and signing out both remove the upload from the store.
    const unsubscribe = store.subscribe(() => {
      if (!isQueued(id)) {
        controller.abort();
      }
    });

    function reportProgress(progress: number) {
      store.dispatch(updateRuntime({activeUpload: {id, progress}}));
    }

    try {
      reportProgress(0);
      const form = await platform.mediaPicker.createUploadBody(file);
      const item = await api.uploadFile(
        'uploadAlbumMedia',
        {params: {id: albumId}, query: {mediaId: id}},
        {form, signal: controller.signal, onProgress: reportProgress},
      );
      appendToGrid(albumId, item);
      store.dispatch(removeUpload(id));
    } catch (error) {
      if (isQueued(id)) {
        store.dispatch(setUploadError({id, errorCode: getErrorCode(error)}));
      } else {
        // The server may have published the file just before it was cancelled.
        api
          .request('deleteMedia', {params: {id}})
          .then(() => queries.invalidateRoutes(...ALBUM_ROUTES))
          .catch(ignoreFailure);
      }
    } finally {
      unsubscribe();
      store.dispatch(updateRuntime({activeUpload: null}));
    }
  }

  async function sendNext() {
    const upload = findNextUpload();
    if (!upload || isSending) {
      return;
    }
    isSending = true;
    await sendUpload(upload);
    isSending = false;
    if (findNextUpload()) {
      sendNext();
    } else {
      queries.invalidateRoutes(...ALBUM_ROUTES);
    }
  }

  return {
    sendNext,

    addFiles(albumId: string, files: PickedFile[]) {
      const ownerId = selectOwnerId(store.getState());
      store.dispatch(
        addUploads(
          files.map(file => ({
            id: createId(),
            ownerId,
            albumId,
            file,
            errorCode: findSizeError(file),
          })),
        ),
      );
      sendNext();
    },

    retryUploads(uploads: Upload[]) {
      for (const {id} of uploads) {
        store.dispatch(setUploadError({id, errorCode: null}));
      }
      sendNext();
    },

    cancelUploads(uploads: Upload[]) {
      for (const {id} of uploads) {
        store.dispatch(removeUpload(id));
      }
    },
  };
}
