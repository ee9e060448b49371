import { IDEOGRAPHIC_DOTS, isAscii, PICTOGRAPHS, UNSPACED_LETTERS } from '../characters';
import { hasRealOrReservedTld } from './topLevelDomains';

const PROSE_CHARACTER = `[${UNSPACED_LETTERS}${PICTOGRAPHS}]`;
/** The `.com` of `a.com请点击`, but not of `a.com登录.b.cn`, where the host goes on. */
const LABEL_BEFORE_PROSE_PATTERN = new RegExp(
  `[.${IDEOGRAPHIC_DOTS}][a-z\\d-]+(?=${PROSE_CHARACTER}+(?!${PROSE_CHARACTER}|\\.[a-z\\d]))`,
  'iu',
);
const IDEOGRAPHIC_DOT_PATTERN = new RegExp(`[${IDEOGRAPHIC_DOTS}]`, 'g');
const TRAILING_PUNCTUATION_PATTERN = new RegExp(`(?<![._${IDEOGRAPHIC_DOTS}-])[._${IDEOGRAPHIC_DOTS}-]+$`);

function removeAdjoiningProse(host: string): string {
  const match = LABEL_BEFORE_PROSE_PATTERN.exec(host);
  return match ? host.slice(0, match.index + match[0].length) : host;
}

/** `a.com。谢谢` ends at the ideographic dot. `a.com。b。top` does not, because a browser opens `b.top`. */
function removeIdeographicSentence(host: string): string {
  const dotIndex = host.search(IDEOGRAPHIC_DOT_PATTERN);
  if (dotIndex === -1 || !host.slice(0, dotIndex).includes('.')) return host;
  return hasRealOrReservedTld(host.replace(IDEOGRAPHIC_DOT_PATTERN, '.')) ? host : host.slice(0, dotIndex);
}

/** `example.com.Thanks` gives `example.com`. */
function removeNextSentence(host: string): string {
  const dotIndex = host.lastIndexOf('.');
  if (!/^\.[A-Z][a-zA-Z]*$/.test(host.slice(dotIndex)) || hasRealOrReservedTld(host)) return host;
  const shorterHost = host.slice(0, dotIndex);
  return shorterHost.includes('.') && hasRealOrReservedTld(shorterHost) ? shorterHost : host;
}

/** Returns the start of `hostText` that is the host, without the prose and punctuation that touch it. */
export function trimHost(hostText: string): string {
  const host = hostText.split('..', 1)[0]?.replace(TRAILING_PUNCTUATION_PATTERN, '') ?? '';
  return removeNextSentence(isAscii(host) ? host : removeIdeographicSentence(removeAdjoiningProse(host)));
}
