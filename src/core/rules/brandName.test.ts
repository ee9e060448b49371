import { findFinding, getVerdict } from '../../../test/support/evaluateLink';

test.each(['spotify-charts.example'])('notes a brand name in another site’s name: %s', (link) => {
  expect(findFinding(link, 'brand-name')?.severity).toBe('low');
});

test.each(['spotify.example'])('weighs the exact name more: %s', (link) => {
  expect(findFinding(link, 'brand-name')?.severity).toBe('medium');
});

test('leaves the link Safe by itself', () => {
  expect(getVerdict('spotify-charts.example')).toBe('safe');
});

test.each(['apple-orchard.example', 'spotify-login.example'])(
  'ignores an ambiguous or already scored name: %s',
  (link) => {
    expect(findFinding(link, 'brand-name')).toBeUndefined();
  },
);
