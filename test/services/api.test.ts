import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {createEvent} from '../support/factories';
import {setUpBackend} from '../support/setUpBackend';
import {createPhoneFactories} from './support/fixtures';

const backend = await setUpBackend();
const {createSignedInPhone} = createPhoneFactories(backend);

describe('a download', () => {
  async function downloadExport({id}, fault?) {
    const {phone} = await createSignedInPhone(backend.editor);
    phone.proxy.setFault(fault);
    return phone.services.api.downloadFile('exportApplications', {
      params: {id},
      query: {format: 'csv'},
    });
  }

  test('resolves to the bytes of the file', async () => {
    const content = await downloadExport(await createEvent(backend));

    expect(Buffer.from(content).toString()).toContain('"Name","Email"');
  });

  test("rejects with the server's error code", async () => {
    await expect(downloadExport({id: randomUUID()})).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  test.each(['captivePortal', 'blockPage'])(
    'counts %s as offline',
    async fault => {
      await expect(
        downloadExport({id: randomUUID()}, fault),
      ).rejects.toMatchObject({code: 'offline'});
    },
  );
});
