import { gte, lte, max } from 'drizzle-orm';
import type { DailyAppCounts, SeenLink } from '../core/model/shield';
import type { Session } from './Database';
import { shieldDailyCounts, shieldSeenLinks } from './schema/shield';

export function listSeenLinks({ orm }: Session): Promise<SeenLink[]> {
  return orm.select().from(shieldSeenLinks);
}

export async function replaceSeenLinks({ executor }: Session, seenLinks: SeenLink[]): Promise<void> {
  await executor.executeScript('DELETE FROM shield_seen_links');
  await executor.executeStatement(
    `INSERT INTO shield_seen_links (hash, verdict, seenAt)
     SELECT value ->> 'hash', value ->> 'verdict', value ->> 'seenAt' FROM json_each(?)`,
    [JSON.stringify(seenLinks)],
  );
}

/** Adds each of `counts` to the row of its day and app. */
export async function addDailyCounts({ executor }: Session, counts: DailyAppCounts[]): Promise<void> {
  // Without a WHERE clause, SQLite parses ON CONFLICT as a join constraint.
  await executor.executeStatement(
    `INSERT INTO shield_daily_counts (day, sourceApp, checkedCount, warningCount, lastCheckedAt)
     SELECT value ->> 'day', value ->> 'sourceApp', value ->> 'checkedCount', value ->> 'warningCount',
       value ->> 'lastCheckedAt'
     FROM json_each(?) WHERE TRUE
     ON CONFLICT (day, sourceApp) DO UPDATE SET
       checkedCount = checkedCount + excluded.checkedCount,
       warningCount = warningCount + excluded.warningCount,
       lastCheckedAt = excluded.lastCheckedAt`,
    [JSON.stringify(counts)],
  );
}

export function listDailyCounts({ orm }: Session, firstDay: string): Promise<DailyAppCounts[]> {
  return orm.select().from(shieldDailyCounts).where(gte(shieldDailyCounts.day, firstDay));
}

/** Ignores times after `now`, which a clock that was set back leaves behind. */
export async function getLastCheckTime({ orm }: Session, now: number): Promise<number | null> {
  const { lastCheckedAt } = shieldDailyCounts;
  const [row] = await orm
    .select({ time: max(lastCheckedAt) })
    .from(shieldDailyCounts)
    .where(lte(lastCheckedAt, now));
  return row?.time ?? null;
}
