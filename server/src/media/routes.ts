import {randomUUID} from 'node:crypto';
import type {mediaRoutes} from '@halqa/contract';
import type {Handlers} from '../http/handlers';
import type {Context} from '../runtime/context';
import {writeImageFiles} from './imageEncoding';
import {toMediaItem} from './mediaItem';
import {receiveUpload} from './receiveUpload';
import {images} from './tables';

export function createMediaHandlers({
  database,
  clock,
  mediaStore,
}: Context): Handlers<typeof mediaRoutes> {
  return {
    uploadImage: ({request}) =>
      mediaStore.runInWorkDirectory(async workDirectory => {
        const upload = await receiveUpload(request, workDirectory, 'photo');
        const id = randomUUID();
        const size = await mediaStore.publishFiles(id, outputDirectory =>
          writeImageFiles(upload, 'cover', outputDirectory),
        );
        const item = toMediaItem({
          ...size,
          id,
          fileId: id,
          albumId: null,
          type: 'photo',
          status: 'ready',
          durationSec: null,
        });
        try {
          await database
            .insert(images)
            .values({id, url: item.url, createdAt: clock.now()});
        } catch (error) {
          await mediaStore.removeFiles([id]);
          throw error;
        }
        return item;
      }),
  };
}
