export const IOC_TYPES = ['domain', 'url', 'ip', 'regex'] as const;
export type IocType = (typeof IOC_TYPES)[number];

export const IOC_LIST_SOURCES = ['manual', 'file', 'feed'] as const;
export type IocListSource = (typeof IOC_LIST_SOURCES)[number];

export const FEED_FORMATS = ['plain', 'csv', 'json'] as const;
export type FeedFormat = (typeof FEED_FORMATS)[number];

export const FEED_STATUSES = ['ok', 'failed', 'never'] as const;
export type FeedStatus = (typeof FEED_STATUSES)[number];

/** A validated indicator in canonical form. */
export interface Indicator {
  type: IocType;
  value: string;
}
