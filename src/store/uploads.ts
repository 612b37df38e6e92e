import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {PickedFile} from '../services/platform';
import {eraseAccount} from './session';

/** A picked file that the server does not have yet. */
export type Upload = {
  id: string;
  ownerId: string;
  albumId: string;
  file: PickedFile;
  errorCode: string | null;
};

const initialState: Upload[] = [];

export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState,
  reducers: {
    addUploads: (state, {payload}: PayloadAction<Upload[]>) => [
      ...state,
      ...payload,
    ],
    setUploadError: (
      state,
      {payload}: PayloadAction<Pick<Upload, 'id' | 'errorCode'>>,
    ) =>
      state.map(upload =>
        upload.id === payload.id ? {...upload, ...payload} : upload,
      ),
    removeUpload: (state, {payload: id}: PayloadAction<string>) =>
      state.filter(upload => upload.id !== id),
  },
  extraReducers: builder =>
    builder.addCase(eraseAccount, (state, {payload: ownerId}) =>
      state.filter(upload => upload.ownerId !== ownerId),
    ),
});
export const {addUploads, setUploadError, removeUpload} = uploadsSlice.actions;
