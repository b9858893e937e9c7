/** Returns the element at `index` of `values` repeated without end. `values` must not be empty. */
export function getCyclicElement<Value>(values: readonly Value[], index: number): Value {
  return values[index % values.length] as Value;
}
