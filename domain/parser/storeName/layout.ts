import { isAddress, isContact } from '../address';
import { findDateMatches } from '../date/formats';
import type { Origin } from '../origin';
import type { Row } from '../rows';
import { findPrintedChains, type Chains } from './chains';
import { removeBuyer } from './parties';

export interface ReceiptLayout extends Origin {
  rows: Row[];
  /** The chains whose names occur in `rows`. */
  chains: Chains;
  /** The top quarter of `rows`, or all above the address, up to the first price. */
  headerRows: Row[];
  /** Each index is Infinity when there is no such row. */
  contactRowIndex: number;
  dateRowIndex: number;
}

const HEADER_ROW_RATIO = 0.25;
// A quarter of a short receipt can end above its name, and a quarter of a long one reaches far into its items.
const MIN_HEADER_ROW_COUNT = 8;
const MAX_HEADER_ROW_COUNT = 24;
// A payment screen names the store in these rows, counted from the amount. The others have the app's own text.
const SCREEN_NAME_OFFSETS = [-3, -2, -1, 1];
const PRICE_PATTERN = /[$£€] ?\d+[.,]\d\d\b|[¥\\] ?\d[\d,.]|(?<![\d.])\d+\.\d\d ?[A-Z]{0,2}$|\d(?:[円元]|,\d{3})$/;

export function hasPrice({ text }: Row): boolean {
  return PRICE_PATTERN.test(text);
}

export function buildLayout(receiptRows: Row[], origin: Origin): ReceiptLayout {
  const rows = removeBuyer(receiptRows, origin);
  const contactRowIndex = rows.find((row) => !hasPrice(row) && isContact(row.text))?.index ?? Infinity;
  const maxRowCount = Math.min(rows.find(hasPrice)?.index ?? Infinity, MAX_HEADER_ROW_COUNT);
  const minRowCount = Math.max(contactRowIndex < maxRowCount ? contactRowIndex : 0, MIN_HEADER_ROW_COUNT);
  const rowCount = Math.min(Math.max(Math.ceil(rows.length * HEADER_ROW_RATIO), minRowCount), maxRowCount);
  const screenRows = rows.filter(({ index }) => SCREEN_NAME_OFFSETS.includes(index - maxRowCount));
  const headerRows = origin.medium === 'paymentScreen' ? screenRows : rows.slice(0, rowCount);
  const dateRow = headerRows.find(({ text }) => findDateMatches(text).length > 0 && !isAddress(text));
  const chains = findPrintedChains(rows, origin.currency);
  return { ...origin, rows, chains, headerRows, contactRowIndex, dateRowIndex: dateRow?.index ?? Infinity };
}
