import { MAX_TOTAL_MINOR } from '@/domain/money';

import { buildField } from './field';
import type { Origin } from './origin';
import { isTender } from './total/crossChecks';
import type { AmountEntry } from './total/entries';
import { rankTotalCandidates, type TotalCandidate } from './total/rules';
import type { ParsedField } from './types';

const MIN_CONFIDENT_MARGIN = 3;
// The score of an item price that is printed twice.
const MAX_UNSUPPORTED_SCORE = 0.5;
const MIN_UNCHECKED_LINE_CONFIDENCE = 0.5;
const CROSS_CHECKS = ['equalsTenderMinusChange', 'equalsAdjustedSum', 'matchesTaxBreakdown', 'isRepeated'] as const;
// The second candidate contradicts the best when it alone matches one of these.
const DECISIVE_RULES = ['hasTotalLabel', 'equalsTenderMinusChange'] as const;

function isTotalConfident(best: TotalCandidate, second: TotalCandidate | undefined): boolean {
  const { entry, matchedRules, score, lines, value } = best;
  if (!entry || DECISIVE_RULES.some((name) => second?.matchedRules.has(name) && !matchedRules.has(name))) return false;

  const secondScore = second?.score ?? 0;
  const isUnlabelled = entry.isInferred || entry.role === 'item';
  const checkCount = CROSS_CHECKS.filter((name) => matchedRules.has(name)).length;
  if (checkCount >= (isUnlabelled ? 2 : 1) && score - secondScore >= MIN_CONFIDENT_MARGIN) return true;

  // A clearly read label needs no cross-check when no other amount has evidence.
  const hasLabel = entry.role === 'total' || (entry.role === 'genericAmount' && value > (second?.value ?? 0));
  const isLegible = entry.isMoneyFormat && lines.every(({ confidence }) => confidence >= MIN_UNCHECKED_LINE_CONFIDENCE);
  return hasLabel && !isUnlabelled && isLegible && secondScore <= MAX_UNSUPPORTED_SCORE;
}

/** Returns the total row of a free purchase. On a paid receipt, a zero total is the balance that remains. */
function findZeroTotal(entries: AmountEntry[]): AmountEntry | undefined {
  const paidEntries = entries.filter((entry) => ['total', 'genericAmount'].includes(entry.role) || isTender(entry));
  if (paidEntries.some(({ valueMinor }) => valueMinor > 0)) return undefined;
  return entries.findLast(({ role }) => role === 'total');
}

export function parseTotal(entries: AmountEntry[], origin: Origin): ParsedField<number> | null {
  const candidates = rankTotalCandidates(entries).filter(({ value }) => value <= MAX_TOTAL_MINOR);
  // Cash for which change was given is certainly not the total.
  const values = candidates
    .filter(({ entry, matchedRules }) => entry?.role !== 'cash' || matchedRules.has('isExactCash'))
    .map(({ value }) => value);
  const zeroTotal = findZeroTotal(entries);
  if (zeroTotal) return buildField({ value: 0, lines: zeroTotal.lines }, false, values);

  const [best, second] = candidates;
  return best ? buildField(best, !origin.isAmbiguous && isTotalConfident(best, second), values) : null;
}
