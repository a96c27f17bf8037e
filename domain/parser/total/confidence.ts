import { getMinConfidence } from '../field';
import type { TotalCandidate } from './candidates';

const MIN_CONFIDENT_MARGIN = 3;
// The score of an item price that is printed twice.
const MAX_UNSUPPORTED_SCORE = 0.5;
const MIN_UNCHECKED_LINE_CONFIDENCE = 0.5;

function isCrossChecked({ features }: TotalCandidate): boolean {
  return features.equalsTenderMinusChange || features.equalsSubtotalPlusAdjustments || features.isRepeated;
}

function isContradicted(best: TotalCandidate, { features }: TotalCandidate): boolean {
  return (
    (features.hasTotalLabel && !best.features.hasTotalLabel) ||
    (features.equalsTenderMinusChange && !best.features.equalsTenderMinusChange)
  );
}

/** A label alone is enough when its amount is read cleanly and no other amount has any evidence. */
function isUncontested(best: TotalCandidate, runnerUp: TotalCandidate | undefined): boolean {
  const { entry, features, lines, value } = best;
  const isLabelled = features.hasTotalLabel || (features.hasGenericLabel && value > (runnerUp?.value ?? 0));
  const isReadCleanly = Boolean(entry?.isMoneyFormat) && getMinConfidence(lines) >= MIN_UNCHECKED_LINE_CONFIDENCE;
  return isLabelled && isReadCleanly && (runnerUp?.score ?? 0) <= MAX_UNSUPPORTED_SCORE;
}

export function isTotalConfident(best: TotalCandidate, runnerUp: TotalCandidate | undefined): boolean {
  const { entry, features, score } = best;
  if (!entry || entry.isNegative || (runnerUp && isContradicted(best, runnerUp))) return false;

  const hasClearLead = score - (runnerUp?.score ?? 0) >= MIN_CONFIDENT_MARGIN;
  const needsTwoChecks = entry.isInferred || entry.role === 'item';
  if (needsTwoChecks) return hasClearLead && features.equalsTenderMinusChange && features.isRepeated;
  return (hasClearLead && isCrossChecked(best)) || isUncontested(best, runnerUp);
}
