import {
  getMediaUrl,
  selectTextLanguage,
  selectText,
  THUMB_FILE_NAME,
  type Album,
  type EditorAlbum,
  type Language,
} from '@halqa/contract';
import {eq, sql} from 'drizzle-orm';
import type {Executor} from '../database/connection';
import {events} from '../events/tables';
import {formatVenueTime} from '../events/venueTime';
import {formatDay} from '../runtime/clock';
import {albums, type MediaRow} from './tables';

const readyItems = sql`media_items as item where item.album_id = albums.id and item.status = 'ready'`;

export const hasReadyItems = sql`exists (select from ${readyItems})`;

function countReadyItems(type: MediaRow['type']) {
  return sql<number>`(select count(*)::int from ${readyItems} and item.type = ${type})`;
}

export function selectAlbums(executor: Executor) {
  const coverJson = sql`json_build_object('id', item.id, 'fileId', item.file_id)`;
  return executor
    .select({
      album: albums,
      event: {
        title: events.title,
        status: events.status,
        startsAt: events.startsAt,
        timeZone: events.timeZone,
      },
      photoCount: countReadyItems('photo'),
      videoCount: countReadyItems('video'),
      cover: sql<{id: string; fileId: string} | null>`coalesce(
        (select ${coverJson} from ${readyItems} and item.id = albums.cover_id),
        (select ${coverJson} from ${readyItems} order by item.position limit 1))`,
    })
    .from(albums)
    .leftJoin(events, eq(events.id, albums.eventId));
}
type AlbumDetails = Awaited<ReturnType<typeof selectAlbums>>[number];

export function toEditorAlbum({
  album,
  event,
  cover,
  ...counts
}: AlbumDetails): EditorAlbum {
  return {
    ...album,
    ...counts,
    eventTitle: event?.title ?? null,
    coverId: cover?.id ?? null,
    coverUrl: cover && getMediaUrl(cover.fileId, THUMB_FILE_NAME),
    day: event
      ? formatVenueTime(event.startsAt, event.timeZone).slice(0, 10)
      : formatDay(album.createdAt),
    createdAt: album.createdAt.toISOString(),
  };
}

export function toPublicAlbum(details: AlbumDetails, locale: Language): Album {
  // A link to a draft event would reveal that it exists.
  const event = details.event?.status === 'draft' ? null : details.event;
  const album = toEditorAlbum({...details, event});
  return {
    ...album,
    eventId: event ? album.eventId : null,
    title: selectText(album.title, locale),
    language: selectTextLanguage(album.title, locale),
  };
}
