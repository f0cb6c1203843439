/** Returns a function that computes a key's value only once. Beyond `maxSize` keys, the oldest is dropped. */
export function createBoundedCache<Value extends string | object>(
  maxSize: number,
): (key: string, computeValue: () => Value) => Value {
  const values = new Map<string, Value>();
  return (key, computeValue) => {
    const cachedValue = values.get(key);
    if (cachedValue !== undefined) return cachedValue;
    if (values.size === maxSize) {
      const [oldestKey] = values.keys();
      values.delete(oldestKey);
    }
    const value = computeValue();
    values.set(key, value);
    return value;
  };
}
