import {rm} from 'node:fs/promises';
import path from 'node:path';
import {VIDEO_FILE_NAME} from '@halqa/contract';
import {ApiError} from '../http/ApiError';
import {HOUR_MS, MINUTE_MS} from '../runtime/clock';
import {writeImageFiles} from './imageEncoding';
import {runProgram} from './runProgram';

// The whitelists stop a crafted playlist from making ffmpeg open other files or hosts.
const INPUT_OPTIONS =
  '-v error -protocol_whitelist file -format_whitelist mov,matroska -i'.split(
    ' ',
  );
// At most 1280x720 or 720x1280. ffmpeg applies the rotation before this filter.
const SCALE_FILTER =
  "scale='min(iw,if(gte(iw,ih),1280,720))':'min(ih,if(gte(iw,ih),720,1280))':force_original_aspect_ratio=decrease:force_divisible_by=2";
const OUTPUT_OPTIONS = [
  `-map 0:v:0 -map 0:a:0? -vf ${SCALE_FILTER} -fpsmax 30`,
  '-c:v libx264 -preset veryfast -crf 26 -maxrate 2M -bufsize 4M -pix_fmt yuv420p',
  '-c:a aac -b:a 96k -ac 2',
  '-map_metadata -1 -map_chapters -1 -movflags +faststart',
].flatMap(line => line.split(' '));

type ProbeOutput = {
  streams: {width: number; height: number}[];
  format: {duration?: string};
};

async function probeVideo(filePath: string) {
  const output = await runProgram(
    'ffprobe',
    [
      ...INPUT_OPTIONS,
      filePath,
      ...'-select_streams v:0 -show_entries stream=width,height:format=duration -of json'.split(
        ' ',
      ),
    ],
    {timeout: MINUTE_MS},
  );
  const {
    streams: [stream],
    format,
  }: ProbeOutput = JSON.parse(output);
  if (!stream) {
    throw new ApiError('damagedFile');
  }
  // A WebM file recorded in a browser states no duration.
  const durationSec = Math.max(1, Math.round(Number(format.duration ?? 0)));
  return {width: stream.width, height: stream.height, durationSec};
}

export function inspectUploadedVideo(filePath: string) {
  return probeVideo(filePath).catch(error => {
    throw new ApiError(
      error.code === 'ENOENT' ? 'ffmpegMissing' : 'damagedFile',
    );
  });
}

/** Writes the H.264 file and its poster, and returns their size and duration. */
export async function writeVideoFiles(
  filePath: string,
  outputDirectory: string,
  signal: AbortSignal,
) {
  const videoPath = path.join(outputDirectory, VIDEO_FILE_NAME);
  const posterPath = path.join(outputDirectory, 'poster.png');
  await runProgram(
    'ffmpeg',
    [...INPUT_OPTIONS, filePath, ...OUTPUT_OPTIONS, videoPath],
    {timeout: HOUR_MS, signal},
  );
  await runProgram(
    'ffmpeg',
    [
      ...INPUT_OPTIONS,
      videoPath,
      '-vf',
      'thumbnail=30',
      '-frames:v',
      '1',
      posterPath,
    ],
    {timeout: MINUTE_MS, signal},
  );
  await writeImageFiles(
    {filePath: posterPath, format: 'image'},
    'albumItem',
    outputDirectory,
  );
  await rm(posterPath);
  return probeVideo(videoPath);
}
