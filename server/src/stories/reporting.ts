import {randomUUID} from 'node:crypto';
import {limits, type ReportReason} from '@halqa/contract';
import {and, eq} from 'drizzle-orm';
import {ApiError} from '../http/ApiError';
import {publishNotifications} from '../notifications/publishing';
import {formatDay} from '../runtime/clock';
import type {Context} from '../runtime/context';
import {computeTag} from '../runtime/keys';
import {lockStory, updateStoryRow} from './storyRows';
import {nextQueueSequence, stories, storyReports} from './tables';

const URGENT_REASONS: ReportReason[] = ['harmful', 'identifying'];

type Report = {userId: string; storyId: string; reason: ReportReason};

export function reportStory(
  {database, keys, clock}: Context,
  {userId, storyId, reason}: Report,
) {
  const now = clock.now();
  const today = formatDay(now);
  const reporterTag = computeTag(keys.storyReporter, userId, storyId);
  return database.transaction(async transaction => {
    const row = await lockStory(transaction, storyId);
    const isSameReport = and(
      eq(storyReports.storyId, storyId),
      eq(storyReports.reporterTag, reporterTag),
    );
    if ((await transaction.$count(storyReports, isSameReport)) > 0) {
      throw new ApiError('alreadyReported');
    }
    if (row.status !== 'approved') {
      throw new ApiError('notFound');
    }

    await transaction
      .insert(storyReports)
      .values({storyId, reporterTag, reason, createdOn: today});
    const reportCount = row.reportCount + 1;
    if (reportCount >= limits.reportsToHideStory) {
      await updateStoryRow(
        transaction,
        row,
        {reportCount, status: 'pending'},
        now,
      );
    } else {
      // Readers see no change, and /changes must not reveal the report.
      await transaction
        .update(stories)
        .set({
          reportCount,
          queueSequence: reportCount === 1 ? nextQueueSequence : undefined,
        })
        .where(eq(stories.id, storyId));
    }

    if (URGENT_REASONS.includes(reason)) {
      // Dated to the day, like the report itself.
      await publishNotifications(
        transaction,
        [{type: 'moderation', key: `report:${randomUUID()}`}],
        new Date(today),
      );
    }
  });
}
