import { data as currencyRecords } from 'currency-codes';

import { isMarkOfCurrency, removeMinusSign, splitAmountText, type AmountParts } from './amountText';
import type { Language } from './records';

export const MAX_TOTAL_MINOR = 999_999_999;

export interface Money {
  totalMinor: number;
  currency: string;
}

export type AmountError =
  | 'amountInvalid'
  | 'amountNegative'
  | 'amountInCents'
  | 'amountInOtherCurrency'
  | 'amountHasDecimalComma'
  | 'amountHasDecimals'
  | 'amountTooManyDecimals'
  | 'amountTooLarge';

const DEFAULT_FRACTION_DIGIT_COUNT = 2;
const fractionDigitCounts = new Map(currencyRecords.map(({ code, digits }) => [code, digits]));

/** Returns the ISO 4217 number of digits after the decimal mark. */
export function getFractionDigitCount(currency: string): number {
  return fractionDigitCounts.get(currency) ?? DEFAULT_FRACTION_DIGIT_COUNT;
}

function findNotationError(parts: AmountParts, currency: string): AmountError | null {
  const { decimalMark, fraction, isNegative, currencyMarks } = parts;
  const fractionDigitCount = getFractionDigitCount(currency);
  if (isNegative) return 'amountNegative';
  if (fractionDigitCount > 0 && currencyMarks.includes('¢')) return 'amountInCents';
  if (!currencyMarks.every((mark) => isMarkOfCurrency(mark, currency))) return 'amountInOtherCurrency';
  // "12,00" is what remains of "12,000" after a backspace.
  if (fractionDigitCount === 0 && decimalMark === ',') return 'amountHasDecimalComma';

  // "1280.00" is 1,280 yen, but "1.000" may mean 1 or 1,000.
  const hasOnlyPaddingZeros = fraction.length <= DEFAULT_FRACTION_DIGIT_COUNT && Number(fraction) === 0;
  if (fraction.length <= fractionDigitCount || hasOnlyPaddingZeros) return null;
  return fractionDigitCount === 0 ? 'amountHasDecimals' : 'amountTooManyDecimals';
}

/** Converts typed major units to minor units, or names the rule that `text` breaks. */
export function validateAmount(text: string, currency: string): { totalMinor: number } | { error: AmountError } {
  const parts = splitAmountText(text);
  if (!parts) return { error: 'amountInvalid' };
  const error = findNotationError(parts, currency);
  if (error) return { error };

  const fractionDigitCount = getFractionDigitCount(currency);
  const totalMinor = Number(parts.whole + parts.fraction.slice(0, fractionDigitCount).padEnd(fractionDigitCount, '0'));
  return totalMinor <= MAX_TOTAL_MINOR ? { totalMinor } : { error: 'amountTooLarge' };
}

/** Converts typed major units to minor units. Returns null when `text` is not a valid amount in `currency`. */
export function parseAmount(text: string, currency: string): number | null {
  const result = validateAmount(text, currency);
  return 'totalMinor' in result ? result.totalMinor : null;
}

/** Like `parseAmount`, but ignores the minus sign of a refund. */
export function parseUnsignedAmount(text: string, currency: string): number | null {
  return parseAmount(removeMinusSign(text), currency);
}

function convertToMajorUnits({ totalMinor, currency }: Money): number {
  return totalMinor / 10 ** getFractionDigitCount(currency);
}

/** Returns major units without grouping or a symbol: "1380", "12.50". */
export function formatPlainAmount(money: Money): string {
  return convertToMajorUnits(money).toFixed(getFractionDigitCount(money.currency));
}

/** Returns the text of an amount input. It has no grouping, so that it stays valid when a digit is deleted. */
export function formatAmountText(totalMinor: number | null | undefined, currency: string): string {
  return typeof totalMinor === 'number' ? formatPlainAmount({ totalMinor, currency }) : '';
}

/** Returns major units with grouping and without a symbol: "1,380", "12.50". */
export function formatGroupedAmount(money: Money): string {
  return formatPlainAmount(money).replace(/^\d+/, (whole) => Number(whole).toLocaleString('en-US'));
}

// Constructing an Intl.NumberFormat is far slower than calling it, and each list row formats an amount.
const moneyFormats = new Map<string, Intl.NumberFormat>();

/** A negative amount starts with the minus sign U+2212, which is as wide as a digit. */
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
  const unsignedText = format.format(Math.abs(convertToMajorUnits(money)));
  // The Japanese locale data uses the full-width yen sign, which misaligns a column of amounts.
  return (money.totalMinor < 0 ? '−' : '') + unsignedText.replace('￥', '¥');
}
