const BRACKETED_DOT_PATTERN = / \[(?:\.|dot)\] |\[(?:\.|dot)\]/gi;
/** Round and curly brackets count only between labels, since real paths hold them: `/wiki/Period_(.)`. */
const PARENTHESIZED_DOT_PATTERN = /(?<=[a-z\d]) ?[({](?:\.|dot)[)}] ?(?=[a-z\d])/gi;
const BRACKETED_SEPARATOR_PATTERN = /\[(:\/\/|[:/@])\]/g;
const DEFANGED_SCHEME_PATTERN = /h(?:xx|\[tt\]|\[xx\]|\*\*)p(s?):/gi;
const DEFANGING_HINT_PATTERN = /[[({](?:[.:/@]|dot|tt|xx)|hxxp|h\*\*p/i;

/** Undoes the notation that makes a link untappable: `hxxps[:]//bad[.]test` gives `https://bad.test`. */
export function refangText(text: string): string {
  if (!DEFANGING_HINT_PATTERN.test(text)) return text;
  return text
    .replace(BRACKETED_DOT_PATTERN, '.')
    .replace(PARENTHESIZED_DOT_PATTERN, '.')
    .replace(BRACKETED_SEPARATOR_PATTERN, '$1')
    .replace(DEFANGED_SCHEME_PATTERN, 'http$1:');
}

/** `https://bad.test/a` gives `hxxps://bad[.]test/a`. Dots after the host count too: they may be another link's. */
export function defangUrl(href: string): string {
  return href.replace(/http(s?):/gi, 'hxxp$1:').replace(/\./g, '[.]');
}
