import {writeFile} from 'node:fs/promises';
import {beforeAll, describe, expect, test} from 'vitest';
import {createAlbum} from '../../../test/support/factories';
import {createPhoto} from '../../../test/support/mediaFiles';
import {setUpBackend} from '../../../test/support/setUpBackend';
import {downloadMedia, uploadMedia} from '../../../test/support/uploads';

const backend = await setUpBackend();

describe('serving media', () => {
  let item;
  let byteCount;
  const fetchRange = range => fetch(backend.url + item.url, {headers: {range}});
  beforeAll(async () => {
    item = await uploadMedia(
      backend,
      await createAlbum(backend),
      await createPhoto(),
    );
    byteCount = (await downloadMedia(backend, item.url)).length;
  });

  test('responds to a range with 206 and those bytes', async () => {
    const response = await fetchRange('bytes=0-1');
    expect(response.status).toBe(206);
    expect(response.headers.get('content-range')).toBe(
      `bytes 0-1/${byteCount}`,
    );
    expect(await response.text()).toBe('RI');
  });

  test('responds to a range past the end with 416 and the size', async () => {
    const response = await fetchRange(`bytes=${byteCount}-`);
    expect(response.status).toBe(416);
    expect(response.headers.get('content-range')).toBe(`bytes */${byteCount}`);
  });

  test('marks a file as immutable', async () => {
    const {headers} = await fetch(backend.url + item.thumbUrl);
    expect(headers.get('cache-control')).toContain('immutable');
  });

  test.each(['queued/original', '..%2Fqueued%2Foriginal'])(
    'does not serve a queued original as %s',
    async name => {
      await writeFile(
        backend.context.mediaStore.getQueuedVideoPath('original'),
        'video',
      );
      expect((await fetch(`${backend.url}/media/${name}`)).status).toBe(404);
    },
  );
});
