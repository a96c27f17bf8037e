import { hasMinusSign, splitAmountText } from '@/domain/amountText';
import { getListDate } from '@/domain/dates';
import { parseUnsignedAmount } from '@/domain/money';
import type { Receipt } from '@/domain/records';

import { removeIgnoredCharacters } from './searchText';

export type ReceiptPredicate = (receipt: Receipt) => boolean;

const DATE_PATTERNS = [
  /^(?<year>(?:19|20)\d\d)[-/.年](?<month>\d\d?)[-/.月](?<day>\d\d?)日?$/,
  /^(?<year>20\d\d)(?<month>\d\d)(?<day>\d\d)$/,
  /^(?<year>(?:19|20)\d\d)[-/年](?:(?<month>\d\d?)[-/月]?)?$/,
  /^(?<month>\d\d?)[/月](?:(?<day>\d\d?)日?)?$/,
];
// A shorter number would occur by chance in many registration numbers.
const REGISTRATION_NUMBER_PART_PATTERN = /^(?:T\d+|\d{6,})$/;

/** A currency mark limits the match to its currencies, and a minus sign to refunds. */
function createTotalMatcher(text: string): ReceiptPredicate | null {
  if (!splitAmountText(text)) return null;

  const isRefundOnly = hasMinusSign(text);
  const totalsByCurrency = new Map<string, number | null>();
  return ({ totalMinor, currency, isRefund }) => {
    if (!totalsByCurrency.has(currency)) totalsByCurrency.set(currency, parseUnsignedAmount(text, currency));
    return totalMinor !== null && totalMinor === totalsByCurrency.get(currency) && (isRefund || !isRefundOnly);
  };
}

/** False for digits alone, which can be the start of an order number. */
export function isDateText(normalizedText: string): boolean {
  return /\D/.test(normalizedText) && DATE_PATTERNS.some((pattern) => pattern.test(normalizedText));
}

/** A part of the date that `text` leaves out matches any value. */
function createDateMatcher(text: string): ReceiptPredicate | null {
  const groups = DATE_PATTERNS.map((pattern) => pattern.exec(text)?.groups).find(Boolean);
  if (!groups) return null;

  const parts = [groups.year, groups.month, groups.day].map((digits) => digits?.padStart(2, '0') ?? '\\d+');
  const datePattern = new RegExp(`^${parts.join('-')}$`);
  return (receipt) => datePattern.test(getListDate(receipt));
}

function createRegistrationNumberMatcher(text: string): ReceiptPredicate | null {
  const part = removeIgnoredCharacters(text).toUpperCase();
  if (!REGISTRATION_NUMBER_PART_PATTERN.test(part)) return null;
  return ({ registrationNumber }) => registrationNumber?.includes(part) ?? false;
}

/** Matches `normalizedText` as a total, a date or a registration number. Returns null when it can be none of them. */
export function createValueMatcher(normalizedText: string): ReceiptPredicate | null {
  const matchers = [createTotalMatcher, createDateMatcher, createRegistrationNumberMatcher].flatMap(
    (createMatcher) => createMatcher(normalizedText) ?? [],
  );
  return matchers.length === 0 ? null : (receipt) => matchers.some((matchesValue) => matchesValue(receipt));
}
