import {albumInputSchema, type EditorAlbum} from '@halqa/contract';
import type {z} from 'zod';
import type {EditorKind, EditorValues} from '../forms/editorKind';

export type AlbumValues = EditorValues &
  Pick<EditorAlbum, 'title' | 'eventId' | 'eventTitle'>;

export const albumKind: EditorKind<
  AlbumValues,
  z.output<typeof albumInputSchema>
> = {
  draftPrefix: 'album:',
  schema: albumInputSchema,
  createValues: () => ({
    version: 0,
    title: {},
    eventId: null,
    eventTitle: null,
  }),
  loadValues: (api, id) => api.request('getEditorAlbum', {params: {id}}),
  createItem: (api, body) => api.request('createAlbum', {body}),
  updateItem: (api, id, body) =>
    api.request('updateAlbum', {params: {id}, body}),
  deleteItem: (api, id) => api.request('deleteAlbum', {params: {id}}),
};
