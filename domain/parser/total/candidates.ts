import { rankCandidates, sumWeights, type Candidate } from '../field';
import {
  collectValues,
  computeAdjustedTotals,
  computeMissingTotals,
  computeTenderTotals,
  isTender,
} from './crossChecks';
import type { AmountEntry } from './entries';
import type { AmountRole } from './labels';

const FEATURE_WEIGHTS = {
  hasTotalLabel: 4,
  isFinalTotal: 3,
  isIntermediateTotal: -4,
  isFarBelowSubtotal: -5,
  hasGenericLabel: 2.5,
  hasPaymentLabel: 2.5,
  hasSubtotalLabel: 1.5,
  isExactCash: 1.5,
  equalsTenderMinusChange: 3.5,
  equalsSubtotalPlusAdjustments: 2.5,
  isRepeated: 0.5,
  isUnprinted: -0.5,
};

export interface TotalCandidate extends Candidate<number> {
  features: Record<keyof typeof FEATURE_WEIGHTS, boolean>;
  /** The entry that prints `value` with the strongest label; undefined for a computed value. */
  entry: AmountEntry | undefined;
}

// The roles whose amount can be the total, strongest first.
const CANDIDATE_ROLES: AmountRole[] = ['total', 'genericAmount', 'payment', 'subtotal', 'item', 'cash'];

// An amount this far below an earlier sum, with no discount to explain it, is a tax or a count beside the wrong label.
const MIN_TOTAL_RATIO = 0.25;

function groupEntriesByValue(entries: AmountEntry[]): Map<number, AmountEntry[]> {
  const entriesByValue = new Map<number, AmountEntry[]>();
  for (const entry of entries) {
    const group = entriesByValue.get(entry.valueMinor) ?? [];
    group.push(entry);
    entriesByValue.set(entry.valueMinor, group);
  }
  return entriesByValue;
}

/**
 * Returns the total that is furthest down. Below the payment, a total belongs to a savings, points or tax summary,
 * unless it is an earlier total plus an adjustment such as a tip.
 */
function findFinalTotal(entries: AmountEntry[], adjustedValues: Set<number>): AmountEntry | undefined {
  const labelledTotals = entries.filter(({ role, valueMinor }) => role === 'total' && valueMinor > 0);
  const minTotalMinor = (labelledTotals[0]?.valueMinor ?? 0) * MIN_TOTAL_RATIO;
  const totals = labelledTotals.filter(
    ({ valueMinor }) => valueMinor >= minTotalMinor || adjustedValues.has(valueMinor),
  );
  const firstRowIndex = totals[0]?.rowIndex ?? 0;
  const payment = entries.find(
    (entry) => (isTender(entry) || entry.role === 'change') && entry.rowIndex > firstRowIndex,
  );
  const paidTotal = totals.findLast(({ rowIndex }) => !payment || rowIndex < payment.rowIndex) ?? totals[0];
  if (!paidTotal) return undefined;
  const raisedTotal = totals.findLast(
    ({ rowIndex, valueMinor }) =>
      rowIndex > paidTotal.rowIndex && valueMinor > paidTotal.valueMinor && adjustedValues.has(valueMinor),
  );
  return raisedTotal ?? paidTotal;
}

/** Returns one candidate for each distinct value, most likely first; the larger value wins a tie. */
export function rankTotalCandidates(entries: AmountEntry[]): TotalCandidate[] {
  const tenderValues = collectValues(computeTenderTotals(entries));
  const adjustedValues = collectValues(computeAdjustedTotals(entries));
  const computedLinesByValue = new Map(
    computeMissingTotals(entries).map(({ valueMinor, lines }) => [valueMinor, lines]),
  );
  const finalTotal = findFinalTotal(entries, adjustedValues);
  const adjustedTotalRowIndex = finalTotal && adjustedValues.has(finalTotal.valueMinor) ? finalTotal.rowIndex : -1;
  const subtotalMinor = entries.findLast(({ role }) => role === 'subtotal')?.valueMinor ?? 0;
  const hasChange = entries.some(({ role, valueMinor }) => role === 'change' && valueMinor > 0);
  const entriesByValue = groupEntriesByValue(
    entries.filter(({ role, isNegative }) => CANDIDATE_ROLES.includes(role) && !(isNegative && role === 'item')),
  );

  function buildCandidate(value: number): TotalCandidate {
    const valueEntries = entriesByValue.get(value) ?? [];
    const findEntry = (role: AmountRole): AmountEntry | undefined => valueEntries.find((entry) => entry.role === role);
    const isFinalTotal = value === finalTotal?.valueMinor;
    const entry = isFinalTotal ? finalTotal : CANDIDATE_ROLES.map(findEntry).find(Boolean);
    const features = {
      hasTotalLabel: entry?.role === 'total',
      isFinalTotal,
      isIntermediateTotal: !isFinalTotal && entry?.role === 'total' && entry.rowIndex < adjustedTotalRowIndex,
      isFarBelowSubtotal:
        value < subtotalMinor * MIN_TOTAL_RATIO && !adjustedValues.has(value) && !tenderValues.has(value),
      hasGenericLabel: Boolean(findEntry('genericAmount')),
      hasPaymentLabel: Boolean(findEntry('payment')),
      hasSubtotalLabel: Boolean(findEntry('subtotal')),
      isExactCash: !hasChange && Boolean(findEntry('cash')),
      equalsTenderMinusChange: tenderValues.has(value),
      equalsSubtotalPlusAdjustments: adjustedValues.has(value),
      isRepeated: valueEntries.length > 1,
      isUnprinted: !entry,
    };
    const lines = entry?.lines ?? computedLinesByValue.get(value) ?? [];
    return { value, score: sumWeights(FEATURE_WEIGHTS, features), lines, features, entry };
  }

  const values = [...new Set([...entriesByValue.keys(), ...computedLinesByValue.keys()])];
  return rankCandidates(
    values
      .filter((value) => value > 0)
      .sort((first, second) => second - first)
      .map(buildCandidate),
  );
}
