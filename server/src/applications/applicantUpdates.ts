import {randomUUID} from 'node:crypto';
import type {ApplicationStatus} from '@halqa/contract';
import {and, eq, inArray} from 'drizzle-orm';
import {users} from '../accounts/tables';
import type {Transaction} from '../database/connection';
import type {EventRow} from '../events/tables';
import {enqueueJobs, type JobPayloads} from '../jobs/queue';
import {publishNotifications} from '../notifications/publishing';
import {applications, type ApplicationRow} from './tables';

/** The applicants who are told of a change or a cancellation. */
export const NOTIFIED_STATUSES: ApplicationStatus[] = ['submitted', 'accepted'];

export function getCancellationKey(applicationId: string): string {
  return `cancelled:${applicationId}`;
}

type ApplicantUpdate = {
  event: EventRow;
  recipients: Pick<ApplicationRow, 'id' | 'userId'>[];
  update: JobPayloads['mailApplicant']['update'];
};

/** Queues one mail and one notification for each of recipients. */
export async function sendApplicantUpdate(
  transaction: Transaction,
  {event, recipients, update}: ApplicantUpdate,
  now: Date,
) {
  await enqueueJobs(
    transaction,
    'mailApplicant',
    recipients.map(({id}) => ({applicationId: id, update})),
  );
  const isDecision = update === 'accepted' || update === 'declined';
  const type = isDecision ? 'application' : update;
  await publishNotifications(
    transaction,
    recipients.map(({id, userId}) => ({
      type,
      key:
        type === 'cancelled'
          ? getCancellationKey(id)
          : `${type}:${randomUUID()}`,
      userId,
      eventId: event.id,
      eventTitle: event.title,
      decision: isDecision ? update : null,
    })),
    now,
  );
}

export async function notifyApplicants(
  transaction: Transaction,
  event: EventRow,
  update: 'changed' | 'cancelled',
  now: Date,
) {
  // The lock skips an account that is being deleted, which would fail the insert.
  const recipients = await transaction
    .select({id: applications.id, userId: users.id})
    .from(applications)
    .innerJoin(users, eq(users.id, applications.userId))
    .where(
      and(
        eq(applications.eventId, event.id),
        inArray(applications.status, NOTIFIED_STATUSES),
      ),
    )
    .for('key share', {of: users});
  await sendApplicantUpdate(transaction, {event, recipients, update}, now);
}
