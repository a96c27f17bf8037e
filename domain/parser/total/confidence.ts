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

/** A labelled `best` needs no cross-check when its OCR is reliable and `secondBest` has no evidence. */
function isOnlySupportedCandidate(best: TotalCandidate, secondBest: TotalCandidate | undefined): boolean {
  const { entry, features, lines, value } = best;
  const isLabelled = features.hasTotalLabel || (features.hasGenericLabel && value > (secondBest?.value ?? 0));
  const hasReliableOcr = Boolean(entry?.isMoneyFormat) && getMinConfidence(lines) >= MIN_UNCHECKED_LINE_CONFIDENCE;
  return isLabelled && hasReliableOcr && (secondBest?.score ?? 0) <= MAX_UNSUPPORTED_SCORE;
}

export function isTotalConfident(best: TotalCandidate, secondBest: TotalCandidate | undefined): boolean {
  const { entry, features, score } = best;
  if (!entry || entry.isNegative || (secondBest && isContradicted(best, secondBest))) return false;

  const hasConfidentMargin = score - (secondBest?.score ?? 0) >= MIN_CONFIDENT_MARGIN;
  const needsTwoChecks = entry.isInferred || entry.role === 'item';
  if (needsTwoChecks) return hasConfidentMargin && features.equalsTenderMinusChange && features.isRepeated;
  return (hasConfidentMargin && isCrossChecked(best)) || isOnlySupportedCandidate(best, secondBest);
}
