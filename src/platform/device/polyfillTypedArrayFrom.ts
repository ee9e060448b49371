/**
 * Hermes's `TypedArray.from` reads only array-like sources, and returns an empty array for a Set. re2js builds
 * its DFA from a Set, so without this a regex indicator would not match on a phone.
 */
export function polyfillTypedArrayFrom(): void {
  if (Int32Array.from(new Set([1])).length === 1) return;
  const typedArrayClass = Object.getPrototypeOf(Int32Array) as { from(...parameters: unknown[]): unknown };
  const nativeFrom = typedArrayClass.from;
  typedArrayClass.from = function (source, ...mappingParameters) {
    const arrayLike = 'length' in Object(source) ? source : Array.from(source as Iterable<unknown>);
    return nativeFrom.call(this, arrayLike, ...mappingParameters);
  };
}
