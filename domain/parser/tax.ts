import { buildField } from './field';
import type { Origin } from './origin';
import { sumValues } from './rules';
import { collectValues, isJapaneseTaxShare, MAX_TAX_RATIO, SUM_ROLES } from './total/crossChecks';
import type { AmountEntry } from './total/entries';
import type { ParsedField } from './types';

function sumEntries(entries: AmountEntry[]): number {
  return sumValues(entries.map(({ valueMinor }) => valueMinor));
}

/** Returns the entry that sums the other `taxes`, or else one entry for each value, since a tax is often repeated. */
function findDistinctTaxes(taxes: AmountEntry[]): AmountEntry[] {
  const distinctTaxes = [...new Map(taxes.map((tax) => [tax.valueMinor, tax])).values()];
  const sumMinor = sumEntries(distinctTaxes);
  const taxTotal = distinctTaxes.find(({ valueMinor }) => valueMinor * 2 === sumMinor);
  return taxTotal ? [taxTotal] : distinctTaxes.filter(({ valueMinor }) => valueMinor > 0);
}

/** Returns the printed tax if the other amounts confirm it, or if it is the only one and has its own label. */
export function parseTax(entries: AmountEntry[], totalMinor: number, { currency }: Origin): ParsedField<number> | null {
  const allTaxes = entries.filter(({ role, valueMinor }) => role === 'tax' && valueMinor < totalMinor * MAX_TAX_RATIO);
  if (allTaxes.length === 0) return null;

  const netValues = collectValues(entries.filter(({ role }) => SUM_ROLES.includes(role)));
  const surchargeMinor = sumEntries(entries.filter(({ role }) => role === 'surcharge'));
  const addsUpToTotal = (taxes: AmountEntry[]): boolean =>
    [0, surchargeMinor].some((extraMinor) => netValues.has(totalMinor - extraMinor - sumEntries(taxes)));
  const isPlausible = (taxes: AmountEntry[]): boolean =>
    currency === 'JPY'
      ? isJapaneseTaxShare(sumEntries(taxes), totalMinor)
      : taxes.length === 1 && taxes.every(({ isInferred }) => !isInferred);

  const distinctTaxes = findDistinctTaxes(allTaxes);
  // Two taxes at one rate have the same value.
  const taxes = [distinctTaxes, allTaxes].find(addsUpToTotal) ?? [distinctTaxes].find(isPlausible);
  return taxes ? buildField({ value: sumEntries(taxes), lines: taxes.flatMap(({ lines }) => lines) }, true) : null;
}
