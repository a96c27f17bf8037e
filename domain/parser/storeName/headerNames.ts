import type { Row } from '../rows';
import type { ReceiptLayout } from './layout';
import { isBranchName, isGenericName, isSlogan } from './nameKinds';
import { extractStoreName, findPhraseNames, type PrintedName } from './nameText';
import { buildPhrase, groupRuns } from '../rows/phrases';

const CONTINUATION_START_PATTERN = /^(?:& ?\w|AND\b|(?:CO\.? ?)?(?:LTD|LLC|INC)\b)/i;
const CONTINUATION_END_PATTERN = /(?:\w ?&|\bAND|^THE|^(?:株式|有限)会社)$/i;
const LOGO_PART_PATTERN = /^(?![a-z]{2,3}$)[A-Za-z][A-Za-z' ]{1,10}$/;
const MAX_LOGO_DEFICIT = 0.15;

function isLogoPart({ text, cells }: Row): boolean {
  if (!cells.every(({ isLarge, confidenceDeficit }) => isLarge && confidenceDeficit <= MAX_LOGO_DEFICIT)) return false;
  return LOGO_PART_PATTERN.test(text) && !isSlogan(text) && !isBranchName(text) && extractStoreName(text) !== null;
}

function isNameContinued(row: Row, nextRow: Row, { chains }: ReceiptLayout): boolean {
  if (CONTINUATION_END_PATTERN.test(row.text) || CONTINUATION_START_PATTERN.test(nextRow.text)) return true;
  if (chains.has(row.foldedText + nextRow.foldedText)) return true;
  if (nextRow.foldedText.includes(row.foldedText) || chains.has(row.foldedText)) return false;
  if (isLogoPart(row) && isLogoPart(nextRow)) return true;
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
