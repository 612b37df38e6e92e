import {
  launchImageLibrary,
  type Asset,
  type ImageLibraryOptions,
} from 'react-native-image-picker';
import type {MediaPicker, PickedFile} from '../services/platform';

const UNLIMITED_SELECTION = 0;

const optionsBySelection = {
  onePhoto: {mediaType: 'photo', selectionLimit: 1},
  photosAndVideos: {mediaType: 'mixed', selectionLimit: UNLIMITED_SELECTION},
} satisfies Record<string, ImageLibraryOptions>;

function createPickedFile(uri: string, asset: Asset): PickedFile {
  // The native side reports unknown values as null, "" or 0.
  return {
    uri,
    name: asset.fileName || uri.slice(uri.lastIndexOf('/') + 1),
    mimeType: asset.type || undefined,
    byteSize: asset.fileSize || undefined,
  };
}

export const mediaPicker: MediaPicker = {
  async pickFiles(selection) {
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchImageLibrary(optionsBySelection[selection]);
    if (errorCode) {
      throw new Error(
        `launchImageLibrary failed: ${errorMessage ?? errorCode}`,
      );
    }
    return assets.flatMap(asset =>
      asset.uri ? [createPickedFile(asset.uri, asset)] : [],
    );
  },

  async createUploadBody(file) {
    const body = new FormData();
    // Android needs ASCII part headers and a content type. The server ignores
    // the name.
    body.append('file', {
      uri: file.uri,
      name: 'upload',
      type: file.mimeType ?? 'application/octet-stream',
    });
    return body;
  },
};
