import { bootPhoneEntry } from './phoneEntry';
import { compileIndicatorRegex } from '../../src/core/ioc/compileIndicatorRegex';

beforeAll(() => {
  // As in Hermes, whose IterableToArrayLike ignores the source's iterator.
  const typedArrayClass = Object.getPrototypeOf(Int32Array);
  const nodeFrom = typedArrayClass.from;
  typedArrayClass.from = function (source, ...mappingParameters) {
    return nodeFrom.call(this, Array.prototype.slice.call(source), ...mappingParameters);
  };
  bootPhoneEntry();
});

test("a regex indicator matches with Hermes's TypedArray.from", () => {
  expect(compileIndicatorRegex('/pay[0-9]+').test('https://shop.example/pay42')).toBe(true);
});

test('the polyfill passes on the mapping function', () => {
  expect([...Int32Array.from(new Set([1, 2]), (value) => value * 2)]).toEqual([2, 4]);
});
