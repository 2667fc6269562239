/** Of an even count, the higher middle value: a real price, and the cautious one. Null if `values` is empty. */
export function findMedian<Value extends number>(values: readonly Value[]): Value | null {
  const sorted = [...values].sort((first, second) => first - second);
  return sorted[Math.floor(sorted.length / 2)] ?? null;
}
