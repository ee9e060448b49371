import { defangUrl, refangText } from './defang';

const HREF = 'https://a.bad.test/x.html?next=http://b.test';

test('defangs a link and the link that it carries', () => {
  expect(defangUrl(HREF)).toBe('hxxps://a[.]bad[.]test/x[.]html?next=hxxp://b[.]test');
});

test('refangs what it defanged', () => {
  expect(refangText(defangUrl(HREF))).toBe(HREF);
});

test.each(['hXXps[://]bad[DOT]test', 'https[:]//bad(.)test', 'h[tt]ps://bad{.}test', 'https://bad [.] test'])(
  'refangs %s',
  (text) => {
    expect(refangText(text)).toBe('https://bad.test');
  },
);
