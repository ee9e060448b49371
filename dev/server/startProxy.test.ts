import { startTestServer } from '../../test/server/startTestServer';
import { UPSTREAM_HEAD_HEADER } from './proxyProtocol';
import { startProxy } from './startProxy';

const PREVIEW_ORIGIN = 'http://localhost:8081';

let server;
let proxy;
beforeEach(async () => {
  server = await startTestServer();
  proxy = await startProxy({
    previewOrigin: PREVIEW_ORIGIN,
    testServerPort: server.port,
    allowsRealHosts: false,
  });
});
afterEach(() => Promise.all([proxy.close(), server.close()]));

function fetchThroughProxy(url, origin = PREVIEW_ORIGIN) {
  return fetch(`${proxy.origin}/fetch`, {
    method: 'POST',
    headers: { Origin: origin },
    body: JSON.stringify({ url }),
  });
}

test('a redirect is reported and not followed', async () => {
  const response = await fetchThroughProxy('https://start.example/chain');

  expect(JSON.parse(decodeURIComponent(response.headers.get(UPSTREAM_HEAD_HEADER))).status).toBe(301);
  expect(server.requests).toHaveLength(1);
});

test.each(['https://other.example', 'null'])('a call from origin %s is refused', async (origin) => {
  const response = await fetchThroughProxy('https://start.example/', origin);

  expect([response.status, server.requests]).toEqual([403, []]);
});

test('without real hosts allowed, a host that is no fixture is refused', async () => {
  const response = await fetchThroughProxy(`http://127.0.0.1:${server.port}/`);

  expect([response.status, server.requests]).toEqual([502, []]);
});
