import { parseDate } from './date';
import { detectOrigin } from './origin';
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
  const origin = detectOrigin(rows, context.defaultCurrency);
  const entries = correctEntries(buildAmountEntries(rows, origin.currency), origin);
  const totalMinor = parseTotal(entries, origin);
  return {
    storeName: parseStoreName(rows, origin),
    transactionDate: parseDate(rows, origin, context),
    totalMinor,
    currency: origin.currency,
    isRefund: isRefund(rows, entries, totalMinor?.value),
    taxMinor: totalMinor && parseTax(entries, totalMinor.value, origin),
    registrationNumber: parseRegistrationNumber(rows),
  };
}
