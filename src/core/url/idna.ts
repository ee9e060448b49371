import { isAscii, removeInvisibleCharacters } from './characters';

/** DNS allows 253 characters, so a longer host opens nowhere. The bound matters because punycode is quadratic. */
const MAX_HOST_LENGTH = 1_024;
const IDNA_OPTIONS = { checkBidi: true, checkJoiners: true };
const FORBIDDEN_HOST_CHARACTER_PATTERN = /[\0- #%/:<>?@[\\\]^|\x7f]/;

function loadTr46(): typeof import('tr46') {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Only international hosts need its tables.
  return require('tr46');
}

function decodeHost(host: string): string | null {
  try {
    return decodeURIComponent(host);
  } catch {
    return null;
  }
}

/** `B%C3%BCcher.de` gives `xn--bcher-kva.de` (UTS #46, as the URL Standard applies it). Null if `host` is invalid. */
export function convertHostToAscii(host: string): string | null {
  const decodedHost = decodeHost(host);
  if (decodedHost === null || removeInvisibleCharacters(decodedHost).length > MAX_HOST_LENGTH) return null;
  const asciiHost = isAscii(decodedHost) ? decodedHost : loadTr46().toASCII(decodedHost, IDNA_OPTIONS);
  return asciiHost && !FORBIDDEN_HOST_CHARACTER_PATTERN.test(asciiHost) ? asciiHost : null;
}

/** Decodes punycode labels. An invalid host stays as it is: `xn--paypal-.com` must not read as `paypal.com`. */
export function convertHostToUnicode(hostname: string): string {
  if (!hostname.includes('xn--') || hostname.length > MAX_HOST_LENGTH) return hostname;
  const { domain, error } = loadTr46().toUnicode(hostname, IDNA_OPTIONS);
  return error ? hostname : domain;
}
