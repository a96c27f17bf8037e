import { createSelector } from '@reduxjs/toolkit';

import { listResultReceipts } from '@/domain/search/searchSections';
import { resolveTags } from '@/domain/tags';
import type { RootState } from '@/redux/types';

import { selectSearchResult } from './list';
import { selectTags } from './tags';

/** In no particular order. */
export const selectListedReceipts = createSelector(
  [(state: RootState) => selectSearchResult(state, state.list.query, state.list.filter)],
  listResultReceipts,
);

export function selectIsSelecting(state: RootState): boolean {
  return state.selection !== null;
}

export const selectSelectedIds = createSelector([(state: RootState) => state.selection], (ids) => new Set(ids));

/** A receipt that was deleted or has left the list is not selected, so no action reaches it unseen. */
export const selectSelectedReceipts = createSelector(
  [selectListedReceipts, selectSelectedIds],
  (receipts, selectedIds) => receipts.filter((receipt) => selectedIds.has(receipt.id)),
);

/** Returns the tags that at least one selected receipt has. */
export const selectSelectionTags = createSelector([selectSelectedReceipts, selectTags], (receipts, tags) =>
  resolveTags([...new Set(receipts.flatMap((receipt) => receipt.tagIds))], tags),
);
