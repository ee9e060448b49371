import type { Finding, FindingCategory } from '../../../core/model/finding';

export const TAB_NAMES = ['Static', 'Redirects', 'Headers', 'Trackers', 'IOC hits'] as const;
export type TabName = (typeof TAB_NAMES)[number];

const TABS_BY_CATEGORY: Record<FindingCategory, TabName> = {
  structure: 'Static',
  redirect: 'Redirects',
  header: 'Headers',
  cookie: 'Headers',
  tracker: 'Trackers',
  ad: 'Trackers',
  script: 'Trackers',
  page: 'Trackers',
  ioc: 'IOC hits',
};

export function getFindingTab(finding: Finding): TabName {
  return TABS_BY_CATEGORY[finding.category];
}

export function filterFindings(findings: Finding[], ...categories: FindingCategory[]): Finding[] {
  return findings.filter(({ category }) => categories.includes(category));
}

export function isWarningFinding({ severity }: Finding): boolean {
  return severity === 'medium' || severity === 'high';
}
