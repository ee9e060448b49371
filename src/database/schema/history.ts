import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { HISTORY_KINDS } from '../../core/model/history';
import { VERDICTS } from '../../core/model/scan';

export const historyEvents = sqliteTable(
  'history_events',
  {
    id: text().primaryKey(),
    kind: text({ enum: HISTORY_KINDS }).notNull(),
    refId: text(),
    summary: text().notNull(),
    detail: text(),
    verdict: text({ enum: VERDICTS }),
    at: integer().notNull(),
  },
  (table) => [
    index('history_events_at').on(table.at),
    index('history_events_kind_at').on(table.kind, table.at),
    index('history_events_verdict_at').on(table.verdict, table.at),
    index('history_events_kind_verdict_at').on(table.kind, table.verdict, table.at),
    index('history_events_ref_id').on(table.refId),
  ],
);
