import { differenceInCalendarDays, formatISO, getDay, getYear, isExists } from 'date-fns';

import type { CalendarDate } from '@/domain/records';

import { rankCandidates, sumWeights, type Candidate } from '../field';
import type { DateOrder, DateParts } from './formats';
import type { PrintedDate } from './printedDates';

const FEATURE_WEIGHTS = {
  hasTime: 2,
  hasTimeOnAdjacentRow: 1.5,
  hasTransactionLabel: 1.5,
  hasStartLabel: -2,
  isOtherDate: -6,
  matchesWeekday: 3.5,
  contradictsWeekday: -0.5,
  contradictsOrder: -2.5,
  isLooseFormat: -4,
  isYearCorrected: -2.75,
  isOld: -2,
  isVeryOld: -2,
};

export interface DateCandidate extends Candidate<CalendarDate> {
  features: Record<keyof typeof FEATURE_WEIGHTS, boolean>;
  printedDate: PrintedDate;
}

// A receipt from a time zone ahead of the phone's can be dated tomorrow.
const MIN_AGE_DAYS = -1;
const OLD_AGE_DAYS = 550;
const VERY_OLD_AGE_DAYS = 5 * 365;
const MAX_AGE_DAYS = 30 * 365;
// Small enough that the order of the formats only breaks ties.
const FORMAT_INDEX_WEIGHT = -0.01;
const REPETITION_WEIGHT = 1;

function buildDate({ year, month, day }: DateParts): Date | undefined {
  return isExists(year, month - 1, day) ? new Date(year, month - 1, day) : undefined;
}

function isAgeWithin(date: Date, today: Date, maxAgeDays: number): boolean {
  const ageDays = differenceInCalendarDays(today, date);
  return ageDays >= MIN_AGE_DAYS && ageDays <= maxAgeDays;
}

function countDifferentDigits(first: number, second: number): number {
  return [...String(first)].filter((digit, index) => digit !== String(second)[index]).length;
}

/** Returns a recent date one digit of the year away, when the printed one is in the future or on the wrong weekday. */
function correctYear(parts: DateParts, printedDate: PrintedDate, today: Date): Date | undefined {
  const { weekday, hasTime, hasTransactionLabel } = printedDate;
  const date = buildDate(parts);
  if (!date || isAgeWithin(date, today, OLD_AGE_DAYS)) return undefined;
  const isImpossible = !isAgeWithin(date, today, MAX_AGE_DAYS) && (hasTime || hasTransactionLabel);
  if (!isImpossible && (weekday === undefined || weekday === getDay(date))) return undefined;
  return [0, 1, 2]
    .map((yearCount) => getYear(today) - yearCount)
    .filter((year) => countDifferentDigits(year, parts.year) === 1)
    .flatMap((year) => buildDate({ ...parts, year }) ?? [])
    .find((other) => isAgeWithin(other, today, MAX_AGE_DAYS) && (weekday === undefined || weekday === getDay(other)));
}

function buildCandidates(printedDate: PrintedDate, expectedOrder: DateOrder, today: Date): DateCandidate[] {
  const { readings, weekday, lines, formatIndex, isLooseFormat } = printedDate;
  const candidates = readings.flatMap((parts) => {
    const correctedDate = correctYear(parts, printedDate, today);
    const date = correctedDate ?? buildDate(parts);
    if (!date || !isAgeWithin(date, today, isLooseFormat ? OLD_AGE_DAYS : MAX_AGE_DAYS)) return [];
    const features = {
      ...printedDate,
      matchesWeekday: weekday === getDay(date),
      contradictsWeekday: weekday !== undefined && weekday !== getDay(date),
      contradictsOrder: parts.order !== undefined && parts.order !== expectedOrder,
      isYearCorrected: correctedDate !== undefined,
      isOld: !isAgeWithin(date, today, OLD_AGE_DAYS),
      isVeryOld: !isAgeWithin(date, today, VERY_OLD_AGE_DAYS),
    };
    const score = sumWeights(FEATURE_WEIGHTS, features) + formatIndex * FORMAT_INDEX_WEIGHT;
    return [{ value: formatISO(date, { representation: 'date' }), score, lines, features, printedDate }];
  });
  // 03/04/25 can also be read as a day in 2003, which is too unlikely to be an alternative.
  const likelyCandidates = candidates.filter(({ features }) => !features.isVeryOld && !features.isYearCorrected);
  return likelyCandidates.length > 0 ? likelyCandidates : candidates;
}

/** Returns every plausible reading of `printedDates`, most likely first. */
export function rankDateCandidates(
  printedDates: PrintedDate[],
  expectedOrder: DateOrder,
  today: Date,
): DateCandidate[] {
  const candidates = printedDates
    // An expiry with a time, as on a parking ticket, usually falls on the day of the transaction.
    .filter(({ isOtherDate, hasTime }) => !isOtherDate || hasTime)
    .flatMap((printedDate) => buildCandidates(printedDate, expectedOrder, today));
  const countsByValue = new Map<CalendarDate, number>();
  for (const { value } of candidates) countsByValue.set(value, (countsByValue.get(value) ?? 0) + 1);
  return rankCandidates(
    candidates.map((candidate) =>
      countsByValue.get(candidate.value) === 1
        ? candidate
        : { ...candidate, score: candidate.score + REPETITION_WEIGHT },
    ),
  );
}
