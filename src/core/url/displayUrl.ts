import type { ParsedUrl } from './ParsedUrl';

/** In this order, the parts concatenate to the displayed link. */
export interface UrlDisplayParts {
  /** With its "://". */
  scheme: string;
  /** With its "@", or an empty string. */
  userInfo: string;
  /** With its trailing dot, or an empty string. */
  subdomain: string;
  /** The registrable domain in Unicode, or the whole host if it has none. */
  domain: string;
  /** Port, path, query and fragment. */
  rest: string;
}

const ESCAPED_CHARACTER_PATTERN = /[\p{Cc}\p{Default_Ignorable_Code_Point}\u2028\u2029]/gu;

/** Shows control, bidirectional and zero-width characters by their code point: U+202E gives `\u{202E}`. */
export function escapeInvisibleCharacters(text: string): string {
  return text.replace(ESCAPED_CHARACTER_PATTERN, (character) => {
    const hexDigits = (character.codePointAt(0) ?? 0).toString(16).toUpperCase();
    return `\\u{${hexDigits.padStart(4, '0')}}`;
  });
}

export function splitUrlForDisplay(url: ParsedUrl): UrlDisplayParts {
  const labels = escapeInvisibleCharacters(url.unicodeHostname).split('.');
  const domainLabelCount = url.registrableDomain?.split('.').length ?? labels.length;
  const subdomainLabels = labels.slice(0, -domainLabelCount);
  const pathIndex = url.href.indexOf('/', `${url.protocol}//`.length);
  return {
    scheme: `${url.protocol}//`,
    userInfo: url.userInfo && `${url.userInfo}@`,
    subdomain: subdomainLabels.map((label) => `${label}.`).join(''),
    domain: labels.slice(-domainLabelCount).join('.'),
    rest: (url.port && `:${url.port}`) + url.href.slice(pathIndex),
  };
}
