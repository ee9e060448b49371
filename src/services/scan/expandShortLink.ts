import { isShortener } from '../../core/data/shorteners';
import type { ScanErrorCode } from '../../core/model/scan';
import type { Settings } from '../../core/model/settings';
import { isHtmlResponse } from '../../core/response/downloads';
import type { ParsedUrl } from '../../core/url/ParsedUrl';
import { Deadline } from '../http/Deadline';
import { getRedirectTarget } from '../http/redirects';
import { classifyRequestError, RequestError } from '../http/requestErrors';
import { PAGE_REQUEST_HEADERS, readPage } from './readPage';
import { RequestPolicy } from './RequestPolicy';
import type { VisitDependencies } from './Visit';

export type ShortLinkExpansion =
  | { status: 'expanded'; destination: ParsedUrl }
  | { status: 'noRedirect' }
  | { status: 'failed'; errorCode: ScanErrorCode };

/** Contacts known shorteners only, under the same restrictions as a follow-up. */
export async function expandShortLink(
  dependencies: VisitDependencies,
  shortUrl: ParsedUrl,
  { timeoutSec, maxRedirects }: Settings,
  signal?: AbortSignal,
): Promise<ShortLinkExpansion> {
  const deadline = new Deadline(timeoutSec * 1000, signal);
  const policy = new RequestPolicy('followUp', dependencies.resolveHost, deadline.signal);
  let url = shortUrl;
  try {
    for (let redirectCount = 0; redirectCount < maxRedirects && isShortener(url); redirectCount += 1) {
      const iocFindings = await dependencies.iocMatcher.findIocFindings([{ url, location: 'redirect' }]);
      const { restriction } = await policy.decideRequest(
        url,
        iocFindings.some(({ category }) => category === 'ioc'),
      );
      const nextUrl = restriction ? null : await requestRedirectUrl(dependencies, url, deadline.signal);
      if (!nextUrl) break;
      url = nextUrl;
    }
    return url === shortUrl ? { status: 'noRedirect' } : { status: 'expanded', destination: url };
  } catch (error) {
    return { status: 'failed', errorCode: classifyRequestError(error, deadline) };
  } finally {
    deadline.dispose();
  }
}

async function requestRedirectUrl(
  { httpClient }: VisitDependencies,
  url: ParsedUrl,
  signal: AbortSignal,
): Promise<ParsedUrl | null> {
  const response = await httpClient.sendRequest(url, { signal, headers: PAGE_REQUEST_HEADERS });
  try {
    // These are worth a retry, which "no redirect" would not get.
    if (response.status >= 500 || response.status === 429)
      throw new RequestError(`HTTP status ${response.status}`);
    const httpRedirect = getRedirectTarget(response, url);
    if (httpRedirect || !isHtmlResponse(response.headers, url)) return httpRedirect?.url ?? null;
    const { redirectTarget, bodyStatus } = await readPage(response, url, signal);
    if (!redirectTarget && bodyStatus === 'cutOff') throw new RequestError('The body was cut off');
    return redirectTarget?.url ?? null;
  } finally {
    response.close();
  }
}
