export interface Observable<Value> {
  getValue(): Value;
  /** Returns a function that removes the listener. */
  addListener(listener: (value: Value) => void): () => void;
}

interface MutableObservable<Value> extends Observable<Value> {
  setValue(value: Value): void;
}

/** Holds the state that a service publishes, without a dependency on the store. */
export function createObservable<Value>(
  initialValue: Value,
): MutableObservable<Value> {
  const listeners = new Set<(value: Value) => void>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue(value) {
      currentValue = value;
      for (const listener of listeners) listener(value);
    },
    addListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** Narrows the type, so that only the owner of the state can set it. */
export function exposeReadOnly<Value>(
  observable: Observable<Value>,
): Observable<Value> {
  return observable;
}
