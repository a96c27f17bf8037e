import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { isFilterActive, matchesFilter, type ReceiptFilter } from '@/domain/filter';
import type { Receipt, SortKey } from '@/domain/records';
import { searchSections } from '@/domain/search';
import { buildSortedSection, filterSections, groupReceiptsByMonth, type MonthSection } from '@/domain/sections';
import { buildSpendingChart } from '@/domain/spending';
import type { RootState } from '@/redux/types';

import { selectReceipts } from './receipts';
import { selectTags } from './tags';

const sectionCache = new Map<string, { receipts: Receipt[]; section: MonthSection }>();

/** Reuses the last section of `month` while its `receipts` are the same, so that a save sorts only one month. */
function getCachedSection(month: string, receipts: Receipt[], sortKey: SortKey): MonthSection {
  const cacheKey = `${sortKey}/${month}`;
  const entry = sectionCache.get(cacheKey);
  if (
    entry?.receipts.length === receipts.length &&
    entry.receipts.every((receipt, index) => receipt === receipts[index])
  ) {
    return entry.section;
  }
  const section = buildSortedSection(month, receipts, sortKey);
  sectionCache.set(cacheKey, { receipts, section });
  return section;
}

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
      ? filterSections(sections, (receipt) => matchesFilter(receipt, filter, tags))
      : sections;
    return searchSections(filteredSections, tags, query);
  },
  // The default memoizer would keep the result of every `query` that was ever typed. While the user types, React
  // alternates between the shown `query` and the next one, so two results are kept.
  { memoize: lruMemoize, memoizeOptions: { maxSize: 2 }, argsMemoize: lruMemoize },
);

export const selectSelectedIds = createSelector([(state: RootState) => state.selection], (ids) => new Set(ids));

export const selectSelectedReceipts = createSelector([selectReceipts, selectSelectedIds], (receipts, selectedIds) =>
  receipts.filter((receipt) => selectedIds.has(receipt.id)),
);

export function selectIsSelecting(state: RootState): boolean {
  return state.selection.length > 0;
}
