import { findTrackerByHostname, TRACKER_PURPOSES } from '../data/trackers';
import type { Finding } from '../model/finding';
import type { TrackerSummary } from '../model/visitReport';
import { formatCount } from '../text/formatCount';
import { formatNameList } from '../text/formatNameList';
import { isSameSite } from '../url/hosts';
import type { ParsedUrl } from '../url/ParsedUrl';
import type { Resource } from './ResourceSet';

const MAX_TRACKER_COUNT = 100;
const MAX_HOSTS_PER_TRACKER = 10;

/** Groups third-party resources by company and purpose, the most used first. */
export function summarizeTrackers(resources: Resource[], pageUrl: ParsedUrl): TrackerSummary[] {
  const summariesByKey = new Map<string, TrackerSummary>();
  for (const { url } of resources) {
    const tracker = isSameSite(url, pageUrl) ? undefined : findTrackerByHostname(url.hostname);
    if (!tracker) continue;
    const { company, category } = tracker;
    const key = `${company} ${category}`;
    const summary = summariesByKey.get(key) ?? {
      company,
      purpose: TRACKER_PURPOSES[category],
      hosts: [],
      resourceCount: 0,
    };
    summariesByKey.set(key, summary);
    summary.resourceCount += 1;
    if (summary.hosts.length < MAX_HOSTS_PER_TRACKER && !summary.hosts.includes(url.hostname)) {
      summary.hosts.push(url.hostname);
    }
  }
  return [...summariesByKey.values()]
    .sort((first, second) => second.resourceCount - first.resourceCount)
    .slice(0, MAX_TRACKER_COUNT);
}

export function createTrackerFindings(trackers: TrackerSummary[]): Finding[] {
  const adNetworks = trackers.filter((tracker) => tracker.purpose === TRACKER_PURPOSES.ad);
  const otherTrackers = trackers.filter((tracker) => tracker.purpose !== TRACKER_PURPOSES.ad);
  const findings: Finding[] = [];
  if (otherTrackers.length > 0) {
    findings.push({
      category: 'tracker',
      ruleId: 'trackers',
      severity: 'low',
      title: formatCount(otherTrackers.length, 'tracker'),
      detail: `${listCompanies(otherTrackers)} would learn of your visit. This is common, and no sign of a scam.`,
      reason: 'This page reports your visit to other companies.',
    });
  }
  if (adNetworks.length > 0) {
    findings.push({
      category: 'ad',
      ruleId: 'ad-networks',
      severity: 'low',
      title: formatCount(adNetworks.length, 'ad network'),
      detail: `${listCompanies(adNetworks)} would show you ads, and may follow you to other sites.`,
      reason: 'This page loads ads.',
    });
  }
  return findings;
}

function listCompanies(trackers: TrackerSummary[]): string {
  return formatNameList([...new Set(trackers.map((tracker) => tracker.company))]);
}
