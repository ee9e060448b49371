import type { RE2JS } from 're2js';

/**
 * Compiles the value of a regex indicator. `test(href)` on the result ignores case and takes time linear in
 * the length of `href`. Throws on a pattern that RE2 does not accept.
 */
export function compileIndicatorRegex(value: string): RE2JS {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Most users have no regex, so re2js loads on first use.
  const re2js = require('re2js') as typeof import('re2js');
  return re2js.RE2JS.compile(value, re2js.RE2JS.CASE_INSENSITIVE);
}
