import { getPublicSuffix } from 'tldts';
import { isAscii } from '../../url/characters';
import { parseUrl } from '../../url/parseUrl';
import type { IndicatorResult } from './IndicatorResult';

const MAX_DOMAIN_LENGTH = 253;
// Underscores are no valid host characters in RFC 1123, but browsers open such hosts and feeds list them.
const CANONICAL_DOMAIN_PATTERN = /^(?:[a-z0-9_-]{1,63}\.)+[a-z][a-z0-9-]{1,62}$/;
/** Captures the name in `*.name`, `.name`, `name.` and `name:port`. */
const DECORATED_DOMAIN_PATTERN = /^(?:\*?\.)?([^\s/\\?#@:%]+?)\.?(?::\d{1,5})?$/;
const TOP_LEVEL_DOMAIN_PATTERN = /^\*?\.[a-z]{2,63}$/i;
const ICANN_SUFFIX_OPTIONS = { extractHostname: false, detectIp: false, mixedInputs: false };

function getCanonicalDomain(text: string): string | null {
  if (CANONICAL_DOMAIN_PATTERN.test(text)) return text;
  const name = DECORATED_DOMAIN_PATTERN.exec(text)?.[1];
  if (!name) return null;
  const domain = isAscii(name) ? name.toLowerCase() : parseUrl(`https://${name}`)?.hostname;
  return domain && CANONICAL_DOMAIN_PATTERN.test(domain) ? domain : null;
}

function rejectSuffix(suffix: string): IndicatorResult {
  return { reason: `This would match every site that ends in .${suffix}. Name one site.` };
}

/** `*.Bad.Test.` gives `bad.test`. Null if `text` does not have the shape of a domain. */
export function parseDomain(text: string): IndicatorResult | null {
  const domain = getCanonicalDomain(text);
  if (domain === null) {
    return TOP_LEVEL_DOMAIN_PATTERN.test(text) ? rejectSuffix(text.slice(text.indexOf('.') + 1)) : null;
  }
  if (domain.length > MAX_DOMAIN_LENGTH) {
    return { reason: `A domain can’t be longer than ${MAX_DOMAIN_LENGTH} characters.` };
  }
  if (getPublicSuffix(domain, ICANN_SUFFIX_OPTIONS) === domain) return rejectSuffix(domain);
  return { indicator: { type: 'domain', value: domain } };
}
