import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { VERDICTS } from '../../core/model/scan';
import { ACCESS_STATES, SHIELD_JOB_KINDS, SHIELD_OUTAGES } from '../../core/model/shield';
import { scans } from './scans';

/** Holds at most one row. Until it exists, the defaults apply. */
export const shieldConfig = sqliteTable('shield_config', {
  id: integer().primaryKey(),
  enabled: integer({ mode: 'boolean' }).notNull(),
  followUpWifiOnly: integer({ mode: 'boolean' }).notNull(),
  expandShortLinks: integer({ mode: 'boolean' }).notNull(),
  ignoredApps: text({ mode: 'json' }).$type<string[]>().notNull(),
});

/** Holds at most one row. */
export const shieldStatus = sqliteTable('shield_status', {
  id: integer().primaryKey(),
  accessState: text({ enum: ACCESS_STATES }).notNull(),
  reportedOutage: text({ enum: SHIELD_OUTAGES }),
  dedupeSalt: text().notNull(),
  alertSlotScanIds: text({ mode: 'json' }).$type<(string | null)[]>().notNull(),
  nextAlertSlot: integer().notNull(),
  droppedCount: integer().notNull(),
  failedCount: integer().notNull(),
  unsavedCount: integer().notNull(),
});

export const trustedHosts = sqliteTable('trusted_hosts', {
  host: text().primaryKey(),
  createdAt: integer().notNull(),
});

export const shieldSeenLinks = sqliteTable('shield_seen_links', {
  hash: text().primaryKey(),
  verdict: text({ enum: VERDICTS }).notNull(),
  seenAt: integer().notNull(),
});

export const shieldDailyCounts = sqliteTable(
  'shield_daily_counts',
  {
    day: text().notNull(),
    sourceApp: text().notNull(),
    checkedCount: integer().notNull(),
    warningCount: integer().notNull(),
    lastCheckedAt: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.day, table.sourceApp] })],
);

export const shieldJobs = sqliteTable(
  'shield_jobs',
  {
    id: text().primaryKey(),
    kind: text({ enum: SHIELD_JOB_KINDS }).notNull(),
    scanId: text().references(() => scans.id, { onDelete: 'cascade' }),
    url: text(),
    sourceApp: text().notNull(),
    attemptCount: integer().notNull(),
    dueAt: integer().notNull(),
  },
  (table) => [
    index('shield_jobs_kind_due_at').on(table.kind, table.dueAt),
    index('shield_jobs_scan_id').on(table.scanId),
  ],
);
