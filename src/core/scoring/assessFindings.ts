import type { Finding, FindingCategory, Severity } from '../model/finding';
import type { Verdict } from '../model/scan';

export const SEVERITY_WEIGHTS: Record<Severity, number> = { info: 0, low: 5, medium: 15, high: 35 };
export const VERDICT_THRESHOLDS = { suspicious: 20, malicious: 50 } as const;
export const MAX_SCORE = 100;
export const MAX_HYGIENE_POINTS = 10;

/** These categories describe how well a site is run, not whether it is a scam. */
const HYGIENE_CATEGORIES: readonly FindingCategory[] = ['header', 'cookie', 'tracker', 'ad'];

export interface Assessment {
  score: number;
  verdict: Exclude<Verdict, 'unknown'>;
}

export function isHygieneFinding(finding: Finding): boolean {
  return HYGIENE_CATEGORIES.includes(finding.category);
}

export function getVerdictForScore(score: number): Assessment['verdict'] {
  if (score >= VERDICT_THRESHOLDS.malicious) return 'malicious';
  return score >= VERDICT_THRESHOLDS.suspicious ? 'suspicious' : 'safe';
}

/** The lowest score that `finding` forces, or 0. */
export function getMinimumScore(finding: Finding): number {
  return finding.minimumVerdict ? VERDICT_THRESHOLDS[finding.minimumVerdict] : 0;
}

/** Each rule scores once, at its highest severity, however many hops or resources triggered it. */
function sumRuleWeights(findings: Finding[]): number {
  const weightsByRuleId = new Map<string, number>();
  for (const { ruleId, severity } of findings) {
    weightsByRuleId.set(ruleId, Math.max(weightsByRuleId.get(ruleId) ?? 0, SEVERITY_WEIGHTS[severity]));
  }
  let sum = 0;
  for (const weight of weightsByRuleId.values()) sum += weight;
  return sum;
}

const MAX_SCORE_BY_VERDICT = {
  safe: VERDICT_THRESHOLDS.suspicious - 1,
  suspicious: VERDICT_THRESHOLDS.malicious - 1,
  malicious: MAX_SCORE,
};

/** Hygiene findings add at most `MAX_HYGIENE_POINTS` and never change the verdict. */
export function assessFindings(findings: Finding[]): Assessment {
  const threatFindings = findings.filter((finding) => !isHygieneFinding(finding));
  const threatScore = Math.max(sumRuleWeights(threatFindings), ...threatFindings.map(getMinimumScore));
  const verdict = getVerdictForScore(threatScore);
  const hygienePoints = Math.min(sumRuleWeights(findings.filter(isHygieneFinding)), MAX_HYGIENE_POINTS);
  return { verdict, score: Math.min(threatScore + hygienePoints, MAX_SCORE_BY_VERDICT[verdict]) };
}
