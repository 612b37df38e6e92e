import {z} from 'zod';
import type {RouteTable} from '../http/route';

// The size is part of the name, so a screen can reserve space before the download.
const IMAGE_URL =
  /^\/media\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\/([1-9]\d{0,4})x([1-9]\d{0,4})\.webp$/;

type ImageReference = {id: string; width: number; height: number};

export const THUMB_FILE_NAME = 'thumb.webp';
export const VIDEO_FILE_NAME = 'video.mp4';

export function getImageFileName(size: {
  width: number;
  height: number;
}): string {
  return `${size.width}x${size.height}.webp`;
}

export function getMediaUrl(id: string, fileName: string): string {
  return `/media/${id}/${fileName}`;
}

/** Returns null for any URL that is not an image uploaded to our server. */
export function parseImageUrl(url: string): ImageReference | null {
  const [, id, width, height] = IMAGE_URL.exec(url) ?? [];
  return id ? {id, width: Number(width), height: Number(height)} : null;
}

/** The card-size file of an uploaded image. */
export function getThumbUrl(imageUrl: string): string {
  return imageUrl.replace(/[^/]+$/, THUMB_FILE_NAME);
}

export const coverUrlSchema = z
  .string()
  .refine(url => parseImageUrl(url) !== null, {params: {code: 'missingImage'}})
  .nullable()
  .default(null);

export const mediaItemSchema = z.object({
  id: z.string(),
  albumId: z.string().nullable(),
  type: z.enum(['photo', 'video']),
  status: z.enum(['processing', 'ready', 'failed']),
  url: z.string(),
  thumbUrl: z.string(),
  width: z.number(),
  height: z.number(),
  durationSec: z.number().nullable(),
});
export type MediaItem = z.infer<typeof mediaItemSchema>;

export const mediaRoutes = {
  uploadImage: {
    method: 'POST',
    path: '/editor/images',
    access: 'editor',
    transport: 'upload',
    response: mediaItemSchema,
    status: 201,
  },
} as const satisfies RouteTable;
