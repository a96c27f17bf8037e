import { normalizeUnicode } from '@/domain/text';

import { buildField } from './field';
import { getLinesInRange, type Row } from './rows';
import type { ParsedField } from './types';

// The T is often read as 1, 7, 丁 or 〒, and after its label it can be lost.
const JAPANESE_NUMBER_PATTERN =
  /(?:(?<![A-Z])[T丁〒][ :-]{0,2}|(?<=(?:登.?.号|事業者\D{0,4})\W{0,3})[17I]?)(\d(?:[ -]?[\dO]){12})(?!\d)/;
const JAPANESE_LABEL_PATTERN = /番号|登録|事業者|適格|REG|TAX/;
const MIN_UNCHECKED_CONFIDENCE = 0.9;
// A unified social credit code: an authority and a kind, a region, an organization code and a check character.
const CHINESE_TAX_ID_PATTERN = /(?<![A-Z\d])9[1-3]\d{6}[A-HJ-NPQRTUWXY\d]{10}(?![A-Z\d])/g;
const CHINESE_LABEL_PATTERN = /识别号|税号|信用代码/;

/** The first digit of a corporate number is 9 minus the weighted sum of the others, modulo 9. */
function hasValidCheckDigit(digits: string): boolean {
  const sum = [...digits.slice(1)].reduce((total, digit, index) => total + Number(digit) * (2 - (index % 2)), 0);
  return Number(digits[0]) === 9 - (sum % 9);
}

function parseDigits([, digitText = '']: RegExpExecArray): string {
  return digitText.replaceAll('O', '0').replace(/\D/g, '');
}

/** A number needs a valid check digit, or else its label, its T and a clear reading. */
export function parseRegistrationNumber(rows: Row[]): ParsedField<string> | null {
  for (const row of rows) {
    const match = JAPANESE_NUMBER_PATTERN.exec(row.text);
    if (!match) continue;
    const digits = parseDigits(match);
    const lines = getLinesInRange(row, match.index, match.index + match[0].length);
    const isClear = match[0].startsWith('T') && lines.every(({ confidence }) => confidence >= MIN_UNCHECKED_CONFIDENCE);
    if (hasValidCheckDigit(digits) || (isClear && JAPANESE_LABEL_PATTERN.test(row.foldedText)))
      return buildField({ value: `T${digits}`, lines }, true);
  }
  return null;
}

/** Returns the Japanese registration number in `receiptText`, or else the tax id of a Chinese seller. */
export function findStoreRegistrationNumber(receiptText: string): string | null {
  const text = normalizeUnicode(receiptText);
  const match = JAPANESE_NUMBER_PATTERN.exec(text);
  if (match) return `T${parseDigits(match)}`;
  const taxIds = CHINESE_LABEL_PATTERN.test(text) ? text.match(CHINESE_TAX_ID_PATTERN) : null;
  // A 发票 prints the buyer's id first, except in the narrow form that opens with 销售方名称.
  return taxIds?.at(/销售方名称[^]*购买方名称/.test(text) ? 0 : -1) ?? null;
}
