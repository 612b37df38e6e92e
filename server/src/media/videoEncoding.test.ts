import sharp from 'sharp';
import {beforeEach, describe, expect, test} from 'vitest';
import {createAlbum} from '../../../test/support/factories';
import {
  createClip,
  DEVICE_NAME,
  extractFirstFrame,
  FFMPEG_SKIP_REASON,
  probeClip,
  readQuadrantColors,
  shouldSkipVideoTests,
  UPRIGHT_COLORS,
} from '../../../test/support/mediaFiles';
import {setUpBackend} from '../../../test/support/setUpBackend';
import {
  downloadMedia,
  listMediaPaths,
  uploadMedia,
  waitForConversion,
} from '../../../test/support/uploads';

const backend = await setUpBackend();
beforeEach(({skip}) => skip(shouldSkipVideoTests(), FFMPEG_SKIP_REASON));

const uploadClip = async clip =>
  uploadMedia(backend, await createAlbum(backend), clip);

async function convertClip(clip) {
  const item = await waitForConversion(backend, await uploadClip(clip));
  const video = await downloadMedia(backend, item.url);
  const {streams, format} = await probeClip(video);
  return {
    item,
    video,
    streams,
    format,
    poster: await downloadMedia(backend, item.thumbUrl),
  };
}

describe('a converted video', () => {
  test.each([
    [
      'WebM without a duration',
      {format: 'webm', codec: 'vp8', outputOptions: '-live 1'},
    ],
    ['a rotated MOV', {format: 'mov', isRotated: true}],
    ['rotated 10-bit HEVC', {codec: 'hevc10', isRotated: true}],
  ])(
    'is upright 8-bit H.264 with an upright poster from %s',
    async (_name, options) => {
      const size = {width: 96, height: 160};
      const {item, video, streams, poster} = await convertClip(
        await createClip({...size, ...options}),
      );
      expect(item).toMatchObject({type: 'video', durationSec: 2, ...size});
      expect(streams).toMatchObject([
        {codec_name: 'h264', pix_fmt: 'yuv420p', ...size},
        {codec_name: 'aac'},
      ]);
      expect(streams[0].side_data_list).toBeUndefined();
      expect(await readQuadrantColors(await extractFirstFrame(video))).toEqual(
        UPRIGHT_COLORS,
      );
      expect(await readQuadrantColors(poster)).toEqual(UPRIGHT_COLORS);
    },
  );

  test.each(['arib-std-b67', 'smpte2084'])(
    'is tone-mapped from the HDR transfer %s',
    async transfer => {
      const outputOptions = `-color_trc ${transfer} -color_primaries bt2020 -colorspace bt2020nc`;
      const {streams, poster} = await convertClip(
        await createClip({codec: 'hevc10', outputOptions}),
      );
      expect(streams[0]).toMatchObject({
        pix_fmt: 'yuv420p',
        color_transfer: 'bt709',
        color_primaries: 'bt709',
      });
      expect(await readQuadrantColors(poster)).toEqual(UPRIGHT_COLORS);
    },
  );

  test.each([
    ['MP4', {}],
    ['MOV', {format: 'mov', outputOptions: '-movflags use_metadata_tags'}],
  ])('loses the location and device tags of %s', async (_name, options) => {
    const clip = await createClip(options);
    expect((await probeClip(clip)).format.tags).toHaveProperty('location');
    const {video, format} = await convertClip(clip);
    expect(format.tags).not.toHaveProperty('location');
    expect(video.includes(DEVICE_NAME)).toBe(false);
  });

  test('has its index before its data, so playback starts at once', async () => {
    const {video} = await convertClip(await createClip());
    expect(video.toString('latin1').match(/moov|mdat/)[0]).toBe('moov');
  });

  test.each([
    ['4:3 1080p', {width: 1440, height: 1080}, {width: 960, height: 720}],
    [
      'portrait 1080p',
      {width: 1080, height: 1920, isRotated: true},
      {width: 720, height: 1280},
    ],
    [
      'odd sides',
      {width: 161, height: 97, format: 'webm', codec: 'vp8'},
      {width: 160, height: 96},
    ],
    [
      'one pixel',
      {width: 1, height: 1, format: 'webm', codec: 'vp8'},
      {width: 2, height: 2},
    ],
    [
      'non-square pixels',
      {outputOptions: '-vf setsar=2'},
      {width: 320, height: 96},
    ],
    ['no sound', {outputOptions: '-an'}, {width: 160, height: 96}],
  ])(
    'has the right size from a single frame of %s',
    async (_name, options, expectedSize) => {
      const {item, streams, poster} = await convertClip(
        await createClip({durationSec: 0.1, ...options}),
      );
      expect(item).toMatchObject({durationSec: 1, ...expectedSize});
      expect(streams[0]).toMatchObject(expectedSize);
      expect((await sharp(poster).metadata()).format).toBe('webp');
    },
  );
});

describe('a damaged video', () => {
  test.each([
    ['has lost its index', async () => (await createClip()).subarray(0, 5_000)],
    ['has no picture', () => createClip({outputOptions: '-vn'})],
  ])('is refused and leaves no file if it %s', async (_name, createFile) => {
    const paths = await listMediaPaths(backend);
    await expect(uploadClip(await createFile())).rejects.toThrow('damagedFile');
    expect(paths).toEqual(
      expect.arrayContaining(await listMediaPaths(backend)),
    );
  });

  test('is marked as failed if its data is truncated', async () => {
    const clip = await createClip({
      durationSec: 4,
      outputOptions: '-movflags faststart',
    });
    const item = await uploadClip(clip.subarray(0, clip.length / 2));
    expect((await waitForConversion(backend, item)).status).toBe('failed');
  });
});
