import fc from 'fast-check';
import { extractUrls } from './extractUrls';

const extractHrefs = (text) => extractUrls(text).map((url) => url.href);

const CASES_BY_TOPIC = {
  punctuation: [
    ['(https://a.test/x/).', 'https://a.test/x/'],
    ['(https://a.test/?q=b_(c))', 'https://a.test/?q=b_(c)'],
    ['See "https://a.test/x", or \'https://b.test\'!', 'https://a.test/x', 'https://b.test/'],
    ['Seen https://a.test?It is new', 'https://a.test/'],
    ['Seen https://a.test?Kb1f2 yet', 'https://a.test/?Kb1f2'],
    ['Go to https://example.com.Thanks', 'https://example.com/'],
    ['https://a.test/x—really', 'https://a.test/x'],
    ['https://a.test/?ids[]=1&ids[]=2;', 'https://a.test/?ids[]=1&ids[]=2'],
    ['https://a.test/v/abc_ now', 'https://a.test/v/abc_'],
    ['at https://a.test./x', 'https://a.test./x'],
  ],
  markup: [
    ['[https://a.test/1](https://b.test/2)', 'https://a.test/1', 'https://b.test/2'],
    [
      '**https://a.test/x** _https://b.test/y_ `c.com`',
      'https://a.test/x',
      'https://b.test/y',
      'https://c.com/',
    ],
    ['_example.com_', 'https://example.com/'],
    ['<https://a.test/x|Open>', 'https://a.test/x'],
    ['<a href="https://a.test/x">here</a>', 'https://a.test/x'],
    [
      '👉https://a.test/x👈 🎁example.com🎁 https://b.test🔥',
      'https://a.test/x',
      'https://example.com/',
      'https://b.test/',
    ],
  ],
  'CJK text': [
    ['详情（https://a.test/p）', 'https://a.test/p'],
    ['看https://a.test/1《新》https://b.test/2', 'https://a.test/1', 'https://b.test/2'],
    ['请访问example.com查看', 'https://example.com/'],
    ['点https://a.test/x1领取', 'https://a.test/x1'],
    ['https://a.testをご確認ください', 'https://a.test/'],
    ['https://a.test。谢谢', 'https://a.test/'],
    ['https://a.test。https://b.test。', 'https://a.test/', 'https://b.test/'],
    ['https://a.test/x에서 확인', 'https://a.test/x'],
    ['見て https://a.test/wiki/東京。', 'https://a.test/wiki/%E6%9D%B1%E4%BA%AC'],
    ['見て 例え.jp/a', 'https://xn--r8jz45g.jp/a'],
  ],
  'unusual hosts': [
    ['go http://[2001:db8::7]:81/a now', 'http://[2001:db8::7]:81/a'],
    ['go http://3405803783/pay now', 'http://203.0.113.7/pay'],
    ['go https://paypal.com@bad.test/a now', 'https://paypal.com@bad.test/a'],
    ['go https://bank.test∕a∕@bad.test now', 'https://bank.test%E2%88%95a%E2%88%95@bad.test/'],
    ['go paypal.com@bad.top/login now', 'https://paypal.com@bad.top/login'],
    ['go https://paypal.com。bad。top/a now', 'https://paypal.com.bad.top/a'],
    ['go https://a.com登录.bad.cn/a now', 'https://a.xn--com-vj3fu53h.bad.cn/a'],
    ['go https://ｅｘａｍｐｌｅ．ｃｏｍ/a now', 'https://example.com/a'],
    ['go https://%65xample.com/a now', 'https://example.com/a'],
    ['go https:\\\\a_b.test\\x now', 'https://a_b.test/x'],
    ['go pаypal.com now', 'https://xn--pypal-4ve.com/'],
    ['сайт пример.рф тут', 'https://xn--e1afmkfd.xn--p1ai/'],
  ],
  'no scheme': [
    ['Home now.It rained, see example.com/map', 'https://example.com/map'],
    ['Pay the fee at 203.0.113.7/pay today', 'https://203.0.113.7/pay'],
    ['Pay at 203.0.113.7 today', 'https://203.0.113.7/'],
    ['Parcel held: usps-redelivery-fee.top/track, reply Y', 'https://usps-redelivery-fee.top/track'],
    ['PARCEL HELD. PAY USPS-FEE.TOP/Ab NOW', 'https://usps-fee.top/Ab'],
    ['Info:Example.Com.Thanks', 'https://example.com/'],
    ['Get files.zip/a or www.notes.md', 'https://files.zip/a', 'https://www.notes.md/'],
    ['Use secure-bank.us or paypalsecure.us today', 'https://secure-bank.us/', 'https://paypalsecure.us/'],
    ['Visit shop.it for more', 'https://shop.it/'],
    ['Join on zoom.us today', 'https://zoom.us/'],
    ['Visit potion.so or sklep.pl now', 'https://potion.so/', 'https://sklep.pl/'],
    ['Sold by amazon.in.', 'https://amazon.in/'],
    ['Try example.com:8443 or htps://bad.top/a', 'https://example.com:8443/', 'https://bad.top/a'],
  ],
  'text that is no link': [
    ['Mail a@example.com about report.pdf, version 1.2.3'],
    ['Mail first.name+tag@mail.example.com or a[@]bad[.]com'],
    ['See notes.md, setup.py:42, photo.zip and src/main.cc'],
    ['Home now.it rained. HOME NOW.IT RAINED. Done.Call me at 5pm.no later'],
    ['1.Open the app 2.click Pay, at 5.km/h'],
    ['Updated to 1.2.3.4. New sign-in from 203.0.113.7'],
    ['e.g. $3.50, U.S.A., i.e. 10.30am'],
    ['ftp://files.example.com/a and https:// alone'],
  ],
  obfuscation: [
    ['hxxps://bad[.]test/a', 'https://bad.test/a'],
    ['hXXp[:]//bad(.)test and bad [dot] com', 'http://bad.test/', 'https://bad.com/'],
    ['ht\u200Btps://b\u200Dad.te\u00ADst/a\u2060b', 'https://bad.test/ab'],
    ['\u202Ahttps://a.test/x\u202C', 'https://a.test/x'],
  ],
  'several links': [
    ['https://a.test/x and again https://A.test/x', 'https://a.test/x'],
    ['https://a.test/1,https://b.test/2\r\nc.com', 'https://a.test/1', 'https://b.test/2', 'https://c.com/'],
    ['now.Seehttps://a.testhttps://b.test/2', 'https://a.test/', 'https://b.test/2'],
    ['go https://a.test/?next=https://b.test/2', 'https://a.test/?next=https://b.test/2'],
    ['go example.com/web/https://b.test/2', 'https://example.com/web/https://b.test/2'],
  ],
  ellipses: [
    ['Sign in at https://www.paypal.c…'],
    ['Sign in at https://www.paypal.com…'],
    ['Sign in at https://www.paypal.co...'],
    ['Sign in at https://paypal.com.secu... now'],
    ['Sign in at paypal.com.…'],
    ['Sign in at https://www.pay…pal.com/a'],
    ['Read https://a.test/long/pa…', 'https://a.test/long/pa'],
    ['Read https://a.test/page...', 'https://a.test/page'],
    ['Have a look at example.com...', 'https://example.com/'],
    ['wait...example.de... nice', 'https://example.de/'],
    ['See https://a.test/compare/v1...v2', 'https://a.test/compare/v1...v2'],
  ],
};

describe.each(Object.entries(CASES_BY_TOPIC))('%s', (_topic, cases) => {
  test.each(cases.map(([text, ...expectedHrefs]) => ({ text, expectedHrefs })))(
    '$text',
    ({ text, expectedHrefs }) => {
      expect(extractHrefs(text)).toEqual(expectedHrefs);
    },
  );
});

const FRAGMENTS = [
  'https://',
  'http:',
  '://',
  'a',
  'com',
  'It',
  '1',
  'xn--',
  '[.]',
  '...',
  '\ud800',
  ...'./\\@:?#%[]()_- …。看🔥\u200B',
];
const textArbitrary = fc.string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 30, size: 'max' });

test('returns only web links, whatever the text', () => {
  const property = fc.property(textArbitrary, (text) =>
    extractHrefs(text).every((href) => /^https?:\/\//.test(href)),
  );
  fc.assert(property, { seed: 1, numRuns: 5_000 });
});

test('finds a link on its own line, whatever surrounds it', () => {
  const property = fc.property(textArbitrary, textArbitrary, (textBefore, textAfter) =>
    extractHrefs(`${textBefore}\nhttps://bad.test/x\n${textAfter}`).includes('https://bad.test/x'),
  );
  fc.assert(property, { seed: 1, numRuns: 5_000 });
});
