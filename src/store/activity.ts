import type {Attempt, OwnStory} from '@halqa/contract';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {eraseAccount} from './session';

export type RecentAttempt = {
  attempt: Attempt;
  quizVersion: number;
  isSeen: boolean;
};

/** What this phone remembers about one account, or about the guest. */
export type Activity = {
  hasPin: boolean;
  reportedStoryIds: string[];
  seenStoryStatuses: Record<string, OwnStory['status']>;
  recentAttempts: RecentAttempt[];
  /** The newest notification that was shown. Null before the first catch-up. */
  shownSequence: number | null;
  readSequence: number;
  /** The reminders that this phone scheduled, and those of them that have fired. */
  scheduledReminders: Record<string, {showAt: string}>;
  /** What the server has for this session's device. */
  registration: {pushToken: string; locale: string} | null;
};

export const emptyActivity: Activity = {
  hasPin: false,
  reportedStoryIds: [],
  seenStoryStatuses: {},
  recentAttempts: [],
  shownSequence: null,
  readSequence: 0,
  scheduledReminders: {},
  registration: null,
};

const initialState: Record<string, Activity> = {};

export const activitySlice = createSlice({
  name: 'activity',
  initialState,
  reducers: {
    updateActivity(
      state,
      {
        payload: {ownerId, ...values},
      }: PayloadAction<{ownerId: string} & Partial<Activity>>,
    ) {
      state[ownerId] = {...emptyActivity, ...state[ownerId], ...values};
    },
  },
  extraReducers: builder =>
    builder.addCase(eraseAccount, (state, {payload: ownerId}) => {
      delete state[ownerId];
    }),
});
export const {updateActivity} = activitySlice.actions;
