import { areSideBySide, findAlignedPairs } from './rows/alignment';
import { buildLineBoxes, getMedian, sliceLine, type LineBox } from './rows/geometry';
import { buildPhrase, MAX_ROW_LENGTH, splitPhrases, type Cell, type Phrase } from './rows/phrases';
import { foldText, normalizeText, replaceRadicals } from './text';
import type { OcrLine } from './types';

export interface Row {
  index: number;
  /** From left to right. */
  cells: Cell[];
  phrases: Phrase[];
  /** The text of `cells`, joined by one space. */
  text: string;
  foldedText: string;
}

// No printed row has more, and this bounds the cost of the grouping.
const MAX_ROW_CELL_COUNT = 24;
const MIN_LARGE_HEIGHT_RATIO = 1.25;
// Apple Vision reports only these levels and 1, and gives 0.5 to much text that it reads correctly.
const CONFIDENCES_BY_VISION_LEVEL: Record<string, number> = { '0.3000': 0.72, '0.5000': 0.95 };
const FULL_WIDTH_PATTERN = /[、-鿿]/g;
// In half-width characters. Engines give no character positions, so a position inside a line is an estimate.
const SLICE_MARGIN = 1;

/** Merges the best-aligned pairs first. Lines that are above one another never share a row. */
function groupLinesIntoRows(lines: OcrLine[]): LineBox[][] {
  const boxes = buildLineBoxes(lines.filter(({ text }) => text.trim() !== ''));
  const groupsByBox = new Map(boxes.map((box) => [box, [box]]));
  for (const pair of findAlignedPairs(boxes)) {
    const firstGroup = groupsByBox.get(pair.first) ?? [];
    const secondGroup = groupsByBox.get(pair.second) ?? [];
    if (firstGroup === secondGroup || firstGroup.length + secondGroup.length > MAX_ROW_CELL_COUNT) continue;
    if (!firstGroup.every((first) => secondGroup.every((second) => areSideBySide({ first, second })))) continue;
    for (const box of secondGroup) {
      firstGroup.push(box);
      groupsByBox.set(box, firstGroup);
    }
  }
  return [...new Set(groupsByBox.values())].map((row) => row.sort((first, second) => first.centerX - second.centerX));
}

export function buildRow(cells: Cell[], index: number): Row {
  const { text } = buildPhrase(cells, index);
  return { index, cells, phrases: splitPhrases(cells, index), text, foldedText: foldText(text) };
}

function getConfidence({ line: { confidence } }: LineBox): number {
  return CONFIDENCES_BY_VISION_LEVEL[confidence.toFixed(4)] ?? confidence;
}

/** Returns the printed rows from top to bottom. */
export function buildRows(lines: OcrLine[]): Row[] {
  const boxesByRow = groupLinesIntoRows(lines);
  const medianHeight = getMedian(boxesByRow.flat().map(({ height }) => height));
  const medianConfidence = getMedian(boxesByRow.flat().map(getConfidence));
  const buildCell = (box: LineBox): Cell => ({
    ...box,
    text: normalizeText(box.line.text).slice(0, MAX_ROW_LENGTH),
    isLarge: box.height >= medianHeight * MIN_LARGE_HEIGHT_RATIO,
    confidenceDeficit: Math.max(medianConfidence - getConfidence(box), 0),
  });
  return boxesByRow.map((boxes, index) => buildRow(boxes.map(buildCell), index));
}

/** Returns the width of `text` in half-width characters. */
function measureText(text: string): number {
  return text.length + (text.match(FULL_WIDTH_PATTERN)?.length ?? 0);
}

/** Returns the parts of the OCR lines that hold the given range of the joined text of `cells`. */
export function getLinesInRange({ cells }: Pick<Row, 'cells'>, startIndex: number, endIndex: number): OcrLine[] {
  const lines: OcrLine[] = [];
  let cellStartIndex = 0;
  for (const { line, text } of cells) {
    if (cellStartIndex < endIndex && cellStartIndex + text.length > startIndex) {
      const startOffset = measureText(text.slice(0, Math.max(0, startIndex - cellStartIndex))) - SLICE_MARGIN;
      const endOffset = measureText(text.slice(0, endIndex - cellStartIndex)) + SLICE_MARGIN;
      lines.push(sliceLine(line, startOffset / measureText(text), endOffset / measureText(text)));
    }
    cellStartIndex += text.length + 1;
  }
  return lines;
}

/** Returns the printed rows separated by line feeds. Character widths stay as they were printed. */
export function buildReceiptText(lines: OcrLine[]): string {
  const rowTexts = groupLinesIntoRows(lines).map((boxes) => boxes.map(({ line }) => line.text.trim()).join(' '));
  return replaceRadicals(rowTexts.join('\n'));
}
