import type { ScanErrorCode } from '../model/scan';

const RETRY_DELAYS_MS = [60_000, 10 * 60_000];
export const MAX_RETRY_DELAY_MS = Math.max(...RETRY_DELAYS_MS);
export const MAX_ATTEMPT_COUNT = RETRY_DELAYS_MS.length + 1;

const TRANSIENT_ERROR_CODES: readonly ScanErrorCode[] = [
  'timeout',
  'offline',
  'dns',
  'connection',
  'interrupted',
  'unexpected',
];

/** The delay before the next attempt, or null if the job ends with this failure. */
export function getRetryDelayMs(errorCode: ScanErrorCode, attemptCount: number): number | null {
  return TRANSIENT_ERROR_CODES.includes(errorCode) ? (RETRY_DELAYS_MS[attemptCount - 1] ?? null) : null;
}
