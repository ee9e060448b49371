import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { FEED_FORMATS, FEED_STATUSES, IOC_LIST_SOURCES, IOC_TYPES } from '../../core/model/ioc';
import type { FeedReport } from '../../core/model/iocList';

export const feedSources = sqliteTable('feed_sources', {
  id: text().primaryKey(),
  url: text().notNull(),
  format: text({ enum: FEED_FORMATS }).notNull(),
  isFormatDetected: integer({ mode: 'boolean' }).notNull(),
  lastFetchedAt: integer(),
  lastStatus: text({ enum: FEED_STATUSES }).notNull(),
  lastError: text(),
  etag: text(),
  etagUrl: text(),
  report: text({ mode: 'json' }).$type<FeedReport>(),
  /** Identifies the refresh in progress. Only that refresh may store a result. */
  refreshId: text(),
});

/** A set of entries. It is staged until a list points to it, and retired while its entries are deleted. */
export const iocGenerations = sqliteTable('ioc_generations', {
  id: integer().primaryKey({ autoIncrement: true }),
  isRetired: integer({ mode: 'boolean' }).notNull().default(false),
});

export const iocLists = sqliteTable('ioc_lists', {
  id: text().primaryKey(),
  name: text().notNull(),
  source: text({ enum: IOC_LIST_SOURCES }).notNull(),
  feedId: text().references(() => feedSources.id),
  enabled: integer({ mode: 'boolean' }).notNull(),
  updatedAt: integer().notNull(),
  generationId: integer()
    .notNull()
    .references(() => iocGenerations.id),
  entryCount: integer().notNull(),
});

export const iocEntries = sqliteTable(
  'ioc_entries',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    /** Not indexed: nothing looks it up, and a restore stages entries beside those with the same id. */
    id: text().notNull(),
    /** Not a foreign key: entries are staged before their list exists, and deleted in batches after it. */
    listId: text().notNull(),
    generationId: integer()
      .notNull()
      .references(() => iocGenerations.id),
    type: text({ enum: IOC_TYPES }).notNull(),
    value: text().notNull(),
    /** See `getMatchKey`. */
    matchKey: text().notNull(),
    note: text(),
    createdAt: integer().notNull(),
  },
  (table) => [
    uniqueIndex('ioc_entries_match_key').on(table.generationId, table.matchKey),
    // SQLite appends the primary key to every index, so this one pages by `sequence`.
    index('ioc_entries_generation_id').on(table.generationId),
  ],
);
