import {rm} from 'node:fs/promises';
import path from 'node:path';
import {VIDEO_FILE_NAME} from '@halqa/contract';
import {ApiError} from '../http/ApiError';
import {HOUR_MS, MINUTE_MS} from '../runtime/clock';
import {writeImageFiles} from './imageEncoding';
import {runProgram} from './runProgram';
import {INPUT_OPTIONS, probeVideo} from './videoProbe';

const MAX_LONG_SIDE = 1280;
const MAX_SHORT_SIDE = 720;
const OUTPUT_OPTIONS = [
  '-map 0:V:0 -map 0:a:0? -fpsmax 30',
  '-c:v libx264 -preset veryfast -crf 26 -maxrate 2M -bufsize 4M -pix_fmt yuv420p',
  '-c:a aac -b:a 96k -ac 2',
  '-map_metadata -1 -map_chapters -1 -movflags +faststart',
].flatMap(line => line.split(' '));
const POSTER_OPTIONS = '-vf thumbnail=30 -frames:v 1'.split(' ');
// Recent phones record HDR by default, which looks grey if only cut to 8 bits.
const TONE_MAPPING_FILTERS = [
  'zscale=transfer=linear:npl=203',
  'format=gbrpf32le',
  'zscale=primaries=bt709',
  'tonemap=mobius:param=0.7:desat=0',
  'zscale=transfer=bt709:matrix=bt709:range=limited',
];

type Size = {width: number; height: number};

/** At most 720p in either orientation, with the even sides that H.264 requires. */
function getOutputSize({width, height}: Size): Size {
  const scale = Math.min(
    1,
    MAX_LONG_SIDE / Math.max(width, height),
    MAX_SHORT_SIDE / Math.min(width, height),
  );
  const scaleSide = (side: number) =>
    Math.max(2, 2 * Math.floor(Math.round(side * scale) / 2));
  return {width: scaleSide(width), height: scaleSide(height)};
}

/** The zscale filter is an optional part of an ffmpeg build. */
async function supportsToneMapping(): Promise<boolean> {
  const {stdout} = await runProgram('ffmpeg', ['-filters'], {
    timeout: MINUTE_MS,
  });
  return stdout.includes(' zscale ');
}

/** The size and duration that the video will have after its conversion. */
export async function inspectUploadedVideo(filePath: string) {
  const {size, durationSec} = await probeVideo(filePath).catch(error => {
    throw new ApiError(
      error.code === 'ENOENT' ? 'ffmpegMissing' : 'damagedFile',
    );
  });
  return {...getOutputSize(size), durationSec};
}

async function encodeVideo(
  inputPath: string,
  outputPath: string,
  signal: AbortSignal,
) {
  const {size, isHdr} = await probeVideo(inputPath);
  const {width, height} = getOutputSize(size);
  const filters = [`scale=${width}:${height}`, 'setsar=1'];
  if (isHdr && (await supportsToneMapping())) {
    filters.push(...TONE_MAPPING_FILTERS);
  }
  const {stderr} = await runProgram(
    'ffmpeg',
    [
      ...INPUT_OPTIONS,
      inputPath,
      '-vf',
      filters.join(),
      ...OUTPUT_OPTIONS,
      outputPath,
    ],
    {timeout: HOUR_MS, signal},
  );
  // ffmpeg converts the start of a truncated file and exits with 0.
  if (stderr.includes('partial file')) {
    throw new ApiError('damagedFile');
  }
}

/** Writes the H.264 file and its poster, and returns their size and duration. */
export async function writeVideoFiles(
  filePath: string,
  outputDirectory: string,
  signal: AbortSignal,
) {
  const videoPath = path.join(outputDirectory, VIDEO_FILE_NAME);
  const posterPath = path.join(outputDirectory, 'poster.png');
  await encodeVideo(filePath, videoPath, signal);
  await runProgram(
    'ffmpeg',
    [...INPUT_OPTIONS, videoPath, ...POSTER_OPTIONS, posterPath],
    {timeout: MINUTE_MS, signal},
  );
  await writeImageFiles(
    {filePath: posterPath, format: 'image'},
    'albumItem',
    outputDirectory,
  );
  await rm(posterPath);
  const {size, durationSec} = await probeVideo(videoPath);
  return {...size, durationSec};
}
