import type {Language} from '@halqa/contract';
import {createSelector} from '@reduxjs/toolkit';
import {emptyActivity} from './activity';
import type {RootState} from './createStore';
import type {Draft} from './drafts';
import {isSameItem, type ItemReference} from './offline';
import {GUEST_ID} from './session';

const NO_DRAFTS: Record<string, Draft> = {};

export const selectUser = (state: RootState) => state.session.user;
export const selectOwnerId = (state: RootState) =>
  state.session.user?.id ?? GUEST_ID;
export const selectLanguage = (state: RootState): Language =>
  state.settings.language ?? 'en';
export const selectIsOffline = (state: RootState) => state.runtime.isOffline;
export const selectDrafts = (state: RootState) =>
  state.drafts[selectOwnerId(state)] ?? NO_DRAFTS;

export function selectIsSaved(state: RootState, reference: ItemReference) {
  return state.offline.savedItems.some(item => isSameItem(item, reference));
}

/** False once an account has signed out. An expired session keeps its activity. */
export function selectHasLocalData(state: RootState, ownerId: string) {
  return (
    [GUEST_ID, selectOwnerId(state)].includes(ownerId) ||
    ownerId in state.activity
  );
}

export function selectActivity(
  state: RootState,
  ownerId = selectOwnerId(state),
) {
  return state.activity[ownerId] ?? emptyActivity;
}

/** The items that may be sent now: the signed-in member's, and the guest's. */
export const selectQueue = createSelector(
  [(state: RootState) => state.queue, selectOwnerId],
  (queue, ownerId) =>
    queue.filter(item => item.ownerId === ownerId || item.ownerId === GUEST_ID),
);
