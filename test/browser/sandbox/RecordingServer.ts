import { once } from 'node:events';
import type { IncomingHttpHeaders, RequestListener, Server } from 'node:http';
import type { AddressInfo } from 'node:net';

/** A loopback server that records every connection and request. */
export class RecordingServer {
  requests: { path: string; headers: IncomingHttpHeaders }[] = [];
  connectionCount = 0;
  private readonly routes = new Map<string, RequestListener>();

  constructor(private readonly server: Server) {
    server.on('connection', () => this.connectionCount++);
    server.on('request', (request, response) => {
      this.requests.push({ path: request.url, headers: request.headers });
      const handleRequest = this.routes.get(request.url);
      if (handleRequest) handleRequest(request, response);
      else response.writeHead(404).end();
    });
  }

  get port() {
    return (this.server.address() as AddressInfo).port;
  }

  async start() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return this;
  }

  route(path: string, handleRequest: RequestListener) {
    this.routes.set(path, handleRequest);
  }

  serve(path: string, body: string, contentType = 'text/javascript') {
    this.route(path, (_, response) => response.writeHead(200, { 'Content-Type': contentType }).end(body));
  }

  reset() {
    this.server.closeAllConnections();
    this.routes.clear();
    this.requests = [];
    this.connectionCount = 0;
  }

  stop() {
    this.server.close();
    this.server.closeAllConnections();
  }
}
