import Share from 'react-native-share';
import {files} from '../../test/native/fileSystemMock';
import {flushPromises} from '../../test/native/flushPromises';
import {createSharing} from './sharing';

const file = {
  fileName: 'list.csv',
  mimeType: 'text/csv',
  content: Uint8Array.of(0xef, 0xbb, 0xbf, 0),
};

test.each([
  [
    'ورشة #1 100%.xlsx',
    'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  ],
  ['list.csv', 'text/csv'],
  ['لقاء.ics', 'text/calendar'],
])('shares the bytes of %s under that name', async (fileName, mimeType) => {
  await createSharing().shareFile({...file, fileName, mimeType});
  const [options] = Share.open.mock.lastCall;
  const path = decodeURIComponent(new URL(options.url).pathname);
  expect(path).toBe(`/caches/shared/${fileName}`);
  expect([...files.get(path)]).toEqual([...file.content]);
  expect(options).toMatchObject({type: mimeType, failOnCancel: false});
});

test('replaces path separators in the file name', async () => {
  await createSharing().shareFile({...file, fileName: 'Camp 2026/27.csv'});
  expect([...files.keys()]).toEqual(['/caches/shared/Camp 2026 27.csv']);
});

test('truncates a long name and keeps its extension', async () => {
  await createSharing().shareFile({
    ...file,
    fileName: `${'ح'.repeat(200)}.csv`,
  });
  expect([...files.keys()]).toEqual([`/caches/shared/${'ح'.repeat(60)}.csv`]);
});

test('deletes the previous file at the next share', async () => {
  const sharing = createSharing();
  await sharing.shareFile(file);
  await sharing.shareFile({...file, fileName: 'second.csv'});
  expect([...files.keys()]).toEqual(['/caches/shared/second.csv']);
});

test('deletes the previous file at the next start', async () => {
  await createSharing().shareFile(file);
  createSharing();
  await flushPromises();
  expect(files.size).toBe(0);
});

test('shares text without failing on dismissal', async () => {
  await createSharing().shareText({title: 'Title', message: 'Excerpt'});
  expect(Share.open.mock.lastCall[0]).toMatchObject({
    title: 'Title',
    message: 'Excerpt',
    failOnCancel: false,
  });
});
