import { getFractionDigitCount, MAX_TOTAL_MINOR } from '@/domain/money';

import { buildAmountEntries, type AmountEntry } from './total/entries';
import { SETTLEMENT_KEYWORDS } from './total/keywords';
import { classifyLabel, normalizeLabel } from './total/labels';
import { buildField, getMinConfidence } from './field';
import { buildRows, type Row } from './rows';
import { rankTotalCandidates, type TotalCandidate } from './total/candidates';
import { correctEntries } from './total/corrections';
import { isTender } from './total/crossChecks';
import type { OcrLine, ParsedField } from './types';

const MIN_CONFIDENT_MARGIN = 3;
const MIN_UNCHECKED_LINE_CONFIDENCE = 0.5;
const NUMBER_PATTERN = /\d[\d,.]{2,}/;

function isCrossChecked({ features }: TotalCandidate): boolean {
  return features.equalsTenderMinusChange || features.equalsSubtotalPlusAdjustments || features.isRepeated;
}

function isTotalConfident(best: TotalCandidate, runnerUp: TotalCandidate | undefined): boolean {
  const { entry, features, score, lines } = best;
  const runnerUpScore = runnerUp?.score ?? 0;
  if (!entry || entry.isNegative || score - runnerUpScore < MIN_CONFIDENT_MARGIN) return false;
  if (!features.hasTotalLabel)
    return features.equalsTenderMinusChange && features.isRepeated && !runnerUp?.features.hasTotalLabel;
  if (runnerUp?.features.equalsTenderMinusChange && !features.equalsTenderMinusChange) return false;
  if (entry.isInferred) return features.equalsTenderMinusChange && features.isRepeated;
  if (isCrossChecked(best)) return true;
  // A label alone is enough when it is read cleanly and no other amount has any evidence.
  const isReadCleanly = entry.isMoneyFormat && getMinConfidence(lines) >= MIN_UNCHECKED_LINE_CONFIDENCE;
  return isReadCleanly && runnerUpScore < 1;
}

/** Returns the total row of a free purchase. On a paid receipt, a zero total is the balance that remains. */
function findZeroTotal(entries: AmountEntry[]): AmountEntry | undefined {
  const isPaid = entries.some((entry) => entry.valueMinor > 0 && (entry.role === 'total' || isTender(entry)));
  return isPaid ? undefined : entries.findLast(({ role }) => role === 'total');
}

/** Cash for which change was given is certainly not the total. */
function isUsefulAlternative({ entry, features }: TotalCandidate): boolean {
  return entry?.role !== 'cash' || features.isExactCash;
}

export function parseTotal(rows: Row[], currency: string): ParsedField<number> | null {
  const entries = correctEntries(buildAmountEntries(rows, getFractionDigitCount(currency)));
  const candidates = rankTotalCandidates(entries).filter(({ value }) => value <= MAX_TOTAL_MINOR);
  const values = candidates.filter(isUsefulAlternative).map(({ value }) => value);
  const zeroTotal = findZeroTotal(entries);
  if (zeroTotal) return buildField({ value: 0, score: 0, lines: zeroTotal.lines }, false, values);

  const [best, runnerUp] = candidates;
  return best ? buildField(best, isTotalConfident(best, runnerUp), values) : null;
}

/** Returns whether a row has a total label, with or without a readable amount. */
export function hasTotalLine(lines: OcrLine[]): boolean {
  return buildRows(lines)
    .flatMap(({ text }) => text.split(NUMBER_PATTERN))
    .map(normalizeLabel)
    .some((label) => classifyLabel(label) === 'total' || SETTLEMENT_KEYWORDS.test(label));
}
