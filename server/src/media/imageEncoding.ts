import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {getImageFileName, limits, THUMB_FILE_NAME} from '@halqa/contract';
import pLimit from 'p-limit';
import sharp, {type ResizeOptions} from 'sharp';
import {ApiError} from '../http/ApiError';
import {assignIccProfile} from './iccProfile';
import type {Upload} from './receiveUpload';
import {runProgram} from './runProgram';

const PRESETS = {
  cover: {maxSide: 1280, thumb: {width: 720, height: 360}},
  albumItem: {maxSide: 2048, thumb: {width: 540, height: 540, fit: 'inside'}},
} satisfies Record<string, {maxSide: number; thumb: ResizeOptions}>;

const FULL_QUALITY = 78;
const THUMB_QUALITY = 70;
const MAX_THUMB_BYTES = 40_000;
const HEIC_TIMEOUT_MS = 120_000;
const MAX_PNG_BYTES = 32 * 1024 * 1024;

// One image at a time leaves cores and libuv threads free for readers.
const encodingQueue = pLimit(1);
sharp.concurrency(1);
sharp.cache(false);

async function convertHeicToPng(filePath: string, maxSide: number) {
  const {stdout} = await runProgram(
    process.execPath,
    ['--import', 'tsx', 'heicProcess.ts', filePath, String(maxSide)],
    {
      cwd: path.dirname(fileURLToPath(import.meta.url)),
      timeout: HEIC_TIMEOUT_MS,
      maxBuffer: MAX_PNG_BYTES,
    },
  );
  // The decoder ignores the profile, which is Display P3 on an iPhone.
  const {icc} = await sharp(filePath).metadata();
  return icc ? assignIccProfile(stdout, icc) : stdout;
}

/** Lowers quality and size together until the file is within MAX_THUMB_BYTES. */
async function encodeThumb(
  image: Buffer,
  size: ResizeOptions & {width: number; height: number},
  scale = 1,
): Promise<Buffer> {
  const thumb = await sharp(image)
    .resize({
      ...size,
      width: Math.round(size.width * scale),
      height: Math.round(size.height * scale),
      withoutEnlargement: true,
    })
    .webp({quality: Math.round(THUMB_QUALITY * scale ** 2)})
    .toBuffer();
  return thumb.length <= MAX_THUMB_BYTES
    ? thumb
    : encodeThumb(image, size, scale * 0.88);
}

async function encodeImage(
  {filePath, format}: Upload,
  preset: keyof typeof PRESETS,
) {
  const {width, height} = await sharp(filePath, {
    limitInputPixels: false,
  }).metadata();
  if (width * height > limits.photoMegapixels * 1_000_000) {
    throw new ApiError('photoTooManyPixels');
  }
  const {maxSide, thumb} = PRESETS[preset];
  // sharp drops all metadata. Some phones write JPEGs that raise harmless warnings.
  const full = await sharp(
    format === 'heic' ? await convertHeicToPng(filePath, maxSide) : filePath,
    {failOn: 'error'},
  )
    .autoOrient()
    .resize(maxSide, maxSide, {fit: 'inside', withoutEnlargement: true})
    .webp({quality: FULL_QUALITY})
    .toBuffer({resolveWithObject: true});
  return {
    full: full.data,
    thumb: await encodeThumb(full.data, thumb),
    size: {width: full.info.width, height: full.info.height},
  };
}

/** Writes the upright full-size and card-size files, and returns the full size. */
export async function writeImageFiles(
  upload: Upload,
  preset: keyof typeof PRESETS,
  outputDirectory: string,
) {
  const {full, thumb, size} = await encodingQueue(() =>
    encodeImage(upload, preset),
  ).catch(error => {
    throw error instanceof ApiError ? error : new ApiError('damagedFile');
  });
  await writeFile(path.join(outputDirectory, getImageFileName(size)), full);
  await writeFile(path.join(outputDirectory, THUMB_FILE_NAME), thumb);
  return size;
}
