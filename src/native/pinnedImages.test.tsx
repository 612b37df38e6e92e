import {act, render, screen} from '@testing-library/react-native';
import axios from 'axios';
import * as fileSystem from '../../test/native/fileSystemMock';
import {flushPromises} from '../../test/native/flushPromises';
import {CachedImage} from './CachedImage';
import {resolveImageUri, setPinnedUrls} from './pinnedImages';

const url = 'https://api.example.org/media/cover.webp';
const otherUrl = 'https://api.example.org/media/other/cover.webp';
const download = jest
  .spyOn(axios, 'get')
  .mockResolvedValue({data: Uint8Array.of(1, 2, 255).buffer});

beforeEach(() => setPinnedUrls([]));

test('stores the image in a directory that is excluded from backups', async () => {
  await setPinnedUrls([url]);
  const path = resolveImageUri(url).replace('file://', '');
  expect([...fileSystem.files.get(path)]).toEqual([1, 2, 255]);
  expect(fileSystem.mkdir).toHaveBeenCalledWith('/documents/pinned-images', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('downloads each image once', async () => {
  await Promise.all([setPinnedUrls([url, url]), setPinnedUrls([url])]);
  expect(download).toHaveBeenCalledTimes(1);
});

test('deletes an image that is unpinned during its download', async () => {
  await Promise.all([setPinnedUrls([url]), setPinnedUrls([])]);
  expect(fileSystem.files.size).toBe(0);
  expect(resolveImageUri(url)).toBe(url);
});

test('continues after a failed download', async () => {
  download.mockRejectedValueOnce(new Error('Network Error'));
  await setPinnedUrls([url, otherUrl]);
  expect(resolveImageUri(url)).toBe(url);
  expect(resolveImageUri(otherUrl)).toMatch(/^file:/);
});

test('retries an interrupted write at the next update', async () => {
  fileSystem.moveFile.mockRejectedValueOnce(new Error('ENOSPC'));
  await setPinnedUrls([url]);
  await setPinnedUrls([url]);
  expect(resolveImageUri(url)).toMatch(/^file:/);
  expect(fileSystem.files.size).toBe(1);
});

test('never resolves a pinned image to its remote URL after a restart', async () => {
  await setPinnedUrls([url]);
  let restartedModule;
  jest.isolateModules(() => {
    jest.doMock('@dr.pogodin/react-native-fs', () => fileSystem);
    restartedModule = require('./pinnedImages');
  });
  expect(restartedModule.resolveImageUri(url)).toBeUndefined();
  await flushPromises();
  expect(restartedModule.resolveImageUri(url)).toMatch(/^file:/);
});

test('CachedImage switches to the pinned copy', async () => {
  render(<CachedImage url={url} resizeMode="cover" />);
  expect(screen.getByTestId('fast-image').props.source.uri).toBe(url);
  await act(() => setPinnedUrls([url]));
  expect(screen.getByTestId('fast-image').props.source.uri).toMatch(/^file:/);
});
