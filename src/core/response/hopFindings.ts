import type { Finding } from '../model/finding';
import { evaluateStaticRules } from '../rules/evaluateStaticRules';
import { assessFindings } from '../scoring/assessFindings';
import type { ParsedUrl } from '../url/ParsedUrl';

const IP_HOST_RULE_ID = 'ip-host';

/**
 * Runs the static rules on a redirect's target. Click trackers and sign-in hand-offs are long, odd-looking
 * and carry URLs, so their weak signs would add up along a legitimate chain. A hop therefore contributes only
 * its strong findings, and the destination its weaker ones only if they would flag it on their own.
 */
export function evaluateRedirectTarget(url: ParsedUrl, isDestination: boolean): Finding[] {
  // A URL embedded in a hop is judged if and when the chain reaches it.
  const findings = evaluateStaticRules(url).findings.filter(
    (finding) => finding.severity !== 'info' && !finding.evidence?.url,
  );
  const keepsWeakFindings = isDestination && assessFindings(findings).verdict !== 'safe';
  return findings
    .filter(({ severity, ruleId }) => keepsWeakFindings || severity === 'high' || ruleId === IP_HOST_RULE_ID)
    .map((finding) => convertToRedirectFinding(finding, url, isDestination));
}

/** A rule says "this link" of the URL that it judged, but the user pasted a different one. */
function convertToRedirectFinding(finding: Finding, url: ParsedUrl, isDestination: boolean): Finding {
  const verb = isDestination ? 'ends at' : 'redirects to';
  const imitatedBrand = finding.evidence?.imitatedBrand;
  const namesHost = finding.detail.includes(url.hostname);
  return {
    ...finding,
    category: 'redirect',
    detail: namesHost ? finding.detail : `This link ${verb} ${url.hostname}. ${finding.detail}`,
    reason: `This link ${verb} ${describeTarget(finding)}`,
    evidence: { url: url.href, ...(imitatedBrand && { imitatedBrand }) },
  };
}

function describeTarget({ ruleId, reason }: Finding): string {
  if (ruleId === IP_HOST_RULE_ID) return 'a number instead of a site name.';
  const predicate = /^This (?:link|address) (.+)/.exec(reason)?.[1];
  return predicate ? `an address that ${predicate}` : 'an address with signs of a scam.';
}
