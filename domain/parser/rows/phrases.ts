import type { LineBox } from './geometry';

export interface Cell extends LineBox {
  /** The line's text after `normalizeText`. */
  text: string;
  isLarge: boolean;
  /** How far the OCR confidence is below the receipt's median. It is relative since each engine has its own scale. */
  confidenceDeficit: number;
}

/** Cells of one row that are close together and of a similar size. Each column of a document has its own phrases. */
export interface Phrase {
  rowIndex: number;
  cells: Cell[];
  /** The text of `cells`, joined by one space. */
  text: string;
  left: number;
  right: number;
  height: number;
}

// No printed row is longer, and this bounds the cost of every pattern in the parser.
export const MAX_ROW_LENGTH = 200;
// In line heights.
const MAX_WORD_GAP = 1.5;
const MAX_WORD_HEIGHT_RATIO = 2;
const LETTER_SPACING_PATTERN = /(?<=(?:^| )[^ -~]) (?=[^ -~](?:[ :]|$))|(?<=(?:^| )[^ -~] [^ -~]) (?=[^ -~])/g;

export function buildPhrase(cells: Cell[], rowIndex: number): Phrase {
  const text = cells.map((cell) => cell.text).join(' ');
  const left = Math.min(...cells.map(({ centerX, width }) => centerX - width / 2));
  const right = Math.max(...cells.map(({ centerX, width }) => centerX + width / 2));
  const height = Math.max(...cells.map((cell) => cell.height));
  return { rowIndex, cells, text: text.slice(0, MAX_ROW_LENGTH), left, right, height };
}

export function getConfidenceDeficit({ cells }: Phrase): number {
  return Math.max(...cells.map((cell) => cell.confidenceDeficit));
}

function isSamePhrase(left: Cell, right: Cell): boolean {
  const gap = right.centerX - left.centerX - (left.width + right.width) / 2;
  const [minHeight, maxHeight] = [Math.min(left.height, right.height), Math.max(left.height, right.height)];
  return gap <= MAX_WORD_GAP * maxHeight && maxHeight <= MAX_WORD_HEIGHT_RATIO * minHeight;
}

/** Splits `items` wherever `isContinued` is false of two neighbors. */
export function groupRuns<T>(items: T[], isContinued: (item: T, nextItem: T) => boolean): T[][] {
  const runs: T[][] = [];
  items.forEach((item, index) => {
    const previousItem = items[index - 1];
    if (previousItem && isContinued(previousItem, item)) runs.at(-1)?.push(item);
    else runs.push([item]);
  });
  return runs;
}

/** Returns the phrases of a row, without the letter spacing of text such as 請 求 先. */
export function splitPhrases(cells: Cell[], rowIndex: number): Phrase[] {
  const phrases = groupRuns(cells, isSamePhrase).map((run) => buildPhrase(run, rowIndex));
  return phrases.map((phrase) => ({ ...phrase, text: phrase.text.replace(LETTER_SPACING_PATTERN, '') }));
}

/** Returns the phrases in the column of `phrase` within `rowCount` rows, nearest first; above it when negative. */
export function listColumn(phrase: Phrase, rows: { phrases: Phrase[] }[], rowCount: number): Phrase[] {
  return Array.from({ length: Math.abs(rowCount) }).flatMap((_, index) => {
    const row = rows[phrase.rowIndex + Math.sign(rowCount) * (index + 1)];
    return row?.phrases.find(({ left, right }) => left < phrase.right && right > phrase.left) ?? [];
  });
}
