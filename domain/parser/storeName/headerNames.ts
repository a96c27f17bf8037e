import { joinCellTexts } from '../rows';
import { getTextHeight, type LayoutRow, type ReceiptLayout } from './layout';
import { isGenericName, isSlogan, MALAYSIAN_COMPANY_PATTERN } from './nameKinds';
import { extractStoreName } from './nameText';
import { buildPrintedNames, findRowNames, type PrintedName } from './printedName';

const CONTINUATION_START_PATTERN = /^(?:& ?\w|AND\b|(?:\(\w+\) ?|CO\.? ?)*(?:SDN|BHD|S\/B|LTD|LLC|INC)\b)/i;
const CONTINUATION_END_PATTERN = /(?:\w ?&|\bAND|^(?:THE|RESTORAN|KEDAI|SYARIKAT)|\bSDN\.?|^(?:株式|有限)会社)$/i;
const LOGO_PART_PATTERN = /^[A-Z][A-Z' ]{1,13}$/i;
const LOGO_NUMBER_PATTERN = /^\d{1,3}$/;
const MAX_LOGO_GAP_RATIO = 0.25;
const LATIN_START_PATTERN = /^[A-Z]/i;
const MIN_LOGO_HEIGHT_RATIO = 1.25;
const MAX_NAME_ROW_COUNT = 4;

function isLogoPart({ text, cells }: LayoutRow, medianHeight: number): boolean {
  const isLarge = getTextHeight(cells) >= medianHeight * MIN_LOGO_HEIGHT_RATIO;
  return isLarge && LOGO_PART_PATTERN.test(text) && !isSlogan(text) && extractStoreName(text) !== null;
}

/** A number on the first row, adjacent to the word below it, is a part of the logo, not an order number. */
function isLogoNumber({ index, text, cells: [cell] }: LayoutRow, { cells: [nextCell] }: LayoutRow): boolean {
  if (index > 0 || !LOGO_NUMBER_PATTERN.test(text) || !cell || !nextCell) return false;
  const gap = nextCell.centerY - cell.centerY - (cell.height + nextCell.height) / 2;
  return gap <= nextCell.height * MAX_LOGO_GAP_RATIO;
}

/** A company name wraps when its first row is full. A brand above the company is shorter, larger, or repeated in it. */
function isWrappedCompanyName(row: LayoutRow, nextRow: LayoutRow): boolean {
  const nextWords = nextRow.text.split(' ');
  return (
    MALAYSIAN_COMPANY_PATTERN.test(nextRow.text) &&
    !MALAYSIAN_COMPANY_PATTERN.test(row.text) &&
    row.text.length > nextRow.text.length &&
    getTextHeight(row.cells) < getTextHeight(nextRow.cells) * MIN_LOGO_HEIGHT_RATIO &&
    !row.text.split(' ').some((word) => nextWords.includes(word))
  );
}

function isNameContinued(row: LayoutRow, nextRow: LayoutRow, medianHeight: number): boolean {
  if (CONTINUATION_END_PATTERN.test(row.text) || CONTINUATION_START_PATTERN.test(nextRow.text)) return true;
  if (isLogoNumber(row, nextRow) && isLogoPart(nextRow, medianHeight)) return true;
  if (nextRow.foldedText.includes(row.foldedText) || extractStoreName(row.text) !== row.text) return false;
  if (isLogoPart(row, medianHeight) && isLogoPart(nextRow, medianHeight)) return true;
  if (isWrappedCompanyName(row, nextRow)) return true;
  // "Restaurant" or "TRADING SDN BHD" on a row of its own completes the name above it.
  const nextName = extractStoreName(nextRow.text) ?? '';
  return (
    LATIN_START_PATTERN.test(row.text) &&
    LATIN_START_PATTERN.test(nextName) &&
    isGenericName(nextName) &&
    !isGenericName(row.text)
  );
}

function groupContinuedRows({ headerRows, medianHeight }: ReceiptLayout): LayoutRow[][] {
  const groups: LayoutRow[][] = [];
  for (const row of headerRows) {
    const group = groups.at(-1) ?? [];
    const previousRow = group.at(-1);
    if (previousRow && group.length < MAX_NAME_ROW_COUNT && isNameContinued(previousRow, row, medianHeight))
      group.push(row);
    else groups.push([row]);
  }
  return groups;
}

function findGroupNames(rows: LayoutRow[]): PrintedName[] {
  const index = rows[0]?.index ?? 0;
  const cells = rows.flatMap((row) => row.cells);
  const [joinedName] = rows.length > 1 ? buildPrintedNames(joinCellTexts(cells), 'header', { index, cells }) : [];
  if (joinedName) return [{ ...joinedName, endRowIndex: index + rows.length - 1 }];
  return rows.flatMap((row) => findRowNames(row, 'header'));
}

/** Returns the names in the header from top to bottom. A name that is printed over several rows is joined. */
export function findHeaderNames(layout: ReceiptLayout): PrintedName[] {
  return groupContinuedRows(layout).flatMap(findGroupNames);
}
