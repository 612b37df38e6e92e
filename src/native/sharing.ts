import {
  CachesDirectoryPath,
  exists,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {fromByteArray} from 'base64-js';
import Share from 'react-native-share';
import type {Sharing} from '../services/platform';

// react-native-share's FileProvider serves the cache directory, so no storage
// permission is needed.
const SHARE_DIRECTORY = `${CachesDirectoryPath}/shared`;
// A file name holds 255 bytes, and a code point takes up to four.
const MAX_BASE_NAME_LENGTH = 60;

function sanitizeFileName(fileName: string): string {
  const safeName = fileName.replace(/[\s/\\:*?"<>|]+/g, ' ');
  const baseName = safeName.replace(/\.\w+$/, '');
  const extension = safeName.slice(baseName.length);
  return (
    Array.from(baseName).slice(0, MAX_BASE_NAME_LENGTH).join('') + extension
  );
}

async function deleteSharedFiles(): Promise<void> {
  if (await exists(SHARE_DIRECTORY)) {
    await unlink(SHARE_DIRECTORY);
  }
}

/**
 * The receiving app may read a file after the share sheet closes, so the file
 * is deleted at the next share or the next start, whichever comes first.
 */
export function createSharing(): Sharing {
  const startupCleanup = deleteSharedFiles().catch(error =>
    console.warn(`Could not delete ${SHARE_DIRECTORY}.`, error),
  );

  return {
    async shareText({title, message}) {
      await Share.open({title, subject: title, message, failOnCancel: false});
    },

    async shareFile({fileName, mimeType, content}) {
      const safeName = sanitizeFileName(fileName);
      await startupCleanup;
      await deleteSharedFiles();
      await mkdir(SHARE_DIRECTORY);
      await writeFile(
        `${SHARE_DIRECTORY}/${safeName}`,
        fromByteArray(content),
        'base64',
      );
      await Share.open({
        url: `file://${encodeURI(SHARE_DIRECTORY)}/${encodeURIComponent(safeName)}`,
        type: mimeType,
        // Android's calendars open an .ics file, but are not share targets.
        showAppsToView: true,
        failOnCancel: false,
      });
    },
  };
}
