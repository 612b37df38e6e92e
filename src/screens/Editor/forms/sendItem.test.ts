import {z} from 'zod';
import {RequestError} from '../../../services/api/RequestError';
import {sendItem} from './sendItem';

/** One item behind the server's rules: creation is idempotent, and updates check the version. */
function createServer(item) {
  const server = {item};
  const kind = {
    schema: z.object({title: z.string()}),
    loadValues: async () => server.item,
    async createItem(_api, {title}) {
      server.item ??= {title, version: 1};
    },
    async updateItem(_api, _id, {title, version}) {
      if (version !== server.item.version) {
        throw new RequestError('staleVersion');
      }
      server.item = {title, version: version + 1};
    },
  };
  const sendTitle = (title, values) =>
    sendItem({}, kind, {id: 'id', input: {title}, ...values});
  return {server, sendTitle};
}

it('stores edits made after a create response was lost', async () => {
  const {server, sendTitle} = createServer({title: 'First', version: 1});
  await sendTitle('Edited', {version: 0, wasCreateTried: true});
  expect(server.item.title).toBe('Edited');
});

it('accepts the repeat of an update whose response was lost', async () => {
  const {server, sendTitle} = createServer({title: 'Mine', version: 2});
  await sendTitle('Mine', {version: 1});
  expect(server.item).toEqual({title: 'Mine', version: 2});
});

it.each([
  ['an update', {version: 1}],
  ['a repeated create', {version: 0, wasCreateTried: true}],
])("rejects %s over another editor's version", async (_name, values) => {
  const {sendTitle} = createServer({title: 'Theirs', version: 2});
  await expect(sendTitle('Mine', values)).rejects.toMatchObject({
    code: 'staleVersion',
  });
});
