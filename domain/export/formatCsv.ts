import { unparse } from 'papaparse';

import { formatPlainAmount } from '@/domain/money';

/** A string stays text in a spreadsheet, and an amount is written as a number in major units. */
export type CsvCell = string | number | null | { amountMinor: number | null; currency: string };

const BYTE_ORDER_MARK = '\uFEFF';
const ROW_TERMINATOR = '\r\n';
// Japanese Excel also runs full-width signs. papaparse's `escapeFormulae` would turn a negative amount into text.
const FORMULA_PATTERN = /^[=+\-@＝＋－＠\t\r]/;
// A spreadsheet can also split a field at these, and would run a formula that follows one.
const OTHER_DELIMITER_PATTERN = /[;\t]/;

function formatCell(cell: CsvCell): string {
  if (cell === null) return '';
  if (typeof cell === 'number') return String(cell);
  if (typeof cell === 'string') return FORMULA_PATTERN.test(cell) ? `'${cell}` : cell;
  return cell.amountMinor === null ? '' : formatPlainAmount({ totalMinor: cell.amountMinor, currency: cell.currency });
}

/** Returns a whole RFC 4180 file. */
export function formatCsv(rows: CsvCell[][]): string {
  const table = unparse(
    rows.map((row) => row.map(formatCell)),
    { newline: ROW_TERMINATOR, quotes: (field: string) => OTHER_DELIMITER_PATTERN.test(field) },
  );
  return BYTE_ORDER_MARK + table + ROW_TERMINATOR;
}
