import { parseReceipt } from '@/domain/parser/parseReceipt';
import type { BoundingBox, OcrLine, ParseContext, ParsedReceipt, Point } from '@/domain/parser/types';

/** A printed row. In its text, `|` separates a left-aligned line from a right-aligned one. */
export type RowFixture = string | { text: string; height?: number; confidence?: number };

export const JP_CONTEXT: ParseContext = { today: '2025-06-01', defaultCurrency: 'JPY', regionCode: 'JP' };
export const US_CONTEXT: ParseContext = { today: '2025-06-01', defaultCurrency: 'USD', regionCode: 'US' };

const RECEIPT_WIDTH = 600;
const COLUMN_WIDTH = 600;
const PAGE_HEIGHT = 1700;
const CHARACTER_WIDTH = 10;
const LINE_HEIGHT = 20;
const ROW_GAP = 8;

export function buildLine(text: string, { x, y, width, height }: BoundingBox, confidence = 1): OcrLine {
  return {
    text,
    confidence,
    cornerPoints: [
      { x, y },
      { x: x + width, y },
      { x: x + width, y: y + height },
      { x, y: y + height },
    ],
  };
}

export function buildLogo(text: string, confidence = 1): RowFixture {
  return { text, height: 50, confidence };
}

function layOutRows(rows: RowFixture[], getX: (cellIndex: number, width: number) => number): OcrLine[] {
  let nextY = 0;
  return rows.flatMap((row) => {
    const { text, height = LINE_HEIGHT, confidence = 1 } = typeof row === 'string' ? { text: row } : row;
    const y = nextY;
    nextY += height + ROW_GAP;
    return text.split('|').map((cellText, cellIndex) => {
      const width = cellText.length * CHARACTER_WIDTH;
      return buildLine(cellText, { x: getX(cellIndex, width), y, width, height }, confidence);
    });
  });
}

export function buildLines(rows: RowFixture[]): OcrLine[] {
  return layOutRows(rows, (cellIndex, width) => (cellIndex === 0 ? 0 : RECEIPT_WIDTH - width));
}

export function rotateLines(lines: OcrLine[], degrees: number): OcrLine[] {
  const [sine, cosine] = [Math.sin((degrees * Math.PI) / 180), Math.cos((degrees * Math.PI) / 180)];
  const rotatePoint = ({ x, y }: Point): Point => ({ x: x * cosine - y * sine, y: x * sine + y * cosine });
  return lines.map((line) => ({
    ...line,
    cornerPoints: line.cornerPoints.map(rotatePoint) as OcrLine['cornerPoints'],
  }));
}

export function parseRows(rows: RowFixture[], context: ParseContext = JP_CONTEXT): ParsedReceipt {
  return parseReceipt(buildLines(rows), context);
}

/** Parses a page as wide as an invoice. In a row, `|` separates left-aligned columns, which may be empty. */
export function parseDocument(rows: RowFixture[]): ParsedReceipt {
  const pageNumber = buildLine('1', {
    x: 2 * COLUMN_WIDTH,
    y: PAGE_HEIGHT,
    width: CHARACTER_WIDTH,
    height: LINE_HEIGHT,
  });
  return parseReceipt([...layOutRows(rows, (cellIndex) => cellIndex * COLUMN_WIDTH), pageNumber], JP_CONTEXT);
}
