/** Returns `min` when it exceeds `max`, as for an index into an empty list. */
export function clampNumber(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(value, max));
}
