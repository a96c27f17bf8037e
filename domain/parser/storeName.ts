import { isAddress } from './address';
import { buildField, getMinConfidence, rankCandidates, sumWeights, type Candidate } from './field';
import { findShopPhoneNumber } from './phoneNumber';
import type { Row } from './rows';
import { BUSINESS_TYPE_KEYWORDS, BUSINESS_TYPE_ONLY_KEYWORDS } from './storeNameKeywords';
import { findPrintedNames, getTextHeight, type PrintedName } from './storeNameSources';
import { correctLogoSpelling } from './storeNameSpelling';
import { isBranchName, isCompanyName, MALAYSIAN_COMPANY_PATTERN } from './storeNameText';
import { foldText } from './text';
import type { ParsedField } from './types';

const SOURCE_WEIGHTS: Record<PrintedName['source'], number> = {
  label: 5,
  greeting: 4,
  joinedRows: 4,
  header: 3,
  website: 1.5,
  footer: 0,
};

const FEATURE_WEIGHTS = {
  isFirstName: 2,
  isLarge: 1.5,
  isRepeated: 2.5,
  hasBusinessType: 1.5,
  isCompany: 2.5,
  // A Malaysian tax invoice is filed under the company's registered name.
  isMalaysianCompany: 6,
  precedesContactRow: 1,
  followsContactRow: -2.5,
  isBranch: -3,
  isBusinessTypeOnly: -5,
  isSentence: -3,
  isShort: -2,
  hasStrayCharacters: -2.5,
  sharesRowWithNumbers: -3,
};

interface StoreNameCandidate extends Candidate<string> {
  features: Record<keyof typeof FEATURE_WEIGHTS, boolean>;
}

interface ReceiptLayout {
  rows: Row[];
  foldedRowTexts: string[];
  /** The rows with an address or a phone number, ascending. */
  contactRowIndexes: Set<number>;
  bodyHeight: number;
}

// Each candidate is searched for in every row, so their number is limited.
const MAX_CANDIDATE_COUNT = 40;
const LARGE_HEIGHT_RATIO = 1.3;
const RELIABLE_LINE_CONFIDENCE = 0.9;
const LINE_CONFIDENCE_WEIGHT = 15;
const MIN_SCORE = -2;
const MIN_CONFIDENT_SCORE = 6;
const MIN_CONFIDENT_MARGIN = 2;

const SENTENCE_PATTERN = /[、。!?]|を|^[a-z]+ .* |\b(?:you|your|we|our|is|are)\b|[a-z]{3}\. .*\.$/;
const SHORT_NAME_PATTERN = /^(?:\w{1,3}|.{1,2})$/;
const STRAY_CHARACTER_PATTERN = /[^\p{L}\p{N} &'’.,()・/@+!-]/u;
const NUMERIC_DATA_PATTERN = /[$£¥€\\] ?\d|\d[.:]\d\d\b|\d[円元]/;

function isLarge({ cells }: PrintedName, { bodyHeight }: ReceiptLayout): boolean {
  return getTextHeight(cells) >= bodyHeight * LARGE_HEIGHT_RATIO;
}

function buildCandidate(printedName: PrintedName, isFirstName: boolean, layout: ReceiptLayout): StoreNameCandidate {
  const { source, rowIndex, cells } = printedName;
  const { rows, foldedRowTexts, contactRowIndexes } = layout;
  const correctedName = isLarge(printedName, layout) ? correctLogoSpelling(printedName, rows) : null;
  const name = correctedName ?? printedName.name;
  const foldedName = foldText(name);
  const [firstContactRowIndex = Infinity] = contactRowIndexes;
  const isInHeader = source === 'header' || source === 'joinedRows';
  const isBranch = isBranchName(name) && !isCompanyName(name);
  const features = {
    isFirstName,
    isLarge: isLarge(printedName, layout),
    isRepeated:
      !isBranch &&
      source !== 'website' &&
      !/^\w{1,2}$/.test(foldedName) &&
      foldedRowTexts.some((text, index) => index !== rowIndex && text.includes(foldedName)),
    hasBusinessType: BUSINESS_TYPE_KEYWORDS.test(foldedName),
    isCompany: isCompanyName(name),
    isMalaysianCompany: MALAYSIAN_COMPANY_PATTERN.test(name) && rowIndex <= firstContactRowIndex,
    precedesContactRow: [0, 1, 2].some((offset) => contactRowIndexes.has(rowIndex + offset)),
    followsContactRow: isInHeader && rowIndex > firstContactRowIndex,
    isBranch,
    isBusinessTypeOnly: BUSINESS_TYPE_ONLY_KEYWORDS.test(foldedName),
    isSentence: SENTENCE_PATTERN.test(name),
    isShort: SHORT_NAME_PATTERN.test(foldedName),
    hasStrayCharacters: STRAY_CHARACTER_PATTERN.test(name),
    sharesRowWithNumbers: NUMERIC_DATA_PATTERN.test(rows[rowIndex]?.text ?? ''),
  };
  const lines = cells.map(({ line }) => line);
  const confidenceDeficit = correctedName ? 0 : Math.max(0, RELIABLE_LINE_CONFIDENCE - getMinConfidence(lines));
  const score =
    SOURCE_WEIGHTS[source] + sumWeights(FEATURE_WEIGHTS, features) - confidenceDeficit * LINE_CONFIDENCE_WEIGHT;
  return { value: name, score, lines, features };
}

function isWellFormed({ features, score }: StoreNameCandidate): boolean {
  return (
    score > 1 &&
    !(features.isShort && !features.isLarge) &&
    !features.isSentence &&
    !features.isBusinessTypeOnly &&
    !features.hasStrayCharacters &&
    !features.isBranch
  );
}

function isSameStore(first: string, second: string): boolean {
  return foldText(first).includes(foldText(second)) || foldText(second).includes(foldText(first));
}

function isStoreNameConfident(best: StoreNameCandidate, others: StoreNameCandidate[]): boolean {
  const rival = others.find(({ value }) => !isSameStore(value, best.value));
  return best.score >= MIN_CONFIDENT_SCORE && best.score - (rival?.score ?? 0) >= MIN_CONFIDENT_MARGIN;
}

function measureLayout(rows: Row[]): ReceiptLayout {
  const contactRows = rows.filter(({ text }) => isAddress(text) || findShopPhoneNumber(text) !== null);
  return {
    rows,
    foldedRowTexts: rows.map(({ text }) => foldText(text)),
    contactRowIndexes: new Set(contactRows.map(({ index }) => index)),
    bodyHeight: getTextHeight(rows.flatMap(({ cells }) => cells)),
  };
}

export function parseStoreName(rows: Row[]): ParsedField<string> | null {
  const layout = measureLayout(rows);
  const printedNames = findPrintedNames(rows, layout.contactRowIndexes, layout.bodyHeight).slice(
    0,
    MAX_CANDIDATE_COUNT,
  );
  const firstName = printedNames.find(
    (name) => ['header', 'joinedRows'].includes(name.source) && isWellFormed(buildCandidate(name, false, layout)),
  );
  const candidates = printedNames.map((name) =>
    buildCandidate(
      name,
      name.rowIndex <= (firstName?.rowIndex ?? -1) &&
        name.source !== 'website' &&
        (name.rowIndex === firstName?.rowIndex || name.source !== 'header'),
      layout,
    ),
  );
  const [best, ...others] = rankCandidates(candidates).filter(({ score }) => score >= MIN_SCORE);
  return best
    ? buildField(
        best,
        isStoreNameConfident(best, others),
        others.map(({ value }) => value),
      )
    : null;
}
