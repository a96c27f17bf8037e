import { parseAmount } from '@/domain/money';

import { buildRows, getBoundingBox, type Row } from './rows';
import { findTotalRow } from './total';
import type { OcrLine, ParseContext, ParsedField, ParsedReceipt } from './types';

const DATE_PATTERN = /(20\d\d)[年/-] ?(\d\d?)[月/-] ?(\d\d?)/;

function buildField<T>(value: T | null | undefined, row: Row | undefined): ParsedField<T> | null {
  if (!value || !row) return null;
  return { value, isConfident: true, boundingBox: getBoundingBox(row.lines), alternatives: [] };
}

export function parseReceipt(lines: OcrLine[], context: ParseContext): ParsedReceipt {
  const rows = buildRows(lines);
  const currency = context.defaultCurrency;
  const dateRow = rows.find(({ text }) => DATE_PATTERN.test(text));
  const dateParts = dateRow?.text.match(DATE_PATTERN)?.slice(1);
  const totalRow = findTotalRow(rows);
  return {
    storeName: buildField(rows[0]?.text.slice(0, 100), rows[0]),
    transactionDate: buildField(dateParts?.map((part) => part.padStart(2, '0')).join('-'), dateRow),
    totalMinor: buildField(parseAmount(totalRow?.text.match(/\d[\d,.]*/)?.[0] ?? '', currency), totalRow),
    currency,
  };
}
