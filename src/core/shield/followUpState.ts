import type { Scan } from '../model/scan';

/** What the job queue waits for. */
export type NetworkRequirement = 'network' | 'wifi';

export type FollowUpState =
  | { status: 'waiting'; requirement: NetworkRequirement }
  | { status: 'queued' | 'running' | 'retrying' }
  | { status: 'done'; explanation: string | null }
  | { status: 'notVisited' | 'failed'; explanation: string };

interface FollowUpConditions {
  scan: Scan;
  hopCount: number;
  hasJob: boolean;
  unmetRequirement: NetworkRequirement | null;
}

export function deriveFollowUpState({
  scan,
  hopCount,
  hasJob,
  unmetRequirement,
}: FollowUpConditions): FollowUpState {
  if (scan.status === 'running') return { status: 'running' };
  if (scan.status === 'done') {
    const explanation = scan.report?.restriction?.explanation ?? null;
    return explanation && hopCount === 0
      ? { status: 'notVisited', explanation }
      : { status: 'done', explanation };
  }
  if (hasJob) {
    if (unmetRequirement) return { status: 'waiting', requirement: unmetRequirement };
    return { status: scan.status === 'queued' ? 'queued' : 'retrying' };
  }
  const wasAttempted = scan.status === 'failed' && (scan.errorCode !== 'cancelled' || hopCount > 0);
  return {
    status: wasAttempted ? 'failed' : 'notVisited',
    explanation: scan.error ?? 'The follow-up is no longer planned.',
  };
}
