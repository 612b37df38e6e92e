import type {Language} from '@halqa/contract';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export const themeChoices = ['system', 'light', 'dark'] as const;
export const textSizes = ['small', 'medium', 'large', 'largest'] as const;
export type TextSize = (typeof textSizes)[number];

type Settings = {
  /** Null until the first start copies the phone's language. */
  language: Language | null;
  /** The language that the app last restarted for, which prevents a restart loop. */
  restartedForLanguage: Language | null;
  theme: (typeof themeChoices)[number];
  textSize: TextSize;
  hasAskedForPermission: boolean;
};

const initialState: Settings = {
  language: null,
  restartedForLanguage: null,
  theme: 'system',
  textSize: 'medium',
  hasAskedForPermission: false,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    updateSettings: (state, {payload}: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...payload,
    }),
  },
});
export const {updateSettings} = settingsSlice.actions;
