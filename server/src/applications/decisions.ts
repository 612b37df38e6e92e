import type {ApplicationDecision} from '@halqa/contract';
import {and, eq, ne} from 'drizzle-orm';
import type {Transaction} from '../database/connection';
import {equalsAny} from '../database/queries';
import {lockEvent} from '../events/eventRows';
import {ApiError} from '../http/ApiError';
import type {Context} from '../runtime/context';
import {sendApplicantUpdate} from './applicantUpdates';
import {applications} from './tables';

export function countAccepted(transaction: Transaction, eventId: string) {
  return transaction.$count(
    applications,
    and(eq(applications.eventId, eventId), eq(applications.status, 'accepted')),
  );
}

type Decision = {eventId: string; ids: string[]; status: ApplicationDecision};

/** Decides all of the applications, or none of them. */
export function decideApplications(
  {database, clock}: Context,
  {eventId, ids, status}: Decision,
) {
  const isTarget = and(
    eq(applications.eventId, eventId),
    equalsAny(applications.id, ids),
  );
  return database.transaction(async transaction => {
    const event = await lockEvent(transaction, eventId);
    const rows = await transaction
      .select({status: applications.status})
      .from(applications)
      .where(isTarget)
      .for('update');
    if (rows.length < new Set(ids).size) {
      throw new ApiError('notFound');
    }
    if (event.status === 'cancelled') {
      throw new ApiError('eventCancelled');
    }
    if (rows.some(row => row.status === 'withdrawn')) {
      throw new ApiError('applicationWithdrawn');
    }

    const now = clock.now();
    const changedRows = await transaction
      .update(applications)
      .set({status, updatedAt: now})
      .where(and(isTarget, ne(applications.status, status)))
      .returning();
    if (
      event.capacity !== null &&
      (await countAccepted(transaction, eventId)) > event.capacity
    ) {
      throw new ApiError('eventFull');
    }
    await sendApplicantUpdate(
      transaction,
      {event, recipients: changedRows, update: status},
      now,
    );
  });
}
