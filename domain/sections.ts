import { getListDate } from './dates';
import type { Receipt, SortKey } from './records';
import { summarizeReceipts, type ReceiptSummary } from './totals';

export interface MonthSection {
  /** YYYY-MM. */
  month: string;
  receipts: Receipt[];
  summary: ReceiptSummary;
}

function buildSection(month: string, receipts: Receipt[]): MonthSection {
  return { month, receipts, summary: summarizeReceipts(receipts) };
}

function getSortValue(receipt: Receipt, sortKey: SortKey): string {
  return sortKey === 'createdAt' ? receipt.createdAt : getListDate(receipt) + receipt.createdAt;
}

function sortDescending<T>(items: T[], getValue: (item: T) => string): T[] {
  // The comparison is written out, since a call to `compareStrings` for each pair slows the launch.
  return items
    .map((item) => ({ item, value: getValue(item) }))
    .sort((first, second) => (first.value < second.value ? 1 : first.value > second.value ? -1 : 0))
    .map(({ item }) => item);
}

export function buildSortedSection(month: string, receipts: Receipt[], sortKey: SortKey): MonthSection {
  const sortedReceipts = sortDescending(receipts, (receipt) => getSortValue(receipt, sortKey));
  return buildSection(month, sortedReceipts);
}

/**
 * Groups by the month of the list date under both sort keys, so that a month total has one meaning.
 * Rows are newest first by `sortKey`, and sections are in the order of their first rows.
 * `getSection` can be a memoized `buildSortedSection`.
 */
export function groupReceiptsByMonth(
  receipts: Receipt[],
  sortKey: SortKey,
  getSection = buildSortedSection,
): MonthSection[] {
  const receiptsByMonth = new Map<string, Receipt[]>();
  for (const receipt of receipts) {
    const month = getListDate(receipt).slice(0, 'YYYY-MM'.length);
    const monthReceipts = receiptsByMonth.get(month);
    if (monthReceipts) monthReceipts.push(receipt);
    else receiptsByMonth.set(month, [receipt]);
  }
  const sections = [...receiptsByMonth].map(([month, monthReceipts]) => getSection(month, monthReceipts, sortKey));
  return sortDescending(sections, ({ receipts: [firstReceipt] }) =>
    firstReceipt ? getSortValue(firstReceipt, sortKey) : '',
  );
}

/** Keeps the order, recomputes the summaries and drops empty sections. */
export function filterSections(sections: MonthSection[], predicate: (receipt: Receipt) => boolean): MonthSection[] {
  return sections
    .map(({ month, receipts }) => buildSection(month, receipts.filter(predicate)))
    .filter((section) => section.receipts.length > 0);
}
