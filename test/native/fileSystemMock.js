import {jest} from '@jest/globals';
import {Buffer} from 'node:buffer';
import {basename, dirname} from 'node:path/posix';

export const CachesDirectoryPath = '/caches';
export const DocumentDirectoryPath = '/documents';
export const TemporaryDirectoryPath = '/temporary';

/** File contents by absolute path. */
export const files = new Map();
const directories = new Set([TemporaryDirectoryPath]);

function assertExists(path) {
  if (!files.has(path) && !directories.has(path)) {
    throw new Error(`ENOENT: ${path}`);
  }
}

function listPaths(directory) {
  return [...files.keys()].filter(path => dirname(path) === directory);
}

export const exists = jest.fn(
  async path => files.has(path) || directories.has(path),
);

export const mkdir = jest.fn(async path => {
  directories.add(path);
});

export const readdir = jest.fn(async directory => {
  assertExists(directory);
  return listPaths(directory).map(path => basename(path));
});

export const writeFile = jest.fn(async (path, content, encoding) => {
  assertExists(dirname(path));
  files.set(path, Buffer.from(content, encoding));
});

export const moveFile = jest.fn(async (sourcePath, targetPath) => {
  assertExists(sourcePath);
  files.set(targetPath, files.get(sourcePath));
  files.delete(sourcePath);
});

export const unlink = jest.fn(async path => {
  assertExists(path);
  [path, ...listPaths(path)].forEach(filePath => files.delete(filePath));
  directories.delete(path);
});
