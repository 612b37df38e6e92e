import {createHash} from 'node:crypto';
import sharp from 'sharp';
import {describe, expect, test} from 'vitest';
import {createAlbum} from '../../../test/support/factories';
import {
  createHeicPhoto,
  createPhoto,
  DEVICE_NAME,
  FFMPEG_SKIP_REASON,
  readQuadrantColors,
  shouldSkipVideoTests,
  UPRIGHT_COLORS,
} from '../../../test/support/mediaFiles';
import {getOutcome} from '../../../test/support/outcomes';
import {setUpBackend} from '../../../test/support/setUpBackend';
import {
  downloadMedia,
  sendMedia,
  uploadMedia,
} from '../../../test/support/uploads';

const backend = await setUpBackend();

const uploadPhoto = async content =>
  uploadMedia(backend, await createAlbum(backend), content);
const sendPhoto = async content =>
  sendMedia(backend.editor, await createAlbum(backend), content);
const downloadFiles = item =>
  Promise.all(
    [item.url, item.thumbUrl].map(url => downloadMedia(backend, url)),
  );

async function expectUprightPhoto(item, size) {
  expect(item).toMatchObject({type: 'photo', status: 'ready', ...size});
  for (const file of await downloadFiles(item)) {
    expect(await sharp(file).metadata()).toMatchObject({
      format: 'webp',
      ...size,
    });
    expect(await readQuadrantColors(file)).toEqual(UPRIGHT_COLORS);
  }
}

describe('an uploaded photo', () => {
  test.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'is upright from EXIF orientation %i',
    async orientation => {
      const item = await uploadPhoto(await createPhoto({orientation}));
      await expectUprightPhoto(item, {width: 120, height: 80});
    },
  );

  test('is upright from HEIC bytes named photo.jpg', async ({skip}) => {
    skip(shouldSkipVideoTests(), FFMPEG_SKIP_REASON);
    const item = await backend.editor.call('uploadAlbumMedia', {
      params: await createAlbum(backend),
      file: new File([await createHeicPhoto()], 'photo.jpg', {
        type: 'image/jpeg',
      }),
    });
    await expectUprightPhoto(item, {width: 96, height: 128});
  });

  test.each(['jpeg', 'png', 'webp'])(
    'loses the location and device tags of a %s file',
    async format => {
      const photo = await createPhoto({format});
      expect((await sharp(photo).metadata()).exif.includes(DEVICE_NAME)).toBe(
        true,
      );
      for (const file of await downloadFiles(await uploadPhoto(photo))) {
        expect((await sharp(file).metadata()).exif).toBeUndefined();
        expect(file.includes(DEVICE_NAME)).toBe(false);
      }
    },
  );

  test.each([
    [
      {width: 3000, height: 1500},
      {width: 2048, height: 1024},
    ],
    [
      {width: 20_000, height: 2},
      {width: 2048, height: 1},
    ],
    [
      {width: 1, height: 1},
      {width: 1, height: 1},
    ],
  ])('of %j is served at %j', async (size, expectedSize) => {
    expect(await uploadPhoto(await createPhoto(size))).toMatchObject(
      expectedSize,
    );
  });

  test('has a thumbnail of at most 40 kB even if it is noise', async () => {
    const raw = {width: 540, height: 540, channels: 3};
    const noise = createHash('shake256', {
      outputLength: 540 * 540 * 3,
    }).digest();
    const {thumbUrl} = await uploadPhoto(
      await sharp(noise, {raw}).png().toBuffer(),
    );
    expect((await downloadMedia(backend, thumbUrl)).length).toBeLessThanOrEqual(
      40_000,
    );
  });

  test('is at most 1280 pixels as a cover, with a 720x360 card', async () => {
    const file = new Blob([await createPhoto({width: 1600, height: 1200})]);
    const files = await downloadFiles(
      await backend.editor.call('uploadImage', {file}),
    );
    expect(
      await Promise.all(files.map(content => sharp(content).metadata())),
    ).toMatchObject([
      {width: 1280, height: 960},
      {width: 720, height: 360},
    ]);
  });

  test('is refused above 120 megapixels', async () => {
    const photo = await createPhoto();
    const startOfFrame = photo.indexOf('ffc00011', 0, 'hex');
    photo.writeUInt16BE(11_000, startOfFrame + 5);
    photo.writeUInt16BE(11_000, startOfFrame + 7);
    expect(await getOutcome(sendPhoto(photo))).toBe('413 photoTooManyPixels');
  });

  test.each(['jpeg', 'png', 'webp'])(
    'is refused as a truncated %s file',
    async format => {
      const photo = await createPhoto({format, width: 1200, height: 800});
      expect(
        await getOutcome(sendPhoto(photo.subarray(0, photo.length * 0.6))),
      ).toBe('400 damagedFile');
    },
  );
});
