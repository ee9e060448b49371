import type { FeedSource } from '../../core/model/iocList';
import type { ParsedUrl } from '../../core/url/ParsedUrl';

/** Without the query, because a redirect to a signed download URL changes it on every request. */
export function getEtagUrl({ protocol, hostname, port, pathname }: ParsedUrl): string {
  return `${protocol}//${hostname}${port && `:${port}`}${pathname}`;
}

/** The headers for `requestUrl`, which is `feedUrl` or a redirect from it. Other hosts get no credentials or ETag. */
export function buildFeedHeaders(
  { etag, etagUrl }: FeedSource,
  feedUrl: ParsedUrl,
  requestUrl: ParsedUrl,
): Record<string, string> {
  const headers: Record<string, string> = {};
  if (etag && etagUrl === getEtagUrl(requestUrl)) headers['If-None-Match'] = etag;
  if (feedUrl.userInfo && requestUrl.hostname === feedUrl.hostname && requestUrl.port === feedUrl.port) {
    headers.Authorization = `Basic ${encodeCredentials(feedUrl.userInfo)}`;
  }
  return headers;
}

/** `userInfo` is percent-encoded ASCII, and `btoa` takes one character for each byte. */
function encodeCredentials(userInfo: string): string {
  const credentials = userInfo.includes(':') ? userInfo : `${userInfo}:`;
  return btoa(
    credentials.replace(/%([\da-f]{2})/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16))),
  );
}
