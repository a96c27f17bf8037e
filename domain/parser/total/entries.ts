import { TAX_KEYWORDS } from './keywords';
import { classifyLabel, normalizeLabel, type AmountRole } from './labels';
import { findAmounts, type Amount } from './amounts';
import { getLinesInRange, type Row } from '../rows';
import type { OcrLine } from '../types';

/** An amount together with the label that is printed for it. */
export interface AmountEntry extends Amount {
  label: string;
  role: AmountRole;
  rowIndex: number;
  /** True when the label is on the row above or below the amount. */
  hasDetachedLabel: boolean;
  lines: OcrLine[];
}

// A label this short is a currency symbol or a tax mark.
const MAX_MARK_LENGTH = 1;
const MAX_TAX_RATIO = 0.25;

/** Returns the row's amounts in money format, or else a plain integer that ends the row. */
function findRowAmounts({ text }: Row, fractionDigitCount: number): Amount[] {
  const amounts = findAmounts(text, fractionDigitCount);
  const moneyAmounts = amounts.filter(({ isMoneyFormat }) => isMoneyFormat);
  if (moneyAmounts.length > 0) return moneyAmounts;
  return amounts.slice(-1).filter(({ endIndex }) => text.slice(endIndex).trim().length <= MAX_MARK_LENGTH);
}

function buildRowEntries(row: Row, fractionDigitCount: number): AmountEntry[] {
  const amounts = findRowAmounts(row, fractionDigitCount);
  const entries = amounts.map((amount, index): AmountEntry => {
    const leadingLabel = normalizeLabel(row.text.slice(amounts[index - 1]?.endIndex ?? 0, amount.startIndex));
    const label = leadingLabel || (amounts.length === 1 ? normalizeLabel(row.text.slice(amount.endIndex)) : '');
    const lines = getLinesInRange(row, amount.digitStartIndex, amount.endIndex);
    return { ...amount, label, role: classifyLabel(label), rowIndex: row.index, hasDetachedLabel: false, lines };
  });
  return entries.map((entry, index) => {
    // A total with several columns closes a table, such as a tax summary.
    const nextEntry = entries[index + 1];
    const isTableTotal = entry.role === 'total' && nextEntry?.label === '' && nextEntry.valueMinor !== entry.valueMinor;
    // "18% tip 3.60 total 23.60" is a suggestion.
    const isTipSuggestion = entry.role === 'total' && index > 0 && row.text.slice(0, entry.startIndex).includes('%');
    if (isTipSuggestion) return { ...entry, role: 'unrelated' };
    return isTableTotal ? { ...entry, role: 'genericAmount' } : entry;
  });
}

/** Gives the label of each row without an amount to an unlabelled amount on the next row, or else the previous. */
function attachDetachedLabels(rows: Row[], entriesByRow: AmountEntry[][]): AmountEntry[] {
  const labelledEntriesByRow = [...entriesByRow];
  for (const { text, index } of rows.filter((row) => entriesByRow[row.index]?.length === 0)) {
    const entry = [index + 1, index - 1]
      .map((rowIndex) => labelledEntriesByRow[rowIndex] ?? [])
      .flatMap((entries) => (entries.length === 1 ? entries : []))
      .find(({ label, role, isMoneyFormat }) => role === 'item' && isMoneyFormat && label.length <= MAX_MARK_LENGTH);
    if (!entry) continue;
    const label = normalizeLabel(text);
    const role = classifyLabel(label);
    if (role !== 'item') labelledEntriesByRow[entry.rowIndex] = [{ ...entry, label, role, hasDetachedLabel: true }];
  }
  return labelledEntriesByRow.flat();
}

/** "TOTAL INCLUDES GST" labels the total on some receipts and the tax on others; only its size tells which. */
function reclassifyIncludedTax(entries: AmountEntry[]): AmountEntry[] {
  const largestTotalMinor = entries
    .filter(({ role }) => role === 'total' || role === 'subtotal' || role === 'payment')
    .reduce((largest, { valueMinor }) => Math.max(largest, valueMinor), 0);
  return entries.map((entry) => {
    const isTaxSized = entry.valueMinor < largestTotalMinor * MAX_TAX_RATIO;
    return entry.role === 'total' && isTaxSized && TAX_KEYWORDS.test(entry.label) ? { ...entry, role: 'tax' } : entry;
  });
}

/** The amount below a rounding row is the rounded total, whether it has no label or repeats "rounding". */
function reclassifyRoundedTotal(entries: AmountEntry[]): AmountEntry[] {
  return entries.map((entry, index) => {
    const [base, rounding] = [entries[index - 2], entries[index - 1]];
    if (!base || rounding?.role !== 'rounding' || !['item', 'rounding', 'genericAmount'].includes(entry.role))
      return entry;
    return Math.abs(entry.valueMinor - base.valueMinor) === rounding.valueMinor ? { ...entry, role: 'total' } : entry;
  });
}

/** Returns the receipt's amounts from top to bottom. */
export function buildAmountEntries(rows: Row[], fractionDigitCount: number): AmountEntry[] {
  const entriesByRow = rows.map((row) => buildRowEntries(row, fractionDigitCount));
  const entries = attachDetachedLabels(rows, entriesByRow).filter(({ role }) => role !== 'unrelated');
  // Where prices have decimals, a plain integer is a count or a card's last digits.
  const allowsPlainIntegers =
    fractionDigitCount === 0 || !entries.some(({ role, isMoneyFormat }) => role !== 'item' && isMoneyFormat);
  const moneyEntries = entries.filter(
    ({ role, isMoneyFormat }) => isMoneyFormat || (allowsPlainIntegers && role !== 'item'),
  );
  return reclassifyRoundedTotal(reclassifyIncludedTax(moneyEntries));
}
