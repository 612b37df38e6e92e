import type {ModeratedStory, RouteRequest} from '@halqa/contract';
import {and, eq, getTableColumns, gt, ne, sql} from 'drizzle-orm';
import type {Executor} from '../database/connection';
import {requireRow, requireVersion} from '../database/queries';
import {ApiError} from '../http/ApiError';
import {createCursor, createOrdering, loadPage} from '../http/pagination';
import {formatDay} from '../runtime/clock';
import type {Context} from '../runtime/context';
import {toStoryWithStatus} from './reading';
import {eraseStory, isNotDeleted, lockStory, updateStoryRow} from './storyRows';
import {nextFeedSequence, stories, storyReports, type StoryRow} from './tables';

type ReportsByReason = ModeratedStory['reportsByReason'];

export const queueConditions = {
  pending: and(eq(stories.status, 'pending'), eq(stories.reportCount, 0)),
  reported: and(ne(stories.status, 'rejected'), gt(stories.reportCount, 0)),
  rejected: eq(stories.status, 'rejected'),
};

function selectModeratedStories(executor: Executor) {
  const reportsByReason = sql<ReportsByReason>`(
    select coalesce(json_object_agg(counts.reason, counts.total), '{}') from (
      select report.reason, count(*) as total from story_reports as report
      where report.story_id = stories.id and not report.is_dismissed
      group by report.reason) as counts)`;
  return executor
    .select({...getTableColumns(stories), reportsByReason})
    .from(stories);
}

function toModeratedStory(
  row: StoryRow & {reportsByReason: ReportsByReason},
): ModeratedStory {
  return {
    ...toStoryWithStatus(row),
    reportCount: row.reportCount,
    reportsByReason: row.reportsByReason,
  };
}

export function listModeratedStories(
  {database}: Context,
  query: RouteRequest<'listModeratedStories'>['query'],
) {
  const ordering = createOrdering(
    stories.queueSequence,
    stories.id,
    query.queue === 'rejected' ? 'desc' : 'asc',
  );
  return loadPage(query, {
    loadRows: ({cursor, rowLimit}) =>
      selectModeratedStories(database)
        .where(and(queueConditions[query.queue], ordering.isAfter(cursor)))
        .orderBy(...ordering.columns)
        .limit(rowLimit),
    getCursor: row => createCursor(row.queueSequence, row.id),
    toItem: toModeratedStory,
  });
}

export function getModeratedStory(executor: Executor, id: string) {
  return selectModeratedStories(executor)
    .where(and(eq(stories.id, id), isNotDeleted))
    .then(requireRow)
    .then(toModeratedStory);
}

export function decideStory(
  {database, clock}: Context,
  {params: {id}, body: decision}: RouteRequest<'decideStory'>,
) {
  const now = clock.now();
  return database.transaction(async transaction => {
    const row = await lockStory(transaction, id, isNotDeleted);
    requireVersion(row, decision.version);
    const values = {
      status: decision.status,
      contentNote: decision.contentNote,
      version: row.version + 1,
    };

    if (decision.status === 'rejected') {
      await updateStoryRow(
        transaction,
        row,
        {...values, reason: decision.reason},
        now,
      );
    } else {
      // An approval dismisses every report, so the editor must have seen them all.
      if (row.reportCount > (decision.reportCount ?? Infinity)) {
        throw new ApiError('staleVersion');
      }
      await transaction
        .update(storyReports)
        .set({isDismissed: true})
        .where(eq(storyReports.storyId, id));
      await updateStoryRow(
        transaction,
        row,
        {
          ...values,
          reason: null,
          reportCount: 0,
          // Text that was approved before returns to its position in the feed.
          approvedOn: row.approvedOn ?? formatDay(now),
          feedSequence: row.feedSequence ?? nextFeedSequence,
        },
        now,
      );
    }
    return getModeratedStory(transaction, id);
  });
}

export function eraseModeratedStory({database, clock}: Context, id: string) {
  return database.transaction(async transaction =>
    eraseStory(transaction, await lockStory(transaction, id), clock.now()),
  );
}
