import { normalizeUnicode } from '@/domain/text';

import { buildField } from './field';
import { getLinesInRange, type Row } from './rows';
import type { ParsedField } from './types';

interface NumberMatch {
  value: string;
  startIndex: number;
  endIndex: number;
}

// After its label, the T can be lost or read as 1, 7 or 丁.
const JAPANESE_NUMBER_PATTERN =
  /(?:(?<![A-Z])[T丁][ :-]{0,2}|(?<=(?:[録录錄]|事業者)番号[ :]{0,3})[17I]?)(\d(?:[ -]?[\dO]){12})(?!\d)/g;
const JAPANESE_LABEL_PATTERN = /登 ?[録录錄]|事業者|インボイス|適格|REGIST/i;
// A unified social credit code: an authority and a kind, a region, an organization code and a check character.
const CHINESE_TAX_ID_PATTERN = /(?<![A-Z\d])9[1-3]\d{6}[A-HJ-NPQRTUWXY\d]{10}(?![A-Z\d])/g;
const CHINESE_LABEL_PATTERN = /识别号|税号|信用代码/;

/** The first digit of a corporate number is 9 minus the weighted sum of the others, modulo 9. */
function hasValidCheckDigit(digits: string): boolean {
  const sum = [...digits.slice(1)].reduce((total, digit, index) => total + Number(digit) * (2 - (index % 2)), 0);
  return Number(digits[0]) === 9 - (sum % 9);
}

/** A number needs a valid check digit, or else both its label and its T. */
function findJapaneseNumber(text: string): NumberMatch | undefined {
  for (const { 0: printedText, 1: digitText = '', index } of text.matchAll(JAPANESE_NUMBER_PATTERN)) {
    const digits = digitText.replaceAll('O', '0').replace(/\D/g, '');
    if (hasValidCheckDigit(digits) || (printedText.startsWith('T') && JAPANESE_LABEL_PATTERN.test(text)))
      return { value: `T${digits}`, startIndex: index, endIndex: index + printedText.length };
  }
  return undefined;
}

export function parseRegistrationNumber(rows: Row[]): ParsedField<string> | null {
  for (const row of rows) {
    const match = findJapaneseNumber(row.text);
    if (match) return buildField({ ...match, lines: getLinesInRange(row, match.startIndex, match.endIndex) }, true, []);
  }
  return null;
}

/** Returns the Japanese registration number in `receiptText`, or else the tax id of a Chinese seller. */
export function findStoreRegistrationNumber(receiptText: string): string | null {
  const text = normalizeUnicode(receiptText);
  // A 发票 prints the buyer's id above or to the left of the seller's.
  const sellerTaxId = CHINESE_LABEL_PATTERN.test(text) ? text.match(CHINESE_TAX_ID_PATTERN)?.at(-1) : undefined;
  return findJapaneseNumber(text)?.value ?? sellerTaxId ?? null;
}
