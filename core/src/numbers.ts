export function clamp(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Returns `items[index]`, for an index that the caller's invariants keep in range. */
export function getItem<Item>(items: readonly Item[], index: number): Item {
  'worklet';
  const item = items[index];
  if (item === undefined) throw new RangeError(`index ${index} is outside a list of length ${items.length}`);
  return item;
}

/** Returns the median of a non-empty list; the upper median when its length is even. */
export function getMedian(values: readonly number[]): number {
  const sortedValues = [...values].sort((left, right) => left - right);
  return getItem(sortedValues, Math.floor(sortedValues.length / 2));
}
