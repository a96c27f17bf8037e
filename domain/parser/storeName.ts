import { buildField } from './field';
import type { Origin } from './origin';
import { getLinesInRange, type Row } from './rows';
import { getConfidenceDeficit } from './rows/phrases';
import { matchesAnyRule } from './rules';
import { buildLayout, type ReceiptLayout } from './storeName/layout';
import { rankStoreNames, type StoreNameCandidate } from './storeName/rules';
import { findPrintedNames } from './storeName/sources';
import { correctSpellings } from './storeName/spelling';
import { CJK_PATTERN, foldText } from './text';
import type { ParsedField } from './types';

const MIN_SCORE = -2;
const MIN_ALTERNATIVE_SCORE = 1.5;
const MIN_CONFIDENT_MARGIN = 2;
const MAX_CONFIDENT_DEFICIT = 0.025;
const LOW_CONFIDENCE_RULES = ['isGeneric', 'isBranch', 'isLocality', 'isSlogan', 'isNoise', 'isInstitution'] as const;
// A name that matches one of these is confident only when it is confirmed.
const SUSPECT_RULES = ['isShort', 'hasIrregularSpelling', 'isRespelled', 'containsChain', 'followsHeader'] as const;
const EVIDENCE_RULES = ['isCompany', 'hasBusinessType', 'hasBranchOnRow', 'headsSellerBlock', 'isScreenPayee'] as const;

/** Returns whether the list of chains, or a second printing of a name in the header, confirms the name. */
function isConfirmed({ matchedRules, source, spelling, rowIndex }: StoreNameCandidate): boolean {
  if (matchedRules.has('isChain')) return source !== 'chainMention';
  // A spelling that was copied from the second printing has been read only once.
  const isSpellingReliable = spelling.rowIndex === rowIndex || getConfidenceDeficit(spelling) <= MAX_CONFIDENT_DEFICIT;
  return matchedRules.has('isRepeated') && source === 'header' && isSpellingReliable;
}

/** Returns whether wording marks the name as a store's, or it opens a Latin receipt above the address. */
function hasEvidence(name: StoreNameCandidate, { isLatinScript }: ReceiptLayout): boolean {
  if (name.kind !== 'position') return name.kind === 'label';
  const isHeading = isLatinScript && name.rowIndex === 0 && matchesAnyRule(name, ['isLarge', 'adjoinsContact']);
  return (isHeading && name.matchedRules.has('precedesContact')) || matchesAnyRule(name, EVIDENCE_RULES);
}

/** Returns false for a mere mention, and for another form of `best`: a part, its company or a transliteration. */
function isCompetitor({ name, kind, matchedRules }: StoreNameCandidate, best: StoreNameCandidate): boolean {
  if (kind === 'mention' && !matchedRules.has('isChain')) return false;
  const isOwner = matchedRules.has('isCompany') && !best.matchedRules.has('isCompany');
  if (isConfirmed(best) && (isOwner || CJK_PATTERN.test(name) !== CJK_PATTERN.test(best.name))) return false;
  return !foldText(name).includes(foldText(best.name)) && !foldText(best.name).includes(foldText(name));
}

function isNameConfident(best: StoreNameCandidate, others: StoreNameCandidate[], layout: ReceiptLayout): boolean {
  const competingScore = others.find((other) => isCompetitor(other, best))?.score ?? 0;
  if (best.score - competingScore < MIN_CONFIDENT_MARGIN || matchesAnyRule(best, LOW_CONFIDENCE_RULES)) return false;
  const isSuspect = getConfidenceDeficit(best.spelling) > MAX_CONFIDENT_DEFICIT || matchesAnyRule(best, SUSPECT_RULES);
  return isConfirmed(best) || (hasEvidence(best, layout) && !isSuspect);
}

export function parseStoreName(rows: Row[], origin: Origin): ParsedField<string> | null {
  const layout = buildLayout(rows, origin);
  const [best, ...others] = rankStoreNames(correctSpellings(findPrintedNames(layout), layout), layout);
  if (!best || best.score < MIN_SCORE) return null;

  const plausibleNames = others.filter(({ score }) => score >= MIN_ALTERNATIVE_SCORE).map(({ name }) => name);
  const alternatives = plausibleNames.filter((name) => foldText(name) !== foldText(best.name));
  const startIndex = best.spelling.text.indexOf(best.name);
  const lines = getLinesInRange(best.spelling, startIndex, startIndex < 0 ? Infinity : startIndex + best.name.length);
  return buildField({ value: best.name, lines }, isNameConfident(best, others, layout), alternatives);
}
