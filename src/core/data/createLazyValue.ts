/** Returns a getter that calls `createValue` on first use, so that bundled data does not delay launch. */
export function createLazyValue<Value>(createValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= createValue());
}
