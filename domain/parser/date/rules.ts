import { differenceInCalendarDays, formatISO, getDay, getYear, isExists, parseISO } from 'date-fns';
import { distance } from 'fastest-levenshtein';

import type { CalendarDate } from '@/domain/records';

import { applyRules, rankCandidates, type Rules, type Scored } from '../rules';
import type { OcrLine } from '../types';
import type { DateOrder, DateParts } from './formats';
import type { PrintedDate } from './printedDates';

/** One way to read `printedDate` that is a day in the calendar. */
interface DateReading {
  value: CalendarDate;
  lines: OcrLine[];
  printedDate: PrintedDate;
  order: DateOrder | undefined;
  ageDays: number;
  /** Undefined when no weekday is printed. */
  isOnWeekday: boolean | undefined;
  isCorrected: boolean;
}

// A receipt from a time zone ahead of the phone's can be dated tomorrow.
const MIN_AGE_DAYS = -1;
const RECENT_AGE_DAYS = 550;
const LIKELY_AGE_DAYS = 5 * 365;
const MAX_AGE_DAYS = 30 * 365;

export const DATE_RULES = {
  hasPurchaseLabel: { weight: 3.5, test: ({ printedDate }) => printedDate.labelKind === 'purchase' },
  hasGeneralLabel: { weight: 1.5, test: ({ printedDate }) => printedDate.labelKind === 'general' },
  hasSecondaryLabel: { weight: -2, test: ({ printedDate }) => printedDate.labelKind === 'secondary' },
  isOtherDate: { weight: -6, test: ({ printedDate }) => printedDate.labelKind === 'other' },
  isDetail: { weight: -4, test: ({ printedDate }) => printedDate.isDetail },
  hasTime: { weight: 2, test: ({ printedDate }) => printedDate.hasTime },
  isLooseFormat: { weight: -4, test: ({ printedDate }) => printedDate.isLooseFormat },
  matchesWeekday: { weight: 1.75, test: ({ isOnWeekday }) => isOnWeekday === true },
  contradictsWeekday: { weight: -2.25, test: ({ isOnWeekday }) => isOnWeekday === false },
  contradictsOrder: { weight: -2.5, test: ({ order }, context) => order !== undefined && order !== context.order },
  isYearCorrected: { weight: -2.75, test: ({ isCorrected }) => isCorrected },
  isPastRecentAge: { weight: -2, test: ({ ageDays }) => ageDays > RECENT_AGE_DAYS },
  isPastLikelyAge: { weight: -2, test: ({ ageDays }) => ageDays > LIKELY_AGE_DAYS },
  isRepeated: { weight: 1, test: ({ value }, { countsByValue }) => countsByValue.get(value) !== 1 },
} satisfies Rules<DateReading, { order: DateOrder; countsByValue: Map<CalendarDate, number> }>;

export type DateCandidate = Scored<DateReading, typeof DATE_RULES>;

function buildDate({ year, month, day }: DateParts): Date | undefined {
  return isExists(year, month - 1, day) ? new Date(year, month - 1, day) : undefined;
}

function isAgeWithin(date: Date, today: Date, maxAgeDays: number): boolean {
  const ageDays = differenceInCalendarDays(today, date);
  return ageDays >= MIN_AGE_DAYS && ageDays <= maxAgeDays;
}

/** Returns a recent date one digit of the year away, when the printed one is in the future or on the wrong weekday. */
function correctYear(parts: DateParts, { weekday, hasTime, labelKind }: PrintedDate, today: Date): Date | undefined {
  const date = buildDate(parts);
  if (!date || isAgeWithin(date, today, RECENT_AGE_DAYS)) return undefined;
  const isImpossible = !isAgeWithin(date, today, MAX_AGE_DAYS) && (hasTime || labelKind !== undefined);
  if (!isImpossible && (weekday === undefined || weekday === getDay(date))) return undefined;
  return [0, 1, 2]
    .map((yearCount) => getYear(today) - yearCount)
    .filter((year) => distance(String(year), String(parts.year)) === 1)
    .flatMap((year) => buildDate({ ...parts, year }) ?? [])
    .find((other) => isAgeWithin(other, today, MAX_AGE_DAYS) && (weekday === undefined || weekday === getDay(other)));
}

function buildReadings(printedDate: PrintedDate, today: Date): DateReading[] {
  const { weekday, lines, isLooseFormat } = printedDate;
  const readings = printedDate.readings.flatMap((parts) => {
    const correctedDate = correctYear(parts, printedDate, today);
    const date = correctedDate ?? buildDate(parts);
    if (!date || !isAgeWithin(date, today, isLooseFormat ? RECENT_AGE_DAYS : MAX_AGE_DAYS)) return [];
    const value = formatISO(date, { representation: 'date' });
    const ageDays = differenceInCalendarDays(today, date);
    const isOnWeekday = weekday === undefined ? undefined : weekday === getDay(date);
    const isCorrected = date === correctedDate;
    return { value, lines, printedDate, order: parts.order, ageDays, isOnWeekday, isCorrected };
  });
  // 03/04/25 can also be read as a day in 2003, which is too unlikely to be an alternative.
  const likelyReadings = readings.filter(({ ageDays, isCorrected }) => ageDays <= LIKELY_AGE_DAYS && !isCorrected);
  return likelyReadings.length > 0 ? likelyReadings : readings;
}

/** Returns every plausible reading of `dates`, most likely first. The order of the formats breaks ties. */
export function rankDateCandidates(dates: PrintedDate[], order: DateOrder, today: string): DateCandidate[] {
  const readings = dates
    // An expiry with a time, as on a parking ticket, usually falls on the day of the transaction.
    .filter(({ labelKind, hasTime }) => labelKind !== 'other' || hasTime)
    .sort((first, second) => first.formatIndex - second.formatIndex)
    .flatMap((printedDate) => buildReadings(printedDate, parseISO(today)));
  const countsByValue = new Map<CalendarDate, number>();
  for (const { value } of readings) countsByValue.set(value, (countsByValue.get(value) ?? 0) + 1);
  return rankCandidates(readings.map((reading) => applyRules(DATE_RULES, reading, { order, countsByValue })));
}
