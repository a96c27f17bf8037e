import { data as currencyRecords } from 'currency-codes';

import type { Language } from './records';
import { normalizeUnicode } from './text';

export const MAX_TOTAL_MINOR = 999_999_999;

export interface Money {
  totalMinor: number;
  currency: string;
}

export type AmountError =
  'amountInvalid' | 'amountNegative' | 'amountHasDecimals' | 'amountTooManyDecimals' | 'amountTooLarge';

const DEFAULT_FRACTION_DIGIT_COUNT = 2;
const fractionDigitCounts = new Map(currencyRecords.map(({ code, digits }) => [code, digits]));

const CURRENCY_PREFIX_PATTERN = /^(?:[A-Z]{0,2}\p{Sc}|\\|RMB?)/u;
const CURRENCY_SUFFIX_PATTERN = /(?:\p{Sc}|円|元|YEN|\.?-)$/u;
const MINUS_SIGN_PATTERN = /^\D*[-−－]\s*\p{Sc}?[\d０-９]/u;
// Digit groups are separated by one repeated character, and the decimal mark is a different one.
const GROUPED_NUMBER_PATTERN = /^(?<whole>[1-9]\d{0,2}([, '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](?<fraction>\d*))?$/;
// A single point before three digits is a decimal mark, so points group only when repeated or before a comma.
const POINT_GROUPED_NUMBER_PATTERN = /^(?<whole>[1-9]\d{0,2}\.\d{3}(?=[.,])(?:\.\d{3})*)(?:,(?<fraction>\d*))?$/;
const INDIAN_GROUPED_NUMBER_PATTERN = /^(?<whole>[1-9]\d?(?:,\d\d)+,\d{3})(?:\.(?<fraction>\d*))?$/;
const PLAIN_NUMBER_PATTERN = /^(?=.?\d)(?<whole>\d*)(?:[.,](?<fraction>\d*))?$/;
const NUMBER_PATTERNS = [
  GROUPED_NUMBER_PATTERN,
  POINT_GROUPED_NUMBER_PATTERN,
  INDIAN_GROUPED_NUMBER_PATTERN,
  PLAIN_NUMBER_PATTERN,
];

function isCurrencyCode(code: string): boolean {
  return fractionDigitCounts.has(code);
}

/** Returns the ISO 4217 number of digits after the decimal mark. */
export function getFractionDigitCount(currency: string): number {
  return fractionDigitCounts.get(currency) ?? DEFAULT_FRACTION_DIGIT_COUNT;
}

/** Returns the digits before and after the decimal mark, or null when `text` is not a number. */
function splitNumber(text: string): { whole: string; fraction: string } | null {
  const numberText = normalizeUnicode(text)
    .toUpperCase()
    // Pasted text can contain zero-width spaces and direction marks.
    .replace(/\p{Cf}/gu, '')
    // A Japanese keyboard types these two characters on the comma and point keys.
    .replaceAll('、', ',')
    .replaceAll('。', '.')
    .replace(/[A-Z]{3}/, (letters) => (isCurrencyCode(letters) ? '¤' : letters))
    .trim()
    .replace(CURRENCY_PREFIX_PATTERN, '')
    .replace(CURRENCY_SUFFIX_PATTERN, '')
    .trim();
  const groups = NUMBER_PATTERNS.map((pattern) => pattern.exec(numberText)?.groups).find(Boolean);
  if (!groups) return null;

  const { whole = '', fraction = '' } = groups;
  return { whole: whole.replace(/\D/g, ''), fraction };
}

export function isNumericText(text: string): boolean {
  return splitNumber(text) !== null;
}

/** Converts typed major units to minor units, or names the rule that `text` breaks. */
export function validateAmount(text: string, currency: string): { totalMinor: number } | { error: AmountError } {
  const number = splitNumber(text);
  if (!number) return { error: MINUS_SIGN_PATTERN.test(text) ? 'amountNegative' : 'amountInvalid' };

  const fractionDigitCount = getFractionDigitCount(currency);
  const { whole, fraction } = number;
  // "1280.00" is 1,280 yen, but "1.000" may mean 1 or 1,000.
  const hasOnlyPaddingZeros = fraction.length <= DEFAULT_FRACTION_DIGIT_COUNT && Number(fraction) === 0;
  if (fraction.length > fractionDigitCount && !hasOnlyPaddingZeros) {
    return { error: fractionDigitCount === 0 ? 'amountHasDecimals' : 'amountTooManyDecimals' };
  }

  const totalMinor = Number(whole + fraction.slice(0, fractionDigitCount).padEnd(fractionDigitCount, '0'));
  return totalMinor <= MAX_TOTAL_MINOR ? { totalMinor } : { error: 'amountTooLarge' };
}

/** Converts typed major units to minor units. Returns null when `text` is not a valid amount in `currency`. */
export function parseAmount(text: string, currency: string): number | null {
  const result = validateAmount(text, currency);
  return 'totalMinor' in result ? result.totalMinor : null;
}

function convertToMajorUnits({ totalMinor, currency }: Money): number {
  return totalMinor / 10 ** getFractionDigitCount(currency);
}

/** Returns major units without grouping or a symbol: "1380", "12.50". */
export function formatPlainAmount(money: Money): string {
  return convertToMajorUnits(money).toFixed(getFractionDigitCount(money.currency));
}

/** Returns major units with grouping, in a form that `parseAmount` reads back: "1,380", "12.50". */
export function formatEditableAmount(money: Money): string {
  return formatPlainAmount(money).replace(/^\d+/, (whole) => Number(whole).toLocaleString('en-US'));
}

// Constructing an Intl.NumberFormat is far slower than calling it, and each list row formats an amount.
const moneyFormats = new Map<string, Intl.NumberFormat>();

export function formatMoney(money: Money, language: Language): string {
  const cacheKey = `${language}/${money.currency}`;
  let format = moneyFormats.get(cacheKey);
  if (!format) {
    const fractionDigitCount = getFractionDigitCount(money.currency);
    format = new Intl.NumberFormat(language, {
      style: 'currency',
      currency: money.currency,
      minimumFractionDigits: fractionDigitCount,
      maximumFractionDigits: fractionDigitCount,
    });
    moneyFormats.set(cacheKey, format);
  }
  // The Japanese locale data uses the full-width yen sign, which misaligns a column of amounts.
  return format.format(convertToMajorUnits(money)).replace('￥', '¥');
}
