import {readdir, utimes, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {beforeEach, describe, expect, test} from 'vitest';
import {createEvent, updateEvent} from '../../../test/support/factories';
import {setUpBackend} from '../../../test/support/setUpBackend';
import {uploadImage} from '../../../test/support/uploads';
import {DAY_MS} from '../runtime/clock';
import {deleteUnusedMedia} from './cleanup';

const backend = await setUpBackend();

describe('a cover', () => {
  let coverUrl;
  const isServed = async () => (await fetch(backend.url + coverUrl)).ok;
  beforeEach(async () => {
    backend.clock.reset();
    coverUrl = (await uploadImage(backend)).url;
  });

  async function runCleanupAfter(dayCount) {
    backend.clock.advanceBy(dayCount * DAY_MS);
    await deleteUnusedMedia(backend.context);
  }

  test('is kept while an item uses it', async () => {
    await updateEvent(backend, await createEvent(backend, {coverUrl}));
    await runCleanupAfter(91);
    expect(await isServed()).toBe(true);
  });

  test('is deleted when its last item stops using it', async () => {
    const event = await createEvent(backend, {coverUrl});
    await backend.editor.call('deleteEvent', {
      params: await createEvent(backend, {coverUrl}),
    });
    expect(await isServed()).toBe(true);
    await updateEvent(backend, event, {coverUrl: null});
    expect(await isServed()).toBe(false);
  });

  test('is refused once it has been deleted', async () => {
    await backend.editor.call('deleteEvent', {
      params: await createEvent(backend, {coverUrl}),
    });
    await expect(createEvent(backend, {coverUrl})).rejects.toThrow(
      'missingImage',
    );
  });

  test('is deleted after 90 days if it was never used', async () => {
    await runCleanupAfter(89);
    expect(await isServed()).toBe(true);
    await runCleanupAfter(2);
    expect(await isServed()).toBe(false);
  });
});

describe('files of a killed process', () => {
  test.each(['workRootDirectory', 'queueDirectory'])(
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
