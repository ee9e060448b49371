import { and, eq, gte, inArray, lt } from 'drizzle-orm';
import type { Session } from './Database';
import { historyEvents } from './schema/history';
import { scans } from './schema/scans';

/** The events that a purge at `cutoff` deletes: the older ones, and newer ones about an older scan. */
export async function countExpiredEvents({ orm }: Session, cutoff: number): Promise<number> {
  const olderCount = await orm.$count(historyEvents, lt(historyEvents.at, cutoff));
  // Only `open_anyway` events are written later than their scan.
  const openedScans = await orm
    .select({ id: historyEvents.id })
    .from(historyEvents)
    .innerJoin(scans, eq(scans.id, historyEvents.refId))
    .where(
      and(eq(historyEvents.kind, 'open_anyway'), gte(historyEvents.at, cutoff), lt(scans.startedAt, cutoff)),
    );
  return olderCount + openedScans.length;
}

/** A follow-up has no event of its own, so one that outlives its parent takes over the parent's alert. */
async function moveAlertsToFollowUps({ orm }: Session, parentIds: string[], cutoff: number): Promise<void> {
  const children = await orm
    .select({
      id: scans.id,
      parentScanId: scans.parentScanId,
      normalizedUrl: scans.normalizedUrl,
      trigger: scans.trigger,
      startedAt: scans.startedAt,
    })
    .from(scans)
    .where(inArray(scans.parentScanId, parentIds));
  for (const { id, parentScanId, normalizedUrl, trigger, startedAt } of children) {
    if (trigger !== 'shield' || startedAt < cutoff || !parentScanId) continue;
    await orm
      .update(historyEvents)
      .set({ refId: id, summary: normalizedUrl, at: startedAt })
      .where(and(eq(historyEvents.refId, parentScanId), eq(historyEvents.kind, 'shield_alert')));
  }
}

/**
 * Deletes up to `batchSize` scans from before `cutoff`, with their findings, hops, jobs and events. Once no
 * such scan is left, deletes the other events from before `cutoff`. Returns false if nothing was left.
 */
export async function deleteExpiredBatch(
  session: Session,
  cutoff: number,
  batchSize: number,
): Promise<boolean> {
  const { orm } = session;
  const scanRows = await orm
    .select({ id: scans.id })
    .from(scans)
    .where(lt(scans.startedAt, cutoff))
    .limit(batchSize);
  if (scanRows.length > 0) {
    const scanIds = scanRows.map(({ id }) => id);
    await moveAlertsToFollowUps(session, scanIds, cutoff);
    await orm.delete(historyEvents).where(inArray(historyEvents.refId, scanIds));
    await orm.delete(scans).where(inArray(scans.id, scanIds));
    return true;
  }
  const expiredEventIds = orm
    .select({ id: historyEvents.id })
    .from(historyEvents)
    .where(lt(historyEvents.at, cutoff))
    .limit(batchSize);
  const deletedEvents = await orm
    .delete(historyEvents)
    .where(inArray(historyEvents.id, expiredEventIds))
    .returning({ id: historyEvents.id });
  return deletedEvents.length > 0;
}
