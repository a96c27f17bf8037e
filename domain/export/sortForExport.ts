import { groupReceiptsByMonth } from '@/domain/sections';
import type { Receipt } from '@/domain/types';

/** Returns `receipts` oldest first by list date, the order of a ledger. */
export function sortForExport(receipts: Receipt[]): Receipt[] {
  return groupReceiptsByMonth(receipts, 'transactionDate')
    .flatMap((section) => section.receipts)
    .reverse();
}
