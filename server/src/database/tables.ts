import {pgTable, text} from 'drizzle-orm/pg-core';

export const keyFingerprints = pgTable('key_fingerprints', {
  fingerprint: text().primaryKey(),
});
