import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { isFilterActive, matchesFilter, type ReceiptFilter } from '@/domain/filter';
import type { Receipt } from '@/domain/records';
import { searchSections } from '@/domain/search/searchSections';
import { filterSections, groupReceiptsByMonth } from '@/domain/sections';
import { buildSpendingChart } from '@/domain/spending';
import type { RootState } from '@/redux/types';

import { selectReceipt, selectReceipts } from './receipts';
import { selectTags } from './tags';

// The default memoizer would keep the result of every `query` that was ever typed. While the user types, React
// alternates between the shown `query` and the next one, so two results are kept.
const KEEP_TWO_RESULTS = { memoize: lruMemoize, memoizeOptions: { maxSize: 2 }, argsMemoize: lruMemoize };

export const selectMonthSections = createSelector(
  [selectReceipts, (state: RootState) => state.settings.sortKey],
  groupReceiptsByMonth,
);

export const selectSpendingChart = createSelector([selectMonthSections], buildSpendingChart);

const selectFilteredSections = createSelector(
  [selectMonthSections, selectTags, (_state: RootState, filter: ReceiptFilter) => filter],
  (sections, tags, filter) =>
    isFilterActive(filter) ? filterSections(sections, (receipt) => matchesFilter(receipt, filter, tags)) : sections,
);

/** Returns the receipts that the list shows for `query` and `filter`. */
export const selectSearchResult = createSelector(
  [
    (state: RootState, _query: string, filter: ReceiptFilter) => selectFilteredSections(state, filter),
    selectTags,
    (_state: RootState, query: string) => query,
  ],
  searchSections,
  KEEP_TWO_RESULTS,
);

export function selectSavedReceipt(state: RootState): Receipt | undefined {
  const { savedReceiptId } = state.list;
  return savedReceiptId === null ? undefined : selectReceipt(state, savedReceiptId);
}
