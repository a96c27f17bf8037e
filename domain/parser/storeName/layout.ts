import { isAddress } from '../address';
import { findDateMatches } from '../date/formats';
import { getMedian } from '../geometry';
import { findStorePhoneNumber } from '../phoneNumber';
import type { Cell, Row } from '../rows';
import { CJK_PATTERN, foldText } from '../text';
import { buildConfidenceScale, type ConfidenceScale } from './ocrConfidence';

export interface LayoutRow extends Row {
  foldedText: string;
  isAddress: boolean;
  /** Holds an address or a phone number. */
  isContact: boolean;
  hasPrice: boolean;
}

export interface ReceiptLayout {
  rows: LayoutRow[];
  headerRows: LayoutRow[];
  /** Infinity when there is no such row. */
  firstContactRowIndex: number;
  firstDateRowIndex: number;
  /** The first row below the last price; Infinity when there is no price. */
  footerRowIndex: number;
  medianHeight: number;
  /** True when hardly any row has Japanese or Chinese text. */
  isLatinScript: boolean;
  confidenceScale: ConfidenceScale;
}

const HEADER_ROW_RATIO = 0.25;
// A quarter of a short receipt can end above its name, and a quarter of a long one reaches far into its items.
const MIN_HEADER_ROW_COUNT = 8;
const MAX_HEADER_ROW_COUNT = 24;
const MIN_CJK_ROW_RATIO = 0.15;
const PRICE_PATTERN = /[$£€] ?\d+[.,]\d\d\b|[¥\\] ?\d[\d,.]|(?<![\d.])\d+\.\d\d ?[A-Z]{0,2}$|\d[円元]$/;

export function getTextHeight(cells: Cell[]): number {
  return getMedian(cells.map(({ height }) => height));
}

function describeRow(row: Row): LayoutRow {
  const isAddressRow = isAddress(row.text);
  return {
    ...row,
    foldedText: foldText(row.text),
    isAddress: isAddressRow,
    isContact: isAddressRow || findStorePhoneNumber(row.text) !== null,
    hasPrice: PRICE_PATTERN.test(row.text),
  };
}

/** Returns the top quarter of `rows`, up to the first price. */
function findHeaderRows(rows: LayoutRow[]): LayoutRow[] {
  const rowCount = Math.min(Math.max(rows.length * HEADER_ROW_RATIO, MIN_HEADER_ROW_COUNT), MAX_HEADER_ROW_COUNT);
  const firstPriceRowIndex = rows.find(({ hasPrice }) => hasPrice)?.index ?? Infinity;
  return rows.slice(0, Math.min(Math.ceil(rowCount), firstPriceRowIndex));
}

export function buildLayout(receiptRows: Row[]): ReceiptLayout {
  const rows = receiptRows.map(describeRow);
  const headerRows = findHeaderRows(rows);
  const cells = rows.flatMap((row) => row.cells);
  const dateRow = headerRows.find(
    ({ text, isContact }) => !isContact && findDateMatches(text).some(({ isLooseFormat }) => !isLooseFormat),
  );
  return {
    rows,
    headerRows,
    firstContactRowIndex: rows.find(({ isContact, hasPrice }) => isContact && !hasPrice)?.index ?? Infinity,
    firstDateRowIndex: dateRow?.index ?? Infinity,
    footerRowIndex: (rows.findLast(({ hasPrice }) => hasPrice)?.index ?? Infinity) + 1,
    medianHeight: getTextHeight(cells),
    isLatinScript: rows.filter(({ text }) => CJK_PATTERN.test(text)).length < rows.length * MIN_CJK_ROW_RATIO,
    confidenceScale: buildConfidenceScale(cells),
  };
}
