import {z} from 'zod';
import type {RouteTable} from '../http/route';
import {createEditorItemRoutes} from '../http/editorRoutes';
import {
  createLocalizedTextSchema,
  createPageSchema,
  createPublicPageSchema,
  idSchema,
  languageSchema,
  localeQuerySchema,
  localizedTextSchema,
  versionSchema,
} from '../http/schemas';
import {limits} from '../limits';

const topicSchema = z.object({
  id: z.string(),
  name: z.string(),
  description: z.string(),
  language: languageSchema,
});
export type Topic = z.infer<typeof topicSchema>;

export const topicInputSchema = z.object({
  id: idSchema.optional(),
  name: createLocalizedTextSchema({max: limits.titleLength}),
  description: createLocalizedTextSchema({
    min: 0,
    max: limits.longTextLength,
    multiline: true,
  }).default({}),
});

const editorTopicSchema = z.object({
  id: z.string(),
  name: localizedTextSchema,
  description: localizedTextSchema,
  version: z.number(),
});
export type EditorTopic = z.infer<typeof editorTopicSchema>;

const editorRoutes = createEditorItemRoutes('/editor/topics', {
  item: editorTopicSchema,
  createBody: topicInputSchema,
  updateBody: topicInputSchema.extend({version: versionSchema}),
});

export const topicRoutes = {
  listTopics: {
    method: 'GET',
    path: '/topics',
    access: 'anyone',
    query: localeQuerySchema,
    response: createPublicPageSchema(topicSchema),
  },
  listEditorTopics: {
    method: 'GET',
    path: '/editor/topics',
    access: 'editor',
    response: createPageSchema(editorTopicSchema),
  },
  getEditorTopic: editorRoutes.get,
  createTopic: editorRoutes.create,
  updateTopic: editorRoutes.update,
  deleteTopic: editorRoutes.delete,
} as const satisfies RouteTable;
