import {z} from 'zod';
import type {RouteTable} from '../http/route';
import {
  createPageSchema,
  hasSupportedYear,
  pageQuerySchema,
} from '../http/schemas';

export const changeTypes = [
  'article',
  'story',
  'event',
  'quiz',
  'album',
  'media',
] as const;

const changeSchema = z.object({
  id: z.string(),
  type: z.enum(changeTypes),
  /** The item's current version, or null when it is no longer public. */
  version: z.number().nullable(),
  /** A public article's public translation, which changes without a new version. */
  translationId: z.string().optional(),
});
export type Change = z.infer<typeof changeSchema>;

export const changeRoutes = {
  listChanges: {
    method: 'GET',
    path: '/changes',
    access: 'anyone',
    query: pageQuerySchema
      .pick({cursor: true})
      .extend({since: z.iso.date().refine(hasSupportedYear).optional()}),
    response: createPageSchema(changeSchema).extend({
      /** The value of since for the next call, from the server's clock. */
      nextSince: z.string(),
    }),
  },
} as const satisfies RouteTable;
