import {sql} from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {instant, language, primaryId} from '../database/columns';

// Accounts and sessions keep days, not times: a time could be matched to a story.
export const users = pgTable(
  'users',
  {
    id: primaryId(),
    email: text().notNull().unique(),
    displayName: text().notNull(),
    searchText: text().notNull(),
    role: text({enum: ['member', 'editor']})
      .notNull()
      .default('member'),
    locale: language(),
    notifyEvents: boolean().notNull().default(true),
    notifyQuizzes: boolean().notNull().default(true),
    passwordHash: text(),
    createdOn: date().notNull(),
  },
  table => [
    index('users_editors')
      .on(table.email)
      .where(sql`role = 'editor'`),
  ],
);
export type UserRow = typeof users.$inferSelect;

export const userReference = () =>
  uuid().references(() => users.id, {onDelete: 'cascade'});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: userReference().notNull(),
    expiresOn: date().notNull(),
  },
  table => [index('sessions_user').on(table.userId)],
);

// These two tables hold an HMAC of the address, so a dump links no time to a user.
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: primaryId(),
    emailTag: text().notNull(),
    codeTag: text().notNull(),
    wrongTryCount: integer().notNull().default(0),
    expiresAt: instant().notNull(),
  },
  table => [index('sign_in_codes_email').on(table.emailTag)],
);

export const signInAttempts = pgTable(
  'sign_in_attempts',
  {
    id: primaryId(),
    emailTag: text().notNull(),
    kind: text({enum: ['code', 'password']}).notNull(),
    expiresAt: instant().notNull(),
  },
  table => [index('sign_in_attempts_email').on(table.emailTag)],
);
