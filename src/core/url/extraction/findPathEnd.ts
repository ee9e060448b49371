import { DELIMITERS, IDEOGRAPHIC_DOTS, PICTOGRAPHS, UNSPACED_LETTERS } from '../characters';

/** A character that never continues a path in a message. */
export const PATH_TERMINATOR = `[${DELIMITERS}${IDEOGRAPHIC_DOTS}${PICTOGRAPHS}]`;

/** `/1请点击` is a path and then prose, while `/wiki/東京` and `?q=東京` are all link. */
const ADJOINING_PROSE = `[${UNSPACED_LETTERS}](?<=[a-zA-Z\\d,.;!].)`;

const BOUNDARY_PATTERN = new RegExp(
  `${PATH_TERMINATOR}|${ADJOINING_PROSE}|[()[\\]{}?#|]|[hH][tT][tT][pP][sS]?://`,
  'gu',
);
const TRAILING_PUNCTUATION = ".,;:!?'*~|([{";

/** Tells `/1,https://b.test` (two links) from `?next=https://b.test` and `/web/https://b.test` (one). */
function isNextLink(previousCharacter: string, isInQuery: boolean): boolean {
  return /[,;|']/.test(previousCharacter) || (!isInQuery && /[a-z\d.!(]/i.test(previousCharacter));
}

function findBoundary(text: string, startIndex: number, openingCharacter: string): number {
  let bracketDepth = 0;
  let isInQuery = false;
  BOUNDARY_PATTERN.lastIndex = startIndex;
  for (let match = BOUNDARY_PATTERN.exec(text); match; match = BOUNDARY_PATTERN.exec(text)) {
    const token = match[0];
    if (token.endsWith('://')) {
      if (isNextLink(text.charAt(match.index - 1), isInQuery)) return match.index;
    } else if ('?#'.includes(token)) {
      isInQuery = true;
    } else if ('([{'.includes(token)) {
      bracketDepth += 1;
    } else if (')]}'.includes(token) && bracketDepth > 0) {
      bracketDepth -= 1;
    } else if (token !== '|' || openingCharacter === '<') {
      // A bar ends the link only in Slack's `<link|label>`.
      return match.index;
    }
  }
  return text.length;
}

/**
 * Returns the index after the path, query and fragment that start at `startIndex`, or `startIndex` if none does.
 * `openingCharacter` is the one before the link, such as Markdown's "_".
 */
export function findPathEnd(text: string, startIndex: number, openingCharacter: string): number {
  // In "Seen example.com?It is new", the question mark starts no query.
  if (!/^(?:[/\\#]|\?[\w.%-]+=|\?(?![A-Z][a-zA-Z]*\b)\w)/.test(text.slice(startIndex, startIndex + 64)))
    return startIndex;
  const trailingCharacters = openingCharacter === '_' ? `${TRAILING_PUNCTUATION}_` : TRAILING_PUNCTUATION;
  let endIndex = findBoundary(text, startIndex, openingCharacter);
  while (endIndex > startIndex && trailingCharacters.includes(text.charAt(endIndex - 1))) endIndex -= 1;
  return endIndex;
}
