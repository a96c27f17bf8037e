import { buildField } from './field';
import type { Row } from './rows';
import { rankStoreNameCandidates, type StoreNameCandidate } from './storeName/candidates';
import { findHeaderNames } from './storeName/headerNames';
import { buildLayout, type ReceiptLayout } from './storeName/layout';
import { findMarkedNames } from './storeName/markedNames';
import type { PrintedName } from './storeName/printedName';
import { correctSpelling } from './storeName/spelling';
import { foldText } from './text';
import type { ParsedField } from './types';

// Each name is searched for in every row, so their number is limited.
const MAX_NAME_COUNT = 30;
const MIN_SCORE = -2;
const MIN_ALTERNATIVE_SCORE = 1.5;
const MIN_CONFIDENT_SCORE = 6;
const MIN_CONFIDENT_MARGIN = 2;
const MAX_CONFIDENT_DEFICIT = 0.04;

const HONORIFIC_PATTERN = /(?<!客)(?:[様樣殿]|御中)$/;
const HONORIFIC_ROW_PATTERN = /^(?:[様樣殿]|御中)$/;
const CUSTOMER_LABEL_PATTERN = /^(?:(?:BILL|SOLD|SHIP|DELIVER)(?:ED)? ?TO|CUSTOMER)\W*$/i;

/** Returns whether `printedName` is the customer to whom the receipt is made out. */
function isAddressee({ rowIndex }: PrintedName, { rows }: ReceiptLayout): boolean {
  const [previousText = '', text = '', nextText = ''] = [-1, 0, 1].map((offset) => rows[rowIndex + offset]?.text);
  const isAboveHonorific = HONORIFIC_ROW_PATTERN.test(nextText) && previousText.includes('領');
  return isAboveHonorific || HONORIFIC_PATTERN.test(text) || CUSTOMER_LABEL_PATTERN.test(previousText);
}

function findPrintedNames(layout: ReceiptLayout): PrintedName[] {
  const markedNames = findMarkedNames(layout);
  const markedRowIndexes = new Set(
    markedNames.filter(({ source }) => source === 'label').map(({ rowIndex }) => rowIndex),
  );
  const names = [...findHeaderNames(layout).filter(({ rowIndex }) => !markedRowIndexes.has(rowIndex)), ...markedNames]
    .filter((name) => !isAddressee(name, layout))
    .sort((first, second) => first.rowIndex - second.rowIndex)
    .slice(0, MAX_NAME_COUNT);
  return names.map((name) => correctSpelling(name, names, layout));
}

/** A longer or shorter form of the name is no rival, and neither is the company or the website behind it. */
function isRival({ value, features, printedName }: StoreNameCandidate, best: StoreNameCandidate): boolean {
  const isBestBrand = !best.features.isCompany && (best.features.isRepeated || best.features.isLarge);
  if (printedName.source === 'website' || (features.isCompany && isBestBrand)) return false;
  return !foldText(value).includes(foldText(best.value)) && !foldText(best.value).includes(foldText(value));
}

function isStoreNameConfident(best: StoreNameCandidate, others: StoreNameCandidate[]): boolean {
  const { features, confidenceDeficit, printedName, score } = best;
  if (printedName.source === 'website' || features.hasStrayCharacters) return false;
  const needsRepetition = features.isShort || features.followsDateRow || confidenceDeficit > MAX_CONFIDENT_DEFICIT;
  if (needsRepetition && !features.isRepeated) return false;
  const rivalScore = others.find((other) => isRival(other, best))?.score ?? 0;
  return score >= MIN_CONFIDENT_SCORE && score - rivalScore >= MIN_CONFIDENT_MARGIN;
}

export function parseStoreName(rows: Row[]): ParsedField<string> | null {
  const layout = buildLayout(rows);
  const [best, ...others] = rankStoreNameCandidates(findPrintedNames(layout), layout);
  if (!best || best.score < MIN_SCORE) return null;
  const alternatives = others
    .filter(
      ({ score, value }) =>
        score >= Math.min(MIN_ALTERNATIVE_SCORE, best.score - MIN_CONFIDENT_MARGIN) &&
        foldText(value) !== foldText(best.value),
    )
    .map(({ value }) => value);
  return buildField(best, isStoreNameConfident(best, others), alternatives);
}
