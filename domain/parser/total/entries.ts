import { getLinesInRange, type Row } from '../rows';
import type { OcrLine } from '../types';
import { findAmounts, type Amount } from './amounts';
import { classifyLabel, normalizeLabel, type AmountRole } from './labels';

/** An amount together with the label that is printed for it. */
export interface AmountEntry extends Amount {
  label: string;
  role: AmountRole;
  rowIndex: number;
  /** True when the label was taken from another row, or the value differs from the digits that OCR gave. */
  isInferred: boolean;
  lines: OcrLine[];
}

// A label this short is a currency symbol or a tax mark.
const MAX_MARK_LENGTH = 1;

/** Returns the row's amounts in money format, or else a plain integer that ends the row. */
function findRowAmounts({ text }: Row, fractionDigitCount: number): Amount[] {
  const amounts = findAmounts(text, fractionDigitCount);
  const moneyAmounts = amounts.filter(({ isMoneyFormat }) => isMoneyFormat);
  if (moneyAmounts.length > 0) return moneyAmounts;
  return amounts.slice(-1).filter(({ endIndex }) => text.slice(endIndex).trim().length <= MAX_MARK_LENGTH);
}

function buildRowEntries(row: Row, fractionDigitCount: number): AmountEntry[] {
  const amounts = findRowAmounts(row, fractionDigitCount);
  return amounts.map((amount, index): AmountEntry => {
    const leadingLabel = normalizeLabel(row.text.slice(amounts[index - 1]?.endIndex ?? 0, amount.startIndex));
    const label = leadingLabel || (amounts.length === 1 ? normalizeLabel(row.text.slice(amount.endIndex)) : '');
    const lines = getLinesInRange(row, amount.digitStartIndex, amount.endIndex);
    return { ...amount, label, role: classifyLabel(label), rowIndex: row.index, isInferred: false, lines };
  });
}

/** Demotes a total that shares its row with other amounts. */
function reclassifyTableTotals(entries: AmountEntry[], rowText: string): AmountEntry[] {
  // "18% tip 3.60 total 23.60" is a suggestion.
  if (
    entries.some(
      ({ role, startIndex }, index) => role === 'total' && index > 0 && rowText.lastIndexOf('%', startIndex) >= 0,
    )
  )
    return [];

  // "TOTAL 30.00 1.80" closes a table, such as a tax summary, and its largest column is a subtotal at best.
  const [firstEntry, ...otherEntries] = entries;
  const hasOtherColumns = otherEntries.some(
    ({ label, valueMinor }) => label === '' && valueMinor !== firstEntry?.valueMinor,
  );
  if (firstEntry?.role !== 'total' || !hasOtherColumns) return entries;
  const largestMinor = Math.max(...entries.map(({ valueMinor }) => valueMinor));
  return entries.map((entry) => ({ ...entry, role: entry.valueMinor === largestMinor ? 'subtotal' : 'item' }));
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
    if (role !== 'item') labelledEntriesByRow[entry.rowIndex] = [{ ...entry, label, role, isInferred: true }];
  }
  return labelledEntriesByRow.flat();
}

/** Returns the receipt's amounts from top to bottom. */
export function buildAmountEntries(rows: Row[], fractionDigitCount: number): AmountEntry[] {
  const entriesByRow = rows.map((row) => reclassifyTableTotals(buildRowEntries(row, fractionDigitCount), row.text));
  return attachDetachedLabels(rows, entriesByRow).filter(({ role }) => role !== 'unrelated');
}
