import { isAscii } from '../../url/characters';
import { parseUrl } from '../../url/parseUrl';
import { MAX_DOMAIN_LENGTH } from '../limits';
import { getHomePageUrl } from './getHomePageUrl';
import type { IndicatorResult } from './IndicatorResult';

// Underscores are no valid host characters in RFC 1123, but browsers open such hosts and feeds list them.
const CANONICAL_DOMAIN_PATTERN = /^(?:[a-z0-9_-]+\.)+[a-z][a-z0-9-]+$/;
const MAX_LABEL_LENGTH = 63;
/** Captures the name in `*.name`, `.name`, `name.` and `name:port`. */
const DECORATED_DOMAIN_PATTERN = /^(?:\*?\.)?([^\s/\\?#@:%]+?)\.?(?::\d{1,5})?$/;
const TOP_LEVEL_DOMAIN_PATTERN = /^\*?\.[a-z]{2,63}$/i;

/** The label length is not in the pattern, because a regex interpreter is slower at counted repeats. */
function isCanonicalDomain(text: string): boolean {
  return (
    CANONICAL_DOMAIN_PATTERN.test(text) &&
    (text.length <= MAX_LABEL_LENGTH || text.split('.').every(({ length }) => length <= MAX_LABEL_LENGTH))
  );
}

function getCanonicalDomain(text: string): string | null {
  const name = DECORATED_DOMAIN_PATTERN.exec(text)?.[1];
  if (!name) return null;
  const domain = isAscii(name) ? name.toLowerCase() : parseUrl(`https://${name}`)?.hostname;
  return domain && isCanonicalDomain(domain) ? domain : null;
}

function rejectSuffix(suffix: string): IndicatorResult {
  return { reason: `This would match every site that ends in .${suffix}. Name one site.` };
}

function validateDomain(domain: string): IndicatorResult {
  if (domain.length > MAX_DOMAIN_LENGTH) {
    return { reason: `A domain can’t be longer than ${MAX_DOMAIN_LENGTH} characters.` };
  }
  const { registrableDomain, isPrivateSuffix } = getHomePageUrl(domain);
  if (registrableDomain === null && !isPrivateSuffix) return rejectSuffix(domain);
  return { indicator: { type: 'domain', value: domain } };
}

/** Null unless `text` is a domain in canonical form, as nearly every line of a large list is. */
export function parseCanonicalDomain(text: string): IndicatorResult | null {
  return isCanonicalDomain(text) ? validateDomain(text) : null;
}

/** `*.Bad.Test.` gives `bad.test`. Null if `text` does not have the shape of a domain. */
export function parseDomain(text: string): IndicatorResult | null {
  const domain = getCanonicalDomain(text);
  if (domain !== null) return validateDomain(domain);
  return TOP_LEVEL_DOMAIN_PATTERN.test(text) ? rejectSuffix(text.slice(text.indexOf('.') + 1)) : null;
}
