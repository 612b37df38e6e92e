import type {RouteInput} from '@halqa/contract';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {eraseAccount} from './session';

type QueuedRouteName =
  | 'createStory'
  | 'updateStory'
  | 'deleteStory'
  | 'createApplication'
  | 'createAttempt';
type QueuedRequest = {
  [Name in QueuedRouteName]: {name: Name; input: RouteInput<Name>};
}[QueuedRouteName];

export type QueueItem = {
  id: string;
  ownerId: string;
  /** The story, event or attempt. Items with the same subject are sent in order. */
  subjectId: string;
  request: QueuedRequest;
  /** What the item turns back into if the server refuses it. */
  draft?: {key: string; values: unknown};
  /** The UTC day, as YYYY-MM-DD. */
  queuedOn: string;
  lastErrorCode?: string;
};

const initialState: QueueItem[] = [];

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    addQueueItem: (state, {payload}: PayloadAction<QueueItem>) => [
      ...state,
      payload,
    ],
    updateQueueItem: (
      state,
      {payload}: PayloadAction<Pick<QueueItem, 'id'> & Partial<QueueItem>>,
    ) =>
      state.map(item =>
        item.id === payload.id ? {...item, ...payload} : item,
      ),
    removeQueueItems: (state, {payload: ids}: PayloadAction<string[]>) =>
      state.filter(item => !ids.includes(item.id)),
  },
  extraReducers: builder =>
    builder.addCase(eraseAccount, (state, {payload: ownerId}) =>
      state.filter(item => item.ownerId !== ownerId),
    ),
});
export const {addQueueItem, updateQueueItem, removeQueueItems} =
  queueSlice.actions;
