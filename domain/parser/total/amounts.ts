import { MAX_TOTAL_MINOR } from '@/domain/money';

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
const DECIMAL_NUMBER = /(?:\d{1,3}(?:[,.] ?\d{3})+|\d+|(?<![A-Za-z.])(?=\.\d)) ?[.,] ?\d\d/;
const ONE_DECIMAL_NUMBER = /\d+\.\d/;
const LOST_POINT_NUMBER = /(?<=[$£] ?)\d{1,4}[ :-]\d\d$/;
const COMMA_GROUPED_NUMBER = /\d{1,3}(?:,\d{3})+/;
const GROUPED_NUMBER = /\d{1,3}(?: ?[,.、'][,.]?(?: ?\d){3})+/;
const SPACED_NUMBER = /(?<=[¥\\] ?)\d(?:[ ,.]{0,3}\d){1,7}(?=[ )-]*$)/;
const INTEGER = /\d+/;

function compileNumberPattern(forms: RegExp[]): RegExp {
  return new RegExp(`(?<!\\d[.,]?)(?:${forms.map(({ source }) => source).join('|')})(?!\\d)`, 'g');
}

const DECIMAL_CURRENCY_PATTERN = compileNumberPattern([
  DECIMAL_NUMBER,
  ONE_DECIMAL_NUMBER,
  LOST_POINT_NUMBER,
  COMMA_GROUPED_NUMBER,
  INTEGER,
]);
const INTEGER_CURRENCY_PATTERN = compileNumberPattern([GROUPED_NUMBER, SPACED_NUMBER, INTEGER]);

// A backslash, Y, 半 and 羊 are misread yen signs.
const CURRENCY_PREFIX_PATTERN = /(?:[$¥£€₩฿₹\\半羊]|(?<![A-Z])(?:Y|RMB?|USD|GBP|EUR|JPY|CNY|MYR)) ?$/i;
const CURRENCY_SUFFIX_PATTERN = /^ ?[円元€]/;
const NON_MONEY_PREFIX_PATTERN = /(?:\d[-/:]|@ ?|\bNo[.: ]*)$/i;
const NON_MONEY_SUFFIX_PATTERN =
  /^(?:[-/:.]\d| ?(?:[%点個件枚名年月日時分]|[円元]?以上|(?:P|PTS?|KG|KM|ML|LB|ITEMS?)\b))/i;
const MINUS_PREFIX_PATTERN = /(?:(?<!-)-|[▲△] ?)$/;
const PADDING_ZEROS_PATTERN = /(?<=\d)\.00(?! ?[\d%])/g;
const MISREAD_ZERO_PATTERN = /(?<=\d[.,]?[Oo]{0,2})[Oo](?![A-NP-Za-np-z])/g;
const MISREAD_ONE_PATTERN = /(?<=[$£¥]|\d[.,]?)[Il|](?=[.,]?\d)/g;
const FRACTION_PATTERN = /\D(\d\d?)$/;
const CONTEXT_LENGTH = 8;

/** Keeps the length of `text`, so that an index into the result is also an index into `text`. */
function repairDigits(text: string, fractionDigitCount: number): string {
  const repairedText = text.replace(MISREAD_ZERO_PATTERN, '0').replace(MISREAD_ONE_PATTERN, '1');
  return fractionDigitCount === 0 ? repairedText.replace(PADDING_ZEROS_PATTERN, '   ') : repairedText;
}

function parseNumber(numberText: string, fractionDigitCount: number): Pick<Amount, 'valueMinor' | 'hasDecimals'> {
  const decimalCount = fractionDigitCount === 0 ? 0 : (FRACTION_PATTERN.exec(numberText)?.[1]?.length ?? 0);
  const valueMinor = Number(numberText.replace(/\D/g, '')) * 10 ** (fractionDigitCount - decimalCount);
  return { valueMinor, hasDecimals: decimalCount > 0 };
}

/** Returns the numbers in `rowText` that can be money: not a count, rate, date, time, phone number or barcode. */
export function findAmounts(rowText: string, fractionDigitCount: number): Amount[] {
  const text = repairDigits(rowText, fractionDigitCount);
  const numberPattern = fractionDigitCount === 0 ? INTEGER_CURRENCY_PATTERN : DECIMAL_CURRENCY_PATTERN;
  return [...text.matchAll(numberPattern)].flatMap((match) => {
    const endIndex = match.index + match[0].length;
    const textBefore = text.slice(Math.max(0, match.index - CONTEXT_LENGTH), match.index);
    const textAfter = text.slice(endIndex, endIndex + CONTEXT_LENGTH);
    if (NON_MONEY_PREFIX_PATTERN.test(textBefore) || NON_MONEY_SUFFIX_PATTERN.test(textAfter)) return [];

    const symbol = CURRENCY_PREFIX_PATTERN.exec(textBefore)?.[0] ?? '';
    const isMoneyFormat = symbol !== '' || CURRENCY_SUFFIX_PATTERN.test(textAfter) || /[.,].*\d.*\d/.test(match[0]);
    const { valueMinor, hasDecimals } = parseNumber(match[0], fractionDigitCount);
    const isIdentifier = !isMoneyFormat && /^0\d|\d{7}/.test(match[0]);
    if (isIdentifier || valueMinor > MAX_TOTAL_MINOR) return [];

    const isNegative = MINUS_PREFIX_PATTERN.test(textBefore.slice(0, textBefore.length - symbol.length));
    return [
      {
        valueMinor,
        isNegative,
        hasDecimals,
        isMoneyFormat,
        startIndex: match.index - symbol.length,
        digitStartIndex: match.index,
        endIndex,
      },
    ];
  });
}
