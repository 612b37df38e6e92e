import {z} from 'zod';
import {createEditorItemRoutes} from '../http/editorRoutes';
import type {RouteTable} from '../http/route';
import {
  createPageSchema,
  createPublicPageSchema,
  createSelectionSchema,
  createTextSchema,
  hasSupportedYear,
  idParamsSchema,
  idSchema,
  languageSchema,
  pageQuerySchema,
  publicationStatusSchema,
  searchTextSchema,
  titleSchema,
  versionSchema,
} from '../http/schemas';
import {limits} from '../limits';
import {coverUrlSchema} from './media';

export const articleKinds = ['post', 'article'] as const;
const articleKindSchema = z.enum(articleKinds);
export type ArticleKind = z.infer<typeof articleKindSchema>;

const COVER_SEED_LENGTH = 8;

/** Only a prefix of id, which may belong to an original that is not public. */
export function getCoverSeed(id: string): string {
  return id.slice(0, COVER_SEED_LENGTH);
}

export const articleSchema = z.object({
  id: z.string(),
  kind: articleKindSchema,
  title: z.string(),
  body: z.string(),
  excerpt: z.string(),
  readingMinutes: z.number(),
  topic: z.string(),
  language: languageSchema,
  coverUrl: z.string().nullable(),
  /** Selects the cover art. An article and its translation share it. */
  coverSeed: z.string(),
  publishedAt: z.string(),
  translationId: z.string().nullable(),
  version: z.number(),
});
export type Article = z.infer<typeof articleSchema>;

export const articleInputSchema = z.object({
  id: idSchema.optional(),
  kind: articleKindSchema,
  title: titleSchema,
  body: createTextSchema({max: limits.articleBodyLength, multiline: true}),
  topic: createSelectionSchema(idSchema),
  language: languageSchema,
  status: publicationStatusSchema,
  coverUrl: coverUrlSchema,
  publishedAt: z.iso
    .datetime({offset: true})
    .refine(hasSupportedYear)
    .nullish(),
  translationOf: idSchema.nullish(),
});
export type ArticleInput = z.infer<typeof articleInputSchema>;

const editorArticleSchema = articleSchema.omit({translationId: true}).extend({
  status: publicationStatusSchema,
  publishedAt: z.string().nullable(),
  /** Whether publishedAt is in the future by the server's clock. */
  isScheduled: z.boolean(),
  translationOf: z.string().nullable(),
  updatedAt: z.string(),
});
export type EditorArticle = z.infer<typeof editorArticleSchema>;

const editorRoutes = createEditorItemRoutes('/editor/articles', {
  item: editorArticleSchema,
  createBody: articleInputSchema,
  updateBody: articleInputSchema.extend({version: versionSchema}),
});

export const articleRoutes = {
  listArticles: {
    method: 'GET',
    path: '/articles',
    access: 'anyone',
    query: pageQuerySchema.extend({
      kind: articleKindSchema.optional(),
      topic: idSchema.optional(),
    }),
    response: createPublicPageSchema(articleSchema),
  },
  getArticle: {
    method: 'GET',
    path: '/articles/:id',
    access: 'anyone',
    params: idParamsSchema,
    response: articleSchema,
  },
  listEditorArticles: {
    method: 'GET',
    path: '/editor/articles',
    access: 'editor',
    query: pageQuerySchema.extend({
      q: searchTextSchema.optional(),
      kind: articleKindSchema.optional(),
      language: languageSchema.optional(),
      status: z.enum(['draft', 'scheduled', 'published']).optional(),
    }),
    response: createPageSchema(editorArticleSchema),
  },
  getEditorArticle: editorRoutes.get,
  createArticle: editorRoutes.create,
  updateArticle: editorRoutes.update,
  deleteArticle: editorRoutes.delete,
} as const satisfies RouteTable;
