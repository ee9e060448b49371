import { and, eq, inArray, or, sql } from 'drizzle-orm';
import type { Session } from './Database';
import { historyEvents } from './schema/history';
import { findings, redirectHops, scans } from './schema/scans';
import { shieldJobs } from './schema/shield';

/** Everything that deleting one history event removed or unlinked. It exists only in memory, for undo. */
export interface DeletedRows {
  events: (typeof historyEvents.$inferSelect)[];
  scans: (typeof scans.$inferSelect)[];
  findings: (typeof findings.$inferSelect)[];
  hops: (typeof redirectHops.$inferSelect)[];
  jobs: (typeof shieldJobs.$inferSelect)[];
  /** Scans that the user started from a deleted scan. They have their own events, and stay. */
  unlinkedScans: { id: string; parentScanId: string | null }[];
}

/** The scan of a `scan` or `shield_alert` event, and its automatic follow-up, which has no event of its own. */
async function listOwnedScans({ orm }: Session, eventId: string): Promise<DeletedRows['scans']> {
  const [event] = await orm.select().from(historyEvents).where(eq(historyEvents.id, eventId));
  if (!event?.refId || (event.kind !== 'scan' && event.kind !== 'shield_alert')) return [];
  return orm
    .select()
    .from(scans)
    .where(
      or(eq(scans.id, event.refId), and(eq(scans.parentScanId, event.refId), eq(scans.trigger, 'shield'))),
    );
}

/** Deletes an event with the scans that it owns, and the other events about those scans. */
export async function deleteHistoryEvent(session: Session, eventId: string): Promise<DeletedRows> {
  const { orm } = session;
  const ownedScans = await listOwnedScans(session, eventId);
  const scanIds = ownedScans.map(({ id }) => id);
  const childScans = await orm
    .select({ id: scans.id, parentScanId: scans.parentScanId })
    .from(scans)
    .where(inArray(scans.parentScanId, scanIds));
  const deletedRows: DeletedRows = {
    scans: ownedScans,
    unlinkedScans: childScans.filter(({ id }) => !scanIds.includes(id)),
    findings: await orm
      .select()
      .from(findings)
      .where(inArray(findings.scanId, scanIds))
      .orderBy(sql`rowid`),
    hops: await orm.select().from(redirectHops).where(inArray(redirectHops.scanId, scanIds)),
    jobs: await orm.select().from(shieldJobs).where(inArray(shieldJobs.scanId, scanIds)),
    events: await orm
      .delete(historyEvents)
      .where(or(eq(historyEvents.id, eventId), inArray(historyEvents.refId, scanIds)))
      .returning(),
  };
  await orm.delete(scans).where(inArray(scans.id, scanIds));
  return deletedRows;
}

export async function restoreDeletedRows({ orm }: Session, rows: DeletedRows): Promise<void> {
  // Scans are inserted without their links first, since a parent may come later or be gone by now.
  for (const scan of rows.scans) await orm.insert(scans).values({ ...scan, parentScanId: null });
  for (const { id, parentScanId } of [...rows.scans, ...rows.unlinkedScans]) {
    const existingParentId = sql`(SELECT id FROM ${scans} WHERE id = ${parentScanId})`;
    await orm.update(scans).set({ parentScanId: existingParentId }).where(eq(scans.id, id));
  }
  if (rows.findings.length > 0) await orm.insert(findings).values(rows.findings);
  if (rows.hops.length > 0) await orm.insert(redirectHops).values(rows.hops);
  if (rows.jobs.length > 0) await orm.insert(shieldJobs).values(rows.jobs);
  if (rows.events.length > 0) await orm.insert(historyEvents).values(rows.events);
}

/** Empties whole tables, children first, which is many times faster than cascading from each scan. */
export async function deleteAllHistory({ orm }: Session): Promise<void> {
  await orm.delete(historyEvents);
  await orm.delete(findings);
  await orm.delete(redirectHops);
  await orm.delete(scans);
}
