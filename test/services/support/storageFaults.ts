import {vi} from 'vitest';

/** The size of each value in UTF-8 bytes. */
export function measureStorage(values: Map<string, string>): number[] {
  return [...values.values()].map(value => Buffer.byteLength(value));
}

export function getStoredByteCount(values: Map<string, string>): number {
  return measureStorage(values).reduce((sum, size) => sum + size, 0);
}

export function limitStorage(
  {platform: {storage}},
  {valueBytes = Infinity, totalBytes = Infinity},
) {
  const {values, setItem} = storage;
  storage.setItem = async (key, value) => {
    if (
      Buffer.byteLength(value) > valueBytes ||
      getStoredByteCount(new Map(values).set(key, value)) > totalBytes
    ) {
      throw new Error('Storage quota exceeded');
    }
    await setItem(key, value);
  };
}

/** Every write fails until the result is called. */
export function failWrites({platform: {storage}}) {
  const spy = vi
    .spyOn(storage, 'setItem')
    .mockRejectedValue(new Error('I/O error'));
  return () => spy.mockRestore();
}
