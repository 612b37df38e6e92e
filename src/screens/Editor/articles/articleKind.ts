import {
  articleInputSchema,
  VENUE_TIME_FORMAT,
  type ArticleInput,
  type EditorArticle,
} from '@halqa/contract';
import moment, {type Moment} from 'moment';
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
    coverSeed?: string;
    publishedAt?: string | null;
    timing: 'now' | 'later';
    /** Wall-clock time on the editor's phone. */
    scheduledAt: string;
  };

const DEFAULT_PUBLISHING_TIME = '09:00';

/** The wall-clock time that is suggested for a post on day. */
export function getDefaultScheduleTime(day: Moment): string {
  return `${day.format('YYYY-MM-DD')}T${DEFAULT_PUBLISHING_TIME}`;
}

function findScheduleError(
  scheduledAt: string,
  status: ArticleInput['status'],
) {
  const time = moment(scheduledAt, VENUE_TIME_FORMAT, true);
  if (!time.isValid()) {
    return status === 'published' ? 'required' : undefined;
  }
  // Parsing moves a time that a clock change skips to the next hour.
  if (time.format(VENUE_TIME_FORMAT) !== scheduledAt) {
    return 'skippedTime';
  }
  return status === 'published' && !time.isAfter() ? 'timeInPast' : undefined;
}

const schema = articleInputSchema
  .extend({timing: z.enum(['now', 'later']), scheduledAt: z.string()})
  .superRefine(({timing, scheduledAt, status}, context) => {
    const code = timing === 'later' && findScheduleError(scheduledAt, status);
    if (code) {
      context.addIssue({code: 'custom', path: ['scheduledAt'], params: {code}});
    }
  })
  .transform(({timing, scheduledAt, ...input}) => ({
    ...input,
    publishedAt:
      timing === 'later' && scheduledAt
        ? moment(scheduledAt).toISOString()
        : null,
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
    return article.isScheduled
      ? {
          ...article,
          timing: 'later',
          scheduledAt: moment(article.publishedAt).format(VENUE_TIME_FORMAT),
        }
      : {...article, timing: 'now', scheduledAt: ''};
  },
  createItem: (api, body) => api.request('createArticle', {body}),
  updateItem: (api, id, body) =>
    api.request('updateArticle', {params: {id}, body}),
  deleteItem: (api, id) => api.request('deleteArticle', {params: {id}}),
};
