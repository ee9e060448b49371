import { randomUUID } from 'node:crypto';
import { millisecondsInDay } from 'date-fns/constants';
import {
  EXPORT_FORMAT_NAME,
  EXPORT_FORMAT_VERSION,
  type ExportedScan,
  type ExportFile,
} from '../../src/core/backup/backupFormat';

interface ExportSize {
  scanCount?: number;
  /** The entries of one feed. */
  entryCount?: number;
  /** The scans are spread evenly from this age to now. */
  maxAgeDays?: number;
}

function createScan(index: number, startedAt: number): ExportedScan {
  const url = `https://account-${index}.example/verify?case=${index * 7919}`;
  const isDynamic = index % 5 === 0;
  return {
    id: randomUUID(),
    url,
    normalizedUrl: url,
    kind: isDynamic ? 'dynamic' : 'static',
    trigger: 'manual',
    status: 'done',
    verdict: 'suspicious',
    score: 35,
    startedAt,
    finishedAt: startedAt,
    error: null,
    errorCode: null,
    sourceApp: null,
    parentScanId: null,
    report: null,
    findings: Array.from({ length: isDynamic ? 6 : 1 }, (_, findingIndex) => ({
      category: 'structure',
      ruleId: `rule-${findingIndex}`,
      severity: 'high',
      title: 'Looks like a sign-in page',
      detail: 'The address uses words that scams use to look official, on a site that isn’t a known one.',
      reason: 'This link pretends to be an account page.',
      minimumVerdict: null,
      evidence: { deceptiveText: 'account' },
    })),
    hops: isDynamic ? [{ index: 0, url, status: 200, location: null }] : [],
  };
}

/** A valid export of any size. Every scan has one history event. */
export function createExportFile({
  scanCount = 2,
  entryCount = 2,
  maxAgeDays = 1,
}: ExportSize = {}): ExportFile & { format: string; version: number } {
  const now = Date.now();
  const [feedId, listId] = [randomUUID(), randomUUID()];
  const scans = Array.from({ length: scanCount }, (_, index) =>
    createScan(index, Math.round(now - maxAgeDays * millisecondsInDay * (1 - index / scanCount))),
  );
  return {
    format: EXPORT_FORMAT_NAME,
    version: EXPORT_FORMAT_VERSION,
    exportedAt: now,
    feeds: [
      {
        id: feedId,
        url: 'https://feeds.example/feeds/plain.txt',
        format: 'plain',
        isFormatDetected: true,
        lastFetchedAt: now,
        lastStatus: 'ok',
        lastError: null,
        report: null,
      },
    ],
    iocLists: [{ id: listId, name: 'Phishing feed', source: 'feed', feedId, enabled: true, updatedAt: now }],
    iocEntries: Array.from({ length: entryCount }, (_, index) => ({
      id: randomUUID(),
      listId,
      ...(index % 4 === 3
        ? { type: 'url', value: `https://parcel-${index}.test/track/${index}` }
        : { type: 'domain', value: `parcel-${index}.test` }),
      note: null,
      createdAt: now,
    })),
    scans,
    history: scans.map((scan) => ({
      id: randomUUID(),
      kind: 'scan',
      refId: scan.id,
      summary: scan.normalizedUrl,
      detail: null,
      verdict: scan.verdict,
      at: scan.startedAt,
    })),
  };
}
