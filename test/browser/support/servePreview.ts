import { createReadStream, statSync } from 'node:fs';
import { createServer } from 'node:http';
import { extname, join, resolve } from 'node:path';
import { listenOnLoopback } from '../../server/listenOnLoopback';

export const PREVIEW_DIRECTORY = resolve(__dirname, '../../../dev/dist');

const CONTENT_TYPES = {
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.css': 'text/css',
  '.wasm': 'application/wasm',
};

/** Serves the exported preview. A path that is no file is one of the app's routes. */
export function servePreview() {
  return listenOnLoopback(
    createServer((request, response) => {
      const requestedPath = join(PREVIEW_DIRECTORY, new URL(request.url, 'http://localhost').pathname);
      const isFile = statSync(requestedPath, { throwIfNoEntry: false })?.isFile();
      const filePath = isFile ? requestedPath : join(PREVIEW_DIRECTORY, 'index.html');
      response.setHeader('Content-Type', CONTENT_TYPES[extname(filePath)] ?? 'application/octet-stream');
      createReadStream(filePath).pipe(response);
    }),
  );
}
