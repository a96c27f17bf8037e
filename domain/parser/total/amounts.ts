import { MAX_TOTAL_MINOR } from '@/domain/money';

import { KANJI_AMOUNT_PATTERN, parseKanjiAmount } from './kanjiAmounts';

export interface Amount {
  /** The absolute value in minor units. */
  valueMinor: number;
  isNegative: boolean;
  hasDecimals: boolean;
  /** False for a plain integer, which is money only beside a label. */
  isMoneyFormat: boolean;
  /** The index of the currency symbol, or else of the first digit. */
  startIndex: number;
  digitStartIndex: number;
  endIndex: number;
}

// OCR swaps commas and points, and puts spaces around them or between double-width digits.
const DECIMAL_CURRENCY_PATTERN = compileNumberPattern({
  twoDecimals: /(?:\d{1,3}(?:[,.] ?\d{3})+|\d+|(?<![A-Za-z.])(?=\.\d)) ?[.,] ?\d\d/,
  lostPoint: /(?<=[$£] ?)\d{1,4}[ :-]\d\d$/,
  grouped: /\d{1,3}(?:,\d{3})+/,
  plain: /\d+(?:\.\d)?/,
});
const INTEGER_CURRENCY_PATTERN = compileNumberPattern({
  grouped: /\d{1,3}(?: ?[,.、'][,.]?(?: ?\d){3})+/,
  spaced: /(?<=[¥\\] ?)\d(?:[ ,.]{0,3}\d){1,7}(?=[ )-]*$)/,
  plain: /\d+/,
});
// A backslash, Y, 半 and 羊 are misread yen signs.
const CURRENCY_PREFIX_PATTERN = /(?:[$¥£€₩฿₹\\半羊]|(?<![A-Z])(?:Y|RMB?|USD|GBP|EUR|JPY|CNY|MYR)) ?[-(]?$/i;
const CURRENCY_SUFFIX_PATTERN = /^ ?(?:[円元€]|(?:JPY|CNY|USD|EUR|GBP|YEN)\b)/i;
const NON_MONEY_PREFIX_PATTERN = /(?:\d[-/:]|@ ?|\bNo[.: ]*)$/i;
const NON_MONEY_SUFFIX_PATTERN =
  /^(?:[-/:.]\d| ?(?:[%点個件枚名年月日時分]|[円元]?以上|(?:P|PTS?|KG|KM|ML|LB|ITEMS?)\b))/i;
// The number is replaced by #. A dash after a yen amount only closes it, and brackets around one mark a breakdown.
const NEGATIVE_PATTERN = /(?:(?<![-A-Za-z])-|[▲△] ?)(?:[^\w\s]|RM)? ?(?<!- )#/;
const NEGATIVE_DECIMAL_PATTERN = /#-(?!-)|\([$£€]?#\)/;
const PADDING_ZEROS_PATTERN = /(?<=\d)\.00(?! ?[\d%])/g;
const MISREAD_ZERO_PATTERN = /(?<=\d[.,]?[Oo]{0,2})[Oo](?![A-NP-Za-np-z])/g;
const MISREAD_ONE_PATTERN = /(?<=[$£¥]|\d[.,]?)[Il|](?=[.,]?\d)/g;
const FRACTION_PATTERN = /\D(\d\d?)$/;
const CONTEXT_LENGTH = 8;

function compileNumberPattern(forms: Record<string, RegExp>): RegExp {
  const sources = Object.values(forms).map(({ source }) => source);
  return new RegExp(`(?<!\\d[.,]?)(?:${sources.join('|')})(?!\\d)`, 'g');
}

/** Keeps the length of `text`, so that an index into the result is also an index into `text`. */
function repairDigits(text: string, fractionDigitCount: number): string {
  const repairedText = text.replace(MISREAD_ZERO_PATTERN, '0').replace(MISREAD_ONE_PATTERN, '1');
  return fractionDigitCount === 0 ? repairedText.replace(PADDING_ZEROS_PATTERN, '   ') : repairedText;
}

function findKanjiAmounts(text: string, fractionDigitCount: number): Amount[] {
  const format = { isNegative: text.includes('负'), hasDecimals: fractionDigitCount > 0, isMoneyFormat: true };
  return [...text.matchAll(KANJI_AMOUNT_PATTERN)].map(({ 0: amountText, index }) => {
    const valueMinor = Math.round(parseKanjiAmount(amountText) * 10 ** fractionDigitCount);
    return { ...format, valueMinor, startIndex: index, digitStartIndex: index, endIndex: index + amountText.length };
  });
}

function findDigitAmounts(text: string, fractionDigitCount: number): Amount[] {
  const numberPattern = fractionDigitCount === 0 ? INTEGER_CURRENCY_PATTERN : DECIMAL_CURRENCY_PATTERN;
  return [...text.matchAll(numberPattern)].flatMap(({ 0: numberText, index: digitStartIndex }) => {
    const endIndex = digitStartIndex + numberText.length;
    const textBefore = text.slice(Math.max(0, digitStartIndex - CONTEXT_LENGTH), digitStartIndex);
    const textAfter = text.slice(endIndex, endIndex + CONTEXT_LENGTH);
    if (NON_MONEY_PREFIX_PATTERN.test(textBefore) || NON_MONEY_SUFFIX_PATTERN.test(textAfter)) return [];

    const startIndex = digitStartIndex - (CURRENCY_PREFIX_PATTERN.exec(textBefore)?.[0].length ?? 0);
    const hasSymbol = startIndex < digitStartIndex || CURRENCY_SUFFIX_PATTERN.test(textAfter);
    const isMoneyFormat = hasSymbol || textBefore.endsWith('金') || /[.,].*\d.*\d/.test(numberText);
    if (!isMoneyFormat && /^0\d|\d{7}/.test(numberText)) return [];

    const decimalCount = fractionDigitCount === 0 ? 0 : (FRACTION_PATTERN.exec(numberText)?.[1]?.length ?? 0);
    const valueMinor = Number(numberText.replace(/\D/g, '')) * 10 ** (fractionDigitCount - decimalCount);
    const hasDecimals = decimalCount > 0;
    const context = `${textBefore}#${textAfter}`;
    const isNegative = NEGATIVE_PATTERN.test(context) || (hasDecimals && NEGATIVE_DECIMAL_PATTERN.test(context));
    return { valueMinor, isNegative, hasDecimals, isMoneyFormat, startIndex, digitStartIndex, endIndex };
  });
}

/** Returns the numbers in `rowText` that can be money: not a count, rate, date, time, phone number or barcode. */
export function findAmounts(rowText: string, fractionDigitCount: number): Amount[] {
  const text = repairDigits(rowText, fractionDigitCount);
  return [...findKanjiAmounts(text, fractionDigitCount), ...findDigitAmounts(text, fractionDigitCount)]
    .filter(({ valueMinor }) => valueMinor <= MAX_TOTAL_MINOR)
    .sort((first, second) => first.startIndex - second.startIndex);
}
