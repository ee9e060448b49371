import { formatNumber } from '../text/formatCount';
import { removeInvisibleCharacters, UNSPACED_LETTERS } from './characters';
import { refangText } from './defang';
import { findLinks, type LinkMatch } from './extraction/findLinks';
import { PATH_TERMINATOR } from './extraction/findPathEnd';
import { hasRealOrReservedTld } from './extraction/topLevelDomains';
import { parseWebLinks } from './extractUrls';
import { hasScheme, normalizeUrl } from './normalizeUrl';
import type { ParsedUrl } from './ParsedUrl';

export const MAX_INPUT_LENGTH = 20_000;

export const SCAN_INPUT_ERRORS = {
  empty: 'Paste or type a link first.',
  tooLong: `That’s more than ${formatNumber(MAX_INPUT_LENGTH)} characters. Paste just the part with the link.`,
  otherScheme: 'That isn’t a web link. Pretap checks links that start with http or https.',
  truncatedHost: 'This link is cut off before the end of the site’s name. Copy the whole link and try again.',
  noLink: 'No link found. Check for typos, or try one like example.com.',
} as const;

export type ScanInputInterpretation = { urls: ParsedUrl[] } | { errorMessage: string };

/** Square brackets around hexadecimal digits and colons are an IPv6 address's own. */
const WRAPPED_TEXT_PATTERN = /^(?:["'`<(“‘«]|\[(?![\da-f:]+\]))(.+)["'`>)\]”’»][.,]?$/i;
const OTHER_SCHEME_PATTERN =
  /^(?:about|blob|data|file|geo|intent|javascript|magnet|mailto|sms|tel|vbscript):\S/i;
const TRUNCATED_HOST_PATTERN = /^(?:https?:\/\/)?[\w-]+\.[\w.-]*?(?:…|\.{3})$/i;
/** A quote or dash inside a path is part of a typed link, as in `/didn’t-know`. */
const PATH_END_PATTERN = new RegExp(`${PATH_TERMINATOR}(?![\\w/-])`, 'u');
/** The start of `请访问example.com`, which a browser would read as one international host. */
const LEADING_PROSE_PATTERN = new RegExp(`^[^/]*?(?:${PATH_TERMINATOR}|[${UNSPACED_LETTERS}])\\w`, 'u');
/** `a.com,b.com` or `https://a.test/1;https://b.test/2`, but not a link in another's query or path. */
const LINK_SEPARATOR_PATTERN = /[,;，；、|]|[^=/]https?:\/\//i;
const RESERVED_TLD_LINK_PATTERN = /^[\w.-]+\.(?:example|test)(?:\/|$)/;

/** Reads `text` as an address bar would. Null if it is rather a message that holds `extractedUrls`. */
function parseTypedLink(text: string, extractedUrls: ParsedUrl[]): ParsedUrl | null {
  if (/\s/.test(text) || (extractedUrls.length > 1 && LINK_SEPARATOR_PATTERN.test(text))) return null;
  if (PATH_END_PATTERN.test(text.replace(/^(?:https?:[/\\]*)?[^/\\?#]*/i, ''))) return null;
  const url = normalizeUrl(text);
  if (!url || !(url.isIp || url.hostname === 'localhost' || hasRealOrReservedTld(url.hostname))) return null;
  if (url.isIp || hasScheme(text)) return url;
  const startsWithProse = extractedUrls.length > 0 && LEADING_PROSE_PATTERN.test(text);
  return !startsWithProse && /^\w[\w.-]*$/.test(url.hostname) ? url : null;
}

/** Extraction requires a real TLD, but a link that may be typed alone, such as `bad.test/x`, counts in a sentence too. */
function findReservedTldLinks(text: string): ParsedUrl[] {
  const words = text.split(/\s+/).map((word) => word.replace(/^[("'<]|[.,;:!?)"'>]{1,3}$/g, ''));
  return parseWebLinks(
    words.filter((word) => RESERVED_TLD_LINK_PATTERN.test(word)).map((word) => ({ kind: 'web', text: word })),
  );
}

function explainMissingLink(links: LinkMatch[]): string {
  const kinds = links.map((link) => link.kind);
  if (kinds.includes('truncatedHost')) return SCAN_INPUT_ERRORS.truncatedHost;
  return kinds.includes('otherScheme') ? SCAN_INPUT_ERRORS.otherScheme : SCAN_INPUT_ERRORS.noLink;
}

/** Reads what a person typed, pasted or shared: one link, or a message with any number of them. */
export function interpretScanInput(input: string): ScanInputInterpretation {
  if (input.trim().length > MAX_INPUT_LENGTH) return { errorMessage: SCAN_INPUT_ERRORS.tooLong };
  const text = refangText(removeInvisibleCharacters(input)).trim();
  if (text === '') return { errorMessage: SCAN_INPUT_ERRORS.empty };

  const unwrappedText = WRAPPED_TEXT_PATTERN.exec(text)?.[1] ?? text;
  if (OTHER_SCHEME_PATTERN.test(unwrappedText) && !/\s/.test(text)) {
    return { errorMessage: SCAN_INPUT_ERRORS.otherScheme };
  }
  if (TRUNCATED_HOST_PATTERN.test(unwrappedText)) return { errorMessage: SCAN_INPUT_ERRORS.truncatedHost };

  const links = findLinks(text);
  const urls = parseWebLinks(links);
  const typedUrl = parseTypedLink(unwrappedText, urls);
  // Extraction knows better where a path ends inside quotes or brackets.
  if (unwrappedText !== text && typedUrl && typedUrl.hostname === urls[0]?.hostname) return { urls };
  if (typedUrl) return { urls: [typedUrl] };
  const messageUrls = urls.length > 0 ? urls : findReservedTldLinks(text);
  return messageUrls.length > 0 ? { urls: messageUrls } : { errorMessage: explainMissingLink(links) };
}
