import type {OwnStory, RouteRequest, Story} from '@halqa/contract';
import {and, eq} from 'drizzle-orm';
import {equalsAny} from '../database/queries';
import {ApiError} from '../http/ApiError';
import {
  createCursor,
  createOrdering,
  loadLocalizedPage,
} from '../http/pagination';
import type {Context} from '../runtime/context';
import {stories, type StoryRow} from './tables';

const ordering = createOrdering(stories.feedSequence, stories.id, 'desc');
const isApproved = eq(stories.status, 'approved');

export function toStoryWithStatus(row: StoryRow): OwnStory {
  const {
    id,
    status,
    topic,
    title,
    body,
    language,
    contentNote,
    reason,
    version,
  } = row;
  if (status === 'deleted' || topic === null || language === null) {
    throw new ApiError('storyDeleted');
  }
  return {
    id,
    status,
    topic,
    title,
    body,
    language,
    contentNote,
    reason,
    version,
    createdAt: row.createdOn,
  };
}

function toPublicStory(row: StoryRow): Story {
  return {
    ...toStoryWithStatus(row),
    approvedAt: row.approvedOn ?? row.createdOn,
  };
}

export function listApprovedStories(
  {database}: Context,
  query: RouteRequest<'listStories'>['query'],
) {
  return loadLocalizedPage(query, {
    loadRows: ({language, cursor, rowLimit}) =>
      database
        .select()
        .from(stories)
        .where(
          and(
            isApproved,
            eq(stories.language, language),
            query.topic ? eq(stories.topic, query.topic) : undefined,
            ordering.isAfter(cursor),
          ),
        )
        .orderBy(...ordering.columns)
        .limit(rowLimit),
    getCursor: row => createCursor(row.feedSequence, row.id),
    toItem: toPublicStory,
  });
}

export async function findApprovedStories(
  {database}: Context,
  ids: string[],
): Promise<Story[]> {
  const rows =
    ids.length > 0
      ? await database
          .select()
          .from(stories)
          .where(and(isApproved, equalsAny(stories.id, ids)))
      : [];
  return rows.map(toPublicStory);
}
