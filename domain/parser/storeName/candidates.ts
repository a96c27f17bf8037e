import { getMinConfidence, rankCandidates, sumWeights, type Candidate } from '../field';
import { joinCellTexts } from '../rows';
import { foldText } from '../text';
import { BUSINESS_TYPE_KEYWORDS } from './keywords';
import { getTextHeight, type ReceiptLayout } from './layout';
import {
  CJK_COMPANY_PATTERN,
  isBranchName,
  isCompanyName,
  isGenericName,
  isSlogan,
  MALAYSIAN_COMPANY_PATTERN,
} from './nameText';
import type { NameSource, PrintedName } from './printedName';

const SOURCE_WEIGHTS: Record<NameSource, number> = { label: 5, greeting: 4.5, header: 3, website: 3.5, issuer: 2.5 };

const FEATURE_WEIGHTS = {
  isLarge: 1.5,
  isVeryLarge: 1,
  isRepeated: 2.5,
  hasBusinessType: 1.25,
  isCompany: 2.5,
  isCjkCompany: 0.75,
  // A Malaysian tax invoice is filed under the registered name, not the brand above it.
  isMalaysianCompany: 7,
  hasRegistrationNumber: 3,
  precedesContactRow: 1,
  followsContactRow: -2.5,
  followsDateRow: -1.5,
  isBranch: -3,
  isLocality: -5,
  isGeneric: -6,
  isSlogan: -4,
  isShort: -2,
  hasStrayCharacters: -2.5,
};

export interface StoreNameCandidate extends Candidate<string> {
  features: Record<keyof typeof FEATURE_WEIGHTS, boolean>;
  printedName: PrintedName;
  /** How far the OCR confidence of the name is below the receipt's median. Each engine has its own scale. */
  confidenceDeficit: number;
}

const LARGE_HEIGHT_RATIO = 1.3;
const VERY_LARGE_HEIGHT_RATIO = 2;
const CONFIDENCE_DEFICIT_WEIGHT = -15;
const MAX_CONFIDENCE_DEFICIT = 0.35;
// Goes to the topmost name in the header that scores at least MIN_FIRST_NAME_SCORE without it.
const FIRST_NAME_WEIGHT = 2.5;
const MIN_FIRST_NAME_SCORE = 2.25;
const MAX_CONTACT_DISTANCE = 3;

// Three capitals are usually an abbreviation, and anything else this short is usually noise.
const SHORT_NAME_PATTERN = /^(?![A-Z][A-Z&][A-Z]$)(?:[ -~]{1,3}|.{1,2})$/;
const STRAY_CHARACTER_PATTERN = /[^\p{L}\p{N} &'’.,()・/@+×-]|[A-Z][^ -~À-ÿ’・×][A-Z]/u;
const REGISTRATION_NUMBER_PATTERN = /(?<![\d-])\d{5,9} ?-? ?[A-Z]\b|\b(?:CO|COMPANY)\W{0,2}(?:REG|NO)\b/i;
const CITY_SUFFIX_PATTERN = /^[A-Z]{0,14}\d{5}|^[市区町駅店]/;

function isRepeated({ name, rowIndex, endRowIndex }: PrintedName, { rows }: ReceiptLayout): boolean {
  const foldedName = foldText(name);
  // A few letters also occur inside unrelated words.
  const wordPattern = /^\w{1,3}$/.test(foldedName) ? new RegExp(`\\b${foldedName}\\b`, 'i') : undefined;
  return rows.some(
    ({ index, foldedText, text, isAddress, hasPrice }) =>
      (index < rowIndex || index > endRowIndex) &&
      !isAddress &&
      !hasPrice &&
      foldedText.includes(foldedName) &&
      (wordPattern?.test(text) ?? true),
  );
}

/** Returns whether another row has `name` as a city or a branch, as when a chain prints only the location in text. */
function isLocality({ name, rowIndex, source }: PrintedName, { headerRows }: ReceiptLayout): boolean {
  if (source !== 'header') return false;
  return headerRows.some(({ foldedText, index, isAddress }) => {
    const textAfterName = foldedText.split(foldText(name))[1];
    return isAddress && index !== rowIndex && textAfterName !== undefined && CITY_SUFFIX_PATTERN.test(textAfterName);
  });
}

function buildCandidate(printedName: PrintedName, layout: ReceiptLayout): StoreNameCandidate {
  const { name, source, rowIndex, endRowIndex, cells, spellingCells = cells } = printedName;
  const heightRatio = getTextHeight(cells) / layout.medianHeight;
  const contactDistance = layout.firstContactRowIndex - endRowIndex;
  const isPositional = source === 'header' || source === 'issuer';
  const isCjkCompany = CJK_COMPANY_PATTERN.test(name);
  // A Japanese or Chinese company is the issuer wherever it is printed.
  const isOrderRelevant = source === 'header' && !isCjkCompany;
  const isCompany = isCompanyName(name);
  const features = {
    isLarge: isPositional && heightRatio >= LARGE_HEIGHT_RATIO,
    isVeryLarge: isPositional && heightRatio >= VERY_LARGE_HEIGHT_RATIO,
    isRepeated: isRepeated(printedName, layout),
    hasBusinessType:
      source !== 'website' && !(isCompany && contactDistance < 0) && BUSINESS_TYPE_KEYWORDS.test(foldText(name)),
    isCompany,
    isCjkCompany,
    isMalaysianCompany: contactDistance >= 0 && MALAYSIAN_COMPANY_PATTERN.test(name),
    hasRegistrationNumber:
      contactDistance >= 0 &&
      layout.headerRows
        .slice(endRowIndex, endRowIndex + 2)
        .some(
          ({ text, index }) =>
            REGISTRATION_NUMBER_PATTERN.test(text) && (index === endRowIndex || !MALAYSIAN_COMPANY_PATTERN.test(text)),
        ),
    precedesContactRow: contactDistance >= 0 && contactDistance <= MAX_CONTACT_DISTANCE,
    followsContactRow: isOrderRelevant && contactDistance < 0,
    followsDateRow: isOrderRelevant && rowIndex > layout.firstDateRowIndex && layout.firstDateRowIndex > 1,
    isBranch: !isCompany && isBranchName(name),
    isLocality: isLocality(printedName, layout),
    isGeneric: isGenericName(name),
    isSlogan: isSlogan(name) || (isPositional && joinCellTexts(spellingCells).includes(`${name}!`)),
    isShort: SHORT_NAME_PATTERN.test(name),
    hasStrayCharacters: STRAY_CHARACTER_PATTERN.test(name),
  };
  const lines = spellingCells.map(({ line }) => line);
  const confidenceDeficit = Math.min(
    Math.max(layout.medianConfidence - getMinConfidence(lines), 0),
    MAX_CONFIDENCE_DEFICIT,
  );
  const score =
    SOURCE_WEIGHTS[source] + sumWeights(FEATURE_WEIGHTS, features) + confidenceDeficit * CONFIDENCE_DEFICIT_WEIGHT;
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
