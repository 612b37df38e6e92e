import {launchImageLibrary} from 'react-native-image-picker';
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
