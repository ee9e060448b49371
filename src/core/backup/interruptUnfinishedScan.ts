import type { ScanStatus } from '../model/scan';
import type { ExportedScan } from './backupFormat';

export function isUnfinishedStatus(status: ScanStatus): boolean {
  return status === 'queued' || status === 'running';
}

/** A restore contacts nothing, so a queued or running scan would never end. It becomes a failed one. */
export function interruptUnfinishedScan(scan: ExportedScan): ExportedScan {
  if (!isUnfinishedStatus(scan.status)) return scan;
  return {
    ...scan,
    status: 'failed',
    verdict: scan.findings.some(({ category }) => category === 'ioc') ? 'malicious' : 'unknown',
    finishedAt: scan.startedAt,
    error: 'This scan hadn’t finished when it was exported.',
    errorCode: 'interrupted',
  };
}
