import fc from 'fast-check';
import { sortInSlices } from './sortInSlices';

const compareNumbers = (first, second) => first - second;

test.each([0, 1, 1001, 20_000])('sorts %i items as Array.prototype.sort does', async (itemCount) => {
  const items = fc.sample(fc.integer({ min: 0, max: 9999 }), { seed: 1, numRuns: itemCount });

  expect(await sortInSlices(items, compareNumbers)).toEqual([...items].sort(compareNumbers));
});
