import type {Session, User} from '@halqa/contract';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** Drafts, queued items and activity belong to a user id, or to this. */
export const GUEST_ID = 'guest';

type SessionState = {
  user: User | null;
  hasExpired: boolean;
  revocationKey: string | null;
};

const initialState: SessionState = {
  user: null,
  hasExpired: false,
  revocationKey: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    startSession: (
      _state,
      {payload}: PayloadAction<Omit<Session, 'token'>>,
    ) => ({
      ...payload,
      hasExpired: false,
    }),
    setUser: (state, {payload}: PayloadAction<User>) => ({
      ...state,
      user: payload,
    }),
    /** Keeps the account's drafts and queue for its next sign-in. */
    expireSession: () => ({...initialState, hasExpired: true}),
    acknowledgeExpiry: state => ({...state, hasExpired: false}),
    /** Every slice with personal data erases the user id in the payload. */
    eraseAccount: (_state, _action: PayloadAction<string>) => initialState,
  },
});
export const {
  startSession,
  setUser,
  expireSession,
  acknowledgeExpiry,
  eraseAccount,
} = sessionSlice.actions;
