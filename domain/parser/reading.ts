import { detectCurrency } from './currency';
import { rankCandidates } from './field';
import { buildRows } from './rows';
import { hasTotalLine } from './total';
import type { OcrLine } from './types';

/** The lines that the recognizer returned for one script. */
interface Reading {
  script: 'japanese' | 'chinese';
  lines: OcrLine[];
}

function isScriptWrong({ script, lines }: Reading): boolean {
  const otherCurrency = script === 'chinese' ? 'JPY' : 'CNY';
  const { currency, isFromReceipt } = detectCurrency(buildRows(lines), otherCurrency);
  return isFromReceipt && currency === otherCurrency;
}

/** Returns false when the image should also be read in the other script. */
export function isReadingSufficient(reading: Reading): boolean {
  return hasTotalLine(reading.lines) && !isScriptWrong(reading);
}

/** Prefers the script of the receipt's language, then a total label, then the first. Returns null without any text. */
export function chooseReading<T extends Reading>(readings: T[]): T | null {
  const candidates = readings
    .filter(({ lines }) => lines.length > 0)
    .map((reading) => ({ reading, score: (isScriptWrong(reading) ? 0 : 2) + Number(hasTotalLine(reading.lines)) }));
  return rankCandidates(candidates)[0]?.reading ?? null;
}
