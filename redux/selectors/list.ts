import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { isFilterActive, matchesFilter, type ReceiptFilter } from '@/domain/filter';
import { searchSections } from '@/domain/search';
import { filterSections, groupReceiptsByMonth } from '@/domain/sections';
import { buildSpendingChart } from '@/domain/spending';
import type { RootState } from '@/redux/types';

import { selectReceipts } from './receipts';
import { selectTags } from './tags';

export const selectMonthSections = createSelector(
  [selectReceipts, (state: RootState) => state.settings.sortKey],
  groupReceiptsByMonth,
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
