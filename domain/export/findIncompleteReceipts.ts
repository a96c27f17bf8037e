import { getListDate, UNBOUNDED_RANGE, type DateRange } from '@/domain/dates';
import { isIncomplete, matchesFilter, type ReceiptFilter } from '@/domain/filter';
import type { Receipt, Tag } from '@/domain/records';

interface IncompleteReceipts {
  /** Those that `filter` selects. */
  includedReceipts: Receipt[];
  /** The receipts without a date that were added after the period. They may belong to it, but count in a later one. */
  laterCount: number;
  /** The days on which those were added. */
  laterRange: DateRange;
}

export function findIncompleteReceipts(receipts: Receipt[], filter: ReceiptFilter, tags: Tag[]): IncompleteReceipts {
  const { to } = filter.dateRange;
  const anyDateFilter = { ...filter, dateRange: UNBOUNDED_RANGE };
  const incompleteReceipts = receipts.filter(
    (receipt) => isIncomplete(receipt) && matchesFilter(receipt, anyDateFilter, tags),
  );
  const laterDates = incompleteReceipts
    .filter(({ transactionDate }) => transactionDate === null)
    .map(getListDate)
    .filter((date) => to !== null && date > to)
    .sort();
  return {
    includedReceipts: incompleteReceipts.filter((receipt) => matchesFilter(receipt, filter, tags)),
    laterCount: laterDates.length,
    laterRange: { from: laterDates[0] ?? null, to: laterDates.at(-1) ?? null },
  };
}
