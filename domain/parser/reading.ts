import { detectOrigin } from './origin';
import { buildRows, type Row } from './rows';
import { rankCandidates } from './rules';
import { SETTLEMENT_KEYWORDS } from './total/keywords';
import { parseLabel } from './total/labels';
import type { OcrLine } from './types';

/** The lines that the recognizer returned for one script. */
interface Reading {
  script: 'japanese' | 'chinese';
  lines: OcrLine[];
}

function hasTotalLabel(rows: Row[]): boolean {
  const labels = rows.flatMap(({ text }) => text.split(/\d[\d,.]{2,}/)).map(parseLabel);
  return labels.some(({ label, role }) => ['total', 'genericAmount'].includes(role) || SETTLEMENT_KEYWORDS.test(label));
}

function matchesLanguage({ script }: Reading, rows: Row[]): boolean {
  const otherCurrency = script === 'chinese' ? 'JPY' : 'CNY';
  const { currency, isFromReceipt, isAmbiguous } = detectOrigin(rows, otherCurrency);
  return !isAmbiguous && !(isFromReceipt && currency === otherCurrency);
}

/** Returns false when the image should also be read in the other script. */
export function isReadingSufficient(reading: Reading): boolean {
  const rows = buildRows(reading.lines);
  return matchesLanguage(reading, rows) && hasTotalLabel(rows);
}

/** Prefers the script of the receipt's language, then a total label, then the first. Returns null without any text. */
export function chooseReading<T extends Reading>(readings: T[]): T | null {
  const candidates = readings.flatMap((reading) => {
    const rows = buildRows(reading.lines);
    const score = 2 * Number(matchesLanguage(reading, rows)) + Number(hasTotalLabel(rows));
    return rows.length > 0 ? { reading, score } : [];
  });
  return rankCandidates(candidates)[0]?.reading ?? null;
}
