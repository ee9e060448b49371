import type { Indicator } from '../model/ioc';
import type { ParsedUrl } from '../url/ParsedUrl';
import { parseUrl } from '../url/parseUrl';

export function getUrlKey(url: ParsedUrl, { includeQuery }: { includeQuery: boolean }): string {
  const path = url.pathname.replace(/\/$/, '');
  return `${url.hostname}${url.port && `:${url.port}`}${path}${includeQuery ? url.search : ''}`;
}

/** The identity of an indicator among those of its type. Only a URL's key differs from its value. */
export function getIndicatorKey({ type, value }: Indicator): string {
  const url = type === 'url' ? parseUrl(value) : null;
  return url ? getUrlKey(url, { includeQuery: true }) : value;
}
