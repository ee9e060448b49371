import { listParentDomains } from '../url/hosts';
import { createLazyValue } from './createLazyValue';

/** The user's word for each third-party-web category that follows people. */
export const TRACKER_PURPOSES = {
  ad: 'Advertising',
  analytics: 'Analytics',
  marketing: 'Marketing',
  social: 'Social media',
  'tag-manager': 'Tag manager',
} as const;

export interface TrackerRecord {
  company: string;
  category: keyof typeof TRACKER_PURPOSES;
  /** Each covers its subdomains. */
  domains: string[];
}

const getTrackersByDomain = createLazyValue(() => {
  const records: TrackerRecord[] = require('../../../assets/data/generated/trackers.json');
  const trackersByDomain = new Map<string, TrackerRecord>();
  for (const record of records) {
    for (const domain of record.domains) trackersByDomain.set(domain, record);
  }
  return trackersByDomain;
});

/** The most specific entry wins: `analytics.twitter.com` before `twitter.com`. */
export function findTrackerByHostname(hostname: string): TrackerRecord | undefined {
  for (const domain of listParentDomains(hostname)) {
    const tracker = getTrackersByDomain().get(domain);
    if (tracker) return tracker;
  }
  return undefined;
}
