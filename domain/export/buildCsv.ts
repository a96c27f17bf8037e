import type { Receipt, Tag } from '@/domain/records';
import { getTagNames } from '@/domain/tags';
import { getSignedTotalMinor } from '@/domain/totals';

import { formatCsv } from './formatCsv';

const COLUMN_NAMES = ['id', 'store', 'transaction_date', 'total', 'currency', 'memo', 'tags', 'created_at'];

/** Returns the whole file, with one row per receipt in the given order. */
export function buildCsv(receipts: Receipt[], tags: Tag[]): string {
  const rows = receipts.map((receipt) => [
    receipt.id,
    receipt.storeName,
    receipt.transactionDate,
    { amountMinor: getSignedTotalMinor(receipt), currency: receipt.currency },
    receipt.currency,
    receipt.memo,
    getTagNames(receipt.tagIds, tags).join(';'),
    receipt.createdAt,
  ]);
  return formatCsv([COLUMN_NAMES, ...rows]);
}
