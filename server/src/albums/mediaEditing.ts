import {randomUUID} from 'node:crypto';
import {limits, type RouteRequest} from '@halqa/contract';
import {count, eq, max, sql} from 'drizzle-orm';
import {recordChange} from '../changes/recordChange';
import type {Executor, Transaction} from '../database/connection';
import {requireRow} from '../database/queries';
import {ApiError} from '../http/ApiError';
import type {HandlerInput} from '../http/handlers';
import {enqueueJobs} from '../jobs/queue';
import {writeImageFiles} from '../media/imageEncoding';
import {receiveUpload, type Upload} from '../media/receiveUpload';
import {inspectUploadedVideo} from '../media/videoEncoding';
import type {Context} from '../runtime/context';
import {lockAlbum} from './albumEditing';
import {albums, mediaItems, type MediaRow} from './tables';

function selectMediaItem(executor: Executor, id: string) {
  return executor.select().from(mediaItems).where(eq(mediaItems.id, id));
}

async function storeUpload(
  {mediaStore}: Context,
  upload: Upload,
  fileId: string,
) {
  if (upload.format === 'video') {
    const details = await inspectUploadedVideo(upload.filePath);
    await mediaStore.queueVideo(fileId, upload.filePath);
    return {...details, type: 'video', status: 'processing'} as const;
  }
  const size = await mediaStore.publishFiles(fileId, outputDirectory =>
    writeImageFiles(upload, 'albumItem', outputDirectory),
  );
  return {...size, durationSec: null, type: 'photo', status: 'ready'} as const;
}

type MediaIds = Pick<MediaRow, 'id' | 'albumId'>;

/** The row that an earlier attempt of this upload stored. */
async function findStoredUpload(executor: Executor, {id, albumId}: MediaIds) {
  const [row] = await selectMediaItem(executor, id);
  if (row && row.albumId !== albumId) {
    throw new ApiError('idTaken');
  }
  return row;
}

/** Throws if the album is missing or full. */
async function requireFreePosition(executor: Executor, albumId: string) {
  const {itemCount, lastPosition} = await executor
    .select({
      itemCount: count(mediaItems.id),
      lastPosition: max(mediaItems.position),
    })
    .from(albums)
    .leftJoin(mediaItems, eq(mediaItems.albumId, albums.id))
    .where(eq(albums.id, albumId))
    .groupBy(albums.id)
    .then(requireRow);
  if (itemCount >= limits.itemsPerAlbum) {
    throw new ApiError('albumFull');
  }
  return (lastPosition ?? 0) + 1;
}

async function appendMediaRow(
  transaction: Transaction,
  row: Omit<MediaRow, 'position'>,
) {
  await lockAlbum(transaction, row.albumId);
  const existingRow = await findStoredUpload(transaction, row);
  if (existingRow) {
    return existingRow;
  }
  const position = await requireFreePosition(transaction, row.albumId);
  if (row.status === 'processing') {
    await enqueueJobs(transaction, 'convertVideos', [{}]);
  }
  return transaction
    .insert(mediaItems)
    .values({...row, position})
    .returning()
    .then(requireRow);
}

export async function addMediaItem(
  context: Context,
  {params, query, request}: HandlerInput<'uploadAlbumMedia'>,
) {
  const {database, mediaStore} = context;
  const fileId = randomUUID();
  const ids = {id: query.mediaId ?? fileId, albumId: params.id};
  // Checked first to avoid unnecessary encoding, and again under the lock.
  const existingRow = await findStoredUpload(database, ids);
  if (existingRow) {
    return existingRow;
  }
  await requireFreePosition(database, ids.albumId);

  return mediaStore.runInWorkDirectory(async workDirectory => {
    const upload = await receiveUpload(request, workDirectory, 'photoOrVideo');
    let storedRow: MediaRow | undefined;
    try {
      const row = {
        ...(await storeUpload(context, upload, fileId)),
        ...ids,
        fileId,
      };
      // An editor who cancels during encoding must not find the file published.
      if (request.raw.socket.destroyed) {
        throw new ApiError('damagedFile');
      }
      storedRow = await database.transaction(transaction =>
        appendMediaRow(transaction, row),
      );
      return storedRow;
    } finally {
      if (storedRow?.fileId !== fileId) {
        await mediaStore.removeFiles([fileId]);
      }
    }
  });
}

async function moveMediaItem(
  transaction: Transaction,
  item: MediaRow,
  index: number,
) {
  const rows = await transaction
    .select({id: mediaItems.id})
    .from(mediaItems)
    .where(eq(mediaItems.albumId, item.albumId))
    .orderBy(mediaItems.position);
  const orderedIds = rows
    .map(row => row.id)
    .filter(id => id !== item.id)
    .toSpliced(index, 0, item.id);
  await transaction.execute(sql`
    update media_items set position = ordered.position
    from unnest(${sql.param(orderedIds)}::uuid[]) with ordinality as ordered(id, position)
    where media_items.id = ordered.id and media_items.position <> ordered.position`);
}

export function updateMediaItem(
  {database}: Context,
  {params, body}: RouteRequest<'updateMedia'>,
) {
  return database.transaction(async transaction => {
    const item = await selectMediaItem(transaction, params.id).then(requireRow);
    await lockAlbum(transaction, item.albumId);
    if (body.isCover) {
      await transaction
        .update(albums)
        .set({coverId: item.id})
        .where(eq(albums.id, item.albumId));
    }
    if (body.index !== undefined) {
      await moveMediaItem(transaction, item, body.index);
    }
    return item;
  });
}

export function deleteMediaItem(
  {database, clock, mediaStore}: Context,
  id: string,
) {
  return database.transaction(async transaction => {
    const item = await transaction
      .delete(mediaItems)
      .where(eq(mediaItems.id, id))
      .returning()
      .then(requireRow);
    await recordChange(
      transaction,
      {id, type: 'media', version: null, wasPublic: item.status === 'ready'},
      clock.now(),
    );
    await mediaStore.removeFiles([item.fileId]);
  });
}
