import {expect, test} from 'vitest';
import {
  createApprovedStory,
  createArticle,
} from '../../../test/support/factories';
import {setUpBackend} from '../../../test/support/setUpBackend';

const backend = await setUpBackend();
await createArticle(backend, {body: 'نص طويل '.repeat(200)});

async function fetchPath(path, headers) {
  const response = await fetch(`${backend.url}/v1${path}`, {headers});
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    text: await response.text(),
  };
}

test('returns 304 with the caching headers while the content is the same', async () => {
  const {etag} = (await fetchPath('/articles')).headers;
  await createArticle(backend, {status: 'draft'});
  expect(
    await fetchPath('/articles', {'if-none-match': `"other", ${etag}`}),
  ).toMatchObject({
    status: 304,
    text: '',
    headers: {etag, 'cache-control': 'no-cache', vary: 'accept-encoding'},
  });
});

test("serves new content immediately after an editor's write", async () => {
  const {etag} = (await fetchPath('/articles')).headers;
  const {id} = await createArticle(backend);
  expect(
    (await fetchPath('/articles', {'if-none-match': etag})).text,
  ).toContain(id);
});

test('stops serving a story immediately after its author deletes it', async () => {
  const author = await backend.createMember();
  const {id} = await createApprovedStory(backend, {author});
  expect((await fetchPath(`/stories/${id}`)).status).toBe(200);
  await author.call('deleteStory', {params: {id}});
  expect((await fetchPath(`/stories/${id}`)).status).toBe(404);
});

test.each([
  ['br, gzip', 'gzip'],
  ['gzip;q=0.5', 'gzip'],
  ['gzip;q=0', undefined],
  ['identity', undefined],
])(
  'responds to Accept-Encoding %j with the encoding %s',
  async (acceptEncoding, expected) => {
    const {headers, text} = await fetchPath('/articles', {
      'accept-encoding': acceptEncoding,
    });
    expect(headers['content-encoding']).toBe(expected);
    expect(text).toContain('نص طويل');
  },
);

test('serves an editor the same public bytes as a guest', async () => {
  await createArticle(backend, {status: 'draft'});
  const {text} = await fetchPath('/articles?limit=49', {
    authorization: `Bearer ${backend.editor.token}`,
  });
  expect(text).toBe((await fetchPath('/articles?limit=50')).text);
});

test.each(['/search?q=post', '/me', '/editor/articles'])(
  'forbids storing %s',
  async path => {
    const {headers} = await fetchPath(path, {
      authorization: `Bearer ${backend.editor.token}`,
    });
    expect(headers['cache-control']).toBe('no-store');
    expect(headers.etag).toBeUndefined();
  },
);

test("never serves an editor's response to the next guest", async () => {
  await backend.editor.call('listEditorArticles');
  expect((await fetchPath('/editor/articles')).status).toBe(401);
});
