import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { APPEARANCES } from '../../core/model/settings';

/** Holds at most one row. Until it exists, the defaults apply. */
export const settings = sqliteTable('settings', {
  id: integer().primaryKey(),
  timeoutSec: integer().notNull(),
  maxRedirects: integer().notNull(),
  retentionDays: integer().notNull(),
  appearance: text({ enum: APPEARANCES }).notNull(),
  hasCompletedOnboarding: integer({ mode: 'boolean' }).notNull(),
});
