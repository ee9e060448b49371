import { parseLiteralIndicator } from '../parseIndicator';
import type { IndicatorResult } from '../values/IndicatorResult';

/** Many lists have only the `! Title:` line. Below either, `/ads/` is a filter for a path and no regex entry. */
export const ADBLOCK_HEADER_PATTERN = /^(?:\[(?:Adblock|uBlock|AdGuard)[^\]]*\]$|! ?Title:)/i;
/** An anchored rule, an exception, or an element-hiding rule such as `a.test##.banner`. */
const RULE_PATTERN = /^(?:\|\||\|https?:|@@|[\w.,~*-]*#[@?$%]?#)/;
/** Captures the target and the options of `||bad.test^$all` or `|https://bad.test/a|`. */
const BLOCKING_RULE_PATTERN = /^\|{0,2}([^|^$*\s]+)\^?\|?(?:\$(.*))?$/;
/** With any other option a rule applies only to some requests, such as scripts or third-party ones. */
const PAGE_OPTIONS = ['all', 'document', 'doc', 'important'];

export function isAdblockRule(line: string): boolean {
  return RULE_PATTERN.test(line);
}

/** Accepts only a rule that blocks a whole site or one URL wherever it is opened. */
export function parseAdblockRule(rule: string): IndicatorResult {
  if (rule.startsWith('@@')) return { reason: 'This is an Adblock exception, which allows a site.' };
  const [, target, options] = BLOCKING_RULE_PATTERN.exec(rule) ?? [];
  const appliesToPages =
    options === undefined || options.split(',').every((option) => PAGE_OPTIONS.includes(option));
  const result = target && appliesToPages && !target.includes('#') ? parseLiteralIndicator(target) : null;
  return result ?? { reason: 'This Adblock rule doesn’t block a whole site or URL.' };
}
