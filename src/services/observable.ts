/** Removes a listener or cancels a timer. Calling it again has no effect. */
export type Unsubscribe = () => void;

export interface ObservableValue<Value> {
  getValue(): Value;
  /** Calls `listener` on each change. It is not called with the current value. */
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

export interface MutableObservableValue<Value> extends ObservableValue<Value> {
  setValue(value: Value): void;
}

export function createObservableValue<Value>(initialValue: Value): MutableObservableValue<Value> {
  const listeners = new Set<(value: Value) => void>();
  let currentValue = initialValue;

  return {
    getValue: () => currentValue,
    setValue(value) {
      if (Object.is(value, currentValue)) return;
      currentValue = value;
      for (const listener of [...listeners]) listener(value);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** Calls `listener` with the current value now, and on each change. */
export function observeValue<Value>(
  observable: ObservableValue<Value>,
  listener: (value: Value) => void,
): Unsubscribe {
  listener(observable.getValue());
  return observable.subscribe(listener);
}
