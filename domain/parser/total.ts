import { MAX_TOTAL_MINOR } from '@/domain/money';

import { buildField } from './field';
import { buildRows } from './rows';
import { rankTotalCandidates, type TotalCandidate } from './total/candidates';
import { isTotalConfident } from './total/confidence';
import { isTender } from './total/crossChecks';
import type { AmountEntry } from './total/entries';
import { SETTLEMENT_KEYWORDS } from './total/keywords';
import { classifyLabel, normalizeLabel } from './total/labels';
import type { OcrLine, ParsedField } from './types';

const NUMBER_PATTERN = /\d[\d,.]{2,}/;

/** Returns the total row of a free purchase. On a paid receipt, a zero total is the balance that remains. */
function findZeroTotal(entries: AmountEntry[]): AmountEntry | undefined {
  const isPaid = entries.some((entry) => entry.valueMinor > 0 && (entry.role === 'total' || isTender(entry)));
  return isPaid ? undefined : entries.findLast(({ role }) => role === 'total');
}

/** Cash for which change was given is certainly not the total. */
function isUsefulAlternative({ entry, features }: TotalCandidate): boolean {
  return entry?.role !== 'cash' || features.isExactCash;
}

export function parseTotal(entries: AmountEntry[]): ParsedField<number> | null {
  const candidates = rankTotalCandidates(entries).filter(({ value }) => value <= MAX_TOTAL_MINOR);
  const values = candidates.filter(isUsefulAlternative).map(({ value }) => value);
  const zeroTotal = findZeroTotal(entries);
  if (zeroTotal) return buildField({ value: 0, lines: zeroTotal.lines }, false, values);

  const [best, secondBest] = candidates;
  return best ? buildField(best, isTotalConfident(best, secondBest), values) : null;
}

/** Returns whether a row has a total label, with or without a readable amount. */
export function hasTotalLine(lines: OcrLine[]): boolean {
  return buildRows(lines)
    .flatMap(({ text }) => text.split(NUMBER_PATTERN))
    .map(normalizeLabel)
    .some((label) => classifyLabel(label) === 'total' || SETTLEMENT_KEYWORDS.test(label));
}
