import {
  respondWith,
  respondWithPage,
  respondWithRedirect,
  respondWithText,
  SECURITY_HEADERS,
} from './responses';
import type { RouteHandler } from './startTestServer';

const PLAIN_PAGE = '<!doctype html><title>Example page</title><h1>Example page</h1>';
const { 'Strict-Transport-Security': _hsts, ...HEADERS_WITHOUT_HSTS } = SECURITY_HEADERS;

/** What the test server answers on any fixture host, in tests and in the preview. */
export const DEFAULT_ROUTES: Record<string, RouteHandler> = {
  '/': respondWithPage(PLAIN_PAGE, SECURITY_HEADERS),
  '/chain': respondWithRedirect('/chain/2', 301),
  '/chain/2': respondWithRedirect('https://links.example/chain/3', 302),
  '/chain/3': respondWithRedirect('https://shop.example/landing', 307),
  '/landing': respondWithPage(PLAIN_PAGE, SECURITY_HEADERS),
  '/no-hsts': respondWithPage(PLAIN_PAGE, HEADERS_WITHOUT_HSTS),
  '/cookies': respondWithPage(PLAIN_PAGE, {
    ...SECURITY_HEADERS,
    'Set-Cookie': [
      'session=1; Secure; HttpOnly; SameSite=Lax',
      'visitor=2; Expires=Wed, 21 Oct 2099 07:28:00 GMT',
      'theme=dark; Secure',
    ],
  }),
  '/stalled': () => undefined,
  '/feeds/plain.txt': respondWithText('# Sample feed\nbad.test\nhttps://worse.test/login\n198.51.100.0/24\n'),
  '/feeds/error': respondWith(500, { 'Content-Type': 'text/plain' }, 'Internal Server Error'),
};
