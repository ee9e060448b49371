import { MAX_REGEX_COUNT, MAX_REGEX_LENGTH } from '../../core/ioc/limits';
import type { IocType } from '../../core/model/ioc';

/** What an entry of each type matches. */
export const TYPE_HINTS: Record<IocType, string> = {
  domain: 'Matches this domain and all its subdomains.',
  url: 'Matches this one page, over http or https.',
  ip: 'Matches this address, or a range like 203.0.113.0/24.',
  regex: `Tested on the whole link, ignoring case. Up to ${MAX_REGEX_LENGTH} characters, and ${MAX_REGEX_COUNT} regexes across your lists.`,
};
