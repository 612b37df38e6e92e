import {
  createAnswersSchema,
  isOpenForApplications,
  localizeFields,
  type RouteRequest,
} from '@halqa/contract';
import {and, eq, ne} from 'drizzle-orm';
import type {Transaction} from '../database/connection';
import {acquireLock} from '../database/locks';
import {requireRow} from '../database/queries';
import {findForm, lockEvent} from '../events/eventRows';
import type {EventRow} from '../events/tables';
import {ApiError, createValidationError} from '../http/ApiError';
import type {Context} from '../runtime/context';
import {applications} from './tables';

type ApplicationRequest = RouteRequest<'createApplication'>;

async function assertApplicationAllowed(
  transaction: Transaction,
  event: EventRow,
  userId: string,
  now: Date,
) {
  if (!isOpenForApplications(event, now)) {
    const codes = {
      draft: 'notFound',
      cancelled: 'eventCancelled',
      published: 'deadlinePassed',
    } as const;
    throw new ApiError(codes[event.status]);
  }
  const [activeRow] = await transaction
    .select()
    .from(applications)
    .where(
      and(
        eq(applications.eventId, event.id),
        eq(applications.userId, userId),
        ne(applications.status, 'withdrawn'),
      ),
    );
  if (activeRow) {
    throw new ApiError(
      activeRow.status === 'declined'
        ? 'applicationDeclined'
        : 'alreadyApplied',
    );
  }
}

/**
 * The answers must satisfy the current form. They are stored with the form that
 * the member saw, whose wording may differ if the request was queued offline.
 */
async function validateAnswers(
  transaction: Transaction,
  event: EventRow,
  body: ApplicationRequest['body'],
) {
  async function parseWithForm(formId: string) {
    const form = await findForm(transaction, event.id, formId);
    return (
      form &&
      createAnswersSchema(localizeFields(form.fields, 'en')).safeParse(
        body.answers,
      )
    );
  }
  const currentResult = await parseWithForm(event.formId);
  if (!currentResult?.success) {
    throw currentResult
      ? createValidationError(currentResult.error)
      : new ApiError('notFound');
  }
  if (body.formId && body.formId !== event.formId) {
    const seenResult = await parseWithForm(body.formId);
    if (seenResult?.success) {
      return {formId: body.formId, answers: seenResult.data};
    }
  }
  return {formId: event.formId, answers: currentResult.data};
}

export function createApplication(
  {database, clock}: Context,
  userId: string,
  {params, body}: ApplicationRequest,
) {
  return database.transaction(async transaction => {
    await acquireLock(transaction, `applicant:${userId}`);
    const [existingRow] = await transaction
      .select()
      .from(applications)
      .where(eq(applications.id, body.id));
    if (existingRow) {
      if (existingRow.userId !== userId || existingRow.eventId !== params.id) {
        throw new ApiError('idTaken');
      }
      return;
    }
    const event = await lockEvent(transaction, params.id, 'share');
    const now = clock.now();
    await assertApplicationAllowed(transaction, event, userId, now);
    await transaction.insert(applications).values({
      ...(await validateAnswers(transaction, event, body)),
      id: body.id,
      eventId: event.id,
      userId,
      status: 'submitted',
      createdAt: now,
      updatedAt: now,
    });
  });
}

export function withdrawApplication(
  {database, clock}: Context,
  userId: string,
  id: string,
) {
  const isTarget = and(
    eq(applications.id, id),
    eq(applications.userId, userId),
  );
  return database.transaction(async transaction => {
    const {status} = await transaction
      .select()
      .from(applications)
      .where(isTarget)
      .for('update')
      .then(requireRow);
    if (status === 'submitted') {
      await transaction
        .update(applications)
        .set({status: 'withdrawn', updatedAt: clock.now()})
        .where(isTarget);
    } else if (status !== 'withdrawn') {
      throw new ApiError('notWithdrawable');
    }
  });
}
