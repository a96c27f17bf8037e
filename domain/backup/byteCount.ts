const UNITS = ['KB', 'MB', 'GB'];
// The phones' file managers show decimal units.
const UNIT_FACTOR = 1000;

/** Rounds to two significant digits, as befits an estimate. */
export function formatByteCount(byteCount: number): string {
  let amount = Math.max(Number(byteCount.toPrecision(2)) / UNIT_FACTOR, 1);
  let unitIndex = 0;
  while (amount >= UNIT_FACTOR && unitIndex < UNITS.length - 1) {
    amount /= UNIT_FACTOR;
    unitIndex += 1;
  }
  return `${amount} ${UNITS[unitIndex]}`;
}
