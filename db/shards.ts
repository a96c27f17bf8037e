import type { Receipt } from '@/domain/records';
import { truncateText } from '@/domain/text';

import { getShardKey } from './keys';

const MAX_OCR_RAW_LENGTH = 20_000;
// Android cannot read back a value over 2 MB. At three bytes a code unit, this leaves 1.1 MB for the other fields.
const MAX_SHARD_OCR_RAW_LENGTH = 300_000;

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

/** Truncates each `ocrRaw` to its own limit, or to an equal share when the shard would pass its limit. */
function limitOcrRaw(receipts: Receipt[]): Receipt[] {
  const totalLength = receipts.reduce((sum, { ocrRaw }) => sum + Math.min(ocrRaw.length, MAX_OCR_RAW_LENGTH), 0);
  const maxLength =
    totalLength > MAX_SHARD_OCR_RAW_LENGTH
      ? Math.floor(MAX_SHARD_OCR_RAW_LENGTH / receipts.length)
      : MAX_OCR_RAW_LENGTH;
  return receipts.map((receipt) =>
    receipt.ocrRaw.length > maxLength ? { ...receipt, ocrRaw: truncateText(receipt.ocrRaw, maxLength) } : receipt,
  );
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
  return Object.fromEntries(Object.entries(changedShards).map(([key, receipts]) => [key, limitOcrRaw(receipts)]));
}
