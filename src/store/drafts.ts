import type {FieldErrors} from '@halqa/contract';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {eraseAccount} from './session';

/** A member's draft key is one of these, then the id of its subject. */
export const draftPrefixes = {
  story: 'story:',
  application: 'application:',
  attempt: 'attempt:',
  quizProgress: 'quiz-progress:',
};

type Refusal = {code: string; fields?: FieldErrors};

export type Draft<Values = unknown> = {
  values: Values;
  /** Set when the server refused the queued item that this draft came from. */
  refusal?: Refusal;
};

type DraftReference = {ownerId: string; key: string};
type DraftsByOwner = Record<string, Record<string, Draft>>;

const initialState: DraftsByOwner = {};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    saveDraft(
      state,
      {
        payload: {ownerId, key, ...draft},
      }: PayloadAction<DraftReference & Draft>,
    ) {
      state[ownerId] = {
        ...state[ownerId],
        [key]: {...state[ownerId]?.[key], ...draft},
      };
    },
    deleteDraft(
      state,
      {payload: {ownerId, key}}: PayloadAction<DraftReference>,
    ) {
      delete state[ownerId]?.[key];
    },
  },
  extraReducers: builder =>
    builder.addCase(eraseAccount, (state, {payload: ownerId}) => {
      delete state[ownerId];
    }),
});
export const {saveDraft, deleteDraft} = draftsSlice.actions;
