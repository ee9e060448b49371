import { findFinding, getVerdict } from '../../../test/support/evaluateLink';

test.each(['203.0.113.7', 'http://[2001:db8::7]/'])('flags: %s', (link) => {
  expect(findFinding(link, 'ip-host')?.severity).toBe('medium');
});

test('forces Suspicious', () => {
  expect(getVerdict('https://203.0.113.7/')).toBe('suspicious');
});

test.each(['203.0.113.7.example'])('ignores digits in a name: %s', (link) => {
  expect(findFinding(link, 'ip-host')).toBeUndefined();
});

test('says that a private address is on a local network', () => {
  expect(findFinding('http://192.168.1.1/', 'ip-host').detail).toContain('local network');
});
