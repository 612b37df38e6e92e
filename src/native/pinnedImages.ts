import {
  DocumentDirectoryPath,
  mkdir,
  moveFile,
  readdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import axios from 'axios';
import {fromByteArray} from 'base64-js';
import {v5 as uuidV5} from 'uuid';
import type {Unsubscribe} from '../services/platform';

const PINNED_DIRECTORY = `${DocumentDirectoryPath}/pinned-images`;
const DOWNLOAD_TIMEOUT_MS = 60_000;

const listeners = new Set<() => void>();
/** The contents of PINNED_DIRECTORY; undefined until it is first read. */
let fileIndex: ReadonlySet<string> | undefined;
/** Updates run one at a time, so that one never deletes another's download. */
let lastUpdate = listFiles().then(setFileIndex, () => setFileIndex([]));

function getFileName(url: string): string {
  return uuidV5(url, uuidV5.URL);
}

function setFileIndex(fileNames: string[]): void {
  fileIndex = new Set(fileNames);
  listeners.forEach(listener => listener());
}

async function listFiles(): Promise<string[]> {
  await mkdir(PINNED_DIRECTORY, {NSURLIsExcludedFromBackupKey: true});
  return readdir(PINNED_DIRECTORY);
}

async function downloadImage(url: string, fileName: string): Promise<void> {
  // Not the file system's downloadFile: on iOS its promise never settles when a
  // resumable download is interrupted.
  const {data} = await axios.get<ArrayBuffer>(url, {
    responseType: 'arraybuffer',
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
  const path = `${PINNED_DIRECTORY}/${fileName}`;
  // The rename is atomic, so a partial write is never taken for an image.
  await writeFile(`${path}.tmp`, fromByteArray(new Uint8Array(data)), 'base64');
  await moveFile(`${path}.tmp`, path);
}

async function updateFiles(urls: string[]): Promise<void> {
  const urlsByFileName = new Map(urls.map(url => [getFileName(url), url]));
  const storedNames = await listFiles();
  const pinnedNames = storedNames.filter(name => urlsByFileName.has(name));
  const obsoleteNames = storedNames.filter(name => !urlsByFileName.has(name));

  setFileIndex(pinnedNames);
  await Promise.all(
    obsoleteNames.map(name => unlink(`${PINNED_DIRECTORY}/${name}`)),
  );

  for (const [fileName, url] of urlsByFileName) {
    if (pinnedNames.includes(fileName)) {
      continue;
    }
    try {
      await downloadImage(url, fileName);
      pinnedNames.push(fileName);
      setFileIndex(pinnedNames);
    } catch {
      // The file is still missing at the next update, which retries it.
    }
  }
}

export function setPinnedUrls(urls: string[]): Promise<void> {
  const runUpdate = () => updateFiles(urls);
  lastUpdate = lastUpdate.then(runUpdate, runUpdate);
  return lastUpdate;
}

/** The pinned copy of url, or url itself; undefined until the index is read. */
export function resolveImageUri(url: string): string | undefined {
  if (!fileIndex) {
    return undefined;
  }
  const fileName = getFileName(url);
  return fileIndex.has(fileName)
    ? `file://${PINNED_DIRECTORY}/${fileName}`
    : url;
}

export function subscribeToPinnedImages(listener: () => void): Unsubscribe {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}
