import type { Finding } from '../model/finding';
import { getMinimumScore, isHygieneFinding, SEVERITY_WEIGHTS } from './assessFindings';

function getRank(finding: Finding): number {
  return Math.max(SEVERITY_WEIGHTS[finding.severity], getMinimumScore(finding));
}

/** Most important first. Findings of equal rank keep their order. */
export function sortFindings(findings: Finding[]): Finding[] {
  return [...findings].sort((first, second) => getRank(second) - getRank(first));
}

/** The finding that best explains a Suspicious or Malicious verdict. */
export function getLeadingFinding(findings: Finding[]): Finding | undefined {
  return sortFindings(findings).find((finding) => !isHygieneFinding(finding) && finding.severity !== 'info');
}
