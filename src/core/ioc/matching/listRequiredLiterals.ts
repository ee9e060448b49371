/**
 * Escapes with arguments, POSIX classes, and a class that starts with `]`: the tokenizer would misread them.
 * An inline flag group such as `(?i)` is no atom, so a quantifier after it applies to the character before it.
 */
const UNSUPPORTED_SYNTAX_PATTERN = /\\[xpPQ\d]|\[:|\[\^?\]|\(\?[a-zU-]*\)/;
/** Captures an atom (an escape, a class or one character) and its quantifiers. */
const TOKEN_PATTERN = /(\\.|\[(?:\\.|[^\]])*\]|.)((?:[*+?]|\{[\d,]*\})*)/g;
const LITERAL_ATOM_PATTERN = /^(?:[\w/:=&%@~#-]|\\[./?=&+*:-])$/;

/**
 * Lowercase substrings that every match of the valid regex `pattern` contains: `kit-\d+\.(top|xyz)` gives
 * `kit-` and `.`. re2js has such a prefilter too, but turns it off for a regex that ignores case.
 */
export function listRequiredLiterals(pattern: string): string[] {
  if (UNSUPPORTED_SYNTAX_PATTERN.test(pattern)) return [];
  const literals = [''];
  let groupDepth = 0;
  for (const [, atom = '', quantifier] of pattern.matchAll(TOKEN_PATTERN)) {
    if (atom === '|' && groupDepth === 0) return [];
    if (atom === '(') groupDepth += 1;
    if (atom === ')') groupDepth -= 1;
    const isRequired = groupDepth === 0 && !quantifier && LITERAL_ATOM_PATTERN.test(atom);
    if (isRequired) literals[literals.length - 1] += atom.slice(-1).toLowerCase();
    else literals.push('');
  }
  return literals.filter(Boolean);
}
