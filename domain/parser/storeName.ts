import { buildField } from './field';
import type { Origin } from './origin';
import { getLinesInRange, type Row } from './rows';
import { buildLayout, getConfidenceDeficit, type ReceiptLayout } from './storeName/layout';
import { rankStoreNames, type StoreNameCandidate } from './storeName/rules';
import { findPrintedNames, type NameSource } from './storeName/sources';
import { correctSpellings } from './storeName/spelling';
import { foldText } from './text';
import type { ParsedField } from './types';

const MIN_SCORE = -1;
const MIN_ALTERNATIVE_SCORE = 1.5;
// Above the score of a name that is merely the first row over an address, as a location is when the logo is a picture.
const MIN_CONFIDENT_SCORE = 7.5;
// Below the first row, large type or a second printing alone also marks a location or a tagline.
const MIN_CONFIDENT_SCORE_BELOW_TOP = 10.25;
const MIN_CONFIDENT_MARGIN = 2;
const MAX_CONFIDENT_DEFICIT = 0.04;
// These sources also yield the names of products and of other businesses.
const WEAK_SOURCES: NameSource[] = ['website', 'mention', 'footer'];
const DOUBTFUL_RULES = ['isGeneric', 'isBranch', 'isLocality', 'isSlogan', 'isNoise', 'isInstitution'] as const;
// A name that matches one of these is confident only when it is printed twice.
const UNCONFIRMED_RULES = ['isShort', 'hasIrregularSpelling', 'followsDateRow'] as const;

/** Excludes `WEAK_SOURCES`, the company of the brand `best`, and a name that contains or is a part of `best.name`. */
function isCompetitor({ name, source, matchedRules }: StoreNameCandidate, best: StoreNameCandidate): boolean {
  const isOwner = matchedRules.has('isCompany') && !best.matchedRules.has('isCompany');
  if (WEAK_SOURCES.includes(source) || (isOwner && best.matchedRules.has('isRepeated'))) return false;
  return !foldText(name).includes(foldText(best.name)) && !foldText(best.name).includes(foldText(name));
}

function isNameConfident(best: StoreNameCandidate, others: StoreNameCandidate[], layout: ReceiptLayout): boolean {
  const { matchedRules, source, score, spelling } = best;
  if (WEAK_SOURCES.includes(source) || DOUBTFUL_RULES.some((name) => matchedRules.has(name))) return false;
  // Japanese and Chinese logos are the most stylized, and OCR misreads them with high confidence.
  const isStylized = !layout.isLatinScript && matchedRules.has('isLogo') && !matchedRules.has('hasBusinessType');
  const isIllegible = getConfidenceDeficit(spelling, layout) > MAX_CONFIDENT_DEFICIT;
  const needsRepetition = isStylized || isIllegible || UNCONFIRMED_RULES.some((name) => matchedRules.has(name));
  if (needsRepetition && !matchedRules.has('isRepeated')) return false;
  const competingScore = others.find((other) => isCompetitor(other, best))?.score ?? 0;
  const hasNameWord = source !== 'header' || matchedRules.has('hasBusinessType') || matchedRules.has('isCompany');
  const minScore = hasNameWord || best.rowIndex === 0 ? MIN_CONFIDENT_SCORE : MIN_CONFIDENT_SCORE_BELOW_TOP;
  return score >= minScore && score - competingScore >= MIN_CONFIDENT_MARGIN;
}

export function parseStoreName(rows: Row[], origin: Origin): ParsedField<string> | null {
  const layout = buildLayout(rows, origin);
  const [best, ...others] = rankStoreNames(correctSpellings(findPrintedNames(layout), layout), layout);
  if (!best || best.score < MIN_SCORE) return null;

  const alternatives = others
    .filter(({ score, name }) => score >= MIN_ALTERNATIVE_SCORE && foldText(name) !== foldText(best.name))
    .map(({ name }) => name);
  const startIndex = best.spelling.text.indexOf(best.name);
  const lines = getLinesInRange(best.spelling, startIndex, startIndex < 0 ? Infinity : startIndex + best.name.length);
  return buildField({ value: best.name, lines }, isNameConfident(best, others, layout), alternatives);
}
