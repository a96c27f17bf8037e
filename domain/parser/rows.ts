import type { BoundingBox, OcrLine } from './types';

export interface Row {
  text: string;
  lines: OcrLine[];
}

export function getBoundingBox(lines: OcrLine[]): BoundingBox {
  const points = lines.flatMap((line) => line.cornerPoints);
  const x = Math.min(...points.map((point) => point.x));
  const y = Math.min(...points.map((point) => point.y));
  const width = Math.max(...points.map((point) => point.x)) - x;
  return { x, y, width, height: Math.max(...points.map((point) => point.y)) - y };
}

export function buildRows(lines: OcrLine[]): Row[] {
  const cells = lines.map((line) => ({ line, ...getBoundingBox([line]) })).sort((a, b) => a.y - b.y || a.x - b.x);
  const groups: (typeof cells)[] = [];
  for (const cell of cells) {
    const group = groups.at(-1);
    if (group?.[0] && cell.y - group[0].y < cell.height / 2) group.push(cell);
    else groups.push([cell]);
  }
  return groups
    .map((group) => group.sort((a, b) => a.x - b.x).map(({ line }) => line))
    .map((rowLines) => ({ lines: rowLines, text: rowLines.map(({ text }) => text).join(' ') }));
}

/** Returns the printed rows from top to bottom, with the characters as OCR gave them. */
export function buildReceiptText(lines: OcrLine[]): string {
  return buildRows(lines)
    .map(({ text }) => text)
    .join('\n');
}
