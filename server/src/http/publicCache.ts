import {LRUCache} from 'lru-cache';
import type {EncodedResponse} from './responses';

// Short enough to cover scheduled posts and writes made by other processes.
const LIFETIME_MS = 1_000;
const MAX_BYTES = 16 * 1024 * 1024;
const MAX_ENTRIES = 2_000;

export function createPublicCache() {
  const responses = new LRUCache<string, EncodedResponse>({
    ttl: LIFETIME_MS,
    max: MAX_ENTRIES,
    maxSize: MAX_BYTES,
    sizeCalculation: ({plain, compressed}, url) =>
      url.length + plain.body.length + compressed.body.length,
  });
  const pendingLoads = new Map<string, Promise<EncodedResponse>>();

  return {
    get: (url: string) => responses.get(url),

    /** Concurrent requests for one URL share one load. */
    async load(url: string, createResponse: () => Promise<EncodedResponse>) {
      const sharedLoad = pendingLoads.get(url);
      if (sharedLoad) {
        return sharedLoad;
      }
      const ownLoad = createResponse();
      pendingLoads.set(url, ownLoad);
      // clear() discards loads in progress, since they may predate the write.
      const isCurrent = () => pendingLoads.get(url) === ownLoad;
      try {
        const response = await ownLoad;
        if (isCurrent()) {
          responses.set(url, response);
        }
        return response;
      } finally {
        if (isCurrent()) {
          pendingLoads.delete(url);
        }
      }
    },

    /** Drops every entry, or only those whose URL matches urlPattern. */
    clear(urlPattern?: RegExp) {
      for (const url of [...responses.keys(), ...pendingLoads.keys()]) {
        if (!urlPattern || urlPattern.test(url)) {
          responses.delete(url);
          pendingLoads.delete(url);
        }
      }
    },
  };
}
export type PublicCache = ReturnType<typeof createPublicCache>;
