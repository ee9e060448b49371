import { request as sendHttpRequest, type IncomingMessage } from 'node:http';
import { request as sendHttpsRequest } from 'node:https';
import { Readable } from 'node:stream';
import type { FetchFunction, FetchResponse } from '../../src/platform/FetchFunction';

// Reading any of these globals loads Node's own fetch, which crashes without WebAssembly. axios reads them
// when it loads.
if (typeof WebAssembly === 'undefined') {
  for (const name of ['fetch', 'FormData', 'Headers', 'Request', 'Response']) {
    Reflect.deleteProperty(globalThis, name);
  }
}

/** Returns the origin that serves `url`, such as `http://127.0.0.1:4000`, or null to refuse it. */
export type OriginRouter = (url: URL) => string | null;

/** A `FetchFunction` on `node:http`. Node's own fetch needs WebAssembly, which `node --jitless` lacks. */
export function createNodeFetch(routeOrigin: OriginRouter): FetchFunction {
  return (url, { method, headers, signal }) =>
    new Promise((resolve, reject) => {
      const target = new URL(url);
      const origin = routeOrigin(target);
      if (!origin) throw new Error(`getaddrinfo ENOTFOUND ${target.hostname}: not a fixture host`);
      const sendRequest = origin.startsWith('https:') ? sendHttpsRequest : sendHttpRequest;
      const path = target.pathname + target.search;
      const options = { method, path, signal, agent: false, headers: { ...headers, Host: target.host } };
      sendRequest(origin, options, (response) => resolve(convertResponse(response)))
        .on('error', reject)
        .end();
    });
}

function convertResponse(response: IncomingMessage): FetchResponse {
  return {
    status: response.statusCode ?? 0,
    // Joined with commas, as expo/fetch delivers repeated headers.
    headers: Object.entries(response.headers).map(([name, value]) => [name, [value].flat().join(', ')]),
    body: Readable.toWeb(response) as FetchResponse['body'],
  };
}
