import {createId} from '../utils/createId';
import {parseJson} from '../utils/parseJson';
import type {KeyValueStorage} from './platform';

/** A UTF-16 unit takes 3 bytes at most, so this length stays under 1 MB. */
export const MAX_VALUE_LENGTH = 300_000;

function splitIntoChunks(value: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < value.length;) {
    const endsInsidePair = /[\uD800-\uDBFF]/.test(
      value.charAt(start + MAX_VALUE_LENGTH - 1),
    );
    const end = start + MAX_VALUE_LENGTH - (endsInsidePair ? 1 : 0);
    chunks.push(value.slice(start, end));
    start = end;
  }
  return chunks;
}

/** A large value is stored in chunks, and its own key holds the JSON array of their keys. */
export function createChunkedStorage(storage: KeyValueStorage) {
  async function removeUnusedChunks(key: string) {
    const chunkKeys = (await storage.getAllKeys()).filter(candidate =>
      candidate.startsWith(`${key}:`),
    );
    const usedKeys = chunkKeys.length > 0 ? await storage.getItem(key) : null;
    for (const chunkKey of chunkKeys.filter(
      candidate => !usedKeys?.includes(candidate),
    )) {
      await storage.removeItem(chunkKey);
    }
  }

  return {
    async getItem(key: string): Promise<string | null> {
      const value = await storage.getItem(key);
      const chunkKeys = value?.startsWith('[') && parseJson<string[]>(value);
      if (!chunkKeys) {
        return value;
      }
      const chunks = await Promise.all(
        chunkKeys.map(chunkKey => storage.getItem(chunkKey)),
      );
      return chunks.join('');
    },

    async setItem(key: string, value: string) {
      const chunks =
        value.length > MAX_VALUE_LENGTH ? splitIntoChunks(value) : [];
      const chunkKeys: string[] = [];
      try {
        for (const chunk of chunks) {
          const chunkKey = `${key}:${createId()}`;
          await storage.setItem(chunkKey, chunk);
          chunkKeys.push(chunkKey);
        }
        // The previous value stays whole until this one write replaces it.
        await storage.setItem(
          key,
          chunks.length > 0 ? JSON.stringify(chunkKeys) : value,
        );
      } finally {
        await removeUnusedChunks(key);
      }
    },

    async removeItem(key: string) {
      await storage.removeItem(key);
      await removeUnusedChunks(key);
    },
  };
}
