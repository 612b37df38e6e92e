import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, test, vi} from 'vitest';
import {createAlbum, createEvent} from '../../../test/support/factories';
import {createPhoto} from '../../../test/support/mediaFiles';
import {countOutcomes, getOutcome} from '../../../test/support/outcomes';
import {setUpBackend} from '../../../test/support/setUpBackend';
import {
  listMediaPaths,
  sendMedia,
  uploadMedia,
} from '../../../test/support/uploads';
import {albums, mediaItems} from './tables';

const backend = await setUpBackend();

const photo = await createPhoto();
let album;
beforeEach(async () => {
  await backend.context.database.delete(albums);
  album = await createAlbum(backend);
});

const addPhoto = () => uploadMedia(backend, album, photo);
const getAlbum = () => backend.guest.call('getAlbum', {params: album});
const listAlbums = query => backend.guest.call('listAlbums', {query});
const listItems = async () =>
  (await backend.guest.call('listAlbumMedia', {params: album})).items;
const sendUpdate = overrides =>
  backend.editor.send('updateAlbum', {
    params: album,
    body: {...album, ...overrides},
  });

describe('albums', () => {
  test('lists an album for readers once it has an item', async () => {
    expect((await listAlbums()).items).toEqual([]);
    const {thumbUrl} = await addPhoto();
    expect((await listAlbums({locale: 'ar'})).items).toMatchObject([
      {title: 'ورشة الصيف', coverUrl: thumbUrl, photoCount: 1, videoCount: 0},
    ]);
  });

  test('falls back when no album has the language', async () => {
    await addPhoto();
    await sendUpdate({title: {ar: 'ورشة الصيف'}});
    expect(await listAlbums({locale: 'en'})).toMatchObject({
      items: [{language: 'ar'}],
      fallback: true,
    });
  });

  test('links an album and its event both ways', async () => {
    const event = await createEvent(backend);
    await sendUpdate({eventId: event.id});
    await addPhoto();
    expect((await listAlbums({eventId: event.id})).items).toMatchObject([
      {id: album.id, eventId: event.id, day: event.startsAt.slice(0, 10)},
    ]);
    expect(await backend.guest.call('getEvent', {params: event})).toMatchObject(
      {albumIds: [album.id], mediaCount: 1},
    );
  });

  test('does not reveal a draft event', async () => {
    const {id} = await createEvent(backend, {status: 'draft'});
    expect((await sendUpdate({eventId: id})).body.eventId).toBe(id);
    expect((await getAlbum()).eventId).toBeNull();
  });

  test('keeps an album when its event is deleted', async () => {
    const event = await createEvent(backend);
    await sendUpdate({eventId: event.id});
    await backend.editor.call('deleteEvent', {params: event});
    expect(await getAlbum()).toMatchObject({id: album.id, eventId: null});
  });

  test('refuses an unknown event', async () => {
    const {body} = await sendUpdate({eventId: randomUUID()});
    expect(body.error.fields).toEqual({eventId: {code: 'unknownReference'}});
  });

  test('refuses an edit of a stale version', async () => {
    await sendUpdate();
    expect(await getOutcome(sendUpdate())).toBe('409 staleVersion');
  });
});

describe('arranging items', () => {
  test.each([
    [2, 0, [2, 0, 1]],
    [0, 1, [1, 0, 2]],
    [0, 99, [1, 2, 0]],
  ])('moves item %i to index %i', async (movedIndex, index, expectedOrder) => {
    const items = [await addPhoto(), await addPhoto(), await addPhoto()];
    await backend.editor.call('updateMedia', {
      params: items[movedIndex],
      body: {index},
    });
    expect(await listItems()).toEqual(
      expectedOrder.map(itemIndex => items[itemIndex]),
    );
  });

  test('uses the chosen cover until it is deleted', async () => {
    const [firstItem, secondItem] = [await addPhoto(), await addPhoto()];
    await backend.editor.call('updateMedia', {
      params: secondItem,
      body: {isCover: true},
    });
    expect((await getAlbum()).coverUrl).toBe(secondItem.thumbUrl);
    await backend.editor.call('deleteMedia', {params: secondItem});
    expect((await getAlbum()).coverUrl).toBe(firstItem.thumbUrl);
  });
});

describe('adding items', () => {
  test('responds to a retry with the first item and stores no more files', async () => {
    const {body} = await sendMedia(backend.editor, album, photo, {
      mediaId: randomUUID(),
    });
    const paths = await listMediaPaths(backend);
    expect(
      await sendMedia(backend.editor, album, photo, {mediaId: body.id}),
    ).toMatchObject({status: 201, body});
    expect(await listMediaPaths(backend)).toEqual(paths);
  });

  test('stores one item and one set of files for concurrent retries', async () => {
    const paths = await listMediaPaths(backend);
    const mediaId = randomUUID();
    const outcomes = await countOutcomes(4, () =>
      sendMedia(backend.editor, album, photo, {mediaId}),
    );
    expect(outcomes).toEqual({201: 4});
    expect(await listItems()).toMatchObject([{id: mediaId}]);
    await backend.editor.call('deleteMedia', {params: {id: mediaId}});
    expect(await listMediaPaths(backend)).toEqual(paths);
  });

  test("refuses the mediaId of another album's item", async () => {
    const {id: mediaId} = await addPhoto();
    expect(
      await getOutcome(
        sendMedia(backend.editor, await createAlbum(backend), photo, {
          mediaId,
        }),
      ),
    ).toBe('409 idTaken');
  });

  test('refuses an unknown album', async () => {
    expect(
      await getOutcome(sendMedia(backend.editor, {id: randomUUID()}, photo)),
    ).toBe('404 notFound');
  });

  test('gives the last of 1,000 positions to one of two concurrent uploads', async () => {
    const row = {
      albumId: album.id,
      fileId: randomUUID(),
      type: 'photo',
      status: 'ready',
      width: 1,
      height: 1,
    };
    await backend.context.database
      .insert(mediaItems)
      .values(Array.from({length: 999}, (_, position) => ({...row, position})));
    const outcomes = await countOutcomes(2, () =>
      sendMedia(backend.editor, album, photo),
    );
    expect(outcomes).toEqual({201: 1, '409 albumFull': 1});
  });
});

describe.each([
  ['deleteMedia', item => item.id],
  ['deleteAlbum', item => item.albumId],
])('%s', (route, getId) => {
  const sendDeletion = item =>
    backend.editor.send(route, {params: {id: getId(item)}});

  test('removes the files', async () => {
    const paths = await listMediaPaths(backend);
    const item = await addPhoto();
    await sendDeletion(item);
    expect((await fetch(backend.url + item.url)).status).toBe(404);
    expect(await listMediaPaths(backend)).toEqual(paths);
  });

  test('can be retried if the files could not be removed', async () => {
    const item = await addPhoto();
    vi.spyOn(backend.context.mediaStore, 'removeFiles').mockRejectedValueOnce(
      Object.assign(new Error('read-only file system'), {
        code: 'EROFS',
        syscall: 'rmdir',
      }),
    );
    expect(await getOutcome(sendDeletion(item))).toBe(
      '507 mediaStorageUnavailable',
    );
    expect(await getOutcome(sendDeletion(item))).toBe('200');
    expect((await fetch(backend.url + item.url)).status).toBe(404);
  });
});
