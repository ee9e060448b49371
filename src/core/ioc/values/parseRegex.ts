import { compileIndicatorRegex } from '../compileIndicatorRegex';
import { MAX_REGEX_LENGTH, MAX_REGEX_PROGRAM_SIZE } from '../limits';
import type { IndicatorResult } from './IndicatorResult';

/** The `i` flag is accepted because every regex ignores case. */
const SLASH_DELIMITED_PATTERN = /^\/(.*)\/i?$/;
const METACHARACTER_PATTERN = /[\\^$*+?()[\]{}|]/;
/** A normalized URL has no space or quotation mark, so text with one is prose or JSON, as is a lone bracket. */
const NON_URL_TEXT_PATTERN = /[\s"]|^[[\]{},]+$/;
/** `ads*.test` is meant as a wildcard. As a regex it would repeat the `s`, and match other sites. */
const WILDCARD_DOMAIN_PATTERN = /^(?=.*\w\*)[\w*-]+(?:\.[\w*-]+)+$/;
const ARBITRARY_URL = 'https://abcdefghijklm.nopqrstuvwxyz/';
const NONLINEAR_SYNTAX_PATTERN = /\(\?<?[=!]|\\[1-9]|\\k</;
const TOO_COMPLEX_REASON =
  'This regex is too complex to run on every link. Shorten it or lower its repeat counts.';

/** re2js's error messages, and what each means in the user's words. */
const SYNTAX_ERROR_REASONS: [RegExp, string][] = [
  [/missing closing \]/, 'This regex has a “[” without its “]”.'],
  [/missing closing \)/, 'This regex has a “(” without its “)”.'],
  [/unexpected \)/, 'This regex has a “)” without its “(”.'],
  [
    /missing argument/,
    'In a regex, “*”, “+” and “?” repeat what comes before them. For any text, write “.*”.',
  ],
  [/invalid escape|trailing backslash/, 'This regex has a “\\” that escapes nothing known.'],
  [/invalid repeat count|too large/, TOO_COMPLEX_REASON],
];

export function isSlashDelimited(text: string): boolean {
  return text.startsWith('/') && SLASH_DELIMITED_PATTERN.test(text);
}

function describeSyntaxError(pattern: string, error: unknown): string {
  if (NONLINEAR_SYNTAX_PATTERN.test(pattern)) {
    return 'Lookaheads, lookbehinds and backreferences aren’t supported, because they can stall a scan.';
  }
  const message = String(error);
  return SYNTAX_ERROR_REASONS.find(([cause]) => cause.test(message))?.[1] ?? 'This regex isn’t valid.';
}

function getCanonicalPattern(text: string): string {
  const pattern = text.replace(SLASH_DELIMITED_PATTERN, '$1').trim();
  // `//a//` has the pattern `/a/`. Escaping its first slash keeps it the same when it is parsed again.
  return isSlashDelimited(pattern) ? `\\${pattern}` : pattern;
}

/** `/pay(pal|ment)/` and `pay(pal|ment)` both give `pay(pal|ment)`. */
export function parseRegex(text: string): IndicatorResult {
  const pattern = getCanonicalPattern(text);
  if (pattern === '') return { reason: 'This regex is empty.' };
  if (pattern.length > MAX_REGEX_LENGTH) {
    return { reason: `A regex can’t be longer than ${MAX_REGEX_LENGTH} characters.` };
  }
  try {
    if (compileIndicatorRegex(pattern).programSize() > MAX_REGEX_PROGRAM_SIZE) {
      return { reason: TOO_COMPLEX_REASON };
    }
  } catch (error) {
    return { reason: describeSyntaxError(pattern, error) };
  }
  return { indicator: { type: 'regex', value: pattern } };
}

/**
 * Parses a regex that has no slashes around it. Null if `text` does not look like one.
 * Stray text such as `[Domains]` or `|---|` is a valid regex too, and as an entry it would flag every link.
 */
export function parseBareRegex(text: string): IndicatorResult | null {
  if (!METACHARACTER_PATTERN.test(text) || NON_URL_TEXT_PATTERN.test(text)) return null;
  if (WILDCARD_DOMAIN_PATTERN.test(text)) {
    return { reason: 'A domain can’t hold a wildcard. For any text, write “.*” in a regex.' };
  }
  const result = parseRegex(text);
  if ('reason' in result || !compileIndicatorRegex(result.indicator.value).test(ARBITRARY_URL)) return result;
  return {
    reason: 'As a regex, this would match almost any link. If you mean that, put it between slashes.',
  };
}
