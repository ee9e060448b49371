import { entities } from 'third-party-web';
import { TRACKER_PURPOSES, type TrackerRecord } from '../../src/core/data/trackers';
import { writeGeneratedData } from './writeGeneratedData';

/** third-party-web files these under "Bing Ads", but they serve all of Microsoft's products. */
const EXCLUDED_DOMAINS = ['microsoft.com', 'msn.com', 'msecnd.net', 's-msft.com', 's-msn.com'];

function isTrackerCategory(category: string): category is TrackerRecord['category'] {
  return category in TRACKER_PURPOSES;
}

/** Writes the tracker and ad list from third-party-web (MIT, Patrick Hulce), without CDNs and utilities. */
export function generateTrackers(): void {
  const records = entities.flatMap(({ name, company, category, domains }): TrackerRecord[] => {
    const trackerDomains = domains
      .map((domain) => domain.replace(/^\*\./, ''))
      .filter((domain) => !EXCLUDED_DOMAINS.includes(domain));
    if (!isTrackerCategory(category) || trackerDomains.length === 0) return [];
    return [{ company: company ?? name, category, domains: [...new Set(trackerDomains)] }];
  });
  writeGeneratedData('trackers', records);
}
