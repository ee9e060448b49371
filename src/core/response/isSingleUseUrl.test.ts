import { parseUrl } from '../url/parseUrl';
import { isSingleUseUrl } from './isSingleUseUrl';

test.each([
  '/login?token=abc',
  '/auth/action?mode=signIn&oobCode=x1',
  '/callback?code=483920',
  '/unsubscribe',
  '/list?action=opt-out&id=4',
  '/subscription/confirm/17',
  '/verify?u=17',
  '/password-reset/MQ/bx4k2p/',
  '/l/9f86d081884c7d659a2feaa0',
  '/s/123e4567-e89b-12d3-a456-426614174000',
  '/m/QmFzZTYkXVybFRvaWVuSGVyZQ',
  '/open?to=ana%40mail.test',
  '/go?url=https%3A%2F%2Fb.test%2Funsubscribe',
])('%s is single-use', (path) => {
  expect(isSingleUseUrl(parseUrl(path, 'https://a.test'))).toBe(true);
});

test.each([
  '/',
  '/verify',
  '/account/login.php',
  '/parcel?id=17',
  '/search?keyword=shoes&zipcode=10001',
  '/news/the-10-best-phones-of-2026-ranked',
  '/wiki/List_of_iPhone_models_by_year',
  '/sale?utm_campaign=9f86d081884c7d659a2feaa0',
  '/page#token=abc',
])('%s is not', (path) => {
  expect(isSingleUseUrl(parseUrl(path, 'https://a.test'))).toBe(false);
});
