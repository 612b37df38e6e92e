import {readdir, utimes, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {beforeAll, beforeEach, describe, expect, it} from 'vitest';
import {createEvent, updateEvent} from '../../../test/support/factories';
import {createPhoto} from '../../../test/support/mediaFiles';
import {startTestBackend} from '../../../test/support/testBackend';
import {DAY_MS} from '../runtime/clock';
import {deleteUnusedMedia} from './cleanup';

let backend;
beforeAll(async () => {
  backend = await startTestBackend();
  return backend.close;
});

describe('a cover', () => {
  let coverUrl;
  const isServed = async () => (await fetch(backend.url + coverUrl)).ok;
  beforeEach(async () => {
    backend.clock.reset();
    const image = await backend.editor.call('uploadImage', {
      file: new Blob([await createPhoto()]),
    });
    coverUrl = image.url;
  });

  async function runCleanupAfter(dayCount) {
    backend.clock.advanceBy(dayCount * DAY_MS);
    await deleteUnusedMedia(backend.context);
  }

  it('is kept while an item uses it', async () => {
    await updateEvent(backend, await createEvent(backend, {coverUrl}));
    await runCleanupAfter(91);
    expect(await isServed()).toBe(true);
  });

  it('is deleted when its last item stops using it', async () => {
    const event = await createEvent(backend, {coverUrl});
    await backend.editor.call('deleteEvent', {
      params: await createEvent(backend, {coverUrl}),
    });
    expect(await isServed()).toBe(true);
    await updateEvent(backend, event, {coverUrl: null});
    expect(await isServed()).toBe(false);
  });

  it('is refused once it has been deleted', async () => {
    await backend.editor.call('deleteEvent', {
      params: await createEvent(backend, {coverUrl}),
    });
    await expect(createEvent(backend, {coverUrl})).rejects.toThrow(
      'missingImage',
    );
  });

  it('is deleted after 90 days if it was never used', async () => {
    await runCleanupAfter(89);
    expect(await isServed()).toBe(true);
    await runCleanupAfter(2);
    expect(await isServed()).toBe(false);
  });
});

describe('files of a killed process', () => {
  it.each(['workRootDirectory', 'queueDirectory'])(
    'are deleted from %s once stale',
    async name => {
      const directory = backend.context.mediaStore[name];
      const yesterday = new Date(Date.now() - DAY_MS);
      await writeFile(path.join(directory, 'recent'), '');
      await writeFile(path.join(directory, 'stale'), '');
      await utimes(path.join(directory, 'stale'), yesterday, yesterday);
      await deleteUnusedMedia(backend.context);
      expect(await readdir(directory)).toEqual(['recent']);
    },
  );
});
