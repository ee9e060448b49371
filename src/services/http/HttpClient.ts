import type { AxiosInstance, AxiosRequestConfig, AxiosStatic } from 'axios';
import type { ParsedUrl } from '../../core/url/ParsedUrl';
import { removeFragment, removeUserInfo } from '../../core/url/removeUrlParts';
import type { FetchFunction, FetchInit, FetchResponse } from '../../platform/FetchFunction';
import { rejectOnAbort } from './Deadline';
import { HttpResponse } from './HttpResponse';
import { convertToRequestError, RequestError } from './requestErrors';

/** A mobile browser's headers, because scam sites show a harmless page to anything else. */
const DEFAULT_HEADERS = {
  'User-Agent':
    'Mozilla/5.0 (Linux; Android 10; K) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.0.0 Mobile Safari/537.36',
  Accept: '*/*',
  'Cache-Control': 'no-cache, no-store',
};

export interface RequestOptions {
  signal: AbortSignal;
  headers?: Record<string, string>;
}

/** The app's one axios configuration. Create one per service: axios caches an adapter for each instance. */
export class HttpClient {
  private instance: AxiosInstance | null = null;

  constructor(private readonly fetchFunction: FetchFunction) {}

  /**
   * Sends one GET request, without the URL's user info or fragment, and follows no redirect.
   * Resolves for any status once the headers arrive. Rejects with a `RequestError`.
   */
  async sendRequest(url: ParsedUrl, { signal, headers }: RequestOptions): Promise<HttpResponse> {
    if (isLocalFileUrl(url)) throw new RequestError(`UnknownHostException: ${url.hostname} is reserved`);
    this.instance ??= createAxiosInstance(this.fetchFunction);
    const controller = new AbortController();
    const close = (): void => {
      signal.removeEventListener('abort', close);
      controller.abort();
    };
    signal.addEventListener('abort', close);
    if (signal.aborted) close();
    try {
      // User info would become an Authorization header.
      const request = this.instance.get<FetchResponse>(removeFragment(removeUserInfo(url.href)), {
        headers,
        signal: controller.signal,
        fetchOptions: { bodySignal: controller.signal },
      });
      const { data } = await rejectOnAbort(request, controller.signal);
      return new HttpResponse(data, controller.signal, close);
    } catch (error) {
      close();
      throw convertToRequestError(error);
    }
  }
}

/** expo/fetch on Android reads a local file for any URL that starts with `http://filesystem.local`. */
export function isLocalFileUrl(url: ParsedUrl): boolean {
  return url.hostname.startsWith('filesystem.local');
}

function createAxiosInstance(fetchFunction: FetchFunction): AxiosInstance {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Loaded on first use, not at launch.
  const axios: AxiosStatic = require('axios');
  return axios.create({
    // The default XHR adapter follows redirects whatever `maxRedirects` says.
    adapter: 'fetch',
    env: createAdapterEnvironment(fetchFunction),
    maxRedirects: 0,
    validateStatus: () => true,
    responseType: 'blob',
    transformResponse: [],
    headers: DEFAULT_HEADERS,
  });
}

/**
 * axios buffers a whole body before it applies a size limit, and cannot stream on React Native. So its
 * "blob" is the unread response, and the request runs on `bodySignal`: axios detaches its own signal
 * when it resolves, which would leave the download unstoppable.
 */
function createAdapterEnvironment(fetchFunction: FetchFunction): AxiosRequestConfig['env'] {
  const fetchUnreadResponse = async (
    url: string,
    { method, headers, bodySignal }: FetchInit & { bodySignal: AbortSignal },
  ): Promise<{ status: number; blob: () => FetchResponse }> => {
    const response = await fetchFunction(url, { method, headers: { ...headers }, signal: bodySignal });
    return { status: response.status, blob: () => response };
  };
  // axios's types describe the WHATWG classes, but it accepts null to turn Request and Response off.
  return {
    fetch: fetchUnreadResponse,
    Request: null,
    Response: null,
  } as unknown as AxiosRequestConfig['env'];
}
