import { Parser } from 'htmlparser2';

export type Attributes = Partial<Record<string, string>>;

const MAX_TAG_LENGTH = 20_000;
const LONG_VALUE_PATTERN = /(["'])([^"']{2000})[^"']*/g;

/** The decoded attributes of the start tag `source`, by lowercase name. */
export function parseAttributes(source: string): Attributes {
  let attributes: Attributes = {};
  const parser = new Parser({ onopentag: (_name, tagAttributes) => (attributes = tagAttributes) });
  // Inline images make tags of a megabyte, and the parser cannot pause inside one.
  const shortSource = source.length > MAX_TAG_LENGTH ? source.replace(LONG_VALUE_PATTERN, '$1$2') : source;
  parser.end(`${shortSource.slice(0, MAX_TAG_LENGTH)}>`);
  return attributes;
}

/** The visible text of `html`, with entities decoded and whitespace collapsed. */
export function parseText(html: string): string {
  let text = '';
  new Parser({
    ontext: (part) => (text += part),
    onopentagname: (name) => (text += name === 'br' ? ' ' : ''),
  }).end(html);
  return text.replace(/\s+/g, ' ').trim();
}
