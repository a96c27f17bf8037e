import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { isFilterActive, matchesFilter, type ReceiptFilter } from '@/domain/filter';
import { searchSections } from '@/domain/search';
import { buildSortedSection, filterSections, groupReceiptsByMonth } from '@/domain/sections';
import { buildSpendingChart } from '@/domain/spending';
import type { RootState } from '@/redux/types';

import { selectReceipts } from './receipts';
import { selectTags } from './tags';

// Ten years under both sort keys.
const CACHED_SECTION_COUNT = 240;

function isSameArgument(first: unknown, second: unknown): boolean {
  if (!Array.isArray(first) || !Array.isArray(second)) return first === second;
  return first.length === second.length && first.every((element, index) => element === second[index]);
}

// A save changes one or two months, and the others are not sorted and summed again.
const getCachedSection = lruMemoize(buildSortedSection, {
  maxSize: CACHED_SECTION_COUNT,
  equalityCheck: isSameArgument,
});

export const selectMonthSections = createSelector(
  [selectReceipts, (state: RootState) => state.settings.sortKey],
  (receipts, sortKey) => groupReceiptsByMonth(receipts, sortKey, getCachedSection),
);

export const selectSpendingChart = createSelector([selectMonthSections], buildSpendingChart);

/** Returns the receipts that the list shows for `query` and `filter`. */
export const selectSearchResult = createSelector(
  [
    selectMonthSections,
    selectTags,
    (_state: RootState, query: string) => query,
    (_state: RootState, _query: string, filter: ReceiptFilter) => filter,
  ],
  (sections, tags, query, filter) => {
    const filteredSections = isFilterActive(filter)
      ? filterSections(sections, (receipt) => matchesFilter(receipt, filter))
      : sections;
    return searchSections(filteredSections, tags, query);
  },
  // The default memoizer would keep the result of every `query` that was ever typed.
  { memoize: lruMemoize, argsMemoize: lruMemoize },
);

export const selectSelectedIds = createSelector([(state: RootState) => state.selection], (ids) => new Set(ids));

export const selectSelectedReceipts = createSelector([selectReceipts, selectSelectedIds], (receipts, selectedIds) =>
  receipts.filter((receipt) => selectedIds.has(receipt.id)),
);

export function selectIsSelecting(state: RootState): boolean {
  return state.selection.length > 0;
}
