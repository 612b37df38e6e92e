import {readdir} from 'node:fs/promises';
import {request as createRequest} from 'node:http';
import {json} from 'node:stream/consumers';
import {setTimeout} from 'node:timers/promises';
import {buildRoutePath} from '@halqa/contract';
import {createPhoto} from './mediaFiles';
import type {TestBackend} from './testBackend';

const POLL_INTERVAL_MS = 100;
const BOUNDARY = 'halqa-test-boundary-0123456789abcdef';

/** Resolves with the response, whatever its status. */
export function sendMedia(client, album, content: Buffer, query = {}) {
  return client.send('uploadAlbumMedia', {
    params: {id: album.id},
    query,
    file: new Blob([content]),
  });
}

export function uploadMedia(backend: TestBackend, album, content: Buffer) {
  return backend.editor.call('uploadAlbumMedia', {
    params: {id: album.id},
    file: new Blob([content]),
  });
}

/** Resolves to the media item of a new cover or article image. */
export async function uploadImage(backend: TestBackend) {
  return backend.editor.call('uploadImage', {
    file: new Blob([await createPhoto()]),
  });
}

/** A chunked upload with no declared size or type. The caller writes the file to request. */
export function startUpload(backend: TestBackend, album) {
  const request = createRequest(
    backend.url + buildRoutePath('uploadAlbumMedia', album),
    {
      method: 'POST',
      headers: {
        authorization: `Bearer ${backend.editor.token}`,
        'content-type': `multipart/form-data; boundary=${BOUNDARY}`,
      },
    },
  );
  const result = new Promise(resolve => {
    request.on('error', error => resolve({error}));
    request.on('response', async response =>
      resolve({status: response.statusCode, body: await json(response)}),
    );
  });
  request.write(
    `--${BOUNDARY}\r\nContent-Disposition: form-data; name="file"; filename="upload"\r\n\r\n`,
  );
  return {
    request,
    result,
    /** Like a phone, sends the whole body before it reads the response. */
    async finish() {
      await new Promise(resolve =>
        request.end(`\r\n--${BOUNDARY}--\r\n`, resolve),
      );
      return result;
    },
  };
}

export async function waitForConversion(backend: TestBackend, {id, albumId}) {
  for (;;) {
    const {items} = await backend.editor.call('listEditorAlbumMedia', {
      params: {id: albumId},
      query: {limit: 50},
    });
    const item = items.find(candidate => candidate.id === id);
    if (item.status !== 'processing') {
      return item;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}

export async function downloadMedia(backend: TestBackend, url: string) {
  const response = await fetch(backend.url + url);
  if (!response.ok) {
    throw new Error(`${url} returned ${response.status}`);
  }
  return Buffer.from(await response.arrayBuffer());
}

/** Every file and directory under MEDIA_DIR, as sorted relative paths. */
export async function listMediaPaths(backend: TestBackend) {
  return (await readdir(backend.mediaDirectory, {recursive: true})).sort();
}
