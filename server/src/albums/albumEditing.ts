import type {RouteRequest} from '@halqa/contract';
import {and, eq} from 'drizzle-orm';
import {recordChange} from '../changes/recordChange';
import type {Transaction} from '../database/connection';
import {insertRowOnce} from '../database/insertRowOnce';
import {buildSearchText, requireRow, requireVersion} from '../database/queries';
import {events} from '../events/tables';
import {createFieldError} from '../http/ApiError';
import type {Context} from '../runtime/context';
import {hasReadyItems} from './albumQueries';
import {albums, mediaItems} from './tables';

type AlbumInput = RouteRequest<'createAlbum'>['body'];

export function lockAlbum(transaction: Transaction, id: string) {
  return transaction
    .select()
    .from(albums)
    .where(eq(albums.id, id))
    .for('update')
    .then(requireRow);
}

async function buildAlbumValues(
  transaction: Transaction,
  {title, eventId}: AlbumInput,
) {
  if (
    eventId &&
    (await transaction.$count(events, eq(events.id, eventId))) === 0
  ) {
    throw createFieldError('eventId', 'unknownReference');
  }
  return {title, eventId, searchText: buildSearchText(title.ar, title.en)};
}

export function createAlbum({database, clock}: Context, input: AlbumInput) {
  return insertRowOnce(
    database,
    {table: albums, id: input.id},
    async (transaction, id) =>
      transaction.insert(albums).values({
        ...(await buildAlbumValues(transaction, input)),
        id,
        createdAt: clock.now(),
      }),
  );
}

export function updateAlbum(
  {database, clock}: Context,
  {params: {id}, body}: RouteRequest<'updateAlbum'>,
) {
  return database.transaction(async transaction => {
    requireVersion(await lockAlbum(transaction, id), body.version);
    const version = body.version + 1;
    await transaction
      .update(albums)
      .set({...(await buildAlbumValues(transaction, body)), version})
      .where(eq(albums.id, id));
    const listedCount = await transaction.$count(
      albums,
      and(eq(albums.id, id), hasReadyItems),
    );
    await recordChange(
      transaction,
      {id, type: 'album', version, wasPublic: listedCount > 0},
      clock.now(),
    );
  });
}

export function deleteAlbum(
  {database, clock, mediaStore}: Context,
  id: string,
) {
  return database.transaction(async transaction => {
    await lockAlbum(transaction, id);
    const items = await transaction
      .delete(mediaItems)
      .where(eq(mediaItems.albumId, id))
      .returning();
    await transaction.delete(albums).where(eq(albums.id, id));
    await recordChange(
      transaction,
      {id, type: 'album', version: null, wasPublic: true},
      clock.now(),
    );
    await mediaStore.removeFiles(items.map(item => item.fileId));
  });
}
