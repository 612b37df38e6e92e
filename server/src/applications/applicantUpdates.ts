import {randomUUID} from 'node:crypto';
import type {ApplicationDecision} from '@halqa/contract';
import {and, eq, inArray} from 'drizzle-orm';
import type {Transaction} from '../database/connection';
import type {EventRow} from '../events/tables';
import {enqueueJobs} from '../jobs/queue';
import {publishNotifications} from '../notifications/publishing';
import {applications, type ApplicationRow} from './tables';

export const isExpectingUpdates = inArray(applications.status, [
  'submitted',
  'accepted',
]);

export async function notifyApplicants(
  transaction: Transaction,
  event: EventRow,
  update: 'changed' | 'cancelled',
  now: Date,
) {
  const rows = await transaction
    .select({applicationId: applications.id})
    .from(applications)
    .where(and(eq(applications.eventId, event.id), isExpectingUpdates));
  await enqueueJobs(
    transaction,
    'mailApplicant',
    rows.map(row => ({...row, update})),
  );
  await publishNotifications(
    transaction,
    [
      {
        type: update,
        key: `${update}:${event.id}:${event.version}`,
        eventId: event.id,
      },
    ],
    now,
  );
}

export async function notifyOfDecision(
  transaction: Transaction,
  rows: ApplicationRow[],
  update: ApplicationDecision,
  now: Date,
) {
  await enqueueJobs(
    transaction,
    'mailApplicant',
    rows.map(row => ({applicationId: row.id, update})),
  );
  await publishNotifications(
    transaction,
    rows.map(({eventId, userId}) => ({
      type: 'application',
      key: `application:${randomUUID()}`,
      eventId,
      userId,
      decision: update,
    })),
    now,
  );
}
