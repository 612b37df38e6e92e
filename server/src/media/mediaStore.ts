import {mkdir, mkdtemp, rename, rm} from 'node:fs/promises';
import path from 'node:path';
import {StartupError} from '../runtime/StartupError';

/**
 * public/<file id>/ holds the served files of one item, queued/<file id> a
 * video that awaits conversion, and work/ files in progress.
 */
export async function openMediaStore(mediaDirectory: string) {
  const publicDirectory = path.join(mediaDirectory, 'public');
  const queueDirectory = path.join(mediaDirectory, 'queued');
  const workRootDirectory = path.join(mediaDirectory, 'work');

  async function createDirectories() {
    for (const directory of [
      publicDirectory,
      queueDirectory,
      workRootDirectory,
    ]) {
      await mkdir(directory, {recursive: true});
    }
  }
  await createDirectories().catch(error => {
    throw new StartupError(
      `MEDIA_DIR must be a writable directory (${error.code}).`,
    );
  });

  const removePath = (target: string) =>
    rm(target, {recursive: true, force: true});
  const getQueuedVideoPath = (fileId: string) =>
    path.join(queueDirectory, fileId);

  async function runInWorkDirectory<Result>(
    action: (workDirectory: string) => Promise<Result>,
  ) {
    // An operator may have removed one of them to free disk space.
    await createDirectories();
    const workDirectory = await mkdtemp(workRootDirectory + path.sep);
    try {
      return await action(workDirectory);
    } finally {
      await removePath(workDirectory);
    }
  }

  return {
    publicDirectory,
    queueDirectory,
    workRootDirectory,
    getQueuedVideoPath,
    runInWorkDirectory,

    /** The files become visible together, and only if writeFiles succeeds. */
    publishFiles: <Result>(
      fileId: string,
      writeFiles: (outputDirectory: string) => Promise<Result>,
    ) =>
      runInWorkDirectory(async workDirectory => {
        const outputDirectory = path.join(workDirectory, fileId);
        await mkdir(outputDirectory);
        const result = await writeFiles(outputDirectory);
        await removePath(path.join(publicDirectory, fileId));
        await rename(outputDirectory, path.join(publicDirectory, fileId));
        return result;
      }),

    queueVideo: (fileId: string, filePath: string) =>
      rename(filePath, getQueuedVideoPath(fileId)),

    removeQueuedVideo: (fileId: string) =>
      removePath(getQueuedVideoPath(fileId)),

    /**
     * Call it before the deletion of the rows commits. A failure then keeps the
     * rows for a retry, instead of leaving files served that no row names.
     */
    async removeFiles(fileIds: string[]) {
      for (const fileId of fileIds) {
        await removePath(path.join(publicDirectory, fileId));
        await removePath(getQueuedVideoPath(fileId));
      }
    },
  };
}
export type MediaStore = Awaited<ReturnType<typeof openMediaStore>>;
