import type { Finding } from '../model/finding';
import type { ParsedUrl } from '../url/ParsedUrl';

export interface StaticEvaluation {
  /** The findings of every offline rule except IOC matching, for the URL and the URLs embedded in it. */
  findings: Finding[];
  /** The URLs that redirect wrappers and redirect parameters carry, outermost first. */
  embeddedUrls: ParsedUrl[];
}

export function evaluateStaticRules(url: ParsedUrl): StaticEvaluation {
  const findings: Finding[] = [];
  if (url.isIp) {
    findings.push({
      category: 'structure',
      ruleId: 'ip-host',
      severity: 'medium',
      title: 'Numbers instead of a name',
      detail: `This link goes to the bare IP address ${url.hostname}. Real companies use a name.`,
      reason: 'This link goes to a bare IP address.',
      minimumVerdict: 'suspicious',
    });
  }
  return { findings, embeddedUrls: [] };
}
