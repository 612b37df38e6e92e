import {subscribe, unsubscribe} from 'node:diagnostics_channel';
import fs from 'node:fs';
import {rename, rm, writeFile} from 'node:fs/promises';
import {syncBuiltinESMExports} from 'node:module';
import {Writable} from 'node:stream';
import {limits} from '@halqa/contract';
import {beforeEach, describe, expect, onTestFinished, test, vi} from 'vitest';
import {createAlbum} from '../../../test/support/factories';
import {createPhoto, MP4_HEADER} from '../../../test/support/mediaFiles';
import {getOutcome} from '../../../test/support/outcomes';
import {waitForValue} from '../../../test/support/polling';
import {setUpBackend} from '../../../test/support/setUpBackend';
import {
  listMediaPaths,
  sendMedia,
  startUpload,
} from '../../../test/support/uploads';
import {UPLOAD_IDLE_TIMEOUT_MS} from './receiveUpload';

const backend = await setUpBackend();

const photo = await createPhoto();

let album;
let initialPaths;
beforeEach(async () => {
  album = await createAlbum(backend);
  initialPaths = await listMediaPaths(backend);
});

const getUploadOutcome = content =>
  getOutcome(sendMedia(backend.editor, album, content));
const padFile = (content, byteCount) => Buffer.concat([content], byteCount);

async function expectNothingStored() {
  await expect.poll(() => listMediaPaths(backend)).toEqual(initialPaths);
  const {items} = await backend.editor.call('listEditorAlbumMedia', {
    params: album,
  });
  expect(items).toEqual([]);
}

function uploadChunked(content) {
  const upload = startUpload(backend, album);
  upload.request.write(content);
  return upload.finish();
}

describe('the kind of a file', () => {
  test.each([
    ['ورشة الصيف (1).jpg', 'image/jpg'],
    ['../../photo', ''],
    ['clip.mp4', 'video/mp4'],
  ])('ignores the name %j and the type %j', async (name, type) => {
    const item = await backend.editor.call('uploadAlbumMedia', {
      params: album,
      file: new File([photo], name, {type}),
    });
    expect(item.url).toMatch(/^\/media\/[\da-f-]{36}\/120x80\.webp$/);
  });

  test.each([
    ['an empty file', ''],
    ['text', 'Not a photo'],
    ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
    ['GIF', 'GIF89a\x01\0\x01\0\0\0\0;'],
    ['PDF', '%PDF-1.7\n'],
    ['AVIF', '\0\0\0\x10ftypavif\0\0\0\0'],
    ['a truncated ZIP archive', 'PK\x03\x04\x14\0\0\0'],
    ['a playlist', '#EXTM3U\n#EXTINF:1,\nclip.ts\n'],
  ])('refuses %s', async (_name, content) => {
    expect(await getUploadOutcome(Buffer.from(content))).toBe(
      '415 unsupportedFile',
    );
    await expectNothingStored();
  });

  test.each(['89504e470d0a1a0a', '1a45dfa3', '1a45dfa39f4286', 'ffd8ff'])(
    'refuses a file that ends after the signature %s',
    async signature => {
      expect(await getUploadOutcome(Buffer.from(signature, 'hex'))).toMatch(
        /damagedFile|unsupportedFile/,
      );
    },
  );

  test('refuses a video as a cover', async () => {
    const response = await backend.editor.send('uploadImage', {
      file: new Blob([MP4_HEADER]),
    });
    expect(await getOutcome(response)).toBe('415 unsupportedImage');
  });

  test('refuses a body that is not multipart', async () => {
    expect(
      await getOutcome(backend.editor.send('uploadImage', {body: {}})),
    ).toBe('415 unsupportedContentType');
  });
});

describe('the size of a file', () => {
  test('accepts a photo of exactly 20 MB', async () => {
    const file = new Blob([padFile(photo, limits.photoBytes)]);
    expect(await getOutcome(backend.editor.send('uploadImage', {file}))).toBe(
      '201',
    );
  });

  test('refuses a cover by its declared size', async () => {
    const file = new Blob([padFile(photo, limits.photoBytes * 1.5)]);
    expect(await getOutcome(backend.editor.send('uploadImage', {file}))).toBe(
      '413 photoTooLarge',
    );
  });

  test.each([
    ['photoTooLarge', photo, limits.photoBytes],
    ['videoTooLarge', MP4_HEADER, limits.videoBytes],
  ])(
    'returns %s one byte over the limit when no size is declared',
    async (code, content, limit) => {
      expect(await getOutcome(uploadChunked(padFile(content, limit + 1)))).toBe(
        `413 ${code}`,
      );
      await expectNothingStored();
    },
  );
});

describe('an interrupted upload', () => {
  /** Resolves once the server has the request, with the server's end of the connection. */
  function startPartialUpload() {
    const upload = startUpload(backend, album);
    upload.request.write(photo);
    return new Promise(resolve => {
      const onRequest = ({socket}) =>
        resolve({...upload, serverSocket: socket});
      subscribe('http.server.request.start', onRequest);
      onTestFinished(() => unsubscribe('http.server.request.start', onRequest));
    });
  }

  function waitForPartialFile() {
    return waitForValue(async () =>
      (await listMediaPaths(backend)).some(name => name.endsWith('upload')),
    );
  }

  test('leaves nothing when the connection closes', async () => {
    const {request} = await startPartialUpload();
    await waitForPartialFile();
    request.destroy();
    await expectNothingStored();
  });

  test('leaves nothing when the connection closes before the body is read', async () => {
    const runInWorkDirectory = vi.spyOn(
      backend.context.mediaStore,
      'runInWorkDirectory',
    );
    const {serverSocket} = await startPartialUpload();
    serverSocket.destroy();
    await waitForValue(
      () => runInWorkDirectory.mock.settledResults[0]?.type === 'rejected',
    );
    await expectNothingStored();
  });

  test('leaves nothing when the connection closes during encoding', async () => {
    const {mediaStore} = backend.context;
    const {finish, serverSocket} = await startPartialUpload();
    const publishFiles = vi
      .spyOn(mediaStore, 'publishFiles')
      .mockImplementationOnce((...parameters) => {
        serverSocket.destroy();
        return mediaStore.publishFiles(...parameters);
      });
    await finish();
    await waitForValue(
      () => publishFiles.mock.settledResults[0]?.type === 'fulfilled',
    );
    await expectNothingStored();
  });

  test('leaves nothing when the body ends without its closing boundary', async () => {
    const {request, result} = await startPartialUpload();
    await waitForPartialFile();
    request.end();
    expect(await getOutcome(result)).toBe('400 damagedFile');
    await expectNothingStored();
  });

  test('is disconnected and leaves nothing when it stalls', async () => {
    const {serverSocket, result} = await startPartialUpload();
    await waitForPartialFile();
    expect(serverSocket.timeout).toBe(UPLOAD_IDLE_TIMEOUT_MS);
    serverSocket.setTimeout(1);
    expect((await result).error.code).toBe('ECONNRESET');
    await expectNothingStored();
  });
});

describe('MEDIA_DIR', () => {
  function failNextWriteStream(error) {
    const spy = vi
      .spyOn(fs, 'createWriteStream')
      .mockReturnValueOnce(
        new Writable({write: (_chunk, _encoding, callback) => callback(error)}),
      );
    syncBuiltinESMExports();
    onTestFinished(() => {
      spy.mockRestore();
      syncBuiltinESMExports();
    });
  }

  test('returns 507 while it is full, then recovers', async () => {
    const error = Object.assign(new Error('no space left on device'), {
      code: 'ENOSPC',
      syscall: 'write',
    });
    failNextWriteStream(error);
    expect(
      await getOutcome(uploadChunked(padFile(photo, limits.photoBytes))),
    ).toBe('507 mediaStorageUnavailable');
    await expectNothingStored();
    expect(await getUploadOutcome(photo)).toBe('201');
  });

  test('returns 507 while it is unwritable, then recovers', async () => {
    // File modes do not stop root, so a plain file replaces the directory.
    const {mediaDirectory} = backend;
    await rename(mediaDirectory, `${mediaDirectory}-moved`);
    await writeFile(mediaDirectory, '');
    const outcome = await getUploadOutcome(photo);
    await rm(mediaDirectory);
    await rename(`${mediaDirectory}-moved`, mediaDirectory);
    expect(outcome).toBe('507 mediaStorageUnavailable');
    expect(await getUploadOutcome(photo)).toBe('201');
  });

  test('accepts an upload after its work directory was removed', async () => {
    await rm(backend.context.mediaStore.workRootDirectory, {recursive: true});
    expect(await getUploadOutcome(photo)).toBe('201');
  });
});
