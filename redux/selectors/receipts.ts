import { createSelector } from '@reduxjs/toolkit';

import { findReceipt } from '@/db/shards';
import type { Receipt } from '@/domain/records';
import { getSearchKey } from '@/domain/search/searchText';
import { createStoreNameSuggester, listStoreNames } from '@/domain/suggestions';
import { compareStrings } from '@/domain/text';
import { summarizeReceipts } from '@/domain/totals';
import type { RootState } from '@/redux/types';

/** In no particular order. */
export const selectReceipts = createSelector([(state: RootState) => state.receipts], (shards) =>
  // `concat` copies whole arrays, where `flat` visits each element.
  ([] as Receipt[]).concat(...Object.values(shards)),
);

export function selectReceiptCount(state: RootState): number {
  return selectReceipts(state).length;
}

export function selectReceipt(state: RootState, receiptId: string): Receipt | undefined {
  return findReceipt(state.receipts, receiptId);
}

export function selectReceiptsByIds(state: RootState, receiptIds: string[]): Receipt[] {
  const requestedIds = new Set(receiptIds);
  return selectReceipts(state).filter(({ id }) => requestedIds.has(id));
}

export const selectReceiptsWithDeadlines = createSelector([selectReceipts], (receipts) =>
  receipts.filter((receipt) => receipt.deadlines.length > 0),
);

export const selectStoreNameSuggester = createSelector([selectReceipts], (receipts) =>
  createStoreNameSuggester(listStoreNames(receipts)),
);

/** The most used first. */
export const selectUsedCurrencies = createSelector([selectReceipts], (receipts) =>
  summarizeReceipts(receipts).totals.map((total) => total.currency),
);

/** One entry for each store key, the most used first. */
export const selectStores = createSelector([selectReceipts], (receipts) => {
  const storesByKey = new Map<string, { name: string; receiptCount: number }>();
  for (const { storeName } of receipts) {
    const store = storesByKey.get(getSearchKey(storeName));
    if (store) store.receiptCount += 1;
    else storesByKey.set(getSearchKey(storeName), { name: storeName, receiptCount: 1 });
  }
  return [...storesByKey.values()].sort(
    (first, second) => second.receiptCount - first.receiptCount || compareStrings(first.name, second.name),
  );
});
