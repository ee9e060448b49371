import { index, integer, sqliteTable, text, type AnySQLiteColumn } from 'drizzle-orm/sqlite-core';
import { FINDING_CATEGORIES, SEVERITIES, type FindingEvidence } from '../../core/model/finding';
import { SCAN_ERROR_CODES, SCAN_KINDS, SCAN_STATUSES, SCAN_TRIGGERS, VERDICTS } from '../../core/model/scan';
import type { VisitReport } from '../../core/model/visitReport';

export const scans = sqliteTable(
  'scans',
  {
    id: text().primaryKey(),
    url: text().notNull(),
    normalizedUrl: text().notNull(),
    kind: text({ enum: SCAN_KINDS }).notNull(),
    trigger: text({ enum: SCAN_TRIGGERS }).notNull(),
    status: text({ enum: SCAN_STATUSES }).notNull(),
    verdict: text({ enum: VERDICTS }).notNull(),
    score: integer().notNull(),
    startedAt: integer().notNull(),
    finishedAt: integer(),
    error: text(),
    errorCode: text({ enum: SCAN_ERROR_CODES }),
    sourceApp: text(),
    parentScanId: text().references((): AnySQLiteColumn => scans.id, { onDelete: 'set null' }),
    report: text({ mode: 'json' }).$type<VisitReport>(),
  },
  (table) => [
    index('scans_parent_scan_id').on(table.parentScanId),
    index('scans_started_at').on(table.startedAt),
    index('scans_status').on(table.status),
  ],
);

export const findings = sqliteTable(
  'findings',
  {
    id: text().primaryKey(),
    scanId: text()
      .notNull()
      .references(() => scans.id, { onDelete: 'cascade' }),
    category: text({ enum: FINDING_CATEGORIES }).notNull(),
    ruleId: text().notNull(),
    severity: text({ enum: SEVERITIES }).notNull(),
    title: text().notNull(),
    detail: text().notNull(),
    reason: text().notNull(),
    minimumVerdict: text({ enum: ['suspicious', 'malicious'] }),
    evidence: text({ mode: 'json' }).$type<FindingEvidence>(),
  },
  (table) => [index('findings_scan_id').on(table.scanId)],
);

export const redirectHops = sqliteTable(
  'redirect_hops',
  {
    id: text().primaryKey(),
    scanId: text()
      .notNull()
      .references(() => scans.id, { onDelete: 'cascade' }),
    index: integer().notNull(),
    url: text().notNull(),
    status: integer().notNull(),
    location: text(),
  },
  (table) => [index('redirect_hops_scan_id').on(table.scanId)],
);
