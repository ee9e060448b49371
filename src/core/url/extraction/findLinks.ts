import { DELIMITERS, LABEL_CHARACTERS, removeInvisibleCharacters, UNSPACED_LETTERS } from '../characters';
import { refangText } from '../defang';
import { findPathEnd } from './findPathEnd';
import { isSchemelessLink } from './isSchemelessLink';
import { hasRealOrReservedTld } from './topLevelDomains';
import { trimHost } from './trimHost';

export interface LinkMatch {
  kind: 'web' | 'truncatedHost' | 'otherScheme';
  text: string;
}

/** What was read at one position, and the index at which the search resumes. */
interface ReadResult {
  link?: LinkMatch;
  endIndex: number;
}

const LABEL = `[${LABEL_CHARACTERS}]+`;
// The lookbehinds let each label be tried from its first character only, which keeps the search linear.
const FIRST_LABEL = `(?:(?<![${LABEL_CHARACTERS}])${LABEL}|(?<!\\S)[${UNSPACED_LETTERS}]+)`;
const LINK_START_PATTERN = new RegExp(
  `([hH][tT][tT][pP][sS]?:[/\\\\]+)|(://)|${FIRST_LABEL}(?:\\.${LABEL})+`,
  'gu',
);

/** Every match of `LINK_START_PATTERN` holds one of these, which are much cheaper to search for. */
const LINK_HINT_PATTERN = /[.:][^\s.]/g;

// Sticky patterns, for `matchAt`.
const USER_INFO_PATTERN = new RegExp(`[^${DELIMITERS}/\\\\?#]*@`, 'uy');
const HOST_PATTERN = new RegExp(`\\[[\\da-fA-F:.]+\\]|[^${DELIMITERS}!#$&'()*+,/:;=?@[\\\\\\]^{|}~]+`, 'uy');
const PORT_PATTERN = /\.?:\d+|\.(?=\/)/y;
const ELLIPSIS_PATTERN = /\.?…|\.{3,}/y;
const TOKEN_PATTERN = new RegExp(`(?:(?!https?:)[^${DELIMITERS}${UNSPACED_LETTERS}])*`, 'iuy');
const EMAIL_LOCAL_PART_PATTERN = /[\w+.%-]{0,64}@\w/y;

const CONTEXT_LENGTH = 32;

function matchAt(pattern: RegExp, text: string, index: number): string {
  pattern.lastIndex = index;
  return pattern.exec(text)?.[0] ?? '';
}

function getTextBefore(text: string, index: number): string {
  return text.slice(Math.max(0, index - CONTEXT_LENGTH), index);
}

/**
 * Apps shorten text with "…", and people trail off with "...". So three dots leave a host whole if it has a TLD,
 * except a two-letter one at the end of the text, which may be the start of a longer one: `paypal.co...`.
 */
function isTruncated(host: string, ellipsis: string, textAfter: string): boolean {
  if (ellipsis.endsWith('…') || !hasRealOrReservedTld(host)) return true;
  return /\.[a-z]{2}$/i.test(host) && textAfter.trim() === '';
}

/** Reads the port and path of the link that starts at `startIndex` and whose `host` ends at `hostEndIndex`. */
function readAfterHost(
  text: string,
  startIndex: number,
  host: string,
  hostEndIndex: number,
): Required<ReadResult> {
  const pathIndex = hostEndIndex + matchAt(PORT_PATTERN, text, hostEndIndex).length;
  const ellipsis = matchAt(ELLIPSIS_PATTERN, text, pathIndex);
  const nextIndex = pathIndex + ellipsis.length;
  if (ellipsis && isTruncated(host, ellipsis, text.slice(nextIndex, nextIndex + CONTEXT_LENGTH))) {
    // The rest of `www.pay…pal.com` is no link either.
    const endIndex = nextIndex + matchAt(TOKEN_PATTERN, text, nextIndex).length;
    return { link: { kind: 'truncatedHost', text: text.slice(startIndex, endIndex) }, endIndex };
  }
  const endIndex = findPathEnd(text, pathIndex, text.charAt(startIndex - 1));
  return { link: { kind: 'web', text: text.slice(startIndex, endIndex) }, endIndex };
}

function readLinkWithScheme(text: string, startIndex: number, authorityIndex: number): ReadResult {
  const hostIndex = authorityIndex + matchAt(USER_INFO_PATTERN, text, authorityIndex).length;
  const host = trimHost(removeNextScheme(text, hostIndex, matchAt(HOST_PATTERN, text, hostIndex)));
  return readAfterHost(text, startIndex, host, hostIndex + host.length);
}

/** In `a.comhttps://b.com`, the host runs into the next link's scheme. */
function removeNextScheme(text: string, hostIndex: number, hostText: string): string {
  return text.startsWith(':/', hostIndex + hostText.length) ? hostText.replace(/https?$/i, '') : hostText;
}

function readOtherScheme(text: string, separatorIndex: number): ReadResult {
  const scheme = /[a-z][a-z\d+-]*$/i.exec(getTextBefore(text, separatorIndex))?.[0] ?? '';
  const hostIndex = separatorIndex + '://'.length;
  // Messaging apps link the host after a misspelled scheme such as `htps://`.
  if (/^(?:h?t{1,3}p{1,2}s*)?$/i.test(scheme)) return { endIndex: hostIndex };
  const endIndex = hostIndex + matchAt(TOKEN_PATTERN, text, hostIndex).length;
  return {
    link: { kind: 'otherScheme', text: text.slice(separatorIndex - scheme.length, endIndex) },
    endIndex,
  };
}

function readLinkWithoutScheme(text: string, matchIndex: number, matchText: string): ReadResult {
  const hostText = removeNextScheme(text, matchIndex, matchText);
  // Markdown's "_" and a list's "-" are label characters, but start no host.
  const hostIndex = matchIndex + hostText.search(/[^_-]|$/);
  const host = trimHost(hostText.slice(hostIndex - matchIndex));
  const hostEndIndex = hostIndex + host.length;
  const noLink = { endIndex: matchIndex + hostText.length };
  if (matchAt(EMAIL_LOCAL_PART_PATTERN, text, hostEndIndex) || text.startsWith('://', hostEndIndex))
    return noLink;

  const textBefore = getTextBefore(text, hostIndex);
  const textAfter = text.slice(hostEndIndex, hostEndIndex + CONTEXT_LENGTH);
  const hasPath = /^(?::\d+|\.)?(?:\/[^\s.,]|\?\w+=)/.test(textAfter);
  // A host after "@" belongs to an e-mail address, unless a path follows it: `paypal.com@bad.top/login`.
  const userInfo = textBefore.endsWith('@') ? (/[\w.+-]*@$/.exec(textBefore)?.[0] ?? '') : '';
  if (userInfo && !hasPath) return noLink;

  const isCutAfterWww = /^www\./i.test(host) && matchAt(ELLIPSIS_PATTERN, text, hostEndIndex) !== '';
  if (!isCutAfterWww && !isSchemelessLink({ host, hasPath, textBefore, textAfter })) return noLink;
  return readAfterHost(text, hostIndex - userInfo.length, host, hostEndIndex);
}

function findLinkStart(text: string, fromIndex: number): RegExpExecArray | null {
  LINK_HINT_PATTERN.lastIndex = fromIndex;
  const hint = LINK_HINT_PATTERN.exec(text);
  if (!hint) return null;
  LINK_START_PATTERN.lastIndex = fromIndex + text.slice(fromIndex, hint.index).lastIndexOf(' ') + 1;
  return LINK_START_PATTERN.exec(text);
}

/** Finds everything in a message that looks like a link, in order and in linear time. */
export function findLinks(message: string): LinkMatch[] {
  const text = refangText(removeInvisibleCharacters(message));
  const links: LinkMatch[] = [];
  let match = findLinkStart(text, 0);
  while (match) {
    const [matchText, webScheme, otherSeparator] = match;
    let result: ReadResult;
    if (webScheme) result = readLinkWithScheme(text, match.index, match.index + webScheme.length);
    else if (otherSeparator) result = readOtherScheme(text, match.index);
    else result = readLinkWithoutScheme(text, match.index, matchText);
    if (result.link) links.push(result.link);
    match = findLinkStart(text, result.endIndex);
  }
  return links;
}
