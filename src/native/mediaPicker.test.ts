import {launchImageLibrary} from 'react-native-image-picker';
import {files} from '../../test/native/fileSystemMock';
import {mediaPicker} from './mediaPicker';

const uri = 'file:///caches/picked.jpg';

test('returns the name, type and size of a picked file', async () => {
  launchImageLibrary.mockResolvedValueOnce({
    assets: [{uri, fileName: 'camp.jpg', type: 'image/jpg', fileSize: 12}],
  });
  expect(await mediaPicker.pickFiles('onePhoto')).toEqual([
    {uri, name: 'camp.jpg', mimeType: 'image/jpg', byteSize: 12},
  ]);
});

test('accepts a file without a name, type or size', async () => {
  launchImageLibrary.mockResolvedValueOnce({
    assets: [{uri, type: null, fileSize: 0}],
  });
  expect(await mediaPicker.pickFiles('photosAndVideos')).toEqual([
    {uri, name: 'picked.jpg'},
  ]);
});

test('returns no files when the user cancels', async () => {
  launchImageLibrary.mockResolvedValueOnce({didCancel: true});
  expect(await mediaPicker.pickFiles('onePhoto')).toEqual([]);
});

test('rejects when the picker fails', async () => {
  launchImageLibrary.mockResolvedValueOnce({
    errorCode: 'others',
    errorMessage: 'Unsupported file type',
  });
  await expect(mediaPicker.pickFiles('onePhoto')).rejects.toThrow(
    'Unsupported file type',
  );
});

test('uploads an untyped file with an Arabic name under valid part headers', async () => {
  const append = jest.spyOn(FormData.prototype, 'append');
  await mediaPicker.createUploadBody({uri, name: 'ورشة الصيف (1).jpg'});
  expect(append).toHaveBeenCalledWith('file', {
    uri,
    name: 'upload',
    type: 'application/octet-stream',
  });
});

describe('deleteCopies', () => {
  beforeEach(() => files.clear());

  test.each(['rn_image_picker_lib_temp_1.heic', 'IMG_0001.MOV'])(
    'deletes %s',
    async name => {
      files.set(`/temporary/${name}`, '');
      await mediaPicker.deleteCopies([]);
      expect(files.size).toBe(0);
    },
  );

  test('keeps a listed file whose URI is percent-encoded', async () => {
    const path = '/temporary/ورشة 1.mov';
    files.set(path, '');
    await mediaPicker.deleteCopies([{uri: `file://${encodeURI(path)}`}]);
    expect([...files.keys()]).toEqual([path]);
  });

  test("keeps another library's file", async () => {
    files.set('/temporary/journal.db', '');
    await mediaPicker.deleteCopies([]);
    expect(files.size).toBe(1);
  });
});
