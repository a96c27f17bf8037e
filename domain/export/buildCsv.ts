import { unparse } from 'papaparse';

import { formatPlainAmount } from '@/domain/money';
import type { Receipt, Tag } from '@/domain/records';
import { getTagNames } from '@/domain/tags';

const BYTE_ORDER_MARK = '\uFEFF';
const ROW_TERMINATOR = '\r\n';
const COLUMN_NAMES = ['id', 'store', 'transaction_date', 'total', 'currency', 'memo', 'tags', 'created_at'];
// papaparse's default pattern misses a formula that has a line break. Japanese Excel also runs full-width signs.
const FORMULA_PATTERN = /^[=+\-@＝＋－＠\t\r]/;

/** Returns the whole file, with one row per receipt in the given order. */
export function buildCsv(receipts: Receipt[], tags: Tag[]): string {
  const rows = receipts.map(({ id, storeName, transactionDate, totalMinor, currency, memo, tagIds, createdAt }) => [
    id,
    storeName,
    transactionDate ?? '',
    totalMinor === null ? '' : formatPlainAmount({ totalMinor, currency }),
    currency,
    memo,
    getTagNames(tagIds, tags).join(';'),
    createdAt,
  ]);
  const table = unparse([COLUMN_NAMES, ...rows], { newline: ROW_TERMINATOR, escapeFormulae: FORMULA_PATTERN });
  return BYTE_ORDER_MARK + table + ROW_TERMINATOR;
}
