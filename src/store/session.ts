import type {User} from '@halqa/contract';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** Drafts, queued items and activity belong to a user id, or to this. */
export const GUEST_ID = 'guest';

type SessionState = {user: User | null; hasExpired: boolean};

const initialState: SessionState = {user: null, hasExpired: false};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setUser: (_state, {payload}: PayloadAction<User>) => ({
      user: payload,
      hasExpired: false,
    }),
    /** Keeps the account's drafts and queue for its next sign-in. */
    expireSession: () => ({user: null, hasExpired: true}),
    acknowledgeExpiry: state => ({...state, hasExpired: false}),
    /** Every slice with personal data erases the user id in the payload. */
    eraseAccount: (_state, _action: PayloadAction<string>) => initialState,
  },
});
export const {setUser, expireSession, acknowledgeExpiry, eraseAccount} =
  sessionSlice.actions;
