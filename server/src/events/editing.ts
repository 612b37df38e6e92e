import {randomUUID} from 'node:crypto';
import {isDeepStrictEqual} from 'node:util';
import {
  hasOptions,
  isSameText,
  type EventInput,
  type EventTimeName,
} from '@halqa/contract';
import {eq} from 'drizzle-orm';
import {notifyApplicants} from '../applications/applicantUpdates';
import {countAccepted} from '../applications/decisions';
import {applications} from '../applications/tables';
import {recordChange} from '../changes/recordChange';
import type {Transaction} from '../database/connection';
import {insertRowOnce} from '../database/insertRowOnce';
import {buildSearchText, requireVersion} from '../database/queries';
import {sendSignal} from '../database/signals';
import {ApiError, createFieldError} from '../http/ApiError';
import {enqueueJobs} from '../jobs/queue';
import {deleteReleasedImages, setImageUses} from '../media/imageUses';
import {deleteEventNotifications} from '../notifications/cleanup';
import {publishNotifications} from '../notifications/publishing';
import type {Context} from '../runtime/context';
import {findForm, lockEvent} from './eventRows';
import {eventForms, events, type EventRow} from './tables';
import {isKnownTimeZone} from './timeZones';
import {parseVenueTime} from './venueTime';

function parseEventTime(input: EventInput, name: EventTimeName): Date {
  const instant = parseVenueTime(input[name], input.timeZone);
  if (!instant) {
    throw createFieldError(name, 'skippedTime');
  }
  return instant;
}

function buildEventRow(
  id: string,
  formId: string,
  input: EventInput,
  previous?: EventRow,
): EventRow {
  const {title, description, location, coverUrl, timeZone, capacity} = input;
  if (!isKnownTimeZone(timeZone)) {
    throw createFieldError('timeZone', 'unknownOption');
  }
  const isCancelled = previous?.status === 'cancelled';
  if (input.status === 'cancelled' && !isCancelled) {
    // Only the cancel route notifies applicants.
    throw createFieldError('status', 'invalid');
  }
  return {
    id,
    formId,
    title,
    description,
    location,
    coverUrl,
    timeZone,
    capacity,
    searchText: buildSearchText(title.ar, title.en, location.ar, location.en),
    startsAt: parseEventTime(input, 'startsAt'),
    endsAt: parseEventTime(input, 'endsAt'),
    applyDeadline: parseEventTime(input, 'applyDeadline'),
    status: isCancelled ? 'cancelled' : input.status,
    version: (previous?.version ?? 0) + 1,
  };
}

function hasMoved(previous: EventRow, row: EventRow): boolean {
  return (
    previous.startsAt.getTime() !== row.startsAt.getTime() ||
    previous.endsAt.getTime() !== row.endsAt.getTime() ||
    !isSameText(previous.location, row.location)
  );
}

async function assertNoApplications(transaction: Transaction, eventId: string) {
  if (
    (await transaction.$count(
      applications,
      eq(applications.eventId, eventId),
    )) > 0
  ) {
    throw new ApiError('eventHasApplications');
  }
}

type EventWrite = {
  id: string;
  input: EventInput;
  previous?: EventRow;
  now: Date;
};

async function writeEvent(
  transaction: Transaction,
  {id, input, previous, now}: EventWrite,
) {
  const fields = input.fields.map(field =>
    hasOptions(field.type) ? field : {...field, options: []},
  );
  const previousForm =
    previous && (await findForm(transaction, id, previous.formId));
  const formId =
    previousForm && isDeepStrictEqual(previousForm.fields, fields)
      ? previousForm.id
      : randomUUID();
  const row = buildEventRow(id, formId, input, previous);
  const isPublic = row.status !== 'draft';

  if (!isPublic) {
    await assertNoApplications(transaction, id);
  }
  if (
    row.capacity !== null &&
    row.capacity < (await countAccepted(transaction, id))
  ) {
    throw new ApiError('capacityBelowAccepted');
  }

  await (previous
    ? transaction.update(events).set(row).where(eq(events.id, id))
    : transaction.insert(events).values(row));
  await transaction
    .insert(eventForms)
    .values({id: formId, eventId: id, eventVersion: row.version, fields})
    .onConflictDoNothing();
  await setImageUses(transaction, id, {coverUrl: [row.coverUrl]});
  const wasPublic = previous !== undefined && previous.status !== 'draft';
  await recordChange(
    transaction,
    {id, type: 'event', version: isPublic ? row.version : null, wasPublic},
    now,
  );
  if (isPublic || wasPublic) {
    await sendSignal(transaction, 'events_changed');
  }

  if (row.status !== 'published') {
    return;
  }
  const wasUpcoming = wasPublic && previous.endsAt > now;
  const isUpcoming = row.endsAt > now;
  if (wasPublic && (wasUpcoming || isUpcoming) && hasMoved(previous, row)) {
    await notifyApplicants(transaction, row, 'changed', now);
  }
  if (isUpcoming) {
    await enqueueJobs(transaction, 'sendDueNotifications', [{}]);
    // The key is unique, so only the first publication notifies.
    await publishNotifications(
      transaction,
      [{type: 'event', key: `event:${id}`, eventId: id}],
      now,
    );
  }
}

export function createEvent({database, clock}: Context, input: EventInput) {
  return insertRowOnce(
    database,
    {table: events, id: input.id},
    (transaction, id) => writeEvent(transaction, {id, input, now: clock.now()}),
  );
}

export async function updateEvent(
  context: Context,
  id: string,
  input: EventInput & {version: number},
) {
  await context.database.transaction(async transaction => {
    const previous = await lockEvent(transaction, id);
    requireVersion(previous, input.version);
    await writeEvent(transaction, {
      id,
      input,
      previous,
      now: context.clock.now(),
    });
  });
  await deleteReleasedImages(context);
}

export function cancelEvent({database, clock}: Context, id: string) {
  const now = clock.now();
  return database.transaction(async transaction => {
    const previous = await lockEvent(transaction, id);
    if (previous.status === 'draft') {
      throw new ApiError('eventNotPublished');
    }
    if (previous.status === 'published') {
      const row: EventRow = {
        ...previous,
        status: 'cancelled',
        version: previous.version + 1,
      };
      await transaction.update(events).set(row).where(eq(events.id, id));
      await recordChange(
        transaction,
        {id, type: 'event', version: row.version, wasPublic: true},
        now,
      );
      if (row.endsAt > now) {
        await notifyApplicants(transaction, row, 'cancelled', now);
      }
      await sendSignal(transaction, 'events_changed');
    }
  });
}

export async function deleteEvent(context: Context, id: string) {
  const now = context.clock.now();
  await context.database.transaction(async transaction => {
    const row = await lockEvent(transaction, id);
    if (row.status !== 'cancelled' && row.endsAt > now) {
      await assertNoApplications(transaction, id);
    }
    await transaction.delete(events).where(eq(events.id, id));
    await deleteEventNotifications(transaction, id);
    await sendSignal(transaction, 'events_changed');
    await setImageUses(transaction, id, {});
    await recordChange(
      transaction,
      {id, type: 'event', version: null, wasPublic: row.status !== 'draft'},
      now,
    );
  });
  await deleteReleasedImages(context);
}
