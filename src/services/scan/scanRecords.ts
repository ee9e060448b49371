import type { Finding } from '../../core/model/finding';
import type { Scan } from '../../core/model/scan';
import type { Assessment } from '../../core/scoring/assessFindings';
import { getDisplayedVerdict } from '../../core/scoring/displayedVerdict';
import type { ParsedUrl } from '../../core/url/ParsedUrl';
import type { Session } from '../../database/Database';
import { insertHistoryEvent } from '../../database/historyRepository';
import { insertFindings, insertScan } from '../../database/scanRepository';

/** The offline result for one URL: static rules and IOC lists. */
export interface UrlAssessment extends Assessment {
  url: ParsedUrl;
  findings: Finding[];
}

export type ScanOrigin = Pick<Scan, 'trigger'> & Partial<Pick<Scan, 'sourceApp' | 'parentScanId'>>;

/** Stores a finished static scan. */
export function insertStaticScan(
  session: Session,
  assessment: UrlAssessment,
  origin: ScanOrigin,
  now: number,
): Promise<Scan> {
  const scan: Scan = {
    ...createScan(session, assessment, origin, now),
    kind: 'static',
    status: 'done',
    verdict: assessment.verdict,
    finishedAt: now,
  };
  return insertScanWithFindings(session, scan, assessment.findings);
}

/** Stores a dynamic scan that has not started, with the static findings that it starts from. */
export function insertQueuedScan(
  session: Session,
  assessment: UrlAssessment,
  origin: ScanOrigin,
  now: number,
): Promise<Scan> {
  return insertScanWithFindings(session, createScan(session, assessment, origin, now), assessment.findings);
}

export function insertScanEvent(
  session: Session,
  kind: 'scan' | 'shield_alert' | 'open_anyway',
  scan: Scan,
  now: number,
): Promise<void> {
  return insertHistoryEvent(session, {
    kind,
    refId: scan.id,
    summary: scan.normalizedUrl,
    verdict: getDisplayedVerdict(scan),
    at: now,
  });
}

function createScan(session: Session, { url, score }: UrlAssessment, origin: ScanOrigin, now: number): Scan {
  return {
    id: session.createUuid(),
    url: url.input,
    normalizedUrl: url.href,
    kind: 'dynamic',
    trigger: origin.trigger,
    status: 'queued',
    verdict: 'unknown',
    score,
    startedAt: now,
    finishedAt: null,
    error: null,
    errorCode: null,
    sourceApp: origin.sourceApp ?? null,
    parentScanId: origin.parentScanId ?? null,
    report: null,
  };
}

async function insertScanWithFindings(session: Session, scan: Scan, findings: Finding[]): Promise<Scan> {
  await insertScan(session, scan);
  await insertFindings(session, scan.id, findings);
  return scan;
}
