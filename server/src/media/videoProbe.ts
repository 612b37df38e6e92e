import {ApiError} from '../http/ApiError';
import {MINUTE_MS} from '../runtime/clock';
import {runProgram} from './runProgram';

// The whitelists stop a crafted playlist from making ffmpeg open other files or hosts.
export const INPUT_OPTIONS =
  '-v error -protocol_whitelist file -format_whitelist mov,matroska -i'.split(
    ' ',
  );
const PROBE_OPTIONS = [
  '-select_streams V:0 -of json -show_entries',
  'stream=width,height,sample_aspect_ratio,color_transfer:stream_side_data=rotation:format=duration',
].flatMap(line => line.split(' '));
// HLG and PQ.
const HDR_TRANSFERS = ['arib-std-b67', 'smpte2084'];

type VideoStream = {
  width: number;
  height: number;
  sample_aspect_ratio?: string;
  color_transfer?: string;
  side_data_list?: {rotation?: number}[];
};
type ProbeOutput = {streams: VideoStream[]; format: {duration?: string}};

/** The size in square pixels, after rotation. */
function getDisplaySize(stream: VideoStream) {
  const [pixelWidth, pixelHeight] =
    stream.sample_aspect_ratio?.split(':').map(Number) ?? [];
  const width =
    pixelWidth && pixelHeight
      ? (stream.width * pixelWidth) / pixelHeight
      : stream.width;
  const isRotated = stream.side_data_list?.some(
    ({rotation = 0}) => Math.abs(rotation) % 180 === 90,
  );
  return isRotated
    ? {width: stream.height, height: width}
    : {width, height: stream.height};
}

export async function probeVideo(filePath: string) {
  const {stdout} = await runProgram(
    'ffprobe',
    [...INPUT_OPTIONS, filePath, ...PROBE_OPTIONS],
    {timeout: MINUTE_MS},
  );
  const {streams, format}: ProbeOutput = JSON.parse(stdout.toString());
  const [stream] = streams;
  if (!stream?.width || !stream.height) {
    throw new ApiError('damagedFile');
  }
  return {
    size: getDisplaySize(stream),
    // A WebM file recorded in a browser states no duration.
    durationSec: Math.max(1, Math.round(Number(format.duration ?? 0))),
    isHdr: HDR_TRANSFERS.includes(stream.color_transfer ?? ''),
  };
}
