import { getListDate, isInDateRange, isSameDateRange, UNBOUNDED_RANGE, type DateRange } from './dates';
import type { Receipt } from './records';

/** Inclusive at both ends. A null end is unbounded. */
export interface AmountRange {
  currency: string;
  minMinor: number | null;
  maxMinor: number | null;
}

export interface ReceiptFilter {
  dateRange: DateRange;
  amountRange: AmountRange | null;
  /** A receipt needs any one of these. */
  tagIds: string[];
  isIncompleteOnly: boolean;
}

export const EMPTY_FILTER: ReceiptFilter = {
  dateRange: UNBOUNDED_RANGE,
  amountRange: null,
  tagIds: [],
  isIncompleteOnly: false,
};

export function isFilterActive({ dateRange, amountRange, tagIds, isIncompleteOnly }: ReceiptFilter): boolean {
  return !isSameDateRange(dateRange, UNBOUNDED_RANGE) || amountRange !== null || tagIds.length > 0 || isIncompleteOnly;
}

function isInAmountRange({ totalMinor, currency }: Receipt, range: AmountRange): boolean {
  if (totalMinor === null || currency !== range.currency) return false;
  return totalMinor >= (range.minMinor ?? 0) && totalMinor <= (range.maxMinor ?? Infinity);
}

export function matchesFilter(receipt: Receipt, filter: ReceiptFilter): boolean {
  const { dateRange, amountRange, tagIds, isIncompleteOnly } = filter;
  return (
    isInDateRange(getListDate(receipt), dateRange) &&
    (amountRange === null || isInAmountRange(receipt, amountRange)) &&
    (tagIds.length === 0 || tagIds.some((tagId) => receipt.tagIds.includes(tagId))) &&
    (!isIncompleteOnly || receipt.transactionDate === null || receipt.totalMinor === null)
  );
}

export function filterByDateRange(receipts: Receipt[], dateRange: DateRange): Receipt[] {
  return receipts.filter((receipt) => isInDateRange(getListDate(receipt), dateRange));
}
