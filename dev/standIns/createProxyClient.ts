import type { Dependencies } from '../../src/platform/Dependencies';
import type { NetworkMonitor } from '../../src/platform/NetworkMonitor';
import { UPSTREAM_HEAD_HEADER, type ProxyFetchRequest, type UpstreamHead } from '../server/proxyProtocol';

/** The preview's network access. A page cannot read other sites' responses, so the loopback proxy does. */
export function createProxyClient(
  proxyOrigin: string,
  networkMonitor: NetworkMonitor,
): Pick<Dependencies, 'fetch' | 'resolveHost'> {
  async function postToProxy(path: string, body: object, signal?: AbortSignal): Promise<Response> {
    if (!(await networkMonitor.getState()).isOnline) throw new Error('connect ENETUNREACH');
    const response = await fetch(proxyOrigin + path, { method: 'POST', body: JSON.stringify(body), signal });
    if (!response.ok) throw new Error(await response.text());
    return response;
  }

  return {
    async fetch(url, { method, headers, signal }) {
      const response = await postToProxy(
        '/fetch',
        { url, method, headers } satisfies ProxyFetchRequest,
        signal,
      );
      const head: UpstreamHead = JSON.parse(
        decodeURIComponent(response.headers.get(UPSTREAM_HEAD_HEADER) ?? ''),
      );
      return { ...head, body: response.body };
    },
    resolveHost: async (hostname) => (await postToProxy('/resolve', { hostname })).json(),
  };
}
