import { decodeQueryComponent, parseQueryParameters } from '../../url/query';
import { decodeBase64Url } from './decodeBase64Url';
import type { RedirectWrapper } from './RedirectWrapper';

const HOSTNAME_PATTERN = /^urldefense\.(?:proofpoint\.com|com|us)$/;
const VERSION_3_PATTERN = /\/v3\/__(.+?)__;([\w-]*)/;
/** In version 3, `**A` stands for 2 replaced bytes, `**B` for 3, and so on through this alphabet. */
const RUN_LENGTH_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
const MIN_RUN_LENGTH = 2;

/** `https-3A__a.test_b` gives `https://a.test/b`. */
function decodeVersion2(encodedUrl: string): string {
  return decodeQueryComponent(encodedUrl.replace(/-/g, '%').replace(/_/g, '/'));
}

/** Version 3 replaces special characters with `*` and appends them in base64. */
function decodeVersion3(href: string): string | undefined {
  const [, template, encodedBytes = ''] = VERSION_3_PATTERN.exec(href) ?? [];
  const bytes = decodeBase64Url(encodedBytes);
  let offset = 0;
  return template?.replace(/\*(?:\*([\w-]))?/g, (_, runSymbol?: string) => {
    const byteCount = runSymbol ? RUN_LENGTH_ALPHABET.indexOf(runSymbol) + MIN_RUN_LENGTH : 1;
    offset += byteCount;
    return bytes
      .slice(offset - byteCount, offset)
      .replace(/[\x80-\xff]/g, (byte) => `%${byte.charCodeAt(0).toString(16)}`);
  });
}

export const proofpointWrapper: RedirectWrapper = {
  name: 'Proofpoint',
  extractDestination(url) {
    if (!HOSTNAME_PATTERN.test(url.hostname)) return undefined;
    if (url.pathname.startsWith('/v3/')) return decodeVersion3(url.href);
    const encodedUrl = new Map(parseQueryParameters(url.search)).get('u');
    return encodedUrl && url.pathname.startsWith('/v2/') ? decodeVersion2(encodedUrl) : encodedUrl;
  },
};
