import { getBundledModel } from '../classifier/model';
import type { Finding } from '../model/finding';
import { assessFindings } from '../scoring/assessFindings';
import type { ParsedUrl } from '../url/ParsedUrl';
import { analyzeUrl } from './analysis/analyzeUrl';
import { createStaticRules } from './index';
import type { EmbeddedScan, StaticRule } from './StaticRule';

export const MAX_EMBEDDED_URL_COUNT = 8;

const BUNDLED_RULES = createStaticRules(getBundledModel);

export interface StaticEvaluation {
  /** The findings of every offline rule except IOC matching, for the URL and the URLs embedded in it. */
  findings: Finding[];
  /** The URLs that redirect wrappers and redirect parameters carry, outermost first. */
  embeddedUrls: ParsedUrl[];
}

interface LinkEvaluation {
  findings: Finding[];
  /** Where the link leads after its known wrappers are removed. */
  finalUrl: ParsedUrl;
}

/** An embedded URL is percent-encoded in the outer link, which may then not contain its deceptive text. */
function attributeFinding(finding: Finding, embeddedUrl: ParsedUrl, outerUrl: ParsedUrl): Finding {
  const { deceptiveText, ...evidence } = finding.evidence ?? {};
  const isVisible = deceptiveText !== undefined && outerUrl.href.includes(deceptiveText);
  return {
    ...finding,
    evidence: { url: embeddedUrl.href, ...evidence, ...(isVisible && { deceptiveText }) },
  };
}

/** Appends each URL that it finds inside `url`, at any depth, to `embeddedUrls`. */
function evaluateLink(url: ParsedUrl, rules: StaticRule[], embeddedUrls: ParsedUrl[]): LinkEvaluation {
  const link = analyzeUrl(url);
  const embeddedScans: EmbeddedScan[] = [];
  const embeddedFindings: Finding[] = [];
  for (const embeddedLink of link.embeddedLinks) {
    if (embeddedUrls.length === MAX_EMBEDDED_URL_COUNT) break;
    const { destination } = embeddedLink;
    embeddedUrls.push(destination);
    const { findings, finalUrl } = evaluateLink(destination, rules, embeddedUrls);
    embeddedScans.push({ ...embeddedLink, finalUrl, isSafe: assessFindings(findings).verdict === 'safe' });
    embeddedFindings.push(...findings.map((finding) => attributeFinding(finding, destination, url)));
  }

  const findings: Finding[] = [];
  for (const rule of rules) {
    const match = rule.evaluateUrl(link, embeddedScans);
    if (match) findings.push({ ruleId: rule.id, category: rule.category, severity: rule.severity, ...match });
  }
  for (const finding of embeddedFindings) {
    const isRepeated = findings.some(
      ({ ruleId, detail }) => ruleId === finding.ruleId && detail === finding.detail,
    );
    if (!isRepeated) findings.push(finding);
  }
  const wrappedUrl = link.siteKind === 'wrapper' ? embeddedScans[0]?.finalUrl : undefined;
  return { findings, finalUrl: wrappedUrl ?? url };
}

export function evaluateRules(url: ParsedUrl, rules: StaticRule[]): StaticEvaluation {
  const embeddedUrls: ParsedUrl[] = [];
  return { findings: evaluateLink(url, rules, embeddedUrls).findings, embeddedUrls };
}

export function evaluateStaticRules(url: ParsedUrl): StaticEvaluation {
  return evaluateRules(url, BUNDLED_RULES);
}
