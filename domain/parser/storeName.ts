import { buildField } from './field';
import type { Row } from './rows';
import { rankStoreNameCandidates } from './storeName/candidates';
import { isStoreNameConfident } from './storeName/confidence';
import { findHeaderNames } from './storeName/headerNames';
import { buildLayout, type ReceiptLayout } from './storeName/layout';
import { findMarkedNames } from './storeName/markedNames';
import type { PrintedName } from './storeName/printedName';
import { correctSpellings } from './storeName/spelling';
import { foldText } from './text';
import type { ParsedField } from './types';

// Each name is searched for in every row, so their number is limited.
const MAX_NAME_COUNT = 30;
const MIN_SCORE = -2;
const MIN_ALTERNATIVE_SCORE = 1.5;
const MAX_ALTERNATIVE_GAP = 2;

const HONORIFIC_PATTERN = /(?<!客)(?:[様樣殿]|御中)$/;
const HONORIFIC_ROW_PATTERN = /^(?:[様樣殿]|御中)$/;
const CUSTOMER_LABEL_PATTERN = /^(?:(?:BILL|SOLD|SHIP|DELIVER)(?:ED)? ?TO|CUSTOMER)\W*$/i;

/** Returns whether `printedName` is the customer to whom the receipt is made out. */
function isAddressee({ name, rowIndex }: PrintedName, { rows }: ReceiptLayout): boolean {
  const [previousText = '', text = '', nextText = ''] = [-1, 0, 1].map((offset) => rows[rowIndex + offset]?.text);
  const isAboveHonorific = HONORIFIC_ROW_PATTERN.test(nextText) && previousText.includes('領');
  const hasHonorific = HONORIFIC_PATTERN.test(text) || HONORIFIC_PATTERN.test(name);
  return isAboveHonorific || hasHonorific || CUSTOMER_LABEL_PATTERN.test(previousText);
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
  return correctSpellings(names, layout);
}

export function parseStoreName(rows: Row[]): ParsedField<string> | null {
  const layout = buildLayout(rows);
  const [best, ...others] = rankStoreNameCandidates(findPrintedNames(layout), layout);
  if (!best || best.score < MIN_SCORE) return null;
  const alternatives = others
    .filter(
      ({ score, value }) =>
        score >= Math.min(MIN_ALTERNATIVE_SCORE, best.score - MAX_ALTERNATIVE_GAP) &&
        foldText(value) !== foldText(best.value),
    )
    .map(({ value }) => value);
  return buildField(best, isStoreNameConfident(best, others, layout), alternatives);
}
