import type {Language, User} from '@halqa/contract';
import {buildSearchText} from '../database/queries';
import {formatDay} from '../runtime/clock';
import type {UserRow} from './tables';

export function toUser(row: UserRow): User {
  return {
    ...row,
    hasPassword: row.passwordHash !== null,
    createdAt: row.createdOn,
  };
}

export function buildNewUser(
  profile: {email: string; displayName: string; locale?: Language},
  now: Date,
) {
  return {
    ...profile,
    locale: profile.locale ?? 'en',
    searchText: buildSearchText(profile.displayName, profile.email),
    createdOn: formatDay(now),
  };
}
