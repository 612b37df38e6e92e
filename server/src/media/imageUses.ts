import {and, eq, notExists, type SQL} from 'drizzle-orm';
import type {Transaction} from '../database/connection';
import {equalsAny} from '../database/queries';
import {createFieldError} from '../http/ApiError';
import type {Context} from '../runtime/context';
import {images, imageUses} from './tables';

/** Replaces the images that owner uses. A missing image is reported under its key in urlsByField. */
export async function setImageUses(
  transaction: Transaction,
  owner: string,
  urlsByField: Record<string, (string | null)[]>,
) {
  const previousUses = await transaction
    .delete(imageUses)
    .where(eq(imageUses.owner, owner))
    .returning();
  if (previousUses.length > 0) {
    await transaction
      .update(images)
      .set({isReleased: true})
      .where(
        equalsAny(
          images.id,
          previousUses.map(use => use.imageId),
        ),
      );
  }
  for (const [field, fieldUrls] of Object.entries(urlsByField)) {
    const urls = [...new Set(fieldUrls)].filter(url => url !== null);
    if (urls.length === 0) {
      continue;
    }
    const usedImages = await transaction
      .update(images)
      .set({isReleased: false})
      .where(equalsAny(images.url, urls))
      .returning();
    if (usedImages.length < urls.length) {
      throw createFieldError(field, 'missingImage');
    }
    await transaction
      .insert(imageUses)
      .values(usedImages.map(image => ({owner, imageId: image.id})))
      .onConflictDoNothing();
  }
}

export async function deleteUnusedImages(
  {database, mediaStore}: Context,
  condition: SQL,
) {
  const isUnused = notExists(
    database.select().from(imageUses).where(eq(imageUses.imageId, images.id)),
  );
  await database.transaction(async transaction => {
    const deletedImages = await transaction
      .delete(images)
      .where(and(condition, isUnused))
      .returning();
    await mediaStore.removeFiles(deletedImages.map(image => image.id));
  });
}

/** Runs after a write has committed, so a failure is left to the hourly cleanup. */
export async function deleteReleasedImages(context: Context) {
  await deleteUnusedImages(context, eq(images.isReleased, true)).catch(error =>
    context.logger.error('Deleting released images failed', error),
  );
}
