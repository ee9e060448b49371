import { createLazyValue } from './createLazyValue';

/** Suffixes whose registries admit only verified governments, schools, health services and banks. */
const RESTRICTED_SUFFIX_PATTERN =
  /(?:^|\.)(?:gov|mil|edu|int|bank|(?:gov|gouv|gob|govt|mil|edu)\.(?!cc|co$|eu|io|me$|ws)[a-z]{2}|go\.(?:jp|kr|th|id)|ac\.(?:uk|jp|kr|nz|at|be|il|in|za|th)|(?:nhs|police|sch)\.uk|lg\.jp|gc\.ca|gv\.at|admin\.ch|bank\.in|k12\.[a-z]{2}\.us)$/;

/** `com.ng`, `co.ke` and the like, except under codes that are sold to anyone as generic endings. */
const COMMERCIAL_COUNTRY_SUFFIX_PATTERN =
  /^com?\.(?!cc|cm|de|gp|io|me|nf|nl|nr|nu|pw|ru|se|tk|tv|vu|ws)[a-z]{2}$/;

const getSuffixes = createLazyValue(() => {
  const lists: Record<'abused' | 'country', string[]> = require('../../../assets/data/topLevelDomains.json');
  return { abused: new Set(lists.abused), country: new Set(lists.country) };
});

/** `a.b.co.uk` gives `uk`. */
export function getTopLevelDomain(hostname: string): string {
  return hostname.slice(hostname.lastIndexOf('.') + 1);
}

export function isAbusedTopLevelDomain(topLevelDomain: string): boolean {
  return getSuffixes().abused.has(topLevelDomain);
}

/** True for a suffix under which international companies run their national sites: `de`, `com.br`. */
export function isCountrySuffix(suffix: string): boolean {
  return getSuffixes().country.has(suffix) || COMMERCIAL_COUNTRY_SUFFIX_PATTERN.test(suffix);
}

export function hasRestrictedSuffix(hostname: string): boolean {
  return RESTRICTED_SUFFIX_PATTERN.test(hostname);
}
