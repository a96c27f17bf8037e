import { distance } from 'fastest-levenshtein';

import { getConfidenceDeficit } from '../rows/phrases';
import { CJK_PATTERN, foldText, matchesAny } from '../text';
import { findSimilarChainName } from './chains';
import { endsInBusinessType } from './keywords';
import type { ReceiptLayout } from './layout';
import { isBranchName, isCompanyName, isGenericName, isSlogan, NOISE_PATTERNS } from './nameKinds';
import { extractStoreName } from './nameText';
import { isRepeated } from './position';
import type { SourcedName } from './sources';

/** Returns a better spelling of `name` and where it is printed, or undefined if there is none. */
type SpellingRule = (name: SourcedName, otherNames: SourcedName[], layout: ReceiptLayout) => SourcedName | undefined;

const MIN_LOGO_LENGTH = 4;
const MAX_EDIT_RATIO = 0.34;
const MAX_EDIT_COUNT = 3;
const MIN_LOGO_HEIGHT_RATIO = 1.2;
const CONFIDENCE_TOLERANCE = 0.04;
const MAX_LOST_PREFIX_LENGTH = 8;
const MAX_LOST_SUFFIX_LENGTH = 2;
// A character before a branch, and not inside a katakana or Latin word.
const BRAND_END_PATTERN = /(?![ァ-ヶー]{2}|\w\w)\S(?=..+[店所]$)/g;
const WORD_START_PATTERN = /(?<=^|[^\p{L}\d]|会社)[\p{L}\d]/gu;

/** Keeps the start of a name such as カワセミ薬局駅前店 that is a chain or ends in a kind of business. */
const removeJoinedBranch: SpellingRule = (printedName, _, { chains }) => {
  const { name } = printedName;
  const prefixes = [...name.matchAll(BRAND_END_PATTERN)].map(({ index }) => name.slice(0, index + 1));
  const brand = prefixes.findLast((prefix) => chains.has(foldText(prefix)) || endsInBusinessType(prefix));
  return brand && !isGenericName(brand) && isBranchName(name) ? { ...printedName, name: brand } : undefined;
};

function isMoreLegible(other: SourcedName, logo: SourcedName, layout: ReceiptLayout): boolean {
  const confidenceGain = getConfidenceDeficit(logo) - getConfidenceDeficit(other);
  if (Math.abs(confidenceGain) >= CONFIDENCE_TOLERANCE) return confidenceGain > 0;
  const isSmaller = other.height * MIN_LOGO_HEIGHT_RATIO <= logo.height;
  // A domain name often differs from the store's name on purpose.
  return other.source !== 'website' && (isSmaller || (isRepeated(other, layout) && !isRepeated(logo, layout)));
}

/** Returns the part of `text`, from the start of a word, that is the fewest edits away from `name`. */
function findSimilarPart(name: string, text: string): string | undefined {
  const parts = [...text.matchAll(WORD_START_PATTERN)]
    .flatMap(({ index }) => [2, 1, 0, -1, -2].map((offset) => text.slice(index, index + name.length + offset)))
    .map((part) => ({ part, editCount: distance(foldText(name), foldText(part)) }))
    .filter(({ editCount }) => editCount <= Math.min(name.length * MAX_EDIT_RATIO, MAX_EDIT_COUNT));
  return parts.sort((first, second) => first.editCount - second.editCount)[0]?.part;
}

/** OCR misreads logos more often than plain type, so a more legible name that nearly repeats one has its spelling. */
const correctMisreadLogo: SpellingRule = (logo, otherNames, layout) => {
  const { name, source } = logo;
  if (source !== 'header' || name.length < MIN_LOGO_LENGTH) return undefined;
  // Folding would hide a misread voicing mark, so only Latin names are compared folded.
  const fold = /^[ -~]+$/.test(name) ? foldText : String;
  if (isCompanyName(name) || otherNames.some((other) => fold(other.name).includes(fold(name)))) return undefined;
  for (const other of otherNames) {
    const isItem = other.source === 'header' && other.rowIndex >= layout.dateRowIndex;
    if (isItem || isSlogan(other.name) || !isMoreLegible(other, logo, layout)) continue;
    const spelling = extractStoreName(findSimilarPart(name, other.name) ?? '');
    if (spelling) return { ...other, name: spelling };
  }
  return undefined;
};

/** OCR can lose the stylized start or end of a logo that another row has whole. */
const completeFragment: SpellingRule = (fragment, otherNames) =>
  otherNames.find(({ name, source }) => {
    const [foldedName, foldedFragment] = [foldText(name), foldText(fragment.name)];
    const lostLength = foldedName.includes(foldedFragment) ? foldedName.length - foldedFragment.length : 0;
    const maxLostLength = foldedName.startsWith(foldedFragment) ? MAX_LOST_SUFFIX_LENGTH : MAX_LOST_PREFIX_LENGTH;
    if (source === 'website' || lostLength === 0 || lostLength > maxLostLength) return false;
    return !matchesAny(name, NOISE_PATTERNS) && ![isCompanyName, isBranchName, isSlogan].some((isKind) => isKind(name));
  });

/** Takes a chain's spelling for its domain, for lost voicing marks, and for a logo that no other row confirms. */
const correctChainName: SpellingRule = (printedName, _, layout) => {
  const { name, source, cells } = printedName;
  const chainName = layout.chains.get(foldText(name));
  const canLackVoicing = CJK_PATTERN.test(name) && name.length === chainName?.length;
  if (chainName) return canLackVoicing || source === 'website' ? { ...printedName, name: chainName } : undefined;
  const isClear = cells.every(({ isLarge, confidenceDeficit }) => !isLarge && confidenceDeficit < CONFIDENCE_TOLERANCE);
  if ((isClear && !/\d/.test(name)) || isCompanyName(name) || isRepeated(printedName, layout)) return undefined;
  return { ...printedName, name: findSimilarChainName(name, layout.currency) ?? name };
};

/** Applied in order. */
export const SPELLING_RULES = { removeJoinedBranch, correctMisreadLogo, completeFragment, correctChainName };

/** Returns each of `printedNames` with the best spelling that the receipt has for it. */
export function correctSpellings(printedNames: SourcedName[], layout: ReceiptLayout): SourcedName[] {
  const applyRule = (names: SourcedName[], findSpelling: SpellingRule): SourcedName[] =>
    names.map((printedName) => {
      const otherNames = names.filter(({ rowIndex }) => rowIndex !== printedName.rowIndex);
      const { name, spelling } = findSpelling(printedName, otherNames, layout) ?? printedName;
      return { ...printedName, name, spelling };
    });
  return Object.values(SPELLING_RULES).reduce(applyRule, printedNames);
}
