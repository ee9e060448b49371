import fc from 'fast-check';
import { compileIndicatorRegex } from '../compileIndicatorRegex';
import { parseIndicator } from '../parseIndicator';
import { listRequiredLiterals } from './listRequiredLiterals';

test.each([
  ['Kit-\\d+\\.(top|xyz)/gate', ['kit-', '.', '/gate']],
  ['^https?://[a-z|(]{2,8}\\.test$', ['http', '://', '.test']],
  ['ab{0,2}c', ['a', 'c']],
  ['a(?:bc)?d', ['a', 'd']],
  ['login|signin', []],
  ['\\x41b', []],
  ['[]ab]c', []],
])('%s requires %j', (pattern, literals) => {
  expect(listRequiredLiterals(pattern)).toEqual(literals);
});

test('a text that a regex matches contains its required literals', () => {
  const tokens = String.raw`a a b B . \. \\ \d \b \x61 \Qa\E ( (?: (?i) ) (a|b) | ? * + {0} {0,1} { } [ [^ ] ^ $`;
  const joinItems = (items: string[]) =>
    fc.array(fc.constantFrom(...items), { minLength: 1, maxLength: 6 }).map((parts) => parts.join(''));

  fc.assert(
    fc.property(joinItems(tokens.split(' ')), joinItems([...'aAb.1]']), (pattern, text) => {
      if ('reason' in parseIndicator(pattern, 'regex') || !compileIndicatorRegex(pattern).test(text)) return;
      for (const literal of listRequiredLiterals(pattern)) expect(text.toLowerCase()).toContain(literal);
    }),
    { seed: 6, numRuns: 20_000 },
  );
});
