import type { Finding } from './finding';
import type { VisitReport } from './visitReport';

export const SCAN_KINDS = ['static', 'dynamic'] as const;
export type ScanKind = (typeof SCAN_KINDS)[number];

export const SCAN_TRIGGERS = ['manual', 'share', 'shield'] as const;
export type ScanTrigger = (typeof SCAN_TRIGGERS)[number];

export const SCAN_STATUSES = ['queued', 'running', 'done', 'failed'] as const;
export type ScanStatus = (typeof SCAN_STATUSES)[number];

export const VERDICTS = ['safe', 'suspicious', 'malicious', 'unknown'] as const;
export type Verdict = (typeof VERDICTS)[number];

export const SCAN_ERROR_CODES = [
  'timeout',
  'offline',
  'dns',
  'connection',
  'certificate',
  'cancelled',
  'interrupted',
  'unexpected',
] as const;
export type ScanErrorCode = (typeof SCAN_ERROR_CODES)[number];

/** All times in the model are milliseconds since the Unix epoch. */
export interface Scan {
  id: string;
  url: string;
  normalizedUrl: string;
  kind: ScanKind;
  trigger: ScanTrigger;
  status: ScanStatus;
  verdict: Verdict;
  score: number;
  startedAt: number;
  finishedAt: number | null;
  /** Why the scan failed, in the user's words. */
  error: string | null;
  errorCode: ScanErrorCode | null;
  /** The Android package name of the app whose notification held the link. */
  sourceApp: string | null;
  parentScanId: string | null;
  /** What a dynamic scan observed. Null for a static scan, and until a dynamic scan ends. */
  report: VisitReport | null;
}

/** One HTTP response of a dynamic scan. The final page is the last hop and has no `location`. */
export interface RedirectHop {
  index: number;
  url: string;
  status: number;
  /** The absolute redirect target, from a Location or Refresh header, a meta refresh or a script. */
  location: string | null;
}

export interface ScanDetails {
  scan: Scan;
  findings: Finding[];
  hops: RedirectHop[];
}
