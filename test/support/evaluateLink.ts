import { evaluateStaticRules } from '../../src/core/rules/evaluateStaticRules';
import { assessFindings } from '../../src/core/scoring/assessFindings';
import { normalizeUrl } from '../../src/core/url/normalizeUrl';

export function listFindings(link: string) {
  return evaluateStaticRules(normalizeUrl(link)!).findings;
}

export function findFinding(link: string, ruleId: string) {
  return listFindings(link).find((finding) => finding.ruleId === ruleId);
}

export function getVerdict(link: string) {
  return assessFindings(listFindings(link)).verdict;
}
