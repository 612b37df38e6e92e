import {createWriteStream} from 'node:fs';
import path from 'node:path';
import {pipeline} from 'node:stream/promises';
import {limits} from '@halqa/contract';
import type {FastifyRequest} from 'fastify';
import {fileTypeFromFile} from 'file-type';
import {ApiError} from '../http/ApiError';

const FORMATS_BY_MIME_TYPE: Record<string, Upload['format']> = {
  'image/jpeg': 'image',
  'image/png': 'image',
  'image/apng': 'image',
  'image/webp': 'image',
  'image/heic': 'heic',
  'image/heif': 'heic',
  'video/mp4': 'video',
  'video/x-m4v': 'video',
  'video/quicktime': 'video',
  'video/webm': 'video',
};

const RULES = {
  photo: {
    maxBytes: limits.photoBytes,
    tooLarge: 'photoTooLarge',
    unsupported: 'unsupportedImage',
  },
  photoOrVideo: {
    maxBytes: limits.videoBytes,
    tooLarge: 'videoTooLarge',
    unsupported: 'unsupportedFile',
  },
} as const;

const MULTIPART_OVERHEAD_BYTES = 16 * 1024;
// A phone that loses its signal sends nothing to close the connection.
export const UPLOAD_IDLE_TIMEOUT_MS = 120_000;

export type Upload = {filePath: string; format: 'image' | 'heic' | 'video'};

async function saveFilePart(
  request: FastifyRequest,
  filePath: string,
  maxBytes: number,
) {
  // request.file() never settles if the client has already disconnected.
  if (request.raw.destroyed) {
    throw new ApiError('damagedFile');
  }
  const part = await request
    .file({limits: {fileSize: maxBytes}})
    .catch(() => undefined);
  if (!part) {
    throw new ApiError('invalidInput', {file: {code: 'required'}});
  }
  const output = createWriteStream(filePath);
  await pipeline(part.file, output).catch(error => {
    // Only the disk's errors name a system call; the rest are a cut-off request.
    throw error.syscall ? error : new ApiError('damagedFile');
  });
  return {byteCount: output.bytesWritten, isTruncated: part.file.truncated};
}

/** Streams the request's file to disk. Its name and declared type are ignored. */
export async function receiveUpload(
  request: FastifyRequest,
  workDirectory: string,
  accepted: keyof typeof RULES,
): Promise<Upload> {
  const {maxBytes, tooLarge, unsupported} = RULES[accepted];
  if (
    Number(request.headers['content-length']) >
    maxBytes + MULTIPART_OVERHEAD_BYTES
  ) {
    throw new ApiError(tooLarge);
  }
  if (!request.isMultipart()) {
    throw new ApiError('unsupportedContentType');
  }

  const filePath = path.join(workDirectory, 'upload');
  const {socket} = request.raw;
  socket.setTimeout(UPLOAD_IDLE_TIMEOUT_MS);
  const {byteCount, isTruncated} = await saveFilePart(
    request,
    filePath,
    maxBytes,
  ).finally(() => {
    socket.setTimeout(0);
    // A phone reads the response only after it has sent the whole body.
    request.raw.unpipe().resume();
  });
  if (isTruncated) {
    throw new ApiError(tooLarge);
  }

  const format =
    FORMATS_BY_MIME_TYPE[(await fileTypeFromFile(filePath))?.mime ?? ''];
  if (!format || (format === 'video' && accepted === 'photo')) {
    throw new ApiError(unsupported);
  }
  if (format !== 'video' && byteCount > limits.photoBytes) {
    throw new ApiError('photoTooLarge');
  }
  return {filePath, format};
}
