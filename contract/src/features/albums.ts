import {z} from 'zod';
import {createEditorItemRoutes} from '../http/editorRoutes';
import type {RouteTable} from '../http/route';
import {
  createLocalizedTextSchema,
  createPageSchema,
  createPublicPageSchema,
  emptySchema,
  idParamsSchema,
  idSchema,
  languageSchema,
  localeQuerySchema,
  localizedTextSchema,
  pageQuerySchema,
  searchTextSchema,
  versionSchema,
} from '../http/schemas';
import {limits} from '../limits';
import {mediaItemSchema} from './media';

const albumSchema = z.object({
  id: z.string(),
  title: z.string(),
  language: languageSchema,
  eventId: z.string().nullable(),
  /** The card-size image of the cover item. */
  coverUrl: z.string().nullable(),
  /** The event's day at the venue, or the day the album was made (YYYY-MM-DD). */
  day: z.string(),
  photoCount: z.number(),
  videoCount: z.number(),
  createdAt: z.string(),
  version: z.number(),
});
export type Album = z.infer<typeof albumSchema>;

export const albumInputSchema = z.object({
  id: idSchema.optional(),
  title: createLocalizedTextSchema({max: limits.titleLength}),
  eventId: idSchema.nullable().default(null),
});

const editorAlbumSchema = albumSchema.omit({language: true}).extend({
  title: localizedTextSchema,
  eventTitle: localizedTextSchema.nullable(),
  coverId: z.string().nullable(),
});
export type EditorAlbum = z.infer<typeof editorAlbumSchema>;

const editorRoutes = createEditorItemRoutes('/editor/albums', {
  item: editorAlbumSchema,
  createBody: albumInputSchema,
  updateBody: albumInputSchema.extend({version: versionSchema}),
});

export const albumRoutes = {
  listAlbums: {
    method: 'GET',
    path: '/albums',
    access: 'anyone',
    query: pageQuerySchema.extend({eventId: idSchema.optional()}),
    response: createPublicPageSchema(albumSchema),
  },
  getAlbum: {
    method: 'GET',
    path: '/albums/:id',
    access: 'anyone',
    params: idParamsSchema,
    query: localeQuerySchema,
    response: albumSchema,
  },
  listAlbumMedia: {
    method: 'GET',
    path: '/albums/:id/media',
    access: 'anyone',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPublicPageSchema(mediaItemSchema),
  },
  listEditorAlbums: {
    method: 'GET',
    path: '/editor/albums',
    access: 'editor',
    query: pageQuerySchema.extend({q: searchTextSchema.optional()}),
    response: createPageSchema(editorAlbumSchema),
  },
  getEditorAlbum: editorRoutes.get,
  createAlbum: editorRoutes.create,
  updateAlbum: editorRoutes.update,
  deleteAlbum: editorRoutes.delete,
  listEditorAlbumMedia: {
    method: 'GET',
    path: '/editor/albums/:id/media',
    access: 'editor',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(mediaItemSchema),
  },
  uploadAlbumMedia: {
    method: 'POST',
    path: '/editor/albums/:id/media',
    access: 'editor',
    transport: 'upload',
    params: idParamsSchema,
    /** A retry with the same mediaId returns the first result. */
    query: z.object({mediaId: idSchema.optional()}),
    response: mediaItemSchema,
    status: 201,
  },
  updateMedia: {
    method: 'PATCH',
    path: '/editor/media/:id',
    access: 'editor',
    params: idParamsSchema,
    body: z.object({
      index: z.int().min(0).max(limits.itemsPerAlbum).optional(),
      isCover: z.literal(true).optional(),
    }),
    response: mediaItemSchema,
  },
  deleteMedia: {
    method: 'DELETE',
    path: '/editor/media/:id',
    access: 'editor',
    params: idParamsSchema,
    response: emptySchema,
  },
} as const satisfies RouteTable;
