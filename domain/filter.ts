import { getListDate, isInDateRange, isSameDateRange, UNBOUNDED_RANGE, type DateRange } from './dates';
import type { Receipt, Tag } from './records';
import { getSearchKey } from './search/searchText';
import { resolveTags } from './tags';
import { getSignedTotalMinor } from './totals';

/** Inclusive at both ends. A null end is unbounded, and a refund is below zero. */
export interface AmountRange {
  currency: string;
  minMinor: number | null;
  maxMinor: number | null;
}

export interface TagCondition {
  /** A receipt needs any one of these, or no tag when `includesUntagged` is true. */
  tagIds: string[];
  includesUntagged: boolean;
}

export interface ReceiptFilter extends TagCondition {
  dateRange: DateRange;
  amountRange: AmountRange | null;
  /** Compared by `getSearchKey`. An empty name selects the receipts without a store name. */
  storeName: string | null;
  currency: string | null;
  missingField: 'date' | 'dateOrAmount' | null;
}

export const EMPTY_FILTER: ReceiptFilter = {
  dateRange: UNBOUNDED_RANGE,
  amountRange: null,
  tagIds: [],
  includesUntagged: false,
  storeName: null,
  currency: null,
  missingField: null,
};

function hasTagCondition({ tagIds, includesUntagged }: TagCondition): boolean {
  return tagIds.length > 0 || includesUntagged;
}

export function isFilterActive(filter: ReceiptFilter): boolean {
  const { dateRange, amountRange, storeName, currency, missingField } = filter;
  return (
    !isSameDateRange(dateRange, UNBOUNDED_RANGE) ||
    hasTagCondition(filter) ||
    [amountRange, storeName, currency, missingField].some((condition) => condition !== null)
  );
}

function isInAmountRange(receipt: Receipt, { currency, minMinor, maxMinor }: AmountRange): boolean {
  const totalMinor = getSignedTotalMinor(receipt);
  if (totalMinor === null || receipt.currency !== currency) return false;
  return totalMinor >= (minMinor ?? -Infinity) && totalMinor <= (maxMinor ?? Infinity);
}

function matchesTags(receipt: Receipt, { tagIds, includesUntagged }: TagCondition, tags: Tag[]): boolean {
  return (
    receipt.tagIds.some((tagId) => tagIds.includes(tagId)) ||
    (includesUntagged && resolveTags(receipt.tagIds, tags).length === 0)
  );
}

export function isIncomplete({ transactionDate, totalMinor }: Receipt): boolean {
  return transactionDate === null || totalMinor === null;
}

export function matchesFilter(receipt: Receipt, filter: ReceiptFilter, tags: Tag[]): boolean {
  const { dateRange, amountRange, storeName, currency, missingField } = filter;
  return (
    isInDateRange(getListDate(receipt), dateRange) &&
    (amountRange === null || isInAmountRange(receipt, amountRange)) &&
    (!hasTagCondition(filter) || matchesTags(receipt, filter, tags)) &&
    (storeName === null || getSearchKey(receipt.storeName) === getSearchKey(storeName)) &&
    (currency === null || receipt.currency === currency) &&
    (missingField === null || (missingField === 'date' ? receipt.transactionDate === null : isIncomplete(receipt)))
  );
}

export function filterByDateRange(receipts: Receipt[], dateRange: DateRange): Receipt[] {
  return receipts.filter((receipt) => isInDateRange(getListDate(receipt), dateRange));
}
