import {expect, test, vi} from 'vitest';
import {createPublicCache} from './publicCache';
import {encodeResponse} from './responses';

const createResponse = () => encodeResponse({}, {status: 200, isPublic: true});

test('shares one load between concurrent requests', async () => {
  const cache = createPublicCache();
  const loadResponse = vi.fn(createResponse);
  await Promise.all([
    cache.load('/a', loadResponse),
    cache.load('/a', loadResponse),
  ]);
  expect(loadResponse).toHaveBeenCalledOnce();
});

test('does not store a load that started before a write', async () => {
  const cache = createPublicCache();
  const staleLoad = cache.load('/a', createResponse);
  cache.clear();
  await staleLoad;
  expect(cache.get('/a')).toBeUndefined();
});

test('loads again after a failure', async () => {
  const cache = createPublicCache();
  await expect(
    cache.load('/a', () => Promise.reject(new Error('unavailable'))),
  ).rejects.toThrow('unavailable');
  expect(await cache.load('/a', createResponse)).toMatchObject({status: 200});
});

test('evicts the oldest response when it exceeds its size', async () => {
  const cache = createPublicCache();
  const representation = {body: Buffer.alloc(5 * 1024 * 1024)};
  for (const url of ['/a', '/b']) {
    await cache.load(url, async () => ({
      plain: representation,
      compressed: representation,
    }));
  }
  expect(cache.get('/a')).toBeUndefined();
});
