import type { Receipt } from '@/domain/records';
import { groupReceiptsByMonth } from '@/domain/sections';

/** Returns `receipts` oldest first by list date, the order of a ledger. */
export function sortForExport(receipts: Receipt[]): Receipt[] {
  return groupReceiptsByMonth(receipts, 'transactionDate')
    .flatMap((section) => section.receipts)
    .reverse();
}
