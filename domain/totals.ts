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

export function summarizeReceipts(receipts: Receipt[]): ReceiptSummary {
  const totalsByCurrency = new Map<string, CurrencyTotal>();
  let missingAmountCount = 0;
  for (const { totalMinor, currency } of receipts) {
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
