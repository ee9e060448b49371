import { asc, desc, eq, sql } from 'drizzle-orm';
import type { Finding } from '../core/model/finding';
import type { Scan, ScanDetails } from '../core/model/scan';
import type { Session } from './Database';
import { findings, redirectHops, scans } from './schema/scans';

export async function insertScan({ orm }: Session, scan: Scan): Promise<void> {
  await orm.insert(scans).values(scan);
}

export async function updateScan({ orm }: Session, scanId: string, changes: Partial<Scan>): Promise<void> {
  await orm.update(scans).set(changes).where(eq(scans.id, scanId));
}

export async function insertFindings(
  { orm, createUuid }: Session,
  scanId: string,
  newFindings: Finding[],
): Promise<void> {
  if (newFindings.length === 0) return;
  await orm.insert(findings).values(newFindings.map((finding) => ({ id: createUuid(), scanId, ...finding })));
}

/** Replaces all findings and hops of `scanId`. */
export async function replaceScanResults(
  session: Session,
  scanId: string,
  results: Pick<ScanDetails, 'findings' | 'hops'>,
): Promise<void> {
  const { orm, createUuid } = session;
  await orm.delete(findings).where(eq(findings.scanId, scanId));
  await orm.delete(redirectHops).where(eq(redirectHops.scanId, scanId));
  await insertFindings(session, scanId, results.findings);
  if (results.hops.length === 0) return;
  await orm.insert(redirectHops).values(results.hops.map((hop) => ({ id: createUuid(), scanId, ...hop })));
}

export function listRunningScans({ orm }: Session): Promise<Scan[]> {
  return orm.select().from(scans).where(eq(scans.status, 'running'));
}

export async function getScan({ orm }: Session, scanId: string): Promise<Scan | null> {
  const [scan] = await orm.select().from(scans).where(eq(scans.id, scanId));
  return scan ?? null;
}

/** The scans whose `parentScanId` is `scanId`, newest first. */
export function listChildScans({ orm }: Session, scanId: string): Promise<Scan[]> {
  return orm
    .select()
    .from(scans)
    .where(eq(scans.parentScanId, scanId))
    .orderBy(desc(scans.startedAt), desc(sql`rowid`));
}

export async function getScanDetails(session: Session, scanId: string): Promise<ScanDetails | null> {
  const scan = await getScan(session, scanId);
  if (!scan) return null;
  const findingRows = await session.orm
    .select()
    .from(findings)
    .where(eq(findings.scanId, scanId))
    .orderBy(sql`rowid`);
  const hopRows = await session.orm
    .select()
    .from(redirectHops)
    .where(eq(redirectHops.scanId, scanId))
    .orderBy(asc(redirectHops.index));
  return {
    scan,
    findings: findingRows.map(convertFindingRow),
    hops: hopRows.map(({ index, url, status, location }) => ({ index, url, status, location })),
  };
}

function convertFindingRow(row: typeof findings.$inferSelect): Finding {
  const { id, scanId, minimumVerdict, evidence, ...finding } = row;
  return { ...finding, ...(minimumVerdict && { minimumVerdict }), ...(evidence && { evidence }) };
}
