import { createSelector } from '@reduxjs/toolkit';

import type { Tag } from '@/domain/records';
import type { RootState } from '@/redux/types';

import { selectReceipts } from './receipts';

export interface TagUsage extends Tag {
  receiptCount: number;
}

export function selectTags(state: RootState): Tag[] {
  return state.tags;
}

/** The most used first. */
export const selectTagUsages = createSelector([selectTags, selectReceipts], (tags, receipts): TagUsage[] => {
  const receiptCounts = new Map<string, number>();
  for (const tagId of receipts.flatMap((receipt) => receipt.tagIds)) {
    receiptCounts.set(tagId, (receiptCounts.get(tagId) ?? 0) + 1);
  }
  return tags
    .map((tag) => ({ ...tag, receiptCount: receiptCounts.get(tag.id) ?? 0 }))
    .sort((first, second) => second.receiptCount - first.receiptCount);
});
