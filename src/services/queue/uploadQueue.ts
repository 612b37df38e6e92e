import {limits} from '@halqa/contract';
import {updateRuntime} from '../../store/runtime';
import {selectOwnerId} from '../../store/selectors';
import {
  addUploads,
  removeUpload,
  setUploadError,
  type Upload,
} from '../../store/uploads';
import {createId} from '../../utils/createId';
import {getErrorCode} from '../api/RequestError';
import type {CoreServices} from '../coreServices';
import type {PickedFile} from '../platform';

/** What a change to an album's items makes stale, besides the editor's own grid. */
export const ALBUM_ROUTES = [
  'getEditorAlbum',
  'listEditorAlbums',
  'listAlbums',
  'getAlbum',
  'listAlbumMedia',
] as const;

const PHOTO_FILE_NAME = /\.(jpe?g|png|webp|hei[cf])$/i;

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

/** Sends one file at a time, which keeps the picked order and suits a weak signal. */
export function createUploadQueue({
  platform,
  store,
  api,
  queries,
}: CoreServices) {
  let activeUpload: {id: string; controller: AbortController} | undefined;

  async function sendUpload({id, albumId, file}: Upload, signal: AbortSignal) {
    const onProgress = (progress: number) =>
      store.dispatch(updateRuntime({activeUpload: {id, progress}}));
    try {
      onProgress(0);
      const form = await platform.mediaPicker.createUploadBody(file);
      await api.uploadFile(
        'uploadAlbumMedia',
        {params: {id: albumId}, query: {mediaId: id}},
        {form, signal, onProgress},
      );
      queries.invalidateRoutes(...ALBUM_ROUTES);
      await queries.invalidateRoutes('listEditorAlbumMedia');
      store.dispatch(removeUpload(id));
    } catch (error) {
      store.dispatch(setUploadError({id, errorCode: getErrorCode(error)}));
    }
  }

  async function sendNext() {
    const state = store.getState();
    const upload = state.uploads.find(
      ({ownerId, errorCode}) => ownerId === selectOwnerId(state) && !errorCode,
    );
    if (upload && !activeUpload) {
      activeUpload = {id: upload.id, controller: new AbortController()};
      await sendUpload(upload, activeUpload.controller.signal);
      activeUpload = undefined;
      store.dispatch(updateRuntime({activeUpload: null}));
      sendNext();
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

    retryUpload(id: string) {
      store.dispatch(setUploadError({id, errorCode: null}));
      sendNext();
    },

    cancelUpload(id: string) {
      store.dispatch(removeUpload(id));
      if (activeUpload?.id === id) {
        activeUpload.controller.abort();
      }
    },
  };
}
