import {readdir, rm, stat} from 'node:fs/promises';
import path from 'node:path';
import {lt} from 'drizzle-orm';
import {addMilliseconds, DAY_MS, HOUR_MS} from '../runtime/clock';
import type {Context} from '../runtime/context';
import {deleteReleasedImages, deleteUnusedImages} from './imageUses';
import {images} from './tables';

// An unsent draft on an editor's phone can refer to an uploaded image.
const UNUSED_IMAGE_LIFETIME_MS = 90 * DAY_MS;
// Longer than the time limit of a conversion.
const WORK_DIRECTORY_LIFETIME_MS = 6 * HOUR_MS;

/** Removes what a killed process or an abandoned draft left behind. */
export async function deleteUnusedMedia(context: Context) {
  const {clock, mediaStore} = context;
  await deleteReleasedImages(context);
  await deleteUnusedImages(
    context,
    lt(
      images.createdAt,
      addMilliseconds(clock.now(), -UNUSED_IMAGE_LIFETIME_MS),
    ),
  );
  for (const name of await readdir(mediaStore.workRootDirectory)) {
    const workDirectory = path.join(mediaStore.workRootDirectory, name);
    // File times come from the system's clock, not from the injected one.
    if (
      Date.now() - (await stat(workDirectory)).mtimeMs >
      WORK_DIRECTORY_LIFETIME_MS
    ) {
      await rm(workDirectory, {recursive: true, force: true});
    }
  }
}
