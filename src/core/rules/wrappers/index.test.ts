import { normalizeUrl } from '../../url/normalizeUrl';
import { isRedirectWrapper, unwrapRedirect } from './index';

const DESTINATION = 'https://my-shop.example/a';
const ENCODED = encodeURIComponent(DESTINATION);

test.each([
  `https://nam12.safelinks.protection.outlook.com/?url=${ENCODED}&data=05`,
  `https://urldefense.proofpoint.com/v1/url?u=${ENCODED}&k=1`,
  'https://urldefense.proofpoint.com/v2/url?u=https-3A__my-2Dshop.example_a&d=DwM',
  `https://urldefense.com/v3/__${DESTINATION}__;!!abc$`,
  `https://linkprotect.cudasvc.com/url?a=${ENCODED}&c=E`,
  `https://secure-web.cisco.com/1abc/${ENCODED}`,
  `https://www.google.co.uk/url?sa=t&q=&url=${ENCODED}`,
  'https://www.google.com/amp/s/my-shop.example/a',
  'https://my--shop-example.translate.goog/a?_x_tr_sl=auto',
  `https://www.bing.com/ck/a?p=1&u=a1${Buffer.from(DESTINATION).toString('base64url')}`,
  `https://l.facebook.com/l.php?u=${ENCODED}&h=AT0`,
  `https://www.youtube.com/redirect?event=video&q=${ENCODED}`,
  `https://abc.r.us-east-1.awstrack.me/L0/${ENCODED}/1/0100`,
])('unwraps %s', (link) => {
  expect(unwrapRedirect(normalizeUrl(link)).destination.href).toBe(DESTINATION);
});

test('restores the characters that Proofpoint version 3 replaces', () => {
  const replacedText = Buffer.from('é#').toString('base64url');
  const link = `https://urldefense.com/v3/__https://shop.example/caf**A*menu__;${replacedText}!!abc$`;

  expect(unwrapRedirect(normalizeUrl(link)).destination.href).toBe('https://shop.example/caf%c3%a9#menu');
});

test.each([
  `https://google.evil.example/url?q=${ENCODED}`,
  `https://www.google.top/url?q=${ENCODED}`,
  `https://a.safelinks.protection.outlook.com.example/?url=${ENCODED}`,
  `https://www.google.com/search?q=${ENCODED}`,
  'https://www.google.com/url?q=javascript:window.alert(1)',
  'https://www.bing.com/ck/a?u=a1x',
])('%s is no wrapper', (link) => {
  expect(isRedirectWrapper(normalizeUrl(link))).toBe(false);
});
