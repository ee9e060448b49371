import type { Scan, Verdict } from '../model/scan';
import { getVerdictForScore } from './assessFindings';

const VERDICT_RANKS: Record<Verdict, number> = { unknown: 0, safe: 1, suspicious: 2, malicious: 3 };

/** A failed or unfinished scan has the verdict `unknown`, but keeps any warning that its findings support. */
export function getDisplayedVerdict({ verdict, score }: Pick<Scan, 'verdict' | 'score'>): Verdict {
  if (verdict !== 'unknown') return verdict;
  const scoreVerdict = getVerdictForScore(score);
  return scoreVerdict === 'safe' ? 'unknown' : scoreVerdict;
}

export function isWorseVerdict(verdict: Verdict, otherVerdict: Verdict): boolean {
  return VERDICT_RANKS[verdict] > VERDICT_RANKS[otherVerdict];
}

export function isFlaggedVerdict(verdict: Verdict): boolean {
  return verdict === 'suspicious' || verdict === 'malicious';
}
