import {z} from 'zod';
import type {RouteTable} from '../http/route';
import {
  createPageSchema,
  createPublicPageSchema,
  createSelectionSchema,
  createTextSchema,
  emptySchema,
  idParamsSchema,
  idSchema,
  languageSchema,
  pageQuerySchema,
  versionSchema,
} from '../http/schemas';
import {limits} from '../limits';

export const contentNotes = [
  'self-harm',
  'violence',
  'abuse',
  'bullying',
  'grief',
] as const;
export const reportReasons = [
  'harmful',
  'identifying',
  'spam',
  'other',
] as const;
export const rejectionReasons = [
  'identifying',
  'harmful',
  'spam',
  'support',
  'other',
] as const;
export const moderationQueues = ['pending', 'reported', 'rejected'] as const;
export type ContentNote = (typeof contentNotes)[number];
export type ReportReason = (typeof reportReasons)[number];
export type RejectionReason = (typeof rejectionReasons)[number];
export type ModerationQueue = (typeof moderationQueues)[number];

const storyContentSchema = z.object({
  id: z.string(),
  topic: z.string(),
  title: z.string().nullable(),
  body: z.string(),
  language: languageSchema,
  contentNote: z.enum(contentNotes).nullable(),
  version: z.number(),
});
export type StoryContent = z.infer<typeof storyContentSchema>;

/** A story's dates are days (YYYY-MM-DD): a time could identify its author. */
export const storySchema = storyContentSchema.extend({approvedAt: z.string()});
export type Story = z.infer<typeof storySchema>;

const ownStorySchema = storyContentSchema.extend({
  status: z.enum(['pending', 'approved', 'rejected']),
  reason: z.enum(rejectionReasons).nullable(),
  createdAt: z.string(),
});
export type OwnStory = z.infer<typeof ownStorySchema>;

const moderatedStorySchema = ownStorySchema.extend({
  reportCount: z.number(),
  reportsByReason: z.partialRecord(z.enum(reportReasons), z.number()),
});
export type ModeratedStory = z.infer<typeof moderatedStorySchema>;

export const storyInputSchema = z.object({
  topic: createSelectionSchema(idSchema),
  title: createTextSchema({min: 0, max: limits.titleLength}).nullish(),
  body: createTextSchema({
    min: limits.storyMinLength,
    max: limits.storyMaxLength,
    multiline: true,
  }),
});
export type StoryInput = z.infer<typeof storyInputSchema>;

// Other UUID versions embed a time or a device address.
const randomIdSchema = z.uuidv4().toLowerCase();

export const storyRoutes = {
  listStories: {
    method: 'GET',
    path: '/stories',
    access: 'anyone',
    query: pageQuerySchema.extend({topic: idSchema.optional()}),
    response: createPublicPageSchema(storySchema),
  },
  getStory: {
    method: 'GET',
    path: '/stories/:id',
    access: 'anyone',
    params: idParamsSchema,
    response: storySchema,
  },
  listMyStories: {
    method: 'GET',
    path: '/me/stories',
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(ownStorySchema),
  },
  createStory: {
    method: 'POST',
    path: '/stories',
    access: 'member',
    body: storyInputSchema.extend({id: randomIdSchema}),
    response: ownStorySchema,
    status: 201,
  },
  updateStory: {
    method: 'PATCH',
    path: '/stories/:id',
    access: 'member',
    params: idParamsSchema,
    body: storyInputSchema
      .partial()
      .extend({editId: randomIdSchema.optional()}),
    response: ownStorySchema,
  },
  deleteStory: {
    method: 'DELETE',
    path: '/stories/:id',
    access: 'member',
    params: idParamsSchema,
    response: emptySchema,
  },
  reportStory: {
    method: 'POST',
    path: '/stories/:id/reports',
    access: 'member',
    params: idParamsSchema,
    body: z.object({reason: z.enum(reportReasons)}),
    response: emptySchema,
    status: 201,
  },
  listModeratedStories: {
    method: 'GET',
    path: '/editor/stories',
    access: 'editor',
    query: pageQuerySchema.extend({
      queue: z.enum(moderationQueues).default('pending'),
    }),
    response: createPageSchema(moderatedStorySchema),
  },
  getModeratedStory: {
    method: 'GET',
    path: '/editor/stories/:id',
    access: 'editor',
    params: idParamsSchema,
    response: moderatedStorySchema,
  },
  decideStory: {
    method: 'POST',
    path: '/editor/stories/:id/decision',
    access: 'editor',
    params: idParamsSchema,
    body: z
      .object({
        version: versionSchema,
        /** The count that the editor saw. A report does not change the version. */
        reportCount: z.int().min(0).optional(),
        status: z.enum(['approved', 'rejected']),
        reason: z.enum(rejectionReasons).nullish(),
        contentNote: z.enum(contentNotes).nullish(),
      })
      .refine(
        decision => decision.status === 'approved' || Boolean(decision.reason),
        {
          path: ['reason'],
          params: {code: 'required'},
        },
      ),
    response: moderatedStorySchema,
  },
  deleteModeratedStory: {
    method: 'DELETE',
    path: '/editor/stories/:id',
    access: 'editor',
    params: idParamsSchema,
    response: emptySchema,
  },
} as const satisfies RouteTable;
