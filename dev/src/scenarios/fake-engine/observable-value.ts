export interface ObservableValue<Value> {
  get: () => Value;
  set: (value: Value) => void;
}

export function createObservableValue<Value>(
  initialValue: Value,
  onChange: (value: Value) => void,
): ObservableValue<Value> {
  let currentValue = initialValue;
  return {
    get: () => currentValue,
    set(value) {
      currentValue = value;
      onChange(value);
    },
  };
}
