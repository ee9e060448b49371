import { findFinding } from '../../../test/support/evaluateLink';

test.each(['secure-parcels.example', 'paypalverify.example'])(
  'flags a keyword in the site’s name: %s',
  (link) => {
    expect(findFinding(link, 'host-keyword')?.severity).toBe('medium');
  },
);

test.each(['login.shop.example', 'accounting-firm.example', 'invoice.example', 'secureserver.net'])(
  'ignores a subdomain, a longer word and a listed site: %s',
  (link) => {
    expect(findFinding(link, 'host-keyword')).toBeUndefined();
  },
);

test('is low for a plain compound word', () => {
  expect(findFinding('securityweekly.example', 'host-keyword').severity).toBe('low');
});
