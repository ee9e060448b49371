import type { IocType } from '../model/ioc';
import { formatNumber } from '../text/formatCount';
import { removeInvisibleCharacters } from '../url/characters';
import { refangText } from '../url/defang';
import { MAX_VALUE_LENGTH } from './limits';
import {
  describeUnsupportedValue,
  FILE_NAME_REASON,
  hasFileExtension,
} from './values/describeUnsupportedValue';
import type { IndicatorResult } from './values/IndicatorResult';
import { parseCanonicalDomain, parseDomain } from './values/parseDomain';
import { parseIp } from './values/parseIp';
import { isSlashDelimited, parseBareRegex, parseRegex } from './values/parseRegex';
import { parseCanonicalUrl, parseUrlValue } from './values/parseUrlValue';

export type { IndicatorResult };

const QUOTED_PATTERN = /^["'`“‘<](.*)["'`”’>]$/;
/** `https://bad\.test/.*` is a valid URL with the host `bad`, but nobody means that. */
const REGEX_IDIOM_PATTERN = /\\[.dw]|\/\.[*+]/;
const URL_PUNCTUATION_PATTERN = /[/?#]/;

function rejectLongValue(): IndicatorResult {
  return { reason: `A value can’t be longer than ${formatNumber(MAX_VALUE_LENGTH)} characters.` };
}

const LITERAL_TYPES = {
  domain: { parseValue: parseDomain, reason: 'This isn’t a domain like bad.example.' },
  url: { parseValue: parseUrlValue, reason: 'This isn’t a web address like https://bad.example/login.' },
  ip: {
    parseValue: parseIp,
    reason: 'This isn’t an IP address or range like 203.0.113.9 or 198.51.100.0/24.',
  },
};

/** Removes what copying from a report adds: invisible characters, surrounding spaces and quotes. */
function unwrapValue(text: string): string {
  return removeInvisibleCharacters(text).trim().replace(QUOTED_PATTERN, '$1').trim();
}

function rejectFileName(result: IndicatorResult | null): IndicatorResult | null {
  const isFileName = result !== null && 'indicator' in result && hasFileExtension(result.indicator.value);
  return isFileName ? { reason: FILE_NAME_REASON } : result;
}

/** The fast path of `parseLiteralIndicator`, for a domain or a URL that needs no cleaning. Otherwise null. */
export function parseCanonicalIndicator(text: string): IndicatorResult | null {
  if (text.length > MAX_VALUE_LENGTH) return null;
  return rejectFileName(parseCanonicalDomain(text)) ?? parseCanonicalUrl(text);
}

/** Parses a domain, an IP address or a URL. Null if `text` has none of those shapes. */
export function parseLiteralIndicator(text: string): IndicatorResult | null {
  if (text.length > MAX_VALUE_LENGTH) return rejectLongValue();
  const canonicalResult = parseCanonicalIndicator(text);
  if (canonicalResult) return canonicalResult;
  const value = refangText(unwrapValue(text));
  const canBeUrl = URL_PUNCTUATION_PATTERN.test(value) && !REGEX_IDIOM_PATTERN.test(value);
  return parseIp(value) ?? rejectFileName(parseDomain(value)) ?? (canBeUrl ? parseUrlValue(value) : null);
}

function inferIndicator(text: string): IndicatorResult {
  const literalResult = parseLiteralIndicator(text);
  if (literalResult) return literalResult;
  // A regex is not refanged, because `[.]` is also how a regex writes a dot.
  const value = unwrapValue(text);
  if (value === '') return { reason: 'Enter a domain, URL, IP address or regex.' };
  if (isSlashDelimited(value)) return parseRegex(value);
  const unsupportedReason = describeUnsupportedValue(value);
  if (unsupportedReason) return { reason: unsupportedReason };
  return parseBareRegex(value) ?? { reason: 'This isn’t a domain, URL, IP address or regex.' };
}

/**
 * Validates `text` and returns it in canonical form. The type is inferred from its shape unless `type` is given.
 * Parsing a canonical value with its type returns the same indicator.
 */
export function parseIndicator(text: string, type?: IocType): IndicatorResult {
  if (type === undefined) return inferIndicator(text);
  if (type === 'regex') return parseRegex(text.trim());
  const { parseValue, reason } = LITERAL_TYPES[type];
  if (text.length > MAX_VALUE_LENGTH) return rejectLongValue();
  const canonicalResult = parseCanonicalIndicator(text);
  if (canonicalResult && 'indicator' in canonicalResult && canonicalResult.indicator.type === type) {
    return canonicalResult;
  }
  return parseValue(refangText(unwrapValue(text))) ?? { reason };
}
