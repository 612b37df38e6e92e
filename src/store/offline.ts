import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export type SavedItem = {type: 'article' | 'story'; id: string};

type OfflineState = {
  savedItems: SavedItem[];
  /** The day from which to ask for changes to cached items. */
  changesSince: string | null;
  lastContactAt: number | null;
};

const initialState: OfflineState = {
  savedItems: [],
  changesSince: null,
  lastContactAt: null,
};

export const offlineSlice = createSlice({
  name: 'offline',
  initialState,
  reducers: {
    addSavedItem(state, {payload}: PayloadAction<SavedItem>) {
      state.savedItems.unshift(payload);
    },
    removeSavedItem(state, {payload: id}: PayloadAction<string>) {
      state.savedItems = state.savedItems.filter(item => item.id !== id);
    },
    setChangesSince(state, {payload}: PayloadAction<string>) {
      state.changesSince = payload;
    },
    setLastContactAt(state, {payload}: PayloadAction<number>) {
      state.lastContactAt = payload;
    },
  },
});
export const {
  addSavedItem,
  removeSavedItem,
  setChangesSince,
  setLastContactAt,
} = offlineSlice.actions;
