import {
  quizInputSchema,
  type EditorQuiz,
  type QuizInput,
} from '@halqa/contract';
import type {EditorKind, EditorValues} from '../forms/editorKind';

export type QuizValues = EditorValues &
  Pick<
    EditorQuiz,
    | 'title'
    | 'description'
    | 'language'
    | 'status'
    | 'translationOf'
    | 'questions'
  >;

export const quizKind: EditorKind<QuizValues, QuizInput> = {
  draftPrefix: 'quiz:',
  schema: quizInputSchema,
  createValues: ({language}) => ({
    version: 0,
    title: '',
    description: '',
    language,
    status: 'draft',
    translationOf: null,
    questions: [],
  }),
  loadValues: (api, id) => api.request('getEditorQuiz', {params: {id}}),
  createItem: (api, body) => api.request('createQuiz', {body}),
  updateItem: (api, id, body) =>
    api.request('updateQuiz', {params: {id}, body}),
  deleteItem: (api, id) => api.request('deleteQuiz', {params: {id}}),
};
