/** An http or https URL, parsed as a browser parses it. */
export interface ParsedUrl {
  /** The text that was parsed, trimmed. A link from `extractUrls` or `interpretScanInput` is already refanged. */
  input: string;
  /** The normalized URL. */
  href: string;
  protocol: 'http:' | 'https:';
  /** The text before "@" in the authority, percent-encoded, or an empty string. */
  userInfo: string;
  /** Lowercase ASCII (punycode), without a trailing dot. An IPv6 address is in brackets. */
  hostname: string;
  /** `hostname` with punycode labels decoded. */
  unicodeHostname: string;
  /** An empty string for the scheme's default port. */
  port: string;
  pathname: string;
  /** With its leading "?", or an empty string. */
  search: string;
  /** With its leading "#", or an empty string. */
  hash: string;
  isIp: boolean;
  /** `a.b.co.uk` gives `b.co.uk`, and `a.pages.dev` gives `a.pages.dev`. Null for an IP address or a bare suffix. */
  registrableDomain: string | null;
  /** `co.uk` or `pages.dev`. An empty string for an IP address. */
  publicSuffix: string;
  /** True if `publicSuffix` belongs to a hosting provider, such as `pages.dev`. */
  isPrivateSuffix: boolean;
  /** The labels before `registrableDomain`, or an empty string. */
  subdomain: string;
}
