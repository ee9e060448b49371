import { MAX_FILE_BYTE_COUNT } from '../../core/ioc/limits';
import type { FeedSource } from '../../core/model/iocList';
import { formatByteCount } from '../../core/text/formatByteCount';
import { isPrivateHost } from '../../core/url/hosts';
import type { ParsedUrl } from '../../core/url/ParsedUrl';
import { parseUrl } from '../../core/url/parseUrl';
import { Deadline } from '../http/Deadline';
import type { HttpClient } from '../http/HttpClient';
import type { HttpResponse } from '../http/HttpResponse';
import { getRedirectTarget } from '../http/redirects';
import { classifyRequestError, describeErrorCode } from '../http/requestErrors';
import { UserFacingError } from '../UserFacingError';
import { buildFeedHeaders, getEtagUrl } from './feedHeaders';

export interface DownloadOptions {
  /** The longest wait for a response or for its next bytes. A large feed may take longer as a whole. */
  idleTimeoutMs: number;
  signal: AbortSignal;
  onProgress(receivedBytes: number, totalBytes: number | null): void;
}

export interface FeedDownload extends Pick<FeedSource, 'etag' | 'etagUrl'> {
  bytes: Uint8Array;
}

const MAX_DOWNLOAD_MS = 10 * 60_000;
const MAX_REDIRECT_COUNT = 10;
const OVER_LIMIT_MESSAGE = `The feed is over the limit of ${formatByteCount(MAX_FILE_BYTE_COUNT)}.`;

/** Null if the feed has not changed. Every failure is a `UserFacingError` that names no part of the URL. */
export async function downloadFeed(
  client: HttpClient,
  feed: FeedSource,
  options: DownloadOptions,
): Promise<FeedDownload | null> {
  const deadline = new Deadline(MAX_DOWNLOAD_MS);
  const abort = (): void => deadline.cancel();
  let idleTimer = setTimeout(abort, options.idleTimeoutMs);
  const handleProgress: DownloadOptions['onProgress'] = (receivedBytes, totalBytes) => {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(abort, options.idleTimeoutMs);
    options.onProgress(receivedBytes, totalBytes);
  };
  options.signal.addEventListener('abort', abort);
  if (options.signal.aborted) abort();
  try {
    const { url, response } = await followRedirects(client, feed, deadline.signal);
    if (response.status === 304 && feed.etag && feed.etagUrl === getEtagUrl(url)) return null;
    const bytes = await readFeedBody(response, handleProgress);
    return { bytes, etag: response.headers.get('etag') ?? null, etagUrl: getEtagUrl(url) };
  } catch (error) {
    if (deadline.abortReason)
      throw new UserFacingError(describeErrorCode(options.signal.aborted ? 'cancelled' : 'timeout'));
    if (error instanceof UserFacingError) throw error;
    throw new UserFacingError(describeErrorCode(classifyRequestError(error)));
  } finally {
    // Also closes a response whose body was not read.
    abort();
    deadline.dispose();
    clearTimeout(idleTimer);
    options.signal.removeEventListener('abort', abort);
  }
}

async function followRedirects(
  client: HttpClient,
  feed: FeedSource,
  signal: AbortSignal,
): Promise<{ url: ParsedUrl; response: HttpResponse }> {
  const feedUrl = parseUrl(feed.url);
  if (!feedUrl) throw new UserFacingError('The feed’s address isn’t valid. Edit the feed to fix it.');
  let url = feedUrl;
  for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount += 1) {
    const response = await client.sendRequest(url, { signal, headers: buildFeedHeaders(feed, feedUrl, url) });
    const target = getRedirectTarget(response, url);
    if (!target) return { url, response };
    response.close();
    url = checkRedirect(url, target.url);
  }
  throw new UserFacingError(`The feed redirected more than ${MAX_REDIRECT_COUNT} times.`);
}

function checkRedirect(sourceUrl: ParsedUrl, targetUrl: ParsedUrl | null): ParsedUrl {
  if (!targetUrl) throw new UserFacingError('The feed redirected to something that isn’t a web address.');
  if (sourceUrl.protocol === 'https:' && targetUrl.protocol === 'http:') {
    throw new UserFacingError('The feed redirected to an unencrypted address, so Pretap stopped.');
  }
  if (isPrivateHost(targetUrl) && !isPrivateHost(sourceUrl)) {
    throw new UserFacingError('The feed redirected into your local network, so Pretap stopped.');
  }
  return targetUrl;
}

async function readFeedBody(
  response: HttpResponse,
  onProgress: DownloadOptions['onProgress'],
): Promise<Uint8Array> {
  if (response.status !== 200) throw new UserFacingError(describeStatus(response.status));
  if ((response.declaredByteCount ?? 0) > MAX_FILE_BYTE_COUNT) throw new UserFacingError(OVER_LIMIT_MESSAGE);
  onProgress(0, response.declaredByteCount);
  const { bytes, status } = await response.readBody({ maxBytes: MAX_FILE_BYTE_COUNT, onProgress });
  if (status === 'overLimit') throw new UserFacingError(OVER_LIMIT_MESSAGE);
  if (status === 'cutOff') throw new UserFacingError('The download was cut off before the end.');
  if (bytes.length === 0) throw new UserFacingError('The server sent an empty feed.');
  return bytes;
}

function describeStatus(status: number): string {
  if (status === 401 || status === 403)
    return `The server refused access (HTTP ${status}). Check the key or password in the address.`;
  if (status === 404 || status === 410) return `There is no feed at this address (HTTP ${status}).`;
  if (status === 429) return 'The server is limiting requests (HTTP 429). Try again later.';
  if (status >= 500) return `The server had a problem (HTTP ${status}). Try again later.`;
  return `The server didn’t send the feed (HTTP ${status}).`;
}
