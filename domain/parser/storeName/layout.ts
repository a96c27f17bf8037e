import { isAddress, isContact } from '../address';
import { findDateMatches } from '../date/formats';
import type { Origin } from '../origin';
import type { Row } from '../rows';
import { removeBuyer } from './parties';
import { getMedian } from '../rows/geometry';
import type { Cell } from '../rows/phrases';

export interface ReceiptLayout extends Origin {
  rows: Row[];
  /** The top quarter of `rows`, or all above the address, up to the first price. */
  headerRows: Row[];
  /** Each index is Infinity when there is no such row. */
  contactRowIndex: number;
  dateRowIndex: number;
  medianHeight: number;
  /** Each engine has its own scale, so a confidence is compared only with others on the same receipt. */
  medianConfidence: number;
}

const HEADER_ROW_RATIO = 0.25;
// A quarter of a short receipt can end above its name, and a quarter of a long one reaches far into its items.
const MIN_HEADER_ROW_COUNT = 8;
const MAX_HEADER_ROW_COUNT = 24;
// A payment screen names the store just above the amount, and has the app's own controls above that.
const SCREEN_HEADER_ROW_COUNT = 2;
const PRICE_PATTERN = /[$£€] ?\d+[.,]\d\d\b|[¥\\] ?\d[\d,.]|(?<![\d.])\d+\.\d\d ?[A-Z]{0,2}$|\d(?:[円元]|,\d{3})$/;
// Apple Vision reports only these levels and 1, and gives 0.5 to much text that it reads correctly.
const CONFIDENCES_BY_VISION_LEVEL: Record<string, number> = { '0.3000': 0.72, '0.5000': 0.95 };

export function hasPrice({ text }: Row): boolean {
  return PRICE_PATTERN.test(text);
}

function getConfidence({ line: { confidence } }: Cell): number {
  return CONFIDENCES_BY_VISION_LEVEL[confidence.toFixed(4)] ?? confidence;
}

/** Returns how far the lowest OCR confidence of `cells` is below the receipt's median. */
export function getConfidenceDeficit({ cells }: { cells: Cell[] }, { medianConfidence }: ReceiptLayout): number {
  return Math.max(medianConfidence - Math.min(...cells.map(getConfidence)), 0);
}

export function buildLayout(receiptRows: Row[], origin: Origin): ReceiptLayout {
  const rows = removeBuyer(receiptRows, origin);
  const contactRowIndex = rows.find((row) => !hasPrice(row) && isContact(row.text))?.index ?? Infinity;
  const maxRowCount = Math.min(rows.find(hasPrice)?.index ?? Infinity, MAX_HEADER_ROW_COUNT);
  const minRowCount = Math.max(contactRowIndex < maxRowCount ? contactRowIndex : 0, MIN_HEADER_ROW_COUNT);
  const topRows = rows.slice(
    0,
    Math.min(Math.max(Math.ceil(rows.length * HEADER_ROW_RATIO), minRowCount), maxRowCount),
  );
  const headerRows = origin.medium === 'paymentScreen' ? topRows.slice(-SCREEN_HEADER_ROW_COUNT) : topRows;
  const dateRowIndex = topRows.find(({ text }) => findDateMatches(text).length && !isAddress(text))?.index ?? Infinity;
  const cells = rows.flatMap((row) => row.cells);
  const medianHeight = getMedian(cells.map(({ height }) => height));
  const medianConfidence = getMedian(cells.map(getConfidence));
  return { ...origin, rows, headerRows, contactRowIndex, dateRowIndex, medianHeight, medianConfidence };
}
