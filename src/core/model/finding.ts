import type { IocType } from './ioc';

export const SEVERITIES = ['info', 'low', 'medium', 'high'] as const;
export type Severity = (typeof SEVERITIES)[number];

/** `page` holds the signs of a scam page, such as a credential form on a foreign site. */
export const FINDING_CATEGORIES = [
  'structure',
  'redirect',
  'header',
  'tracker',
  'cookie',
  'ad',
  'script',
  'page',
  'ioc',
] as const;
export type FindingCategory = (typeof FINDING_CATEGORIES)[number];

export interface BrandReference {
  name: string;
  /** The brand's main real address, such as `paypal.com`. */
  domain: string;
}

export const IOC_MATCH_LOCATIONS = ['link', 'embedded', 'redirect', 'script', 'frame', 'form'] as const;
export type IocMatchLocation = (typeof IOC_MATCH_LOCATIONS)[number];

/** A copy of the matched entry, so that a result stays readable after its list is deleted. */
export interface IocMatch {
  listId: string;
  listName: string;
  entryType: IocType;
  entryValue: string;
  note: string | null;
  location: IocMatchLocation;
}

export interface FindingEvidence {
  /** The URL that the finding is about, when that is not the scanned link: a hop, a resource or an embedded URL. */
  url?: string;
  /** The substring of the displayed URL that misleads, such as `paypa1`. */
  deceptiveText?: string;
  imitatedBrand?: BrandReference;
  /** Where a redirect wrapper or redirect parameter leads, after all nested unwrapping. */
  destinationUrl?: string;
  iocMatch?: IocMatch;
}

export interface Finding {
  category: FindingCategory;
  ruleId: string;
  severity: Severity;
  /** The rule's name for the user: "Looks like paypal.com". */
  title: string;
  /** What was seen and why it matters, in one or two plain sentences. */
  detail: string;
  /**
   * One short sentence for the verdict headline and the shield alert: "This link pretends to be PayPal."
   * It can show on the lock screen, so it contains no part of the URL.
   */
  reason: string;
  /** The verdict that this finding forces regardless of the score. */
  minimumVerdict?: 'suspicious' | 'malicious';
  evidence?: FindingEvidence;
}
