import type { OutgoingHttpHeaders } from 'node:http';
import type { RouteHandler } from './startTestServer';

export const SECURITY_HEADERS = {
  'Strict-Transport-Security': 'max-age=31536000',
  'Content-Security-Policy': "default-src 'self'",
  'X-Frame-Options': 'DENY',
  'X-Content-Type-Options': 'nosniff',
  'Referrer-Policy': 'no-referrer',
};

export function respondWith(
  status: number,
  headers: OutgoingHttpHeaders,
  body: string | Buffer = '',
): RouteHandler {
  return (_request, response) => void response.writeHead(status, headers).end(body);
}

export function respondWithPage(html: string, headers: OutgoingHttpHeaders = {}): RouteHandler {
  return respondWith(200, { 'Content-Type': 'text/html; charset=utf-8', ...headers }, html);
}

export function respondWithText(text: string, headers: OutgoingHttpHeaders = {}): RouteHandler {
  return respondWith(200, { 'Content-Type': 'text/plain; charset=utf-8', ...headers }, text);
}

export function respondWithRedirect(location: string, status: number = 302): RouteHandler {
  return respondWith(status, { Location: location });
}
