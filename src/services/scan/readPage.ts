import type { ParsedPage } from '../../core/page/html/PageCollector';
import { decodeHtml, parsePage } from '../../core/page/html/parsePage';
import { parseRefreshLocation } from '../../core/response/parseRefresh';
import type { ParsedUrl } from '../../core/url/ParsedUrl';
import { removeFragment } from '../../core/url/removeUrlParts';
import type { HttpResponse, ResponseBody } from '../http/HttpResponse';
import { resolveRedirectTarget, type RedirectTarget } from '../http/redirects';

export const MAX_PAGE_BYTES = 2 * 1024 * 1024;

export const PAGE_REQUEST_HEADERS = {
  Accept: 'text/html,application/xhtml+xml,application/xml;q=0.9,*/*;q=0.8',
  'Accept-Language': 'en-US,en;q=0.9',
};

export interface FetchedPage extends ParsedPage {
  url: ParsedUrl;
  html: string;
  bodyStatus: ResponseBody['status'];
  /** From a Refresh header, a meta refresh or a script that does nothing but redirect. */
  redirectTarget: RedirectTarget | null;
}

/** Reads and parses an HTML response. A body that is cut off or over the limit is parsed as far as it goes. */
export async function readPage(
  response: HttpResponse,
  url: ParsedUrl,
  signal: AbortSignal,
): Promise<FetchedPage> {
  const body = await response.readBody({ maxBytes: MAX_PAGE_BYTES });
  const html = await decodeHtml(body.bytes);
  const page = await parsePage(html, url, () => signal.aborted);
  const bodyStatus = signal.aborted ? 'cutOff' : body.status;
  const redirectTarget =
    getRefreshTarget(response, url) ?? resolveClientRedirect(page.redirectLocation, page.baseUrl, url);
  return { ...page, url, html, bodyStatus, redirectTarget };
}

export function getRefreshTarget(response: HttpResponse, url: ParsedUrl): RedirectTarget | null {
  return resolveClientRedirect(parseRefreshLocation(response.headers.get('refresh') ?? ''), url.href, url);
}

/** Null if there is no `location`, or if the page only reloads itself. */
export function resolveClientRedirect(
  location: string | null,
  baseUrl: string,
  pageUrl: ParsedUrl,
): RedirectTarget | null {
  if (location === null) return null;
  const target = resolveRedirectTarget(location, baseUrl);
  return removeFragment(target.location) === removeFragment(pageUrl.href) ? null : target;
}
