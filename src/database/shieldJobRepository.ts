import { and, eq, inArray, notInArray } from 'drizzle-orm';
import type { Scan } from '../core/model/scan';
import type { ShieldJob, ShieldJobKind } from '../core/model/shield';
import type { Session } from './Database';
import { scans } from './schema/scans';
import { shieldJobs } from './schema/shield';

export type NewShieldJob = Pick<ShieldJob, 'sourceApp' | 'dueAt'> &
  ({ kind: 'followUp'; scanId: string } | { kind: 'shortLink'; url: string });

export async function insertJob({ orm, createUuid }: Session, job: NewShieldJob): Promise<void> {
  await orm.insert(shieldJobs).values({ id: createUuid(), attemptCount: 0, ...job });
}

/** The jobs of `kind` that are due first, whether or not they are due yet. */
export function listNextJobs(
  { orm }: Session,
  kind: ShieldJobKind,
  excludedJobIds: string[],
  limit: number,
): Promise<ShieldJob[]> {
  return orm
    .select()
    .from(shieldJobs)
    .where(and(eq(shieldJobs.kind, kind), notInArray(shieldJobs.id, excludedJobIds)))
    .orderBy(shieldJobs.dueAt)
    .limit(limit);
}

export async function getJobForScan({ orm }: Session, scanId: string): Promise<ShieldJob | null> {
  const [job] = await orm.select().from(shieldJobs).where(eq(shieldJobs.scanId, scanId));
  return job ?? null;
}

/** Returns false if the job no longer exists. */
export async function updateJob(
  { orm }: Session,
  jobId: string,
  changes: Partial<Pick<ShieldJob, 'attemptCount' | 'dueAt'>>,
): Promise<boolean> {
  const updatedRows = await orm
    .update(shieldJobs)
    .set(changes)
    .where(eq(shieldJobs.id, jobId))
    .returning({ id: shieldJobs.id });
  return updatedRows.length > 0;
}

export async function deleteJob({ orm }: Session, jobId: string): Promise<void> {
  await orm.delete(shieldJobs).where(eq(shieldJobs.id, jobId));
}

/** Returns how many were deleted. */
export async function deleteJobs({ orm }: Session, kinds: ShieldJobKind[]): Promise<number> {
  const deletedRows = await orm
    .delete(shieldJobs)
    .where(inArray(shieldJobs.kind, kinds))
    .returning({ id: shieldJobs.id });
  return deletedRows.length;
}

/** Applies `changes` to the dynamic scans that wait for their first follow-up attempt. */
export async function updateQueuedFollowUpScans({ orm }: Session, changes: Partial<Scan>): Promise<void> {
  const jobScanIds = orm.select({ scanId: shieldJobs.scanId }).from(shieldJobs);
  await orm
    .update(scans)
    .set(changes)
    .where(and(eq(scans.status, 'queued'), inArray(scans.id, jobScanIds)));
}
