import { sumValues } from '../rules';
import type { AmountEntry } from './entries';
import type { AmountRole } from './labels';

export const MAX_TAX_RATIO = 0.25;
// Tax may already be included and a discount already deducted, so each term is optional: n terms give up to 3^n sums.
const MAX_TERM_COUNT = 5;
// Limits the sums on a receipt with a subtotal for each department.
const MAX_BASE_COUNT = 8;
// In yen. A register rounds the tax of each rate up or down.
const MAX_ROUNDING_ERROR = 2;

const INCLUDED_TAX_PATTERN = /内|INC/;
export const SUM_ROLES: AmountRole[] = ['subtotal', 'total', 'genericAmount'];
const ADDED_ROLES: AmountRole[] = ['tax', 'surcharge', 'item', 'rounding'];
const SUBTRACTED_ROLES: AmountRole[] = ['discount', 'redemption'];

export function isTender({ role }: AmountEntry): boolean {
  return role === 'cash' || role === 'payment' || role === 'redemption';
}

/** Returns whether `entry` is a tax that is not marked as included in the prices. */
export function isExcludedTax(entry: AmountEntry): boolean {
  return entry.role === 'tax' && !INCLUDED_TAX_PATTERN.test(entry.label);
}

/** Returns whether `taxMinor` is the tax in `totalMinor` at 8%, at 10% or at a mix of both. */
export function isJapaneseTaxShare(taxMinor: number, totalMinor: number): boolean {
  return taxMinor > (totalMinor * 8) / 108 - MAX_ROUNDING_ERROR && taxMinor < totalMinor / 11 + MAX_ROUNDING_ERROR;
}

export function collectValues(amounts: { valueMinor: number }[]): Set<number> {
  return new Set(amounts.map(({ valueMinor }) => valueMinor));
}

/** Returns `base` plus each non-empty subset of `terms`. A term lists the values that it can have. */
function sumSubsets(base: number, terms: number[][]): number[] {
  return terms
    .filter((values) => values.some(Boolean))
    .slice(0, MAX_TERM_COUNT)
    .reduce((sums, values) => [...sums, ...sums.flatMap((sum) => values.map((value) => sum + value))], [base])
    .slice(1);
}

/** Returns the tendered amounts minus the change; without a change row, the sums of a split payment. */
export function computeTenderValues(entries: AmountEntry[]): Set<number> {
  const change = entries.find(({ role }) => role === 'change');
  const tenders = entries.filter((entry) => isTender(entry) && (!change || entry.rowIndex <= change.rowIndex));
  const terms = tenders.slice(-MAX_TERM_COUNT).map(({ valueMinor }) => [valueMinor]);
  const singleValues = collectValues(change ? [] : tenders);
  return new Set(sumSubsets(-(change?.valueMinor ?? 0), terms).filter((sum) => !singleValues.has(sum)));
}

/** Returns each subtotal or total plus the tax, charges, discounts and rounding that directly follow it. */
export function computeAdjustedValues(entries: AmountEntry[]): Set<number> {
  const bases = entries.filter(({ role }) => SUM_ROLES.includes(role) || role === 'payment').slice(-MAX_BASE_COUNT);
  const sums = bases.flatMap((base) => {
    const laterEntries = entries.slice(entries.indexOf(base) + 1);
    const endIndex = laterEntries.findIndex(({ role }) => ![...ADDED_ROLES, ...SUBTRACTED_ROLES].includes(role));
    const terms = laterEntries.slice(0, endIndex < 0 ? undefined : endIndex).map(({ role, isNegative, valueMinor }) => {
      if (isNegative && !base.isNegative) return [-valueMinor];
      return role === 'rounding' ? [valueMinor, -valueMinor] : [ADDED_ROLES.includes(role) ? valueMinor : -valueMinor];
    });
    return sumSubsets(base.valueMinor, terms);
  });
  return new Set(sums);
}

/**
 * Returns the totals that a Japanese tax breakdown implies: the sum of the amounts at each rate (対象), with the tax
 * where they exclude it, and an amount whose share of tax is printed directly below it.
 */
export function computeTaxedValues(entries: AmountEntry[]): Set<number> {
  const taxValues = [...collectValues(entries.filter(({ role }) => role === 'tax'))].slice(0, MAX_TERM_COUNT);
  const grossValues = [...collectValues(entries.filter(({ role }) => role === 'taxBase'))].map(
    (base) => base + (taxValues.find((tax) => [0.08, 0.1].some((rate) => Math.abs(base * rate - tax) < 1)) ?? 0),
  );
  const taxedEntries = entries.filter(({ valueMinor }, index) => {
    const tax = entries[index + 1];
    return tax?.role === 'tax' && tax.label.includes('内') && isJapaneseTaxShare(tax.valueMinor, valueMinor);
  });
  return collectValues(taxedEntries).add(sumValues([...new Set(grossValues)]));
}

/** Returns cash minus change and subtotal plus tax, the fallbacks for a total that OCR lost. */
export function computeMissingTotals(entries: AmountEntry[]): Pick<AmountEntry, 'valueMinor' | 'lines'>[] {
  const nonZeroEntries = entries.filter(({ valueMinor }) => valueMinor > 0);
  return nonZeroEntries.flatMap(({ role, valueMinor, lines }, index) => {
    const next = nonZeroEntries[index + 1];
    const isChange = role === 'cash' && next?.role === 'change';
    if (!next || !(isChange || (role === 'subtotal' && isExcludedTax(next)))) return [];
    return { valueMinor: valueMinor + (isChange ? -1 : 1) * next.valueMinor, lines: [...lines, ...next.lines] };
  });
}
