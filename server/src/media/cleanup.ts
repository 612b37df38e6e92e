import {readdir, rm, stat} from 'node:fs/promises';
import path from 'node:path';
import {eq, lt} from 'drizzle-orm';
import {mediaItems} from '../albums/tables';
import {addMilliseconds, DAY_MS, HOUR_MS} from '../runtime/clock';
import type {Context} from '../runtime/context';
import {deleteReleasedImages, deleteUnusedImages} from './imageUses';
import {images} from './tables';

// An unsent draft on an editor's phone can refer to an uploaded image.
const UNUSED_IMAGE_LIFETIME_MS = 90 * DAY_MS;
// Longer than the timeout of a conversion.
const TEMPORARY_FILE_LIFETIME_MS = 6 * HOUR_MS;

async function deleteStaleEntries(directory: string, keptNames: string[] = []) {
  for (const name of await readdir(directory)) {
    const entryPath = path.join(directory, name);
    // An upload that ends meanwhile removes its own entry.
    const stats = await stat(entryPath).catch(() => null);
    // File times come from the system's clock, not from the injected one.
    const isStale =
      stats && Date.now() - stats.mtimeMs > TEMPORARY_FILE_LIFETIME_MS;
    if (isStale && !keptNames.includes(name)) {
      await rm(entryPath, {recursive: true, force: true});
    }
  }
}

/** Deletes unreferenced images and the temporary files of killed processes. */
export async function deleteUnusedMedia(context: Context) {
  const {database, clock, mediaStore} = context;
  await deleteReleasedImages(context);
  await deleteUnusedImages(
    context,
    lt(
      images.createdAt,
      addMilliseconds(clock.now(), -UNUSED_IMAGE_LIFETIME_MS),
    ),
  );
  await deleteStaleEntries(mediaStore.workRootDirectory);
  const queuedVideos = await database
    .select({fileId: mediaItems.fileId})
    .from(mediaItems)
    .where(eq(mediaItems.status, 'processing'));
  await deleteStaleEntries(
    mediaStore.queueDirectory,
    queuedVideos.map(video => video.fileId),
  );
}
