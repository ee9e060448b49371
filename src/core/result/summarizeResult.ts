import type { BrandReference, Finding } from '../model/finding';
import type { ScanDetails, Verdict } from '../model/scan';
import { getDisplayedVerdict, isWorseVerdict } from '../scoring/displayedVerdict';
import { getLeadingFinding, sortFindings } from '../scoring/rankFindings';

export interface ResultSummary {
  verdict: Verdict;
  score: number;
  /** One sentence of why, with what to do. */
  headline: string;
  /** What the tabs show: the shield's follow-up once it has started, otherwise the scan itself. */
  details: ScanDetails;
  leadingFinding: Finding | undefined;
  imitatedBrand: BrandReference | undefined;
  /** Where the link leads, as far as is known. It may be the link itself. */
  destinationUrl: string | undefined;
}

/** Says what was checked, because a Safe verdict covers no more than that. */
function describeSafeResult({ scan, findings, hops }: ScanDetails, leadingFinding?: Finding): string {
  if (leadingFinding?.severity === 'medium') {
    const scope = scan.report?.finalUrl ? '' : ', but the page wasn’t visited';
    return `${leadingFinding.reason} No stronger warning signs were found${scope}.`;
  }
  const hasFinding = (ruleId: string): boolean => findings.some((finding) => finding.ruleId === ruleId);
  const addressResult = 'No warning signs were found in the address.';
  if (hasFinding('app-redirect')) return `${addressResult} It opens another app, which Pretap can’t check.`;
  if (!scan.report?.finalUrl) {
    return hasFinding('shortener') && scan.kind === 'static'
      ? 'No warning signs were found, but this short link wasn’t visited. A full scan shows where it leads.'
      : `${addressResult} The page wasn’t visited.`;
  }
  if ((hops.at(-1)?.status ?? 0) >= 400) {
    return `${addressResult} The site gave Pretap only an error page, so you may see something else.`;
  }
  if (scan.report.scriptExecution === 'noPage')
    return `${addressResult} It leads to a file, which Pretap didn’t open.`;
  return 'No warning signs were found in the address or on the page.';
}

function createHeadline(details: ScanDetails, verdict: Verdict, leadingFinding?: Finding): string {
  const reason = leadingFinding?.reason ?? '';
  if (verdict === 'malicious') return `Don’t open it. ${reason}`;
  if (verdict === 'suspicious') return `Be careful. ${reason}`;
  if (verdict === 'safe') return describeSafeResult(details, leadingFinding);
  if (details.scan.status !== 'failed') return 'Pretap is visiting the site so you don’t have to.';
  return 'Pretap couldn’t check the page. Don’t enter passwords or card details there.';
}

function findDestinationUrl({ scan, findings, hops }: ScanDetails): string | undefined {
  const lastHop = hops.at(-1);
  const unwrappedUrl = findings.find(({ evidence }) => evidence?.destinationUrl)?.evidence?.destinationUrl;
  const visitedUrl = lastHop?.location ?? lastHop?.url;
  // A wrapper that answers with a page of its own, in place of a redirect, still leads to what it wraps.
  return visitedUrl && visitedUrl !== scan.normalizedUrl ? visitedUrl : unwrappedUrl;
}

/** `children` are the dynamic scans that were started from `result`, newest first. */
export function summarizeResult(result: ScanDetails, children: ScanDetails[]): ResultSummary {
  const followUp = children.find(({ scan }) => scan.trigger === 'shield' && scan.status !== 'queued');
  const details = followUp ?? result;
  // A follow-up can worsen a warning but never withdraws it.
  const judged = isWorseVerdict(getDisplayedVerdict(result.scan), getDisplayedVerdict(details.scan))
    ? result
    : details;
  const verdict = getDisplayedVerdict(judged.scan);
  const leadingFinding = getLeadingFinding(judged.findings);
  return {
    verdict,
    score: judged.scan.score,
    headline: createHeadline(judged, verdict, leadingFinding),
    details,
    leadingFinding,
    imitatedBrand: sortFindings(judged.findings).find(({ evidence }) => evidence?.imitatedBrand)?.evidence
      ?.imitatedBrand,
    destinationUrl: findDestinationUrl(details),
  };
}
