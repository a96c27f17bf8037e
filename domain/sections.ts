import { getListDate } from './dates';
import type { Receipt, SortKey } from './records';
import { compareStrings } from './text';
import { summarizeReceipts, type ReceiptSummary } from './totals';

/** `receipts` and `summary` are computed at their first read, so a month that is not on screen costs nothing. */
export interface MonthSection {
  /** YYYY-MM. */
  month: string;
  unsortedReceipts: Receipt[];
  /** Newest first. */
  readonly receipts: Receipt[];
  readonly summary: ReceiptSummary;
}

const MONTH_LENGTH = 'YYYY-MM'.length;

function buildSection(month: string, unsortedReceipts: Receipt[], getSortedReceipts: () => Receipt[]): MonthSection {
  let receipts: Receipt[] | undefined;
  let summary: ReceiptSummary | undefined;
  return {
    month,
    unsortedReceipts,
    get receipts() {
      return (receipts ??= getSortedReceipts());
    },
    get summary() {
      return (summary ??= summarizeReceipts(unsortedReceipts));
    },
  };
}

function sortDescending<T>(items: T[], getValue: (item: T) => string): T[] {
  return items
    .map((item) => ({ item, value: getValue(item) }))
    .sort((first, second) => compareStrings(second.value, first.value))
    .map(({ item }) => item);
}

function getRowSortValue(receipt: Receipt, sortKey: SortKey): string {
  return sortKey === 'createdAt' ? receipt.createdAt : getListDate(receipt) + receipt.createdAt;
}

function getSectionSortValue({ month, unsortedReceipts }: MonthSection, sortKey: SortKey): string {
  if (sortKey === 'transactionDate') return month;
  return unsortedReceipts.reduce((latest, { createdAt }) => (createdAt > latest ? createdAt : latest), '');
}

/**
 * Groups by the month of the list date under both sort keys, so that a month total has one meaning.
 * Rows are newest first by `sortKey`, and sections are in the order of their first rows.
 */
export function groupReceiptsByMonth(receipts: Receipt[], sortKey: SortKey): MonthSection[] {
  const receiptsByMonth = new Map<string, Receipt[]>();
  receipts.forEach((receipt) => {
    const month = getListDate(receipt).slice(0, MONTH_LENGTH);
    const monthReceipts = receiptsByMonth.get(month);
    if (monthReceipts) monthReceipts.push(receipt);
    else receiptsByMonth.set(month, [receipt]);
  });
  const sections = [...receiptsByMonth].map(([month, monthReceipts]) =>
    buildSection(month, monthReceipts, () =>
      sortDescending(monthReceipts, (receipt) => getRowSortValue(receipt, sortKey)),
    ),
  );
  return sortDescending(sections, (section) => getSectionSortValue(section, sortKey));
}

/** Calls `predicate` in the list's order. Keeps that order, and drops empty sections. */
export function filterSections(sections: MonthSection[], predicate: (receipt: Receipt) => boolean): MonthSection[] {
  return sections.flatMap(({ month, receipts }) => {
    const matchingReceipts = receipts.filter(predicate);
    return matchingReceipts.length > 0 ? buildSection(month, matchingReceipts, () => matchingReceipts) : [];
  });
}
