import type { Receipt } from '@/domain/records';
import { getSignedTaxMinor, getSignedTotalMinor, summarizeReceipts } from '@/domain/totals';

/** The sums of receipts that have one currency. */
export interface Amounts {
  /** Includes the receipts without an amount. */
  receiptCount: number;
  /** After refunds. Null when no receipt has an amount. */
  totalMinor: number | null;
  /** Not negative. */
  refundMinor: number;
  /** After the tax of refunds. Null when no receipt has a tax. */
  taxMinor: number | null;
  taxReceiptCount: number;
}

/** `receipts` must have one currency. */
export function sumAmounts(receipts: Receipt[]): Amounts {
  const amounts: Amounts = {
    receiptCount: receipts.length,
    totalMinor: null,
    refundMinor: 0,
    taxMinor: null,
    taxReceiptCount: 0,
  };
  for (const receipt of receipts) {
    const totalMinor = getSignedTotalMinor(receipt);
    const taxMinor = getSignedTaxMinor(receipt);
    if (totalMinor !== null) {
      amounts.totalMinor = (amounts.totalMinor ?? 0) + totalMinor;
      if (totalMinor < 0) amounts.refundMinor -= totalMinor;
    }
    if (taxMinor !== null) {
      amounts.taxMinor = (amounts.taxMinor ?? 0) + taxMinor;
      amounts.taxReceiptCount += 1;
    }
  }
  return amounts;
}

/** In the order of a month header's totals, followed by the currencies in which no receipt has an amount. */
export function listCurrencies(receipts: Receipt[]): string[] {
  return [...new Set([...summarizeReceipts(receipts).totals, ...receipts].map(({ currency }) => currency))];
}

export function filterByCurrency(receipts: Receipt[], currency: string): Receipt[] {
  return receipts.filter((receipt) => receipt.currency === currency);
}
