import type { Money } from './money';
import type { Receipt } from './records';
import { compareStrings } from './text';

interface CurrencyTotal extends Money {
  receiptCount: number;
}

export interface ReceiptSummary {
  receiptCount: number;
  missingAmountCount: number;
  /** One entry per currency, the most used first. */
  totals: CurrencyTotal[];
}

function applySign(amountMinor: number | null, isRefund: boolean): number | null {
  // Negating 0 gives -0, which is formatted with a minus sign.
  return isRefund && amountMinor ? -amountMinor : amountMinor;
}

/** Returns the amount that every total, chart, filter and export uses: negative for a refund. */
export function getSignedTotalMinor({ totalMinor, isRefund }: Pick<Receipt, 'totalMinor' | 'isRefund'>): number | null {
  return applySign(totalMinor, isRefund);
}

export function getSignedTaxMinor({ taxMinor, isRefund }: Pick<Receipt, 'taxMinor' | 'isRefund'>): number | null {
  return applySign(taxMinor, isRefund);
}

export function summarizeReceipts(receipts: Receipt[]): ReceiptSummary {
  const totalsByCurrency = new Map<string, CurrencyTotal>();
  let missingAmountCount = 0;
  for (const receipt of receipts) {
    const { currency } = receipt;
    const totalMinor = getSignedTotalMinor(receipt);
    const total = totalsByCurrency.get(currency);
    if (totalMinor === null) {
      missingAmountCount += 1;
    } else if (total) {
      total.totalMinor += totalMinor;
      total.receiptCount += 1;
    } else {
      totalsByCurrency.set(currency, { currency, totalMinor, receiptCount: 1 });
    }
  }
  const totals = [...totalsByCurrency.values()].sort(
    (first, second) => second.receiptCount - first.receiptCount || compareStrings(first.currency, second.currency),
  );
  return { receiptCount: receipts.length, missingAmountCount, totals };
}
