import { getFractionDigitCount } from '@/domain/money';

import { getLinesInRange, type Row } from '../rows';
import type { OcrLine } from '../types';
import { findAmounts, type Amount } from './amounts';
import { parseLabel, type Label } from './labels';

/** An amount together with the label that is printed for it. */
export interface AmountEntry extends Amount, Label {
  rowIndex: number;
  /** True when the role was not read from the same row, or the value differs from the digits that OCR gave. */
  isInferred: boolean;
  lines: OcrLine[];
}

// A label this short is a currency symbol or a tax mark.
const MAX_MARK_LENGTH = 1;
// More text than this, to the left of a label and apart from it, belongs to another column.
const MAX_LABEL_PREFIX_LENGTH = 12;
// The bracket in "Tax (8% on $30.00) $2.40" is a part of the label.
const BRACKETED_BASE_PATTERN =
  /(?<=\S ?)(?:[([][^()[\]]*[\d.,]\d\d[円 ]*[)\]]|\bon \$?[\d.,]+ )(?=[ :$£¥]*\d[\d,.]*\D{0,4}$)/;

/** Returns the row's amounts in money format, and a plain integer that ends the row unless it follows them directly. */
function findRowAmounts(text: string, fractionDigitCount: number): Amount[] {
  const amounts = findAmounts(text, fractionDigitCount);
  const moneyEndIndex = amounts.findLast(({ isMoneyFormat }) => isMoneyFormat)?.endIndex;
  return amounts.filter(({ isMoneyFormat, startIndex, endIndex }) => {
    const hasOwnLabel = moneyEndIndex === undefined || text.slice(moneyEndIndex, startIndex).includes('税');
    return isMoneyFormat || (hasOwnLabel && /^\D?$/.test(text.slice(endIndex).trim()));
  });
}

function parseLeadingLabel(row: Row, labelText: string): Label {
  const phraseIndex = Math.max(...row.phrases.map(({ cells: [cell] }) => labelText.lastIndexOf(cell?.text ?? '')));
  const nearLabel = phraseIndex > MAX_LABEL_PREFIX_LENGTH ? parseLabel(labelText.slice(phraseIndex)) : undefined;
  return nearLabel && ['total', 'subtotal', 'tax'].includes(nearLabel.role) ? nearLabel : parseLabel(labelText);
}

function buildRowEntries(row: Row, fractionDigitCount: number): AmountEntry[] {
  const text = row.text.replace(BRACKETED_BASE_PATTERN, (bracket) => ' '.repeat(bracket.length));
  const amounts = findRowAmounts(text, fractionDigitCount);
  return amounts.map((amount, index) => {
    const leadingLabel = parseLeadingLabel(row, text.slice(amounts[index - 1]?.endIndex ?? 0, amount.startIndex));
    // A formal receipt has no label, but closes its amount with a dash or 也.
    const textAfter = text.slice(amount.endIndex).replace(/^[-ー也]/, amount.hasDecimals ? '' : '金額');
    const label = leadingLabel.label || amounts.length > 1 ? leadingLabel : parseLabel(textAfter);
    const lines = getLinesInRange(row, amount.digitStartIndex, amount.endIndex);
    return { ...amount, ...label, rowIndex: row.index, isInferred: false, lines };
  });
}

/** Demotes a total that shares its row with other amounts. */
function reclassifyTableTotals(entries: AmountEntry[], rowText: string): AmountEntry[] {
  const [first, ...others] = entries;
  // "18% tip 3.60 total 23.60" is a suggestion.
  if (others.some(({ role, startIndex }) => role === 'total' && rowText.lastIndexOf('%', startIndex) >= 0)) return [];

  // "合计 ¥200.00 ¥26.00" closes a table with a net column and a tax column.
  const columns = others.filter(({ role, valueMinor }) => role === 'item' && valueMinor !== first?.valueMinor);
  if (first?.role !== 'total' || !columns.some(({ label }) => label.length <= 2)) return entries;
  const largestMinor = Math.max(...entries.map(({ valueMinor }) => valueMinor));
  return entries.map((entry, index) => {
    const isTaxColumn = index === 1 && entries.length === 2;
    return { ...entry, role: entry.valueMinor === largestMinor ? 'subtotal' : isTaxColumn ? 'tax' : 'item' };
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
    const label = entry && parseLabel(text);
    // 対象 on a row without an amount is the footnote on the reduced tax rate.
    if (entry && label && label.role !== 'item' && label.role !== 'taxBase')
      labelledEntriesByRow[entry.rowIndex] = [{ ...entry, ...label, isInferred: true }];
  }
  return labelledEntriesByRow.flat();
}

/** Returns the amounts from top to bottom, followed by the tax bases, so that those separate no sum from its terms. */
export function buildAmountEntries(rows: Row[], currency: string): AmountEntry[] {
  const fractionDigitCount = getFractionDigitCount(currency);
  const entriesByRow = rows.map((row) => reclassifyTableTotals(buildRowEntries(row, fractionDigitCount), row.text));
  const entries = attachDetachedLabels(rows, entriesByRow).filter(({ role }) => role !== 'unrelated');
  return [...entries.filter(({ role }) => role !== 'taxBase'), ...entries.filter(({ role }) => role === 'taxBase')];
}
