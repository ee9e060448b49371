import { normalizeUrl } from '../url/normalizeUrl';
import { findBrandByHost, findBrandsInText, getBrands } from './brands';

test('at least 300 brands are protected', () => {
  expect(getBrands().length).toBeGreaterThanOrEqual(300);
});

test('no domain or token belongs to two brands', () => {
  const keys = getBrands().flatMap((brand) => [...brand.domains, ...brand.tokens, ...brand.ambiguousTokens]);

  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});

test.each([
  ['https://tools.usps.com/go', 'USPS'],
  ['https://login.microsoftonline.com/', 'Microsoft'],
  ['https://www.amazon.com.br/', 'Amazon'],
  ['https://www.google.co.ke/', 'Google'],
  ['https://online.hmrc.gov.uk/', 'HMRC'],
  ['https://www.googleadservices.com/', 'Google'],
  ['https://opensource.withgoogle.com/', 'Google'],
  ['https://login.windows.net/', 'Microsoft'],
  ['https://aadcdn.msftauth.net/', 'Microsoft'],
  ['https://static-na.payments-amazon.com/', 'Amazon'],
  ['https://files.blob.core.windows.net/', undefined],
  ['https://paypal.co.nf/', undefined],
  ['https://amazon.top/', undefined],
  ['https://paypal.com.example/', undefined],
  ['https://sites.google.com/view/a', undefined],
  ['https://bucket.s3.amazonaws.com/', undefined],
])('the owner of %s is %s', (link, expectedName) => {
  expect(findBrandByHost(normalizeUrl(link))?.name).toBe(expectedName);
});

test.each([
  ['Log in to your PayPal account', ['PayPal']],
  ['CREDIT AGRICOLE - Accès', ['Crédit Agricole']],
  ['Sign in to Office 365', ['Microsoft']],
  ['三井住友カードのログイン', ['SMBC']],
  ['Chase Online | Sign in', ['Chase']],
  ['Chase your dreams', []],
  ['Apple pie recipes', []],
  ['Paypalooza tickets', []],
])('“%s” names %j', (text, expectedNames) => {
  expect(findBrandsInText(text).map((brand) => brand.name)).toEqual(expectedNames);
});
