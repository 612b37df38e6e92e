import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export type SavedItem = {type: 'article' | 'story'; id: string};
/** Clients choose ids, so items of two types can share one. */
export type ItemReference = {type: string; id: string};

type SyncProgress = {
  /** The server's day from which to ask for changes. Null before the first sync. */
  changesSince: string | null;
  lastContactAt: number | null;
  lastPrefetchAt: number | null;
};

type OfflineState = SyncProgress & {
  savedItems: SavedItem[];
  /** Of sessions that ended on this phone and that the server has yet to end. */
  revocationKeys: string[];
};

const initialState: OfflineState = {
  savedItems: [],
  revocationKeys: [],
  changesSince: null,
  lastContactAt: null,
  lastPrefetchAt: null,
};

export function isSameItem(first: SavedItem, second: ItemReference): boolean {
  return first.type === second.type && first.id === second.id;
}

export const offlineSlice = createSlice({
  name: 'offline',
  initialState,
  reducers: {
    addSavedItem(state, {payload}: PayloadAction<SavedItem>) {
      if (!state.savedItems.some(item => isSameItem(item, payload))) {
        state.savedItems.unshift(payload);
      }
    },
    removeSavedItem(state, {payload}: PayloadAction<ItemReference>) {
      state.savedItems = state.savedItems.filter(
        item => !isSameItem(item, payload),
      );
    },
    addRevocationKey(state, {payload}: PayloadAction<string>) {
      state.revocationKeys.push(payload);
    },
    removeRevocationKey(state, {payload}: PayloadAction<string>) {
      state.revocationKeys = state.revocationKeys.filter(
        key => key !== payload,
      );
    },
    updateSyncProgress(state, {payload}: PayloadAction<Partial<SyncProgress>>) {
      Object.assign(state, payload);
    },
  },
});
export const {
  addSavedItem,
  removeSavedItem,
  addRevocationKey,
  removeRevocationKey,
  updateSyncProgress,
} = offlineSlice.actions;
