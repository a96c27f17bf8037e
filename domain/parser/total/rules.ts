import { applyRules, rankCandidates, type Rules, type Scored } from '../rules';
import type { OcrLine } from '../types';
import * as crossChecks from './crossChecks';
import type { AmountEntry } from './entries';
import type { AmountRole } from './labels';

interface TotalValue {
  value: number;
  lines: OcrLine[];
  /** The role of each entry that prints `value`. */
  roles: AmountRole[];
  /** The entry that prints `value` with the strongest label; undefined for a computed value. */
  entry?: AmountEntry;
}

interface TotalContext {
  finalTotal: AmountEntry | undefined;
  subtotalMinor: number;
  hasChange: boolean;
  tenderValues: Set<number>;
  adjustedValues: Set<number>;
  taxedValues: Set<number>;
}

// The roles whose amount can be the total, strongest first.
const CANDIDATE_ROLES: AmountRole[] = ['total', 'genericAmount', 'payment', 'subtotal', 'item', 'cash'];
// An amount this far below an earlier sum, with no discount to explain it, is a tax or a count beside the wrong label.
const MIN_TOTAL_RATIO = 0.25;

export const TOTAL_RULES = {
  hasTotalLabel: { weight: 4, test: ({ roles }) => roles.includes('total') },
  hasGenericLabel: { weight: 2.5, test: ({ roles }) => roles.includes('genericAmount') },
  hasPaymentLabel: { weight: 2.5, test: ({ roles }) => roles.includes('payment') },
  hasSubtotalLabel: { weight: 1.5, test: ({ roles }) => roles.includes('subtotal') },
  excludesTax: { weight: -1.5, test: ({ entry }) => entry?.role === 'subtotal' && /税抜|本体/.test(entry.label) },
  isExactCash: { weight: 1.5, test: ({ roles }, { hasChange }) => roles.includes('cash') && !hasChange },
  isFinalTotal: { weight: 3, test: ({ value }, { finalTotal }) => value === finalTotal?.valueMinor },
  isFarBelowSubtotal: {
    weight: -5,
    test: ({ value }, { subtotalMinor, adjustedValues, tenderValues }) =>
      value < subtotalMinor * MIN_TOTAL_RATIO && !adjustedValues.has(value) && !tenderValues.has(value),
  },
  equalsTenderMinusChange: { weight: 3.5, test: ({ value }, { tenderValues }) => tenderValues.has(value) },
  equalsAdjustedSum: { weight: 2.5, test: ({ value }, { adjustedValues }) => adjustedValues.has(value) },
  matchesTaxBreakdown: { weight: 2.5, test: ({ value }, { taxedValues }) => taxedValues.has(value) },
  isRepeated: { weight: 0.5, test: ({ roles }) => roles.length > 1 },
  isUnprinted: { weight: -0.5, test: ({ entry }) => !entry },
} satisfies Rules<TotalValue, TotalContext>;

export type TotalCandidate = Scored<TotalValue, typeof TOTAL_RULES>;

/**
 * Returns the total that is furthest down. Below the payment, a total belongs to a savings, points or tax summary,
 * unless it is an earlier total plus an adjustment such as a tip.
 */
function findFinalTotal(entries: AmountEntry[], adjustedValues: Set<number>): AmountEntry | undefined {
  const allTotals = entries.filter(({ role, valueMinor }) => role === 'total' && valueMinor > 0);
  const [firstTotal] = allTotals;
  if (!firstTotal) return undefined;
  const minTotalMinor = firstTotal.valueMinor * MIN_TOTAL_RATIO;
  const totals = allTotals.filter(({ valueMinor }) => valueMinor >= minTotalMinor || adjustedValues.has(valueMinor));
  const laterEntries = entries.filter(({ rowIndex }) => rowIndex > firstTotal.rowIndex);
  const payment = laterEntries.find((entry) => crossChecks.isTender(entry) || entry.role === 'change');
  const paidTotal = totals.findLast(({ rowIndex }) => !payment || rowIndex < payment.rowIndex) ?? firstTotal;
  const laterTotals = totals.slice(totals.indexOf(paidTotal)).filter((total) => adjustedValues.has(total.valueMinor));
  return laterTotals.findLast(({ valueMinor }) => valueMinor > paidTotal.valueMinor) ?? paidTotal;
}

function buildContext(entries: AmountEntry[]): TotalContext {
  const adjustedValues = crossChecks.computeAdjustedValues(entries);
  return {
    finalTotal: findFinalTotal(entries, adjustedValues),
    subtotalMinor: entries.findLast(({ role }) => role === 'subtotal')?.valueMinor ?? 0,
    hasChange: entries.some(({ role, valueMinor }) => role === 'change' && valueMinor > 0),
    tenderValues: crossChecks.computeTenderValues(entries),
    adjustedValues,
    taxedValues: crossChecks.computeTaxedValues(entries),
  };
}

/** Returns one candidate for each distinct value, most likely first; the larger value wins a tie. */
export function rankTotalCandidates(entries: AmountEntry[]): TotalCandidate[] {
  const context = buildContext(entries);
  const candidatesByValue = new Map<number, TotalValue>();
  for (const { valueMinor: value, lines } of crossChecks.computeMissingTotals(entries))
    candidatesByValue.set(value, { value, lines, roles: [] });
  for (const role of CANDIDATE_ROLES) {
    for (const entry of entries.filter((other) => other.role === role && !(other.isNegative && role === 'item'))) {
      const value = entry.valueMinor;
      const candidate = candidatesByValue.get(value) ?? { value, lines: [], roles: [] };
      candidate.roles.push(role);
      if (!candidate.entry || entry === context.finalTotal) Object.assign(candidate, { entry, lines: entry.lines });
      candidatesByValue.set(value, candidate);
    }
  }
  const candidates = [...candidatesByValue.values()].filter(({ value }) => value > 0);
  candidates.sort((first, second) => second.value - first.value);
  return rankCandidates(candidates.map((candidate) => applyRules(TOTAL_RULES, candidate, context)));
}
