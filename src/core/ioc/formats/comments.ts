/** `!` is Adblock's marker and `;` is Spamhaus's. `//` needs a space after it, or it would start a URL. */
const COMMENT_LINE_PATTERN = /^(?:[#!]|(?:;|\/\/)(?:\s|$))/;
/** Only after whitespace, so that a URL's fragment and a regex's `#` survive. */
const COMMENT_START_PATTERN = /\s#/;

/** `line` is trimmed. */
export function isCommentLine(line: string): boolean {
  return COMMENT_LINE_PATTERN.test(line);
}

/** `bad.test # phishing kit` gives the content `bad.test` and the comment `phishing kit`. */
export function splitComment(line: string): { content: string; comment: string | null } {
  const index = line.includes('#') ? line.search(COMMENT_START_PATTERN) : -1;
  if (index === -1) return { content: line, comment: null };
  return { content: line.slice(0, index).trim(), comment: line.slice(index + 2).trim() };
}
