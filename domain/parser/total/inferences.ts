import type { Origin } from '../origin';
import { collectValues, isExcludedTax } from './crossChecks';
import type { AmountEntry } from './entries';
import type { AmountRole } from './labels';

// A label that OCR misread leaves its amount with one of these roles.
const UNKNOWN_ROLES: AmountRole[] = ['item', 'genericAmount'];
// A tax breakdown can be printed between the total and the cash.
const MAX_TENDER_DISTANCE = 5;
const MIN_SUMMED_ENTRY_COUNT = 2;

function canHaveRole(entry: AmountEntry, role: AmountRole): boolean {
  return !entry.isNegative && entry.valueMinor > 0 && (entry.role === role || UNKNOWN_ROLES.includes(entry.role));
}

function assignRole(entries: AmountEntry[], entryIndex: number, role: AmountRole): AmountEntry[] {
  if (entries[entryIndex]?.role === role) return entries;
  return entries.map((entry, index) => (index === entryIndex ? { ...entry, role, isInferred: true } : entry));
}

/** A payment screen opens with the amount paid, without a label. Its minus sign marks an expense, not a refund. */
export function inferScreenTotal(entries: AmountEntry[], { medium }: Origin): AmountEntry[] {
  const [first, ...others] = entries;
  if (medium !== 'paymentScreen' || !first || (first.label !== '' && !first.isInferred)) return entries;
  return [{ ...first, role: 'total', isNegative: false, isInferred: false }, ...others];
}

/** Below the last labelled sum, two amounts that differ by an amount just above them are the cash and the change. */
export function inferTenderAndChange(entries: AmountEntry[]): AmountEntry[] {
  const lastSumIndex = entries.findLastIndex(({ role }) => role === 'total' || role === 'subtotal');
  const lastIndex = entries.findLastIndex(({ role }) => role !== 'tax' && role !== 'taxBase');
  const cashIndex = entries.findLastIndex((cash, index) => {
    const change = entries[index + 1];
    // お預り合計 is often read as 合計 after a stray character.
    const isCash = canHaveRole(cash, 'cash') || (cash.role === 'total' && /^[^総]合計$/.test(cash.label));
    if (index < lastSumIndex || !change || !isCash || !canHaveRole(change, 'change')) return false;
    // Item prices can also have this difference, but more amounts follow them.
    if (index + 1 < lastIndex && cash.role !== 'cash' && change.role !== 'change') return false;
    const earlierValues = collectValues(entries.slice(Math.max(0, index - MAX_TENDER_DISTANCE), index));
    return cash.valueMinor - change.valueMinor === Math.max(...earlierValues);
  });
  return cashIndex < 0 ? entries : assignRole(assignRole(entries, cashIndex, 'cash'), cashIndex + 1, 'change');
}

/** Without a total label, an amount that sums all the amounts above it is a subtotal, or with tax the amount due. */
export function inferItemSum(entries: AmountEntry[]): AmountEntry[] {
  if (entries.some(({ role }) => role === 'total')) return entries;
  let sumMinor = 0;
  let hasTax = false;
  for (const [index, entry] of entries.entries()) {
    const isItem = entry.role === 'item';
    if (isItem && index >= MIN_SUMMED_ENTRY_COUNT && entry.valueMinor === sumMinor)
      return assignRole(entries, index, hasTax ? 'genericAmount' : 'subtotal');
    if (!isItem && !isExcludedTax(entry)) break;
    sumMinor += entry.isNegative ? -entry.valueMinor : entry.valueMinor;
    hasTax ||= !isItem;
  }
  return entries;
}
