import { hasMinusSign, splitAmountText } from './amountText';
import { getListDate } from './dates';
import { parseUnsignedAmount } from './money';
import type { Receipt, Tag } from './records';
import { filterByName, removeIgnoredCharacters } from './searchPattern';

export type ReceiptPredicate = (receipt: Receipt) => boolean;

const DATE_PATTERNS = [
  /^(?<year>\d{4})[-/.年](?<month>\d\d?)[-/.月](?<day>\d\d?)日?$/,
  /^(?<year>20\d\d)(?<month>\d\d)(?<day>\d\d)$/,
  /^(?<year>\d{4})[-/年](?:(?<month>\d\d?)[-/月]?)?$/,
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

/** Returns a matcher for each value that `foldedText` can be: a total, a date and a registration number. */
export function createValueMatchers(foldedText: string): ReceiptPredicate[] {
  return [createTotalMatcher, createDateMatcher, createRegistrationNumberMatcher].flatMap(
    (createMatcher) => createMatcher(foldedText) ?? [],
  );
}

/** Returns no matcher when no tag name contains `word`. */
export function createTagMatchers(word: string, tags: Tag[]): ReceiptPredicate[] {
  const matchingIds = new Set(filterByName(tags, word).map(({ id }) => id));
  const isMatchingId = (tagId: string): boolean => matchingIds.has(tagId);
  return matchingIds.size === 0 ? [] : [({ tagIds }) => tagIds.some(isMatchingId)];
}
