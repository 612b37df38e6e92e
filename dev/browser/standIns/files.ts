import type {MediaPicker, Sharing} from '../../../src/services/platform';
import {showBanner} from './banner';

export const sharing: Sharing = {
  async shareText({message}) {
    showBanner(message);
  },
  async shareFile({fileName, mimeType, content}) {
    const href = URL.createObjectURL(
      new Blob([content.slice()], {type: mimeType}),
    );
    Object.assign(document.createElement('a'), {
      href,
      download: fileName,
    }).click();
  },
};

export const mediaPicker: MediaPicker = {
  pickFiles: selection =>
    new Promise(resolve => {
      const multiple = selection === 'photosAndVideos';
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        multiple,
        accept: `image/*,.heic${multiple ? ',video/*' : ''}`,
      });
      input.oncancel = () => resolve([]);
      input.onchange = () =>
        resolve(
          Array.from(input.files ?? [], file => ({
            uri: URL.createObjectURL(file),
            name: file.name,
            mimeType: file.type || undefined,
            byteSize: file.size,
          })),
        );
      input.click();
    }),

  async createUploadBody({uri, name}) {
    const form = new FormData();
    form.append('file', await (await fetch(uri)).blob(), name);
    return form;
  },

  // A browser reads the picked file itself, so there are no copies.
  async deleteCopies() {},
};
