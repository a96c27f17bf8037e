import type { PageViewport, PDFPageProxy } from 'pdfjs-dist';
import type { TextItem } from 'pdfjs-dist/types/src/display/api';

import type { OcrLine, Point } from '@/domain/parser/types';

// In multiples of the font size.
const ASCENT = 0.95;
const DESCENT = 0.2;
const MIN_SPACE_WIDTH = 0.15;
const MAX_WORD_GAP = 1;

function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

function convertItem({ str, transform, width }: TextItem, viewport: PageViewport): OcrLine {
  const [advanceX, advanceY, upX, upY, originX, originY] = transform;
  const length = width / Math.hypot(advanceX, advanceY);
  const getPoint = (advance: number, rise: number): Point => {
    const [x, y] = viewport.convertToViewportPoint(
      originX + advance * advanceX + rise * upX,
      originY + advance * advanceY + rise * upY,
    );
    return { x, y };
  };
  return {
    text: str,
    confidence: 1,
    cornerPoints: [getPoint(0, ASCENT), getPoint(length, ASCENT), getPoint(length, -DESCENT), getPoint(0, -DESCENT)],
  };
}

/** Returns null when `next` does not continue `line`. */
function joinLines(line: OcrLine, next: OcrLine): OcrLine | null {
  const [topLeft, lineTopRight, lineBottomRight, bottomLeft] = line.cornerPoints;
  const [, topRight, bottomRight, nextBottomLeft] = next.cornerPoints;
  const gap = getDistance(lineBottomRight, nextBottomLeft) / getDistance(lineTopRight, lineBottomRight);
  if (gap > MAX_WORD_GAP) return null;
  const text = line.text + (gap > MIN_SPACE_WIDTH ? ' ' : '') + next.text;
  return { text, confidence: 1, cornerPoints: [topLeft, topRight, bottomRight, bottomLeft] };
}

/** PDFKit returns lines, but pdf.js starts a new item at each change of font, so adjacent items are joined. */
export async function readPdfLines(page: PDFPageProxy): Promise<OcrLine[]> {
  const viewport = page.getViewport({ scale: 1 });
  const lines: OcrLine[] = [];
  for (const item of (await page.getTextContent()).items) {
    if (!('str' in item) || item.str.trim() === '') continue;
    const line = convertItem(item, viewport);
    const previousLine = lines.at(-1);
    const joinedLine = previousLine && joinLines(previousLine, line);
    if (joinedLine) lines.pop();
    lines.push(joinedLine ?? line);
  }
  return lines;
}
