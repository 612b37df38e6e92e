import {
  articleInputSchema,
  VENUE_TIME_FORMAT,
  type ArticleInput,
  type EditorArticle,
} from '@halqa/contract';
import moment from 'moment';
import {z} from 'zod';
import type {EditorKind, EditorValues} from '../forms/editorKind';

export type ArticleValues = EditorValues &
  Pick<
    EditorArticle,
    | 'kind'
    | 'title'
    | 'body'
    | 'topic'
    | 'language'
    | 'status'
    | 'coverUrl'
    | 'translationOf'
  > & {
    timing: 'now' | 'later';
    /** Wall-clock time on the editor's phone. */
    scheduledAt: string;
  };

const schema = articleInputSchema
  .extend({timing: z.enum(['now', 'later']), scheduledAt: z.string()})
  .refine(values => values.timing === 'now' || values.scheduledAt !== '', {
    path: ['scheduledAt'],
    params: {code: 'required'},
  })
  .transform(({timing, scheduledAt, ...input}) => ({
    ...input,
    publishedAt: timing === 'later' ? moment(scheduledAt).toISOString() : null,
  }));

export const articleKind: EditorKind<ArticleValues, ArticleInput> = {
  draftPrefix: 'article:',
  schema,
  createValues: ({language}) => ({
    version: 0,
    kind: 'post',
    title: '',
    body: '',
    topic: '',
    language,
    status: 'draft',
    coverUrl: null,
    translationOf: null,
    timing: 'now',
    scheduledAt: '',
  }),
  async loadValues(api, id) {
    const article = await api.request('getEditorArticle', {params: {id}});
    const publishedAt = moment(article.publishedAt);
    return publishedAt.isAfter()
      ? {
          ...article,
          timing: 'later',
          scheduledAt: publishedAt.format(VENUE_TIME_FORMAT),
        }
      : {...article, timing: 'now', scheduledAt: ''};
  },
  createItem: (api, body) => api.request('createArticle', {body}),
  updateItem: (api, id, body) =>
    api.request('updateArticle', {params: {id}, body}),
  deleteItem: (api, id) => api.request('deleteArticle', {params: {id}}),
};
