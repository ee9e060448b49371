import { subDays } from 'date-fns/subDays';

/** History from before the returned time has expired. */
export function getRetentionCutoff(now: number, retentionDays: number): number {
  return subDays(now, retentionDays).getTime();
}
