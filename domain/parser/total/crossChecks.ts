import type { OcrLine } from '../types';
import type { AmountEntry } from './entries';
import type { AmountRole } from './labels';

/** A total that follows from other amounts on the receipt. */
interface ComputedTotal {
  valueMinor: number;
  lines: OcrLine[];
}

// Tax may already be included and a discount already deducted, so each term is optional: n terms give up to 3^n sums.
const MAX_TERM_COUNT = 5;
// Limits the sums on a receipt with a subtotal for each department.
const MAX_BASE_COUNT = 8;

const INCLUDED_TAX_PATTERN = /内|INC/;
const BASE_ROLES: AmountRole[] = ['subtotal', 'total', 'genericAmount', 'payment'];
const ADJUSTMENT_SIGNS: Partial<Record<AmountRole, number[]>> = {
  tax: [1],
  surcharge: [1],
  item: [1],
  discount: [-1],
  redemption: [-1],
  rounding: [1, -1],
};

export function isTender({ role }: AmountEntry): boolean {
  return role === 'cash' || role === 'payment' || role === 'redemption';
}

/** Returns whether `entry` is a tax that is not marked as included in the prices. */
export function isExcludedTax(entry: AmountEntry): boolean {
  return entry.role === 'tax' && !INCLUDED_TAX_PATTERN.test(entry.label);
}

export function collectValues(amounts: { valueMinor: number }[]): Set<number> {
  return new Set(amounts.map(({ valueMinor }) => valueMinor));
}

function addTerm(sum: ComputedTotal, term: AmountEntry, sign: number): ComputedTotal {
  return { valueMinor: sum.valueMinor + sign * term.valueMinor, lines: [...sum.lines, ...term.lines] };
}

/** Returns `base` plus each non-empty subset of `terms`, with the sum of all terms last. */
function sumSubsets(
  base: ComputedTotal,
  terms: AmountEntry[],
  getSigns: (term: AmountEntry) => number[],
): ComputedTotal[] {
  let sums = [base];
  for (const term of terms.filter(({ valueMinor }) => valueMinor > 0).slice(0, MAX_TERM_COUNT)) {
    sums = [...sums, ...sums.flatMap((sum) => getSigns(term).map((sign) => addTerm(sum, term, sign)))];
  }
  return sums.slice(1);
}

/** Returns the tendered amounts minus the change; without a change row, the sums of a split payment. */
export function computeTenderTotals(entries: AmountEntry[]): ComputedTotal[] {
  const change = entries.find(({ role }) => role === 'change');
  const tenders = entries.filter((entry) => isTender(entry) && (!change || entry.rowIndex <= change.rowIndex));
  const base = { valueMinor: -(change?.valueMinor ?? 0), lines: change?.lines ?? [] };
  const sums = sumSubsets(base, tenders.slice(-MAX_TERM_COUNT), () => [1]);
  return change ? sums : sums.filter((sum) => tenders.every(({ valueMinor }) => valueMinor !== sum.valueMinor));
}

function getAdjustmentSigns({ role, isNegative }: AmountEntry): number[] {
  return isNegative ? [-1] : (ADJUSTMENT_SIGNS[role] ?? []);
}

/** Returns each subtotal or total plus the tax, charges, discounts and rounding that directly follow it. */
export function computeAdjustedTotals(entries: AmountEntry[]): ComputedTotal[] {
  const bases = entries.filter(({ role }) => BASE_ROLES.includes(role));
  return bases.slice(-MAX_BASE_COUNT).flatMap((base) => {
    const laterEntries = entries.slice(entries.indexOf(base) + 1);
    const endIndex = laterEntries.findIndex(({ role }) => !ADJUSTMENT_SIGNS[role]);
    return sumSubsets(base, endIndex < 0 ? laterEntries : laterEntries.slice(0, endIndex), getAdjustmentSigns);
  });
}

/** Returns cash minus change and subtotal plus tax, the fallbacks for a total that OCR lost. */
export function computeMissingTotals(entries: AmountEntry[]): ComputedTotal[] {
  const nonZeroEntries = entries.filter(({ valueMinor }) => valueMinor > 0);
  return nonZeroEntries.flatMap((entry, index) => {
    const nextEntry = nonZeroEntries[index + 1];
    if (entry.role === 'cash' && nextEntry?.role === 'change') return [addTerm(entry, nextEntry, -1)];
    return entry.role === 'subtotal' && nextEntry && isExcludedTax(nextEntry) ? [addTerm(entry, nextEntry, 1)] : [];
  });
}
