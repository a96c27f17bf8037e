import { createSelector } from '@reduxjs/toolkit';

import { findReceipt } from '@/db/shards';
import { createStoreNameSuggester } from '@/domain/suggestions';
import { compareStrings } from '@/domain/text';
import { summarizeReceipts } from '@/domain/totals';
import type { Receipt } from '@/domain/types';
import type { RootState } from '@/redux/types';

/** In no particular order. */
export const selectReceipts = createSelector([(state: RootState) => state.receipts], (shards) =>
  Object.values(shards).flat(),
);

export function selectReceiptCount(state: RootState): number {
  return selectReceipts(state).length;
}

export function selectReceipt(state: RootState, receiptId: string): Receipt | undefined {
  return findReceipt(state.receipts, receiptId);
}

export const selectReceiptsWithDeadlines = createSelector([selectReceipts], (receipts) =>
  receipts.filter((receipt) => receipt.deadlines.length > 0),
);

export const selectRecentlyEditedReceipts = createSelector([selectReceipts], (receipts) =>
  [...receipts].sort((first, second) => compareStrings(second.updatedAt, first.updatedAt)),
);

export const selectStoreNameSuggester = createSelector([selectRecentlyEditedReceipts], (receipts) =>
  createStoreNameSuggester([...new Set(receipts.map((receipt) => receipt.storeName))]),
);

/** The most used first. */
export const selectUsedCurrencies = createSelector([selectReceipts], (receipts) =>
  summarizeReceipts(receipts).totals.map((total) => total.currency),
);
