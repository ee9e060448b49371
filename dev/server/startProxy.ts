import { lookup } from 'node:dns/promises';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { Readable } from 'node:stream';
import { json as readJson } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import type { ReadableStream } from 'node:stream/web';
import { createNodeFetch } from '../../test/server/createNodeFetch';
import { FIXTURE_ADDRESS, isFixtureHost } from '../../test/server/fixtureHosts';
import { listenOnLoopback, type LoopbackServer } from '../../test/server/listenOnLoopback';
import { UPSTREAM_HEAD_HEADER, type ProxyFetchRequest, type UpstreamHead } from './proxyProtocol';

export interface ProxyOptions {
  /** The only origin that may call the proxy. */
  previewOrigin: string;
  /** Fixture hosts are served by the test server on this port. */
  testServerPort: number;
  /** If false, every host but the fixture hosts is refused without a lookup. */
  allowsRealHosts: boolean;
}

export function startProxy({
  previewOrigin,
  testServerPort,
  allowsRealHosts,
}: ProxyOptions): Promise<LoopbackServer> {
  const fetchUpstream = createNodeFetch((url) => {
    if (isFixtureHost(url.hostname)) return `http://127.0.0.1:${testServerPort}`;
    return allowsRealHosts ? url.origin : null;
  });

  async function forwardRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const { url, ...init } = (await readJson(request)) as ProxyFetchRequest;
    const controller = new AbortController();
    response.on('close', () => controller.abort());
    const upstream = await fetchUpstream(url, { ...init, signal: controller.signal });
    const head: UpstreamHead = { status: upstream.status, headers: [...upstream.headers] };
    response.setHeader(UPSTREAM_HEAD_HEADER, encodeURIComponent(JSON.stringify(head)));
    response.flushHeaders();
    await pipeline(Readable.fromWeb(upstream.body as ReadableStream), response);
  }

  async function resolveHost(hostname: string): Promise<string[]> {
    if (isFixtureHost(hostname)) return [FIXTURE_ADDRESS];
    if (!allowsRealHosts) throw new Error(`getaddrinfo ENOTFOUND ${hostname}: not a fixture host`);
    return (await lookup(hostname, { all: true })).map(({ address }) => address);
  }

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    if (request.url === '/fetch') return forwardRequest(request, response);
    const { hostname } = (await readJson(request)) as { hostname: string };
    response.end(JSON.stringify(await resolveHost(hostname)));
  }

  const server = createServer((request, response) => {
    if (request.method !== 'POST' || request.headers.origin !== previewOrigin) {
      response.writeHead(403).end(`The proxy accepts only POST from Origin ${previewOrigin}`);
      return;
    }
    response.setHeader('Access-Control-Allow-Origin', previewOrigin);
    response.setHeader('Access-Control-Expose-Headers', UPSTREAM_HEAD_HEADER);
    response.setHeader('Content-Type', 'application/octet-stream');
    handleRequest(request, response).catch((error: NodeJS.ErrnoException) => {
      if (response.headersSent) response.destroy();
      else response.writeHead(502).end(`${error.code ?? ''} ${error.message}`.trim());
    });
  });
  return listenOnLoopback(server);
}
