import { rankCandidates, sumWeights, type Candidate } from '../field';
import { getLinesInRange, joinCellTexts } from '../rows';
import { CJK_PATTERN, foldText } from '../text';
import { BUSINESS_TYPE_KEYWORDS, INSTITUTION_KEYWORDS } from './keywords';
import type { ReceiptLayout } from './layout';
import { CJK_COMPANY_PATTERN, isBranchName, isCompanyName, isGenericName, isSlogan } from './nameKinds';
import { getRelativeConfidence } from './ocrConfidence';
import { getPositionFeatures, POSITION_WEIGHTS, type PositionFeatures } from './position';
import type { NameSource, PrintedName } from './printedName';

const SOURCE_WEIGHTS: Record<NameSource, number> = {
  tradingName: 9,
  label: 5,
  greeting: 4.5,
  website: 3.5,
  header: 3,
  issuer: 2.5,
  mention: 2.5,
  footer: 1,
};

const TEXT_WEIGHTS = {
  hasBusinessType: 1.25,
  // A shopping centre is also printed with a branch, but without a kind of business.
  isChainWithBranch: 1.5,
  isCompany: 2.5,
  isCjkCompany: 0.75,
  isBranch: -3,
  isInstitution: -5,
  isGeneric: -6,
  isSlogan: -4,
  isShort: -2,
  isForeignScript: -5,
  hasStrayCharacters: -3,
  hasIrregularSpelling: -1,
  isIllegible: -2,
  // Ranks below the same name in Japanese or Chinese plain type.
  isUnconfirmedLatinLogo: -1,
};

export interface StoreNameCandidate extends Candidate<string> {
  features: Record<keyof typeof TEXT_WEIGHTS, boolean> & PositionFeatures;
  printedName: PrintedName;
  /** How far the OCR confidence of the name is below the receipt's median. */
  confidenceDeficit: number;
}

const CONFIDENCE_DEFICIT_WEIGHT = -15;
const MAX_CONFIDENCE_DEFICIT = 0.35;
const MAX_LEGIBLE_DEFICIT = 0.25;
// Added to the topmost name in the header that scores at least MIN_FIRST_NAME_SCORE without it.
const FIRST_NAME_WEIGHT = 2.5;
const MIN_FIRST_NAME_SCORE = 2.25;

// Three capitals are usually an abbreviation, and anything else this short is usually noise.
const SHORT_NAME_PATTERN = /^(?![A-Z][A-Z&][A-Z]$)(?:[ -~]{1,3}|.{1,2})$/;
// A symbol, or an @ or a single Japanese or Chinese character inside a Latin word.
const STRAY_CHARACTER_PATTERN = /[^\p{L}\p{N} &'’.,()・/@+×-]|[A-Z][@ぁ-ヶ一-鿿][A-Z]/u;
// A digit inside a word, or a change of case that names rarely have.
const IRREGULAR_SPELLING_PATTERN = /[A-Za-z]\d[A-Za-z]|[A-Z]{3}\d\b|[A-Z]{2}[a-z](?![a-z]{2})|\b[a-z]{2,}[A-Z]/;

function buildCandidate(printedName: PrintedName, layout: ReceiptLayout): StoreNameCandidate {
  const { name, source, endRowIndex, cells, spellingCells = cells } = printedName;
  const isCompany = isCompanyName(name);
  // The kind of business is no reason to prefer the operator below the address to the store above it.
  const isOperator = isCompany && endRowIndex > layout.firstContactRowIndex;
  const confidenceDeficit = Math.max(-getRelativeConfidence(spellingCells, layout.confidenceScale), 0);
  const positionFeatures = getPositionFeatures(printedName, layout);
  const hasBusinessType = source !== 'website' && !isOperator && BUSINESS_TYPE_KEYWORDS.test(foldText(name));
  const features = {
    ...positionFeatures,
    hasBusinessType,
    isChainWithBranch: hasBusinessType && positionFeatures.hasBranchOnRow,
    isCompany,
    isCjkCompany: CJK_COMPANY_PATTERN.test(name),
    isBranch: !isCompany && isBranchName(name),
    isInstitution: INSTITUTION_KEYWORDS.test(foldText(name)),
    isGeneric: isGenericName(name),
    isSlogan: isSlogan(name) || (source !== 'greeting' && joinCellTexts(spellingCells).includes(`${name}!`)),
    isShort: SHORT_NAME_PATTERN.test(name),
    isForeignScript: layout.isLatinScript && CJK_PATTERN.test(name),
    hasStrayCharacters: STRAY_CHARACTER_PATTERN.test(name),
    hasIrregularSpelling: IRREGULAR_SPELLING_PATTERN.test(name),
    isUnconfirmedLatinLogo:
      !layout.isLatinScript && !CJK_PATTERN.test(name) && positionFeatures.isVeryLarge && !positionFeatures.isRepeated,
    isIllegible: confidenceDeficit > MAX_LEGIBLE_DEFICIT && !positionFeatures.isRepeated,
  };
  const startIndex = joinCellTexts(spellingCells).indexOf(name);
  const lines =
    startIndex < 0
      ? spellingCells.map(({ line }) => line)
      : getLinesInRange({ cells: spellingCells }, startIndex, startIndex + name.length);
  const score =
    SOURCE_WEIGHTS[source] +
    sumWeights({ ...TEXT_WEIGHTS, ...POSITION_WEIGHTS }, features) +
    Math.min(confidenceDeficit, MAX_CONFIDENCE_DEFICIT) * CONFIDENCE_DEFICIT_WEIGHT;
  return { value: name, score, lines, features, printedName, confidenceDeficit };
}

/** Returns a candidate for each of `printedNames`, which are ordered from top to bottom; most likely first. */
export function rankStoreNameCandidates(printedNames: PrintedName[], layout: ReceiptLayout): StoreNameCandidate[] {
  const candidates = printedNames.map((printedName) => buildCandidate(printedName, layout));
  const firstCandidate = candidates.find(
    ({ printedName: { rowIndex, source }, score }) =>
      rowIndex < layout.headerRows.length && source !== 'website' && score >= MIN_FIRST_NAME_SCORE,
  );
  return rankCandidates(
    candidates.map((candidate) =>
      candidate === firstCandidate ? { ...candidate, score: candidate.score + FIRST_NAME_WEIGHT } : candidate,
    ),
  );
}
