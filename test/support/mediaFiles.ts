import {execFile, spawnSync} from 'node:child_process';
import {mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import sharp from 'sharp';
import {wrapInHeic} from './heicContainer';

export const DEVICE_NAME = 'TestPhone';
/** Enough bytes to be detected as MP4, but not to be decoded. */
export const MP4_HEADER = Buffer.from('\0\0\0\x10ftypisom\0\0\0\0');
const LOCATION_TAG = '+31.9500+035.9100/';

/** Top left, top right, bottom left and bottom right of every generated image. */
export const UPRIGHT_COLORS = ['red', 'green', 'blue', 'yellow'];
const COLOR_CHANNELS = {
  red: [255, 0, 0],
  green: [0, 255, 0],
  blue: [0, 0, 255],
  yellow: [255, 255, 0],
};

const isFfmpegMissing = spawnSync('ffmpeg', ['-version']).error !== undefined;
export const FFMPEG_SKIP_REASON = 'ffmpeg is not on PATH';

/** True without ffmpeg. With CI=true that throws instead, so CI skips nothing. */
export function shouldSkipVideoTests(): boolean {
  if (isFfmpegMissing && process.env.CI === 'true') {
    throw new Error(`${FFMPEG_SKIP_REASON}, and CI=true requires it`);
  }
  return isFfmpegMissing;
}

function drawQuadrants(width: number, height: number) {
  const rectangles = UPRIGHT_COLORS.map(
    (color, index) =>
      `<rect x="${index % 2}" y="${Math.floor(index / 2)}" width="1" height="1" fill="rgb(${COLOR_CHANNELS[color]})"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 2 2" preserveAspectRatio="none">${rectangles.join('')}</svg>`;
  return sharp(Buffer.from(svg)).removeAlpha().png().toBuffer();
}

/** The nearest color at the centre of each quadrant, ignoring any orientation tag. */
export async function readQuadrantColors(image: Buffer): Promise<string[]> {
  const {data, info} = await sharp(image)
    .raw()
    .toBuffer({resolveWithObject: true});
  function readColor(x: number, y: number) {
    const offset =
      (Math.floor(y * info.height) * info.width + Math.floor(x * info.width)) *
      info.channels;
    const getDistance = color =>
      Math.hypot(
        ...COLOR_CHANNELS[color].map(
          (value, channel) => value - data[offset + channel],
        ),
      );
    return UPRIGHT_COLORS.toSorted(
      (first, second) => getDistance(first) - getDistance(second),
    )[0];
  }
  return [0.25, 0.75].flatMap(y => [0.25, 0.75].map(x => readColor(x, y)));
}

// How a camera stores an upright image: a clockwise rotation, then a mirror.
const TRANSFORMS_BY_ORIENTATION = {
  1: {angle: 0, isMirrored: false},
  2: {angle: 0, isMirrored: true},
  3: {angle: 180, isMirrored: false},
  4: {angle: 180, isMirrored: true},
  5: {angle: 90, isMirrored: true},
  6: {angle: 270, isMirrored: false},
  7: {angle: 270, isMirrored: true},
  8: {angle: 90, isMirrored: false},
};

/** A photo with location and device tags. width and height are its upright size. */
export async function createPhoto({
  width = 120,
  height = 80,
  format = 'jpeg',
  orientation = 1,
} = {}): Promise<Buffer> {
  const {angle, isMirrored} = TRANSFORMS_BY_ORIENTATION[orientation];
  const rotated = await sharp(await drawQuadrants(width, height))
    .rotate(angle)
    .toBuffer();
  return sharp(rotated)
    .flop(isMirrored)
    .withMetadata({orientation})
    .withExif({
      IFD0: {Model: DEVICE_NAME},
      IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '31/1 57/1 0/1'},
    })
    .toFormat(format)
    .toBuffer();
}

/** Runs a command in a temporary directory that holds input as the file "input". */
async function runOnFile(input: Buffer, command: string) {
  const directory = await mkdtemp(path.join(tmpdir(), 'halqa-clip-'));
  const [program, ...args] = command.trim().split(/\s+/);
  try {
    await writeFile(path.join(directory, 'input'), input);
    const {stdout} = await promisify(execFile)(program, args, {
      cwd: directory,
      encoding: 'buffer',
    });
    return args.includes('output')
      ? await readFile(path.join(directory, 'output'))
      : stdout;
  } finally {
    await rm(directory, {recursive: true});
  }
}

// ffmpeg's option for this differs between its versions.
function tagAsRotatedClockwise(clip: Buffer) {
  const matrixOffset = clip.indexOf('tkhd') + 44;
  [0, 1, 0, -1, 0].forEach((value, index) =>
    clip.writeInt32BE(value * 0x10000, matrixOffset + 4 * index),
  );
}

const CODEC_OPTIONS = {
  h264: '-c:v libx264 -preset ultrafast -pix_fmt yuv420p',
  hevc10: '-c:v libx265 -preset ultrafast -pix_fmt yuv420p10le -tag:v hvc1',
  vp8: '-c:v libvpx -deadline realtime',
};

/**
 * A clip with sound, and location and device tags. width and height are its
 * upright size; isRotated stores it as a phone held upright does.
 */
export async function createClip({
  width = 160,
  height = 96,
  durationSec = 2,
  format = 'mp4',
  codec = 'h264',
  isRotated = false,
  outputOptions = '',
} = {}): Promise<Buffer> {
  const frame = await sharp(await drawQuadrants(width, height))
    .rotate(isRotated ? 270 : 0)
    .toBuffer();
  const clip = await runOnFile(
    frame,
    `ffmpeg -v error -f image2 -loop 1 -framerate 10 -c:v png -i input -f lavfi -i sine -t ${durationSec}
      -metadata location=${LOCATION_TAG} -metadata comment=${DEVICE_NAME}
      -metadata:s:v handler_name=${DEVICE_NAME}
      ${CODEC_OPTIONS[codec]} ${outputOptions} -f ${format} output`,
  );
  if (isRotated) {
    tagAsRotatedClockwise(clip);
  }
  return clip;
}

/** A HEIC photo stored sideways, as an iPhone stores a portrait. Requires ffmpeg. */
export async function createHeicPhoto({width = 96, height = 128} = {}) {
  const frame = await sharp(await drawQuadrants(width, height))
    .rotate(270)
    .toBuffer();
  const clip = await runOnFile(
    frame,
    'ffmpeg -v error -i input -c:v libx265 -pix_fmt yuv420p -tag:v hvc1 -f mp4 output',
  );
  return wrapInHeic(clip, {width: height, height: width});
}

/** ffprobe's description of a video: {streams, format}. */
export async function probeClip(clip: Buffer) {
  const output = await runOnFile(
    clip,
    'ffprobe -v error -show_streams -show_format -of json input',
  );
  return JSON.parse(output.toString());
}

/** The first frame as PNG, ignoring any rotation tag. */
export function extractFirstFrame(clip: Buffer): Promise<Buffer> {
  return runOnFile(
    clip,
    'ffmpeg -v error -noautorotate -i input -frames:v 1 -c:v png -f image2 output',
  );
}
