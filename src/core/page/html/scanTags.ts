// Without a JIT, htmlparser2 needs seconds for 2 MB of dense markup, nearly all of it tags that say nothing
// about a scam. These patterns follow the HTML tokenizer's rules for comments, tags and quoted values, and
// skip that markup inside the regular expression engine. No pattern can fail after it has consumed input,
// so none backtracks, and each repeats a bounded number of times.
const RELEVANT_NAMES =
  'script|style|title|textarea|noscript|iframe|frame|img|form|input|meta|link|base|svg|h[1-3]';
const RELEVANT_TAG_START = String.raw`<(?:(${RELEVANT_NAMES})|(\/(?:form|noscript|svg)))(?=[\t\n\f\r />])`;
const SPACE = String.raw`\t\n\f\r `;
const VALUE = String.raw`[${SPACE}]*=[${SPACE}]*(?:"[^"]*"?|'[^']*'?|[^${SPACE}>]*)`;
const ATTRIBUTES = `(?:[${SPACE}/]+|[^>][^${SPACE}/>=]*(?:${VALUE})?){0,1000}>?`;
const COMMENT = String.raw`<!--(?:-?>|[^]*?(?:--!?>|$))`;
const OTHER_TAG = String.raw`<\/?[a-z][^${SPACE}/>]*${ATTRIBUTES}`;
const SKIPPED_TOKEN = `[^<]+|(?!${RELEVANT_TAG_START})(?:${OTHER_TAG}|${COMMENT}|<[!?/][^>]*>?|<)`;

const SKIPPED_MARKUP_PATTERN = new RegExp(`(?:${SKIPPED_TOKEN}){0,200}`, 'iy');
const RELEVANT_TAG_PATTERN = new RegExp(RELEVANT_TAG_START + ATTRIBUTES, 'iy');

/** Elements whose content is text, in which `<` starts no tag. */
const END_TAG_PATTERNS = new Map(
  ['script', 'style', 'title', 'textarea'].map((name) => [name, new RegExp(`</${name}[${SPACE}/>]`, 'gi')]),
);

export interface Tag {
  /** Lowercase. An end tag's name starts with "/". */
  name: string;
  /** The tag as written, from `<` to `>`. */
  source: string;
  /** The undecoded content of a script, style, title or textarea. Otherwise an empty string. */
  content: string;
  /** The index in the document after the tag and its `content`. */
  endIndex: number;
}

/** Yields the tags that the analysis reads, and a null tag after each stretch of other markup, so callers can pause. */
export function* scanTags(html: string): Generator<{ tag: Tag | null; index: number }> {
  let index = 0;
  while (index < html.length) {
    SKIPPED_MARKUP_PATTERN.lastIndex = index;
    SKIPPED_MARKUP_PATTERN.test(html);
    index = SKIPPED_MARKUP_PATTERN.lastIndex;
    const tag = readTag(html, index);
    if (tag) index = tag.endIndex;
    yield { tag, index };
  }
}

function readTag(html: string, index: number): Tag | null {
  RELEVANT_TAG_PATTERN.lastIndex = index;
  const match = RELEVANT_TAG_PATTERN.exec(html);
  if (!match) return null;
  const source = match[0];
  const name = (match[1] ?? match[2] ?? '').toLowerCase();
  const contentIndex = index + source.length;
  const endTagPattern = END_TAG_PATTERNS.get(name);
  // Inside SVG, `<title/>` is empty. Reading on as markup everywhere can only find more.
  if (!endTagPattern || source.endsWith('/>')) return { name, source, content: '', endIndex: contentIndex };
  endTagPattern.lastIndex = contentIndex;
  const endIndex = endTagPattern.exec(html)?.index ?? html.length;
  return { name, source, content: html.slice(contentIndex, endIndex), endIndex };
}
