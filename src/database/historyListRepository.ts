import { and, desc, eq, getTableColumns, inArray, or, sql, type SQL } from 'drizzle-orm';
import type { HistoryEntry, HistoryFilter } from '../core/model/history';
import type { Session } from './Database';
import { historyEvents } from './schema/history';
import { scans } from './schema/scans';
import { containsText } from './containsText';

export type HistoryCursor = Pick<HistoryEntry, 'at' | 'sequence'>;

export interface HistoryQuery extends Omit<HistoryFilter, 'searchText'> {
  /** An event matches if it contains any of these. Empty for no search. */
  searchTexts: string[];
  /** The last entry of the previous page. */
  cursor: HistoryCursor | null;
  limit: number;
}

const sequence = sql<number>`${historyEvents}.rowid`;

const SCAN_OUTLINE_COLUMNS = {
  id: scans.id,
  kind: scans.kind,
  trigger: scans.trigger,
  status: scans.status,
  verdict: scans.verdict,
  score: scans.score,
  sourceApp: scans.sourceApp,
};

function buildCondition({ kind, verdict, searchTexts, cursor }: HistoryQuery): SQL | undefined {
  return and(
    kind ? eq(historyEvents.kind, kind) : undefined,
    verdict ? eq(historyEvents.verdict, verdict) : undefined,
    cursor ? sql`(${historyEvents.at}, ${sequence}) < (${cursor.at}, ${cursor.sequence})` : undefined,
    or(
      ...searchTexts.flatMap((text) => [
        containsText(historyEvents.summary, text),
        containsText(historyEvents.detail, text),
      ]),
    ),
  );
}

/** Newest first. */
export async function listHistoryEntries({ orm }: Session, query: HistoryQuery): Promise<HistoryEntry[]> {
  const rows = await orm
    .select({ event: { ...getTableColumns(historyEvents), sequence }, scan: SCAN_OUTLINE_COLUMNS })
    .from(historyEvents)
    .leftJoin(scans, eq(scans.id, historyEvents.refId))
    .where(buildCondition(query))
    .orderBy(desc(historyEvents.at), desc(sequence))
    .limit(query.limit);

  const alertScanIds = rows.flatMap(({ event, scan }) =>
    event.kind === 'shield_alert' && scan ? [scan.id] : [],
  );
  const followUps = await orm
    .select({ parentScanId: scans.parentScanId, outline: SCAN_OUTLINE_COLUMNS })
    .from(scans)
    .where(and(inArray(scans.parentScanId, alertScanIds), eq(scans.trigger, 'shield')));
  const followUpsByParentId = new Map(followUps.map(({ parentScanId, outline }) => [parentScanId, outline]));

  return rows.map(({ event, scan }) => ({
    ...event,
    scan,
    followUp: (event.kind === 'shield_alert' && followUpsByParentId.get(event.refId)) || null,
  }));
}
