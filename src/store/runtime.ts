import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** State of this run only; it is never stored. */
const initialState = {
  isOffline: false,
  isCacheRestored: false,
  /** The user who entered the PIN since the app last left the foreground. */
  unlockedUserId: null as string | null,
  activeUpload: null as {id: string; progress: number} | null,
};

export const runtimeSlice = createSlice({
  name: 'runtime',
  initialState,
  reducers: {
    updateRuntime(
      state,
      {payload}: PayloadAction<Partial<typeof initialState>>,
    ) {
      Object.assign(state, payload);
    },
  },
});
export const {updateRuntime} = runtimeSlice.actions;
