import {
  readdir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {
  launchImageLibrary,
  type Asset,
  type ImageLibraryOptions,
} from 'react-native-image-picker';
import type {MediaPicker, PickedFile} from '../services/platform';

const UNLIMITED_SELECTION = 0;
// The picker gives its copies a prefix on Android, and only an extension on iOS.
const COPY_FILE_NAME = /^rn_image_picker_|\.(jpe?g|png|gif|mov|mp4|m4v)$/i;

const optionsBySelection = {
  onePhoto: {mediaType: 'photo', selectionLimit: 1},
  photosAndVideos: {mediaType: 'mixed', selectionLimit: UNLIMITED_SELECTION},
} satisfies Record<string, ImageLibraryOptions>;

function getFileName(uri: string): string {
  return decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
}

function createPickedFile(uri: string, asset: Asset): PickedFile {
  // The native side reports unknown values as null, "" or 0.
  return {
    uri,
    name: asset.fileName || getFileName(uri),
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

  async deleteCopies(keptFiles) {
    const keptNames = keptFiles.map(file => getFileName(file.uri));
    for (const name of await readdir(TemporaryDirectoryPath)) {
      if (COPY_FILE_NAME.test(name) && !keptNames.includes(name)) {
        await unlink(`${TemporaryDirectoryPath}/${name}`);
      }
    }
  },
};
