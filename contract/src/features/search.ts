import {z} from 'zod';
import type {RouteTable} from '../http/route';
import {
  createPublicPageSchema,
  pageQuerySchema,
  searchTextSchema,
} from '../http/schemas';
import {truncateText} from '../text/normalize';
import {articleSchema, type Article} from './articles';
import {storySchema, type Story} from './stories';

const STORY_EXCERPT_LENGTH = 160;

/** Carries the whole item too, so that a result opens without a request. */
const searchResultSchema = z.object({
  type: z.enum(['article', 'post', 'story']),
  id: z.string(),
  title: z.string().nullable(),
  excerpt: z.string(),
  article: articleSchema.optional(),
  story: storySchema.optional(),
});
export type SearchResult = z.infer<typeof searchResultSchema>;

export function createArticleResult(article: Article): SearchResult {
  const {id, kind, title, excerpt} = article;
  return {type: kind, id, title, excerpt, article};
}

export function createStoryResult(story: Story): SearchResult {
  const preview = story.contentNote
    ? {title: null, excerpt: ''}
    : {
        title: story.title,
        excerpt: truncateText(story.body, STORY_EXCERPT_LENGTH),
      };
  return {type: 'story', id: story.id, ...preview, story};
}

export const searchRoutes = {
  search: {
    method: 'GET',
    path: '/search',
    access: 'anyone',
    query: pageQuerySchema.extend({q: searchTextSchema.default('')}),
    response: createPublicPageSchema(searchResultSchema),
  },
} as const satisfies RouteTable;
