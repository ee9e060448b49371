import { evaluateStaticRules } from '../../src/core/rules/evaluateStaticRules';
import { type Assessment, assessFindings } from '../../src/core/scoring/assessFindings';
import { extractUrls } from '../../src/core/url/extractUrls';
import { interpretScanInput } from '../../src/core/url/interpretScanInput';

export interface UrlInspection {
  input: string;
  normalizedUrl: string | null;
  verdict: Assessment['verdict'] | 'invalid';
  score: number;
  ruleIds: string[];
}

/** Scans `input` as Home does. If it holds several links, the first is scanned. */
function inspectUrl(input: string): UrlInspection {
  const interpretation = interpretScanInput(input);
  const url = 'urls' in interpretation ? interpretation.urls[0] : undefined;
  if (!url) return { input, normalizedUrl: null, verdict: 'invalid', score: 0, ruleIds: [] };
  const { findings } = evaluateStaticRules(url);
  const { verdict, score } = assessFindings(findings);
  const ruleIds = [...new Set(findings.map((finding) => finding.ruleId))];
  return { input, normalizedUrl: url.href, verdict, score, ruleIds };
}

/** One result per line of `text`, blank lines included, so that line numbers correspond. */
export function inspectUrls(text: string): UrlInspection[] {
  const lines = text.split(/\r\n|[\r\n]/);
  if (lines.at(-1) === '') lines.pop();
  return lines.map(inspectUrl);
}

/** The normalized URLs that the shield would scan in `text`. */
export function inspectMessage(text: string): string[] {
  return extractUrls(text).map((url) => url.href);
}
