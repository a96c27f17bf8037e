import { joinCellTexts, type Cell, type Row } from '../rows';
import { foldText } from '../text';
import { extractStoreName } from './nameText';

export type NameSource = 'header' | 'tradingName' | 'label' | 'greeting' | 'mention' | 'issuer' | 'footer' | 'website';

/** A text that can be the store name, and where it is printed. */
export interface PrintedName {
  name: string;
  source: NameSource;
  /** The first and last row of the name; they differ for a name that is printed over several rows. */
  rowIndex: number;
  endRowIndex: number;
  cells: Cell[];
  /** The cells that `name` is spelled as in, when they are not `cells`. */
  spellingCells?: Cell[];
}

// Neighboring cells belong to one name when they are at most this many line heights apart.
const MAX_WORD_GAP = 1.5;
const MAX_WORD_HEIGHT_RATIO = 2;

/** Returns the name in `text`, which is printed in `row`, as a list of at most one element. */
export function buildPrintedNames(
  text: string,
  source: NameSource,
  { index, cells }: Pick<Row, 'index' | 'cells'>,
): PrintedName[] {
  const name = extractStoreName(text);
  if (name === null) return [];
  const foldedName = foldText(name);
  const nameCells = cells.filter((cell) => {
    const foldedText = foldText(cell.text);
    return foldedText !== '' && (foldedName.includes(foldedText) || foldedText.includes(foldedName));
  });
  return [{ name, source, rowIndex: index, endRowIndex: index, cells: nameCells.length > 0 ? nameCells : cells }];
}

function isSamePhrase(left: Cell, right: Cell): boolean {
  const gap = right.centerX - left.centerX - (left.width + right.width) / 2;
  const largerHeight = Math.max(left.height, right.height);
  return (
    gap <= MAX_WORD_GAP * largerHeight && largerHeight <= MAX_WORD_HEIGHT_RATIO * Math.min(left.height, right.height)
  );
}

/** Returns a name for each run of cells in `row` that are close together and of a similar size. */
export function findRowNames(row: Row, source: NameSource): PrintedName[] {
  const phrases: Cell[][] = [];
  row.cells.forEach((cell, index) => {
    const previousCell = row.cells[index - 1];
    if (previousCell && isSamePhrase(previousCell, cell)) phrases.at(-1)?.push(cell);
    else phrases.push([cell]);
  });
  return phrases.flatMap((cells) => buildPrintedNames(joinCellTexts(cells), source, { index: row.index, cells }));
}
