import { BRAND_SIGN_IN_PAGE, INJECTED_TRACKER_PAGE, NEWS_PAGE } from './fixturePages';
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
  '/news': respondWithPage(NEWS_PAGE),
  '/brand-sign-in': respondWithPage(BRAND_SIGN_IN_PAGE),
  '/injected-tracker': respondWithPage(INJECTED_TRACKER_PAGE, SECURITY_HEADERS),
  '/to-ip': respondWithRedirect('https://links.example/to-ip/2', 301),
  '/to-ip/2': respondWithRedirect('http://parcel-status.example/to-ip/3'),
  '/to-ip/3': respondWithRedirect('http://203.0.113.7/parcel'),
  '/parcel': respondWithPage('<!doctype html><title>Your parcel is waiting</title>'),
  '/download.apk': respondWith(200, { 'Content-Type': 'application/vnd.android.package-archive' }, 'PK'),
  '/loop': respondWithRedirect('/loop/2'),
  '/loop/2': respondWithRedirect('/loop'),
  '/meta-refresh': respondWithPage(
    '<meta http-equiv="refresh" content="0; url=https://shop.example/landing">',
  ),
  '/stalled': () => undefined,
  '/feeds/plain.txt': respondWithText('# Sample feed\nbad.test\nhttps://worse.test/login\n198.51.100.0/24\n'),
  '/feeds/error': respondWith(500, { 'Content-Type': 'text/plain' }, 'Internal Server Error'),
};
