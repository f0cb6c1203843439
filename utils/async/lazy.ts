/** Returns a getter that calls `createValue` on first use and caches the result. */
export function createLazyGetter<Value extends object>(
  createValue: () => Value,
): () => Value {
  let value: Value | undefined;
  return () => (value ??= createValue());
}
