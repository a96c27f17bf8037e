import type { Row } from '../rows';
import { getConfidenceDeficit, type ReceiptLayout } from './layout';
import { isBranchName, isGenericName, isSlogan } from './nameKinds';
import { extractStoreName, findPhraseNames, type PrintedName } from './nameText';
import { buildPhrase, groupRuns } from '../rows/phrases';

const CONTINUATION_START_PATTERN = /^(?:& ?\w|AND\b|(?:CO\.? ?)?(?:LTD|LLC|INC)\b)/i;
const CONTINUATION_END_PATTERN = /(?:\w ?&|\bAND|^THE|^(?:株式|有限)会社)$/i;
const LOGO_PART_PATTERN = /^[A-Z][A-Z' ]{1,10}$/i;
const MAX_LOGO_CONFIDENCE_DEFICIT = 0.15;
const MIN_LOGO_HEIGHT_RATIO = 1.25;

function isLogoPart(row: Row, layout: ReceiptLayout): boolean {
  const { text, cells } = row;
  const isLarge = cells.every(({ height }) => height >= layout.medianHeight * MIN_LOGO_HEIGHT_RATIO);
  if (!isLarge || getConfidenceDeficit(row, layout) > MAX_LOGO_CONFIDENCE_DEFICIT) return false;
  return LOGO_PART_PATTERN.test(text) && !isSlogan(text) && !isBranchName(text) && extractStoreName(text) !== null;
}

/** A number that touches the word below it is a part of the logo. An order number stands apart. */
function isLogoNumber({ text, cells: [cell] }: Row, { cells: [nextCell] }: Row): boolean {
  if (!/^\d{1,3}$/.test(text) || !cell || !nextCell) return false;
  return nextCell.centerY - cell.centerY - (cell.height + nextCell.height) / 2 <= nextCell.height / 4;
}

function isNameContinued(row: Row, nextRow: Row, layout: ReceiptLayout): boolean {
  if (CONTINUATION_END_PATTERN.test(row.text) || CONTINUATION_START_PATTERN.test(nextRow.text)) return true;
  if (nextRow.foldedText.includes(row.foldedText)) return false;
  if ((isLogoNumber(row, nextRow) || isLogoPart(row, layout)) && isLogoPart(nextRow, layout)) return true;
  // "Restaurant" on a row of its own completes the name above it.
  const isLatin = [row, nextRow].every(({ text }) => /^[A-Z]/i.test(text));
  return isLatin && isGenericName(nextRow.text) && !isGenericName(row.text) && extractStoreName(row.text) === row.text;
}

/** Returns the name that is printed over `rows`, as a list of at most one element. It counts as on the last row. */
export function findJoinedNames(rows: Row[]): PrintedName[] {
  const cells = rows.flatMap((row) => row.cells);
  return findPhraseNames(buildPhrase(cells, rows.at(-1)?.index ?? 0));
}

export function findHeaderNames(layout: ReceiptLayout): PrintedName[] {
  return groupRuns(layout.headerRows, (row, nextRow) => isNameContinued(row, nextRow, layout)).flatMap((rows) => {
    const joinedNames = rows.length > 1 ? findJoinedNames(rows) : [];
    return joinedNames.length > 0 ? joinedNames : rows.flatMap(({ phrases }) => phrases.flatMap(findPhraseNames));
  });
}
