import {topicInputSchema, type EditorTopic} from '@halqa/contract';
import type {z} from 'zod';
import type {EditorKind, EditorValues} from '../forms/editorKind';

export type TopicValues = EditorValues &
  Pick<EditorTopic, 'name' | 'description'>;

export const topicKind: EditorKind<
  TopicValues,
  z.output<typeof topicInputSchema>
> = {
  draftPrefix: 'topic:',
  schema: topicInputSchema,
  createValues: () => ({version: 0, name: {}, description: {}}),
  loadValues: (api, id) => api.request('getEditorTopic', {params: {id}}),
  createItem: (api, body) => api.request('createTopic', {body}),
  updateItem: (api, id, body) =>
    api.request('updateTopic', {params: {id}, body}),
  deleteItem: (api, id) => api.request('deleteTopic', {params: {id}}),
};
