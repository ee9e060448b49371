import { SEVERITIES, type Finding } from '../../core/model/finding';
import type { RedirectHop } from '../../core/model/scan';
import type { VisitReport } from '../../core/model/visitReport';
import { truncateText } from '../../core/text/truncateText';

const MAX_STORED_URL_LENGTH = 2000;
export const MAX_IOC_FINDING_COUNT = 25;
const MAX_DETAIL_LENGTH = 600;
const MAX_CONTACTED_HOST_COUNT = 50;

/** What a dynamic scan has learned so far. It is stored as it is whenever the scan advances or ends. */
export class VisitLog {
  readonly hops: RedirectHop[] = [];
  readonly findings: Finding[] = [];
  readonly report: VisitReport = {
    finalUrl: null,
    pageTitle: null,
    headers: [],
    cookies: [],
    trackers: [],
    contactedHosts: [],
    scriptExecution: 'noPage',
    isBodyTruncated: false,
    restriction: null,
  };

  constructor(staticFindings: Finding[]) {
    this.findings.push(...staticFindings);
  }

  addHop(url: string, status: number, location: string | null): void {
    this.hops.push({ index: this.hops.length, url: truncateUrl(url), status, location: null });
    if (location !== null) this.setLastLocation(location);
  }

  /** A page's redirect is known only after its body was read. */
  setLastLocation(location: string): void {
    const lastHop = this.hops[this.hops.length - 1];
    if (lastHop) lastHop.location = truncateUrl(location);
  }

  setFinalUrl(url: string): void {
    this.report.finalUrl = truncateUrl(url);
  }

  /** Forgets the description of a page that turned out to redirect. Its findings stay. */
  clearFinalPage(): void {
    const { report } = this;
    report.finalUrl = null;
    report.pageTitle = null;
    report.headers = [];
    report.trackers = [];
    report.scriptExecution = 'noPage';
  }

  addContactedHost(hostname: string): void {
    const { contactedHosts } = this.report;
    if (contactedHosts.length < MAX_CONTACTED_HOST_COUNT && !contactedHosts.includes(hostname)) {
      contactedHosts.push(hostname);
    }
  }

  /** Keeps one finding for each rule, the most severe, and one for each matched IOC entry. */
  addFindings(newFindings: Finding[]): void {
    for (const finding of newFindings.map(truncateFinding)) {
      const key = getFindingKey(finding);
      const index = this.findings.findIndex((knownFinding) => getFindingKey(knownFinding) === key);
      const knownFinding = this.findings[index];
      if (knownFinding) {
        if (shouldReplace(knownFinding, finding)) this.findings[index] = finding;
      } else if (finding.category !== 'ioc' || this.countIocFindings() < MAX_IOC_FINDING_COUNT) {
        this.findings.push(finding);
      }
    }
  }

  private countIocFindings(): number {
    return this.findings.filter((finding) => finding.category === 'ioc').length;
  }
}

function getFindingKey({ category, ruleId, evidence }: Finding): string {
  const match = evidence?.iocMatch;
  if (match) return `${match.listId} ${match.entryType} ${match.entryValue}`;
  // What the visit saw on the page never replaces what a static rule said about the link.
  return category === 'page' ? `page ${ruleId}` : ruleId;
}

function getRank({ severity, minimumVerdict }: Finding): number {
  const verdictRank = minimumVerdict === 'malicious' ? 2 : minimumVerdict ? 1 : 0;
  return SEVERITIES.indexOf(severity) * 3 + verdictRank;
}

function shouldReplace(knownFinding: Finding, finding: Finding): boolean {
  // A hop is judged again, in other words, once it turns out to be the destination.
  const isSameHop =
    knownFinding.category === 'redirect' && knownFinding.evidence?.url === finding.evidence?.url;
  return (
    getRank(finding) > getRank(knownFinding) || (isSameHop && getRank(finding) === getRank(knownFinding))
  );
}

function truncateUrl(url: string): string {
  return truncateText(url, MAX_STORED_URL_LENGTH);
}

function truncateFinding(finding: Finding): Finding {
  const { detail, evidence } = finding;
  return {
    ...finding,
    detail: truncateText(detail, MAX_DETAIL_LENGTH),
    ...(evidence?.url && { evidence: { ...evidence, url: truncateUrl(evidence.url) } }),
  };
}
