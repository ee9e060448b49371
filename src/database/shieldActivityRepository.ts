import { and, desc, eq, gte, lt, max, sql } from 'drizzle-orm';
import type { HistoryEvent } from '../core/model/history';
import type { Verdict } from '../core/model/scan';
import type { DailyAppCounts, SeenLink } from '../core/model/shield';
import type { Session } from './Database';
import { historyEvents } from './schema/history';
import { scans } from './schema/scans';
import { shieldDailyCounts, shieldSeenLinks } from './schema/shield';

export interface StoredWarning extends Pick<HistoryEvent, 'verdict' | 'at'> {
  scanId: string;
  normalizedUrl: string;
  sourceApp: string | null;
}

/** Oldest first. */
export function listSeenLinks({ orm }: Session): Promise<SeenLink[]> {
  return orm.select().from(shieldSeenLinks).orderBy(shieldSeenLinks.seenAt);
}

export async function saveSeenLink({ orm }: Session, seenLink: SeenLink): Promise<void> {
  await orm
    .insert(shieldSeenLinks)
    .values(seenLink)
    .onConflictDoUpdate({ target: shieldSeenLinks.hash, set: seenLink });
}

export async function deleteSeenLink({ orm }: Session, hash: string): Promise<void> {
  await orm.delete(shieldSeenLinks).where(eq(shieldSeenLinks.hash, hash));
}

export async function deleteSeenLinksBefore({ orm }: Session, cutoff: number): Promise<void> {
  await orm.delete(shieldSeenLinks).where(lt(shieldSeenLinks.seenAt, cutoff));
}

/** Adds `counts` to the row of its day and app. */
export async function addDailyCounts({ orm }: Session, counts: DailyAppCounts): Promise<void> {
  await orm
    .insert(shieldDailyCounts)
    .values(counts)
    .onConflictDoUpdate({
      target: [shieldDailyCounts.day, shieldDailyCounts.sourceApp],
      set: {
        checkedCount: sql`${shieldDailyCounts.checkedCount} + ${counts.checkedCount}`,
        warningCount: sql`${shieldDailyCounts.warningCount} + ${counts.warningCount}`,
        lastCheckedAt: counts.lastCheckedAt,
      },
    });
}

export function listDailyCounts({ orm }: Session, firstDay: string): Promise<DailyAppCounts[]> {
  return orm.select().from(shieldDailyCounts).where(gte(shieldDailyCounts.day, firstDay));
}

export async function getLastCheckTime({ orm }: Session): Promise<number | null> {
  const [row] = await orm.select({ time: max(shieldDailyCounts.lastCheckedAt) }).from(shieldDailyCounts);
  return row?.time ?? null;
}

/** Newest first. */
export function listRecentWarnings({ orm }: Session, limit: number): Promise<StoredWarning[]> {
  return orm
    .select({
      scanId: scans.id,
      normalizedUrl: scans.normalizedUrl,
      sourceApp: scans.sourceApp,
      verdict: historyEvents.verdict,
      at: historyEvents.at,
    })
    .from(historyEvents)
    .innerJoin(scans, eq(scans.id, historyEvents.refId))
    .where(eq(historyEvents.kind, 'shield_alert'))
    .orderBy(desc(historyEvents.at))
    .limit(limit);
}

/** The verdict that the alert for `scanId` last announced. Null if its history event was deleted. */
export async function getWarningVerdict({ orm }: Session, scanId: string): Promise<Verdict | null> {
  const [event] = await orm
    .select({ verdict: historyEvents.verdict })
    .from(historyEvents)
    .where(and(eq(historyEvents.refId, scanId), eq(historyEvents.kind, 'shield_alert')));
  return event?.verdict ?? null;
}
