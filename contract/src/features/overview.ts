import {z} from 'zod';
import type {RouteTable} from '../http/route';
import {languageSchema} from '../http/schemas';

const overviewSchema = z.object({
  /** Today and the next six days, with the posts published or scheduled on each. */
  week: z.array(
    z.object({
      day: z.string(),
      posts: z.array(
        z.object({
          id: z.string(),
          title: z.string(),
          language: languageSchema,
          isScheduled: z.boolean(),
        }),
      ),
    }),
  ),
  pendingStoryCount: z.number(),
  reportedStoryCount: z.number(),
  submittedApplicationCount: z.number(),
  draftArticleCount: z.number(),
  upcomingEventCount: z.number(),
  publishedQuizCount: z.number(),
  albumCount: z.number(),
  hasHelpContacts: z.boolean(),
});
export type Overview = z.infer<typeof overviewSchema>;

const MAX_UTC_OFFSET_MINUTES = 14 * 60;

export const overviewRoutes = {
  getOverview: {
    method: 'GET',
    path: '/editor/overview',
    access: 'editor',
    query: z.object({
      /** The editor's offset in minutes, which decides where a day starts. */
      utcOffset: z.coerce
        .number<number>()
        .int()
        .min(-MAX_UTC_OFFSET_MINUTES)
        .max(MAX_UTC_OFFSET_MINUTES)
        .default(0),
    }),
    response: overviewSchema,
  },
} as const satisfies RouteTable;
