import {integer, pgTable} from 'drizzle-orm/pg-core';
import {localizedText, primaryId, version} from '../database/columns';

export const topics = pgTable('topics', {
  id: primaryId(),
  name: localizedText(),
  description: localizedText(),
  position: integer().generatedAlwaysAsIdentity(),
  version: version(),
});
