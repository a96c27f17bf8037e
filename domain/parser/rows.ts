import { buildLineBoxes, type LineBox } from './geometry';
import { normalizeText } from './text';
import type { OcrLine } from './types';

export interface Cell extends LineBox {
  /** The line's text after `normalizeText`. */
  text: string;
}

export interface Row {
  index: number;
  /** From left to right. */
  cells: Cell[];
  /** The text of `cells`, joined by one space. */
  text: string;
}

interface BoxPair {
  first: LineBox;
  second: LineBox;
  /** The vertical distance between the two centers, in line heights. */
  offset: number;
}

// Each line is compared with this many lines below it, which keeps the grouping linear in the line count.
const PAIR_WINDOW_SIZE = 12;
const MAX_ROW_CELL_COUNT = 24;
const MAX_ROW_OFFSET = 0.6;
const MAX_OVERLAP_RATIO = 0.4;

function areSideBySide(first: LineBox, second: LineBox): boolean {
  const overlapWidth = (first.width + second.width) / 2 - Math.abs(first.centerX - second.centerX);
  return overlapWidth < MAX_OVERLAP_RATIO * Math.min(first.width, second.width);
}

function getRowOffset(first: LineBox, second: LineBox): number {
  const expectedRise = ((first.slope + second.slope) / 2) * (second.centerX - first.centerX);
  return Math.abs(second.centerY - first.centerY - expectedRise) / ((first.height + second.height) / 2);
}

function findAlignedPairs(boxes: LineBox[]): BoxPair[] {
  return boxes
    .flatMap((first, index) =>
      boxes
        .slice(index + 1, index + 1 + PAIR_WINDOW_SIZE)
        .map((second) => ({ first, second, offset: getRowOffset(first, second) }))
        .filter(({ offset }) => offset < MAX_ROW_OFFSET),
    )
    .sort((first, second) => first.offset - second.offset);
}

/** Merges the best-aligned pairs first. Lines that are above one another never share a row. */
function groupLinesIntoRows(lines: OcrLine[]): LineBox[][] {
  const boxes = buildLineBoxes(lines.filter(({ text }) => text.trim() !== ''));
  const groupsByBox = new Map(boxes.map((box) => [box, [box]]));
  for (const { first, second } of findAlignedPairs(boxes)) {
    const firstGroup = groupsByBox.get(first) ?? [];
    const secondGroup = groupsByBox.get(second) ?? [];
    if (firstGroup === secondGroup || firstGroup.length + secondGroup.length > MAX_ROW_CELL_COUNT) continue;
    if (!firstGroup.every((box) => secondGroup.every((otherBox) => areSideBySide(box, otherBox)))) continue;
    for (const box of secondGroup) {
      firstGroup.push(box);
      groupsByBox.set(box, firstGroup);
    }
  }
  return [...new Set(groupsByBox.values())].map((group) =>
    group.sort((first, second) => first.centerX - second.centerX),
  );
}

/** Returns the printed rows from top to bottom. */
export function buildRows(lines: OcrLine[]): Row[] {
  return groupLinesIntoRows(lines).map((boxes, index) => {
    const cells = boxes.map((box) => ({ ...box, text: normalizeText(box.line.text) }));
    return { index, cells, text: cells.map(({ text }) => text).join(' ') };
  });
}

/** Returns the OCR lines that hold the characters of `row.text` from `startIndex` up to `endIndex`. */
export function getLinesInRange({ cells }: Row, startIndex: number, endIndex: number): OcrLine[] {
  const lines: OcrLine[] = [];
  let cellStartIndex = 0;
  for (const { line, text } of cells) {
    if (cellStartIndex < endIndex && cellStartIndex + text.length > startIndex) lines.push(line);
    cellStartIndex += text.length + 1;
  }
  return lines;
}

/** Returns the printed rows separated by line feeds, with the characters as OCR gave them. */
export function buildReceiptText(lines: OcrLine[]): string {
  return groupLinesIntoRows(lines)
    .map((boxes) => boxes.map(({ line }) => line.text.trim()).join(' '))
    .join('\n');
}
