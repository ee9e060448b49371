import { isPopularDomain } from '../../data/popularDomains';
import { FILE_EXTENSION_TLDS, hasRealTld, WORD_TLDS } from './topLevelDomains';

/** Text with the shape of a host, such as `example.com`, `notes.md` or `now.It`, and what surrounds it. */
export interface SchemelessCandidate {
  host: string;
  hasPath: boolean;
  /** The few words before `host`. */
  textBefore: string;
  /** The few characters after `host`. */
  textAfter: string;
}

const IPV4_PATTERN = /^\d{1,3}(?:\.\d{1,3}){3}$/;
const INVITATION_PATTERN = /\b(?:visit|open|click|tap|go ?to|link|url|website|(?:in|verify|pay) at):? +$/i;
const ADDRESS_INVITATION_PATTERN = /\b(?:at|here):? +$/i;
const UNMISTAKABLE_TLD_PATTERN = /^(?:com|net|org|gov|edu)$/i;
/** Few words are longer, and those mostly have one of these endings. */
const WORD_PATTERN = /^(?:[a-z]{1,10}|[a-z]+(?:ly|ment|tion|ing|ed)|\d+(?:am|pm|st|nd|rd|th)?)$/i;
const MIN_NAME_LENGTH_AT_SENTENCE_END = 6;

/** "Version 1.2.3.4" and "New sign-in from 203.0.113.7" hold no link, but "Pay at 203.0.113.7" does. */
function isIpLink({ hasPath, textBefore, textAfter }: SchemelessCandidate): boolean {
  if (hasPath || /^:\d/.test(textAfter)) return true;
  return INVITATION_PATTERN.test(textBefore) || ADDRESS_INVITATION_PATTERN.test(textBefore);
}

/** True for "now.It rained", "now.it rained" and "NOW.IT RAINED", where a space is missing. */
function isJoinedSentence(names: string[], tld: string, candidate: SchemelessCandidate): boolean {
  if (UNMISTAKABLE_TLD_PATTERN.test(tld) || INVITATION_PATTERN.test(candidate.textBefore)) return false;
  if (/^[A-Z][a-z]+$/.test(tld)) return !names.some((name) => /-|[a-z]\d/i.test(name));
  if (!WORD_TLDS.has(tld.toLowerCase()) || !names.every((name) => WORD_PATTERN.test(name))) return false;
  // `amazon.co.in` has a suffix of two labels.
  if (/\.(?:co|com|gov|org|net|ac)\.\w+$/i.test(candidate.host)) return false;
  const continuesAsSentence = /^(?:['’]|,? \w)/.test(candidate.textAfter);
  return continuesAsSentence || names.join('').length < MIN_NAME_LENGTH_AT_SENTENCE_END;
}

export function isSchemelessLink(candidate: SchemelessCandidate): boolean {
  const { host, hasPath, textBefore } = candidate;
  if (IPV4_PATTERN.test(host)) return isIpLink(candidate);
  if (!hasRealTld(host)) return false;
  // The second pattern is a scheme that has lost its colon.
  if (/^www\./i.test(host) || /https?\/\/$/i.test(textBefore)) return true;

  const names = host.split('.');
  const tld = names.pop() ?? '';
  // "2.Click here" and "5.km/h".
  if (/^\d{1,2}\.[a-z]+$/i.test(host) && !UNMISTAKABLE_TLD_PATTERN.test(tld)) return false;
  if (hasPath) return true;
  // "src/main.cc" and "user.name()".
  const isCode = /[/\\]$/.test(textBefore) || candidate.textAfter.startsWith('()');
  if (isCode && !UNMISTAKABLE_TLD_PATTERN.test(tld)) return false;
  const isFileName = FILE_EXTENSION_TLDS.has(tld.toLowerCase()) && !/\.(?:com|gov|org|net)\.\w+$/i.test(host);
  if (isFileName) return /\b(?:visit|go to):? +$/i.test(textBefore);
  return !isJoinedSentence(names, tld, candidate) || isPopularDomain(host.toLowerCase());
}
