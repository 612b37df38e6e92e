import {limits} from '@halqa/contract';
import {beforeEach, describe, expect, onTestFinished, test, vi} from 'vitest';
import {UPLOAD_IDLE_TIMEOUT_MS} from '../../src/services/api/createApi';
import {
  canRetryUpload,
  findSizeError,
} from '../../src/services/queue/uploadQueue';
import {createAlbum} from '../support/factories';
import {createPhoto} from '../support/mediaFiles';
import {waitUntil} from '../support/polling';
import {setUpBackend} from '../support/setUpBackend';
import {createPhoneFactories} from './support/fixtures';

const backend = await setUpBackend();
const {createPhone} = createPhoneFactories(backend);

describe('findSizeError', () => {
  test.each([
    [{mimeType: 'image/jpg', byteSize: limits.photoBytes}, null],
    [{mimeType: 'image/jpg', byteSize: limits.photoBytes + 1}, 'photoTooLarge'],
    [{name: 'ورشة (1).HEIC', byteSize: limits.photoBytes + 1}, 'photoTooLarge'],
    [{mimeType: 'video/mp4', byteSize: limits.videoBytes}, null],
    [{mimeType: 'video/mp4', byteSize: limits.videoBytes + 1}, 'videoTooLarge'],
    [{byteSize: limits.photoBytes + 1}, null],
    [{mimeType: 'image/jpeg'}, null],
  ])('maps %j to %s', (details, expectedCode) => {
    expect(findSizeError({name: 'file', ...details})).toBe(expectedCode);
  });
});

describe('the upload queue', () => {
  let phone;
  let album;

  beforeEach(async () => {
    album = await createAlbum(backend);
    phone = await createPhone();
    await phone.startServices();
    await phone.signIn(await backend.createMember({isEditor: true}));
  });

  const getUploads = () => phone.getState().uploads;
  const listErrorCodes = () => getUploads().map(upload => upload.errorCode);

  function addFiles(...contents) {
    phone.services.uploadQueue.addFiles(
      album.id,
      contents.map(content => ({
        name: 'file',
        uri: `data:;base64,${content.toString('base64')}`,
      })),
    );
  }

  async function listStoredWidths() {
    const {items} = await backend.editor.call('listEditorAlbumMedia', {
      params: {id: album.id},
    });
    return items.map(item => item.width);
  }

  test('keeps failed files across a restart, and retries them in order', async () => {
    phone.goOffline();
    addFiles(await createPhoto({width: 101}), await createPhoto({width: 102}));
    await waitUntil(() =>
      expect(listErrorCodes()).toEqual(['offline', 'offline']),
    );
    await phone.services.store.flush();

    await phone.startServices();
    phone.goOnline();
    phone.services.uploadQueue.retryUploads(getUploads());

    await waitUntil(() => expect(getUploads()).toEqual([]));
    expect(await listStoredWidths()).toEqual([101, 102]);
  });

  describe('the picked copy of a failed upload', () => {
    beforeEach(async () => {
      phone.goOffline();
      addFiles(await createPhoto());
      await waitUntil(() => expect(listErrorCodes()).toEqual(['offline']));
      await phone.services.store.flush();
      await phone.startServices();
    });

    test('is kept at the next start', () => {
      expect(phone.platform.mediaPicker.keptFiles).toEqual([
        getUploads()[0].file,
      ]);
    });

    test('is deleted at sign-out', async () => {
      await phone.services.account.signOut();
      expect(phone.platform.mediaPicker.keptFiles).toEqual([]);
    });
  });

  test('offers no retry for a file of an unsupported kind', async () => {
    addFiles(Buffer.from('Not a photo'));
    await waitUntil(() =>
      expect(listErrorCodes()).toEqual(['unsupportedFile']),
    );
    expect(canRetryUpload(getUploads()[0])).toBe(false);
  });

  test('deletes a cancelled file that the server had already stored', async () => {
    const {arrival} = phone.proxy.holdResponse('uploadAlbumMedia');
    addFiles(await createPhoto());
    await arrival;
    expect(await listStoredWidths()).toHaveLength(1);

    phone.services.uploadQueue.cancelUploads(getUploads());

    await waitUntil(async () => expect(await listStoredWidths()).toEqual([]));
  });

  test('fails an upload that makes no progress before the idle timeout', async () => {
    const photo = await createPhoto();
    const {arrival} = phone.proxy.holdResponse('uploadAlbumMedia');
    vi.useFakeTimers({toFake: ['setTimeout', 'clearTimeout']});
    onTestFinished(() => vi.useRealTimers());

    addFiles(photo);
    await arrival;
    // A throttled progress event can restart the timer once more.
    await vi.advanceTimersByTimeAsync(2 * UPLOAD_IDLE_TIMEOUT_MS);

    expect(listErrorCodes()).toEqual(['offline']);
  });
});
