import { findApproximateMatch } from './approximateMatch';
import type { Row } from './rows';
import { getTextHeight, type PrintedName } from './storeNameSources';
import { extractStoreName } from './storeNameText';

const MIN_NAME_LENGTH = 4;
const MAX_NAME_LENGTH = 24;
const MAX_EDIT_RATIO = 0.26;
// The plain spelling is searched for in this many rows below the logo.
const SEARCH_ROW_COUNT = 6;
const NON_ALPHANUMERIC_PATTERN = /[^\p{L}\p{N}]/gu;

function getComparisonText(text: string): string {
  return text.toLowerCase().replace(NON_ALPHANUMERIC_PATTERN, '');
}

/** OCR misreads logos. Returns the spelling of `logo` from a row of smaller type that nearly repeats it. */
export function correctLogoSpelling(logo: PrintedName, rows: Row[]): string | null {
  const { name, rowIndex, cells } = logo;
  if (name.length < MIN_NAME_LENGTH || name.length > MAX_NAME_LENGTH) return null;
  const plainCells = rows
    .slice(rowIndex + 1, rowIndex + 1 + SEARCH_ROW_COUNT)
    .flatMap((row) => row.cells)
    .filter((cell) => !cells.includes(cell) && cell.height < getTextHeight(cells));
  if (plainCells.some(({ text }) => getComparisonText(text).includes(getComparisonText(name)))) return null;
  for (const { text } of plainCells) {
    const { editCount, startIndex, endIndex } = findApproximateMatch(name.toLowerCase(), text.toLowerCase());
    if (editCount <= name.length * MAX_EDIT_RATIO) return extractStoreName(text.slice(startIndex, endIndex));
  }
  return null;
}
