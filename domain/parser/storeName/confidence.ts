import { foldText } from '../text';
import type { StoreNameCandidate } from './candidates';
import type { ReceiptLayout } from './layout';
import type { NameSource } from './printedName';

const MIN_CONFIDENT_SCORE = 6;
const MIN_CONFIDENT_MARGIN = 2;
const MAX_CONFIDENT_DEFICIT = 0.04;
// These sources also yield the names of products and of other businesses.
const WEAK_SOURCES: NameSource[] = ['website', 'mention', 'footer'];

/** Excludes `WEAK_SOURCES`, the company of the brand `best`, and a name that contains or is a part of `best.value`. */
function isCompetingCandidate({ value, features, printedName }: StoreNameCandidate, best: StoreNameCandidate): boolean {
  const isBestBrand = !best.features.isCompany && (best.features.isRepeated || best.features.isLarge);
  if (WEAK_SOURCES.includes(printedName.source) || (features.isCompany && isBestBrand)) return false;
  return !foldText(value).includes(foldText(best.value)) && !foldText(best.value).includes(foldText(value));
}

/** Returns whether the name is so likely to be misread that only a second printing confirms it. */
function needsRepetition({ features, confidenceDeficit }: StoreNameCandidate, layout: ReceiptLayout): boolean {
  if (features.isShort || features.hasIrregularSpelling || features.followsDateRow) return true;
  // A coarse confidence does not reveal a misread logo, and Japanese logos are the most stylized.
  const isStylizedLogo = features.isVeryLarge && !features.hasBusinessType && !layout.isLatinScript;
  return (isStylizedLogo && layout.confidenceScale.isCoarse) || confidenceDeficit > MAX_CONFIDENT_DEFICIT;
}

export function isStoreNameConfident(
  best: StoreNameCandidate,
  others: StoreNameCandidate[],
  layout: ReceiptLayout,
): boolean {
  const { features, printedName, score } = best;
  if (WEAK_SOURCES.includes(printedName.source)) return false;
  if (features.isGeneric || features.isBranch || features.hasStrayCharacters) return false;
  if (needsRepetition(best, layout) && !features.isRepeated) return false;
  const competingScore = others.find((other) => isCompetingCandidate(other, best))?.score ?? 0;
  return score >= MIN_CONFIDENT_SCORE && score - competingScore >= MIN_CONFIDENT_MARGIN;
}
