import { buildField } from './field';
import type { AmountEntry } from './total/entries';
import type { ParsedField } from './types';

/** Returns the sum of the tax rows if it is the difference between a subtotal and `totalMinor`. */
export function parseTax(entries: AmountEntry[], totalMinor: number): ParsedField<number> | null {
  const taxes = entries.filter(({ role }) => role === 'tax');
  const value = taxes.reduce((sum, { valueMinor }) => sum + valueMinor, 0);
  const isCrossChecked = entries.some(
    ({ role, valueMinor }) => role === 'subtotal' && valueMinor + value === totalMinor,
  );
  return value > 0 && isCrossChecked
    ? buildField({ value, lines: taxes.flatMap(({ lines }) => lines) }, true, [])
    : null;
}
