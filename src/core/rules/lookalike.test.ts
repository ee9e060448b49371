import { findFinding } from '../../../test/support/evaluateLink';

test.each([
  ['paypa1-login.example', 'paypa1', 'paypal.com'],
  ['paypa1login.example', 'paypa1', 'paypal.com'],
  ['arnazon.com', 'arnazon', 'amazon.com'],
  ['amzaon.example', 'amzaon', 'amazon.com'],
  ['faceb00k.com', 'faceb00k', 'facebook.com'],
  ['pаypal.com', 'pаypal', 'paypal.com'],
  ['netflx.example', 'netflx', 'netflix.com'],
  ['appple.com', 'appple', 'apple.com'],
  ['app1e.com', 'app1e', 'apple.com'],
  ['dh1-parcel.example', 'dh1', 'dhl.com'],
  ['wells-farg0.example', 'wells-farg0', 'wellsfargo.com'],
  ['steamcomunlty.example', 'steamcomunlty', 'steampowered.com'],
  ['wikipedla.org', 'wikipedla', 'wikipedia.org'],
  ['githb.com', 'githb', 'github.com'],
  ['ebya.com', 'ebya', 'ebay.com'],
  ['uspss.com', 'uspss', 'usps.com'],
  ['yaho.com', 'yaho', 'yahoo.com'],
  ['discrod.com', 'discrod', 'discord.com'],
  ['pay.pal.com', 'pay.pal', 'paypal.com'],
  ['paypal.cm', 'paypal.cm', 'paypal.com'],
  ['micros0ft.shop.example', 'micros0ft', 'microsoft.com'],
])('names the imitated site: %s', (link, deceptiveText, domain) => {
  expect(findFinding(link, 'lookalike')).toMatchObject({
    severity: 'high',
    evidence: { deceptiveText, imitatedBrand: { domain } },
  });
});

test.each(['cloud.example', 'finance.example', 'goggle.example'])('ignores a dictionary word: %s', (link) => {
  expect(findFinding(link, 'lookalike')).toBeUndefined();
});

test.each(['etsy.com', 'gitlab.com', 'paypay.ne.jp', 'amazon.com.br'])(
  'ignores a listed domain: %s',
  (link) => {
    expect(findFinding(link, 'lookalike')).toBeUndefined();
  },
);

test.each(['pcloud.example', 'batimes.example', 'canon-europe.example', 'a01.shop.example'])(
  'ignores an honest name that is one edit away: %s',
  (link) => {
    expect(findFinding(link, 'lookalike')).toBeUndefined();
  },
);

test.each([
  ['paypa1.example', 'The digit 1 stands in for the letter l.'],
  ['paypai.example', 'The letter i stands in for the letter l.'],
  ['pаypal.com', 'only looks like the letter a.'],
  ['arnazon.com', '“arnazon” is made to look like “amazon”.'],
  ['netflx.example', '“netflx” is a slight misspelling of “netflix”.'],
])('explains the difference in %s', (link, explanation) => {
  expect(findFinding(link, 'lookalike').detail).toContain(explanation);
});

test.each(['dhlexpress.example', 'posti.example', 'etransfer.example', 'ebya.example', 'google.co'])(
  'ignores another name that shares most letters: %s',
  (link) => {
    expect(findFinding(link, 'lookalike')).toBeUndefined();
  },
);

test('does not claim to know who owns the site', () => {
  expect(findFinding('paypal.cm', 'lookalike').detail).toContain('This is not a known address of PayPal.');
});
