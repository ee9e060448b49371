import { createServer, type IncomingHttpHeaders, type IncomingMessage, type ServerResponse } from 'node:http';
import { listenOnLoopback } from './listenOnLoopback';
import { DEFAULT_ROUTES } from './routes';

export type RouteHandler = (request: IncomingMessage, response: ServerResponse) => void;

export interface RecordedRequest {
  /** The Host header. */
  host: string;
  /** The path with its query. */
  path: string;
  headers: IncomingHttpHeaders;
}

export interface TestServer {
  port: number;
  requests: RecordedRequest[];
  /** `route` is a path (`/page`), which answers on every host, or a host and a path (`a.test/page`). */
  setRoute(route: string, handler: RouteHandler): void;
  close(): Promise<void>;
}

export async function startTestServer(): Promise<TestServer> {
  const routes = new Map(Object.entries(DEFAULT_ROUTES));
  const requests: RecordedRequest[] = [];

  const server = createServer((request, response) => {
    const host = request.headers.host ?? '';
    const path = request.url ?? '/';
    const pathname = path.split('?')[0] ?? '/';
    requests.push({ host, path, headers: request.headers });
    const handler = routes.get(host + pathname) ?? routes.get(pathname);
    if (handler) handler(request, response);
    else response.writeHead(404, { 'Content-Type': 'text/html' }).end('<title>Not found</title>');
  });
  const { port, close } = await listenOnLoopback(server);

  return { port, requests, setRoute: (route, handler) => void routes.set(route, handler), close };
}
