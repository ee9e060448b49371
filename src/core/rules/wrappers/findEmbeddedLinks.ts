import type { ParsedUrl } from '../../url/ParsedUrl';
import { parseUrl } from '../../url/parseUrl';
import { decodeQueryComponent, parseQueryParameters } from '../../url/query';
import { unwrapRedirect } from './index';

/** Matched against the name in lowercase without separators, so that `return_url` and `ReturnUrl` are the same. */
const REDIRECT_PARAMETER_PATTERN =
  /^(?:[ur]|ru|to|go|out|next|goto|link|href|rurl|adurl|ur[li]|(?:redir|return|continue|dest|target|forward|callback|next|goto|back|jump).*)$/;
const URL_START_PATTERN = /^\s*(?:https?:|[/\\]{2})/i;
const ENCODED_URL_START_PATTERN = /^https?%3a/i;

export interface EmbeddedLink {
  destination: ParsedUrl;
  /** The name of the known wrapper, or undefined for a redirect parameter on any other site. */
  wrapperName?: string;
}

function parseDestination(value: string, url: ParsedUrl): ParsedUrl | null {
  const text = ENCODED_URL_START_PATTERN.test(value) ? decodeQueryComponent(value) : value;
  return URL_START_PATTERN.test(text) ? parseUrl(text, url.href) : null;
}

/** The links that `url` carries directly: a known wrapper's destination, or the values of redirect parameters. */
export function findEmbeddedLinks(url: ParsedUrl): EmbeddedLink[] {
  const unwrappedLink = unwrapRedirect(url);
  if (unwrappedLink) return [unwrappedLink];
  const links: EmbeddedLink[] = [];
  for (const [name, value] of parseQueryParameters(url.search)) {
    if (!REDIRECT_PARAMETER_PATTERN.test(name.toLowerCase().replace(/[-_.]/g, ''))) continue;
    const destination = parseDestination(value, url);
    if (destination) links.push({ destination });
  }
  return links;
}
