import type { Receipt } from '@/domain/records';

import { getShardKey } from './keys';

/** Receipts by shard key. An absent key is an empty shard. */
export type Shards = Record<string, Receipt[]>;

export interface ReceiptChanges {
  /** Each is added, or replaces the receipt with its id. */
  savedReceipts?: Receipt[];
  deletedIds?: string[];
}

export function findReceipt(shards: Shards, receiptId: string): Receipt | undefined {
  return shards[getShardKey(receiptId)]?.find((receipt) => receipt.id === receiptId);
}

/** Returns the new contents of only those shards that the changes touch. */
export function buildChangedShards(shards: Shards, { savedReceipts = [], deletedIds = [] }: ReceiptChanges): Shards {
  const changedIds = new Set([...savedReceipts.map((receipt) => receipt.id), ...deletedIds]);
  const changedShards: Shards = {};
  for (const receiptId of changedIds) {
    const key = getShardKey(receiptId);
    changedShards[key] ??= (shards[key] ?? []).filter((receipt) => !changedIds.has(receipt.id));
  }
  for (const receipt of savedReceipts) {
    changedShards[getShardKey(receipt.id)]?.push(receipt);
  }
  return changedShards;
}
