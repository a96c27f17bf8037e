import { CONTENT_WIDTH, estimateLineCount } from './document';

export const LINE_HEIGHT = 1.4;

const FONT_SIZES = [14, 13, 12];
const MIN_FONT_SIZE = 11;
const MAX_PRESERVED_LINE_COUNT = 12;

interface FittedText {
  text: string;
  fontSize: number;
  height: number;
}

function measureText(text: string, fontSize: number): FittedText {
  const lineCount = text.split('\n').reduce((sum, line) => sum + estimateLineCount(line, fontSize, CONTENT_WIDTH), 0);
  return { text, fontSize, height: lineCount * fontSize * LINE_HEIGHT };
}

/**
 * Returns the largest type in which `text` fits `maxHeight` at the width of a page. Text of more than
 * `MAX_PRESERVED_LINE_COUNT` lines that does not fit loses its line breaks.
 */
export function fitText(text: string, maxHeight: number): FittedText {
  const hasManyLines = text.split('\n').length > MAX_PRESERVED_LINE_COUNT;
  const unbrokenText = hasManyLines ? text.replace(/\s*\n\s*/g, ' ') : text;
  const candidates = [text, unbrokenText].flatMap((variant) =>
    FONT_SIZES.map((fontSize) => measureText(variant, fontSize)),
  );
  return candidates.find(({ height }) => height <= maxHeight) ?? measureText(unbrokenText, MIN_FONT_SIZE);
}
