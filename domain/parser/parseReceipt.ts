import { detectCurrency } from './currency';
import { parseTransactionDate } from './date';
import { buildRows } from './rows';
import { parseStoreName } from './storeName';
import { parseTotal } from './total';
import type { OcrLine, ParseContext, ParsedReceipt } from './types';

/** Reads the store name, date, total and currency. The order of `lines` does not affect the result. */
export function parseReceipt(lines: OcrLine[], context: ParseContext): ParsedReceipt {
  const rows = buildRows(lines);
  const detectedCurrency = detectCurrency(rows, context.defaultCurrency);
  return {
    storeName: parseStoreName(rows),
    transactionDate: parseTransactionDate(rows, detectedCurrency, context),
    totalMinor: parseTotal(rows, detectedCurrency.currency),
    currency: detectedCurrency.currency,
  };
}
