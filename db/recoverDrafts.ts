import { hasDraftContent, recoverReceiptValues } from '@/domain/drafts';
import type { Draft, Tag } from '@/domain/records';

import { findReceipt, type Shards } from './shards';

// The drafts are one value, which must stay small. The images of further receipts are found as orphaned files.
const MAX_RECOVERED_DRAFT_COUNT = 100;

interface StoredRecords {
  storedDrafts: Draft[];
  damagedReceipts: unknown[];
  shards: Shards;
  tags: Tag[];
}

/** Returns the stored drafts that are neither empty nor saved, followed by a draft for each damaged receipt. */
export function recoverDrafts(
  { storedDrafts, damagedReceipts, shards, tags }: StoredRecords,
  generateId: () => string,
): Draft[] {
  const drafts = storedDrafts.filter(({ id }) => !findReceipt(shards, id));
  for (const damagedReceipt of damagedReceipts.slice(0, MAX_RECOVERED_DRAFT_COUNT)) {
    const { id, ...content } = recoverReceiptValues(damagedReceipt, tags);
    // An interrupted launch has already stored this draft.
    if (drafts.some((draft) => draft.id === id)) continue;
    const isIdUsable = id !== undefined && !findReceipt(shards, id);
    drafts.push({ id: isIdUsable ? id : generateId(), source: 'recovery', ...content });
  }
  return drafts.filter(hasDraftContent);
}
