import { codes as listCurrencyCodes } from 'currency-codes';
import getCurrencySymbol from 'currency-symbol-map';

import { normalizeUnicode } from './text';

export interface AmountParts {
  /** The digits before the decimal mark. */
  whole: string;
  /** Empty when the text has none. */
  decimalMark: string;
  fraction: string;
  isNegative: boolean;
  /** The symbols, codes and words around the number, in upper case. */
  currencyMarks: string[];
}

const CURRENCY_CODES = new Set(listCurrencyCodes());
const CURRENCIES_BY_ALIAS = new Map([
  // Japanese fonts draw the backslash as a yen sign.
  ['\\', ['JPY']],
  ['円', ['JPY']],
  ['YEN', ['JPY']],
  ['日元', ['JPY']],
  ['元', ['CNY', 'TWD', 'HKD', 'MOP']],
  ['RMB', ['CNY']],
  ['RM', ['MYR']],
]);

// A Japanese keyboard types ー on the minus key, and Japanese receipts print ▲ or △ for a minus.
const MINUS_SIGN_PATTERN = /^([^\d０-９]*?)[-−－–ー▲△]/;
const CURRENCY_MARK_PATTERN = /[A-Z]{0,2}\p{Sc}|[A-Z]+|[^\sA-Z\p{Sc}]+/gu;
// A dash closes a whole number, as in "¥1,280-". After decimals it can be a register's minus sign, so it is refused.
const AMOUNT_PATTERN = /^(?<prefix>[^\d.,]*)(?<digits>[.,]?\d(?:.*\d)?[.,]?)(?<dash>[-−–—―ー])?(?<suffix>\D*)$/s;
const NUMBER_PATTERNS = [
  // Digit groups are separated by one repeated character, and the decimal mark is a different one.
  /^(?<whole>[1-9]\d{0,2}([, '’])\d{3}(?:\2\d{3})*)(?:(?!\2)(?<decimalMark>[.,])(?<fraction>\d*))?$/,
  // A single point before three digits is a decimal mark, so points group only when repeated or before a comma.
  /^(?<whole>[1-9]\d{0,2}\.\d{3}(?=[.,])(?:\.\d{3})*)(?:(?<decimalMark>,)(?<fraction>\d*))?$/,
  // Indian grouping.
  /^(?<whole>[1-9]\d?(?:,\d\d)+,\d{3})(?:(?<decimalMark>\.)(?<fraction>\d*))?$/,
  /^(?<whole>\d*)(?:(?<decimalMark>[.,])(?<fraction>\d*))?$/,
];

function isCurrencyMark(text: string): boolean {
  return CURRENCY_CODES.has(text) || CURRENCIES_BY_ALIAS.has(text) || /\p{Sc}/u.test(text);
}

/** A symbol belongs to every currency that uses it, unless letters narrow it down, as in "US$". */
export function isMarkOfCurrency(currencyMark: string, currency: string): boolean {
  const symbol = getCurrencySymbol(currency) ?? '';
  if ([currency, symbol].includes(currencyMark) || CURRENCIES_BY_ALIAS.get(currencyMark)?.includes(currency))
    return true;

  const [, letters = '', sign] = /^([A-Z]*)(\p{Sc})$/u.exec(currencyMark) ?? [];
  return sign !== undefined && symbol.includes(sign) && currency.startsWith(letters);
}

/** True also before any digit is typed. */
export function hasMinusSign(text: string): boolean {
  return MINUS_SIGN_PATTERN.test(text);
}

export function removeMinusSign(text: string): string {
  return text.replace(MINUS_SIGN_PATTERN, '$1');
}

/** Returns null when `text` is not a number with optional currency marks. */
export function splitAmountText(text: string): AmountParts | null {
  const normalizedText = normalizeUnicode(removeMinusSign(text))
    .toUpperCase()
    // Pasted text can contain zero-width spaces and direction marks.
    .replace(/\p{Cf}/gu, '')
    // A Japanese keyboard types these two characters on the comma and point keys.
    .replaceAll('、', ',')
    .replaceAll('。', '.');
  const { prefix, digits, dash, suffix } = AMOUNT_PATTERN.exec(normalizedText)?.groups ?? {};
  if (digits === undefined) return null;

  const groups = NUMBER_PATTERNS.map((pattern) => pattern.exec(digits)?.groups).find(Boolean);
  const currencyMarks = `${prefix} ${suffix}`.match(CURRENCY_MARK_PATTERN) ?? [];
  if (!groups || (dash && groups.fraction) || !currencyMarks.every(isCurrencyMark)) return null;

  const { whole = '', decimalMark = '', fraction = '' } = groups;
  return { whole: whole.replace(/\D/g, ''), decimalMark, fraction, isNegative: hasMinusSign(text), currencyMarks };
}
