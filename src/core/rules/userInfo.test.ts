import { findFinding } from '../../../test/support/evaluateLink';

test.each(['https://paypal.com@billing.example/', 'https://user:secret@shop.example/'])(
  'flags text before “@”: %s',
  (link) => {
    expect(findFinding(link, 'user-info')?.severity).toBe('high');
  },
);

test('names the brand that the text imitates', () => {
  expect(
    findFinding('https://www.paypal.com@billing.example/', 'user-info').evidence.imitatedBrand.name,
  ).toBe('PayPal');
});

test.each(['https://social.example/@name', 'https://shop.example/?email=a@b.example'])(
  'ignores “@” after the host: %s',
  (link) => {
    expect(findFinding(link, 'user-info')).toBeUndefined();
  },
);

test.each(['https://www.chase.com:login@shop.example/', 'https://secure.chase.com%2Fsignin@shop.example/'])(
  'names the brand although more text follows its address: %s',
  (link) => {
    expect(findFinding(link, 'user-info').evidence.imitatedBrand.name).toBe('Chase');
  },
);
