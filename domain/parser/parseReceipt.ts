import { getFractionDigitCount } from '@/domain/money';

import { detectCurrency } from './currency';
import { parseTransactionDate } from './date';
import { isRefund } from './refund';
import { parseRegistrationNumber } from './registrationNumber';
import { buildRows } from './rows';
import { parseStoreName } from './storeName';
import { parseTax } from './tax';
import { parseTotal } from './total';
import { correctEntries } from './total/corrections';
import { buildAmountEntries } from './total/entries';
import type { OcrLine, ParseContext, ParsedReceipt } from './types';

/** Reads the fields of a receipt. The order of `lines` does not affect the result. */
export function parseReceipt(lines: OcrLine[], context: ParseContext): ParsedReceipt {
  const rows = buildRows(lines);
  const detectedCurrency = detectCurrency(rows, context.defaultCurrency);
  const entries = correctEntries(buildAmountEntries(rows, getFractionDigitCount(detectedCurrency.currency)));
  const totalMinor = parseTotal(entries);
  return {
    storeName: parseStoreName(rows),
    transactionDate: parseTransactionDate(rows, detectedCurrency, context),
    totalMinor,
    currency: detectedCurrency.currency,
    isRefund: isRefund(rows, entries, totalMinor?.value),
    taxMinor: totalMinor && parseTax(entries, totalMinor.value),
    registrationNumber: parseRegistrationNumber(rows),
  };
}
