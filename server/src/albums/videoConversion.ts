import {eq} from 'drizzle-orm';
import {runExclusively} from '../database/locks';
import {writeVideoFiles} from '../media/videoEncoding';
import type {Context} from '../runtime/context';
import {mediaItems, type MediaRow} from './tables';

type ConversionError = {
  code?: unknown;
  signal?: string;
  syscall?: string;
  stderr?: Buffer;
};

// A service manager signals the whole process group, so ffmpeg can exit first.
const FFMPEG_INTERRUPTED_EXIT_CODE = 255;

/** True for a full disk, a missing ffmpeg or a shutdown. The video then stays queued. */
function isEnvironmentFault({
  code,
  signal,
  syscall,
  stderr,
}: ConversionError): boolean {
  const wasInterrupted =
    code === FFMPEG_INTERRUPTED_EXIT_CODE ||
    signal === 'SIGTERM' ||
    signal === 'SIGINT';
  const isDiskFull = /No space left on device|quota exceeded/.test(
    String(stderr),
  );
  return wasInterrupted || isDiskFull || syscall !== undefined;
}

async function convertVideo(
  {database, mediaStore, logger}: Context,
  {id, fileId}: MediaRow,
  signal: AbortSignal,
) {
  const details = await mediaStore
    .publishFiles(fileId, outputDirectory =>
      writeVideoFiles(
        mediaStore.getQueuedVideoPath(fileId),
        outputDirectory,
        signal,
      ),
    )
    .catch(error => {
      if (signal.aborted || isEnvironmentFault(error)) {
        throw error;
      }
      logger.error('Converting a video failed', error);
      return null;
    });
  const updatedRows = await database
    .update(mediaItems)
    .set({...details, status: details ? 'ready' : 'failed'})
    .where(eq(mediaItems.id, id))
    .returning();
  const wasDeletedConcurrently = updatedRows.length === 0;
  await (wasDeletedConcurrently
    ? mediaStore.removeFiles([fileId])
    : mediaStore.removeQueuedVideo(fileId));
}

/**
 * Works from the rows, not from the job's payload: the job of a killed process
 * stays locked for hours, while its advisory lock is released at once.
 */
export function convertQueuedVideos(context: Context, signal: AbortSignal) {
  const {database} = context;
  async function findNextVideo() {
    const [row] = await database
      .select()
      .from(mediaItems)
      .where(eq(mediaItems.status, 'processing'))
      .orderBy(mediaItems.position)
      .limit(1);
    return row;
  }
  return runExclusively(
    database,
    {name: 'video-conversion', whenHeld: 'skip'},
    async () => {
      for (let row = await findNextVideo(); row; row = await findNextVideo()) {
        await convertVideo(context, row, signal);
      }
    },
  );
}
