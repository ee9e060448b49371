import { parse as parseHostname } from 'tldts';
import { createWordSet } from '../../text/createWordSet';

const RESERVED_TLD_PATTERN = /\.(?:example|internal|invalid|lan|local|localhost|test)$/i;

/** TLDs that, in a message, more often end a file name. */
export const FILE_EXTENSION_TLDS = createWordSet('cab java md mk mov properties ps pub py rs sh so tf zip');

/** TLDs that are also words with which a sentence often starts. */
export const WORD_TLDS = createWordSet(
  `ad am as at baby be best book box buy by cafe call care cash chat click coffee contact cool dad date day deal do
  download eat email er family fast final fit fly food free game gift got help here home hot house how id im in
  is it like lol love ma me meet men mom money movie ms my name new news next no now oh one open party pay
  phone photo pizza play plus read report review run safe sale save school search secure select show
  so study talk team to today total training us video watch wedding work wow yoga you`,
);

/** True if `host` ends in a TLD of the Public Suffix List. `host` may be in any case, and in Unicode. */
export function hasRealTld(host: string): boolean {
  return parseHostname(host.normalize('NFKC').toLowerCase(), { extractHostname: false }).isIcann === true;
}

export function hasRealOrReservedTld(host: string): boolean {
  return RESERVED_TLD_PATTERN.test(host) || hasRealTld(host);
}
