import { findFinding } from '../../../test/support/evaluateLink';

test.each(['münchen.de', 'пример.рф', '日本語のサイト.jp', '한국어.kr', 'www.bücher.ch'])(
  'is info for a name that fits its country: %s',
  (link) => {
    expect(findFinding(link, 'international-host')?.severity).toBe('info');
  },
);

test.each(['pаypal.com', 'münchen.com', 'пример.de', 'exаmple.ru', 'xn--a.com'])(
  'flags any other name: %s',
  (link) => {
    expect(findFinding(link, 'international-host')?.severity).toBe('high');
  },
);

test.each(['päypal.de'])('flags an imitation even in its country’s letters: %s', (link) => {
  expect(findFinding(link, 'international-host')?.severity).toBe('high');
});

test.each(['shop.example/münchen'])('ignores an ASCII host: %s', (link) => {
  expect(findFinding(link, 'international-host')).toBeUndefined();
});
