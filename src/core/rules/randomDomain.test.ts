import { findFinding } from '../../../test/support/evaluateLink';

test.each(['xkqzvbwt.example', 'qj7xz2kvwp.example'])('notes: %s', (link) => {
  expect(findFinding(link, 'random-domain')?.severity).toBe('low');
});

test.each(['gardenfurniture.example', 'stadtwerke.example', 'xkq.example', 'xkqzvbwt.shop.example'])(
  'ignores: %s',
  (link) => {
    expect(findFinding(link, 'random-domain')).toBeUndefined();
  },
);
