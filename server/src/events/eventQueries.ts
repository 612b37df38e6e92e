import {
  localizeFields,
  selectTextLanguage,
  selectText,
  type EditorEvent,
  type Language,
  type NetworkEvent,
} from '@halqa/contract';
import {and, eq, gt, lte, ne, sql, type SQL} from 'drizzle-orm';
import type {Executor} from '../database/connection';
import {
  createCursor,
  createOrdering,
  type PageWindow,
} from '../http/pagination';
import {eventForms, events, type EventRow} from './tables';
import {getTimeZoneName} from './timeZones';
import {formatVenueTime, getUtcOffset} from './venueTime';

const soonestFirst = createOrdering(events.startsAt, events.id, 'asc');
const latestFirst = createOrdering(events.startsAt, events.id, 'desc');

export const isEventPublic = ne(events.status, 'draft');

export function isEventUpcoming(now: Date) {
  return and(eq(events.status, 'published'), gt(events.endsAt, now));
}

export function selectPublicEvents(executor: Executor) {
  return executor
    .select({
      event: events,
      fields: eventForms.fields,
      placesLeft: sql<
        number | null
      >`case when events.capacity is not null then events.capacity - (
        select count(*)::int from applications where event_id = events.id and status = 'accepted') end`,
      albums: sql<{id: string; itemCount: number}[]>`(
        select coalesce(json_agg(counts), '[]') from (
          select albums.id, count(*) as "itemCount" from albums
          join media_items on media_items.album_id = albums.id and media_items.status = 'ready'
          where albums.event_id = events.id group by albums.id) as counts)`,
    })
    .from(events)
    .innerJoin(eventForms, eq(eventForms.id, events.formId));
}

export function selectEditorEvents(executor: Executor) {
  return executor
    .select({
      event: events,
      fields: eventForms.fields,
      applicationCounts: sql<Partial<EditorEvent['applicationCounts']> | null>`(
        select json_object_agg(counts.status, counts.total) from (
          select status, count(*) as total from applications
          where event_id = events.id group by status) as counts)`,
    })
    .from(events)
    .innerJoin(eventForms, eq(eventForms.id, events.formId));
}

export function toPublicEvent(
  {
    event,
    fields,
    placesLeft,
    albums,
  }: Awaited<ReturnType<typeof selectPublicEvents>>[number],
  locale: Language,
): NetworkEvent {
  const language = selectTextLanguage(event.title, locale);
  const {startsAt, endsAt, applyDeadline, timeZone} = event;
  return {
    ...event,
    language,
    title: selectText(event.title, language),
    description: selectText(event.description, language),
    location: selectText(event.location, language),
    timeZoneName: getTimeZoneName(timeZone, locale),
    startsAt: startsAt.toISOString(),
    endsAt: endsAt.toISOString(),
    applyDeadline: applyDeadline.toISOString(),
    utcOffsets: {
      startsAt: getUtcOffset(startsAt, timeZone),
      endsAt: getUtcOffset(endsAt, timeZone),
      applyDeadline: getUtcOffset(applyDeadline, timeZone),
    },
    placesLeft,
    fields: localizeFields(fields, language),
    albumIds: albums.map(album => album.id),
    mediaCount: albums.reduce((total, album) => total + album.itemCount, 0),
  };
}

export function toEditorEvent(
  {
    event,
    fields,
    applicationCounts,
  }: Awaited<ReturnType<typeof selectEditorEvents>>[number],
  now: Date,
): EditorEvent {
  return {
    ...event,
    startsAt: formatVenueTime(event.startsAt, event.timeZone),
    endsAt: formatVenueTime(event.endsAt, event.timeZone),
    applyDeadline: formatVenueTime(event.applyDeadline, event.timeZone),
    fields,
    isOver: event.endsAt <= now,
    applicationCounts: {
      submitted: 0,
      accepted: 0,
      declined: 0,
      withdrawn: 0,
      ...applicationCounts,
    },
  };
}

export function getEventCursor({event}: {event: EventRow}, now: Date) {
  return {
    ...createCursor(event.startsAt, event.id),
    isPast: event.endsAt <= now,
  };
}

/** Upcoming events, soonest first, followed by past events, latest first. */
export async function loadTimeline<Row>(
  {cursor, rowLimit}: PageWindow,
  now: Date,
  loadRows: (
    condition: SQL | undefined,
    orderBy: SQL[],
    rowLimit: number,
  ) => Promise<Row[]>,
) {
  const upcomingRows = cursor?.isPast
    ? []
    : await loadRows(
        and(gt(events.endsAt, now), soonestFirst.isAfter(cursor)),
        soonestFirst.columns,
        rowLimit,
      );
  if (upcomingRows.length === rowLimit) {
    return upcomingRows;
  }
  const pastRows = await loadRows(
    and(
      lte(events.endsAt, now),
      latestFirst.isAfter(cursor?.isPast ? cursor : undefined),
    ),
    latestFirst.columns,
    rowLimit - upcomingRows.length,
  );
  return [...upcomingRows, ...pastRows];
}
