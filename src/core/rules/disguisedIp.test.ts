import { findFinding } from '../../../test/support/evaluateLink';
import { parseUrl } from '../url/parseUrl';
import { evaluateStaticRules } from './evaluateStaticRules';

test.each([
  'http://3405803783/pay',
  'http://0xcb.0.113.7/',
  'http://0313.0.0161.7:81/',
  'http://a@203.0.28935/',
  'http://[::ffff:203.0.113.7]/',
])('flags: %s', (link) => {
  expect(findFinding(link, 'disguised-ip')?.severity).toBe('medium');
});

test.each(['203.0.113.7/pay', 'HTTP://203.0.113.7:81', 'http://[2001:DB8::7]/'])(
  'ignores the usual form: %s',
  (link) => {
    expect(findFinding(link, 'disguised-ip')).toBeUndefined();
  },
);

test('ignores a relative redirect on an IP host', () => {
  const { findings } = evaluateStaticRules(parseUrl('2', 'http://203.0.113.7/chain/3'));

  expect(findings.map((finding) => finding.ruleId)).toEqual(['ip-host']);
});
