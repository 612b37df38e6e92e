import type {albumRoutes, RouteRequest} from '@halqa/contract';
import {and, eq, type SQL} from 'drizzle-orm';
import {containsTerms, hasLanguage, requireRow} from '../database/queries';
import type {Handlers} from '../http/handlers';
import {
  createCursor,
  createOrdering,
  loadLocalizedPage,
  loadPage,
  type PageWindow,
} from '../http/pagination';
import {toMediaItem} from '../media/mediaItem';
import type {Context} from '../runtime/context';
import {createAlbum, deleteAlbum, updateAlbum} from './albumEditing';
import {
  hasReadyItems,
  selectAlbums,
  toEditorAlbum,
  toPublicAlbum,
} from './albumQueries';
import {addMediaItem, deleteMediaItem, updateMediaItem} from './mediaEditing';
import {albums, mediaItems} from './tables';

const albumOrdering = createOrdering(albums.createdAt, albums.id, 'desc');
const mediaOrdering = createOrdering(mediaItems.position, mediaItems.id, 'asc');

export function createAlbumHandlers(
  context: Context,
): Handlers<typeof albumRoutes> {
  const {database} = context;
  const getAlbumDetails = (id: string) =>
    selectAlbums(database).where(eq(albums.id, id)).then(requireRow);
  const loadAlbumRows = (
    condition: SQL | undefined,
    {cursor, rowLimit}: PageWindow,
  ) =>
    selectAlbums(database)
      .where(and(condition, albumOrdering.isAfter(cursor)))
      .orderBy(...albumOrdering.columns)
      .limit(rowLimit);

  async function listMedia(
    {params, query}: RouteRequest<'listAlbumMedia'>,
    condition?: SQL,
  ) {
    requireRow(
      await database
        .select({id: albums.id})
        .from(albums)
        .where(eq(albums.id, params.id)),
    );
    return loadPage(query, {
      loadRows: ({cursor, rowLimit}) =>
        database
          .select()
          .from(mediaItems)
          .where(
            and(
              eq(mediaItems.albumId, params.id),
              condition,
              mediaOrdering.isAfter(cursor),
            ),
          )
          .orderBy(...mediaOrdering.columns)
          .limit(rowLimit),
      getCursor: row => createCursor(row.position, row.id),
      toItem: toMediaItem,
    });
  }

  return {
    listAlbums: ({query}) =>
      loadLocalizedPage(query, {
        loadRows: window =>
          loadAlbumRows(
            // An event shows all of its albums, whatever the language of their titles.
            and(
              hasReadyItems,
              query.eventId
                ? eq(albums.eventId, query.eventId)
                : hasLanguage(albums.title, window.language),
            ),
            window,
          ),
        getCursor: ({album}) => createCursor(album.createdAt, album.id),
        toItem: details => toPublicAlbum(details, query.locale),
      }),

    getAlbum: async ({params, query}) =>
      toPublicAlbum(await getAlbumDetails(params.id), query.locale),

    listAlbumMedia: async input => ({
      ...(await listMedia(input, eq(mediaItems.status, 'ready'))),
      fallback: false,
    }),

    listEditorAlbums: ({query}) =>
      loadPage(query, {
        loadRows: window =>
          loadAlbumRows(containsTerms(albums.searchText, query.q), window),
        getCursor: ({album}) => createCursor(album.createdAt, album.id),
        toItem: toEditorAlbum,
      }),

    getEditorAlbum: ({params}) =>
      getAlbumDetails(params.id).then(toEditorAlbum),

    createAlbum: ({body}) =>
      createAlbum(context, body).then(getAlbumDetails).then(toEditorAlbum),

    async updateAlbum(input) {
      await updateAlbum(context, input);
      return getAlbumDetails(input.params.id).then(toEditorAlbum);
    },

    async deleteAlbum({params}) {
      await deleteAlbum(context, params.id);
      return {};
    },

    listEditorAlbumMedia: input => listMedia(input),
    uploadAlbumMedia: input => addMediaItem(context, input).then(toMediaItem),
    updateMedia: input => updateMediaItem(context, input).then(toMediaItem),

    async deleteMedia({params}) {
      await deleteMediaItem(context, params.id);
      return {};
    },
  };
}
