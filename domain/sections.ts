import { getListDate } from './dates';
import { compareStrings } from './text';
import { summarizeReceipts, type ReceiptSummary } from './totals';
import type { Receipt, SortKey } from './types';

export interface MonthSection {
  /** YYYY-MM. */
  month: string;
  receipts: Receipt[];
  summary: ReceiptSummary;
}

function buildSection(month: string, receipts: Receipt[]): MonthSection {
  return { month, receipts, summary: summarizeReceipts(receipts) };
}

/**
 * Groups by the month of the list date under both sort keys, so that a month total has one meaning.
 * Rows are newest first by `sortKey`, and sections are in the order of their first rows.
 */
export function groupReceiptsByMonth(receipts: Receipt[], sortKey: SortKey): MonthSection[] {
  const entries = receipts.map((receipt) => {
    const listDate = getListDate(receipt);
    return { receipt, listDate, sortValue: sortKey === 'createdAt' ? receipt.createdAt : listDate };
  });
  entries.sort(
    (first, second) =>
      compareStrings(second.sortValue, first.sortValue) ||
      compareStrings(second.receipt.createdAt, first.receipt.createdAt),
  );

  const receiptsByMonth = new Map<string, Receipt[]>();
  for (const { receipt, listDate } of entries) {
    const month = listDate.slice(0, 'YYYY-MM'.length);
    const monthReceipts = receiptsByMonth.get(month);
    if (monthReceipts) monthReceipts.push(receipt);
    else receiptsByMonth.set(month, [receipt]);
  }
  return [...receiptsByMonth].map(([month, monthReceipts]) => buildSection(month, monthReceipts));
}

/** Keeps the order, recomputes the summaries and drops empty sections. */
export function filterSections(sections: MonthSection[], predicate: (receipt: Receipt) => boolean): MonthSection[] {
  return sections
    .map(({ month, receipts }) => buildSection(month, receipts.filter(predicate)))
    .filter((section) => section.receipts.length > 0);
}
