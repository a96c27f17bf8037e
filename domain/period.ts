import { addMonths, lightFormat, parseISO } from 'date-fns';

import { formatDate, getPresetRange, getYearRange, isSameDateRange, type DateRange } from './dates';
import type { Language } from './records';

/** A year as YYYY, or a month as YYYY-MM. */
export type Period = string;
export type PeriodUnit = 'month' | 'year';

const PERIOD_LENGTHS: Record<PeriodUnit, number> = { month: 'YYYY-MM'.length, year: 'YYYY'.length };

export function getPeriodUnit(period: Period): PeriodUnit {
  return period.length === PERIOD_LENGTHS.year ? 'year' : 'month';
}

/** Returns the month or year that contains a calendar date, or the year that contains a month. */
export function getPeriod(isoText: string, unit: PeriodUnit): Period {
  return isoText.slice(0, PERIOD_LENGTHS[unit]);
}

export function getPeriodRange(period: Period): DateRange {
  return getPeriodUnit(period) === 'year' ? getYearRange(Number(period)) : getPresetRange('thisMonth', `${period}-01`);
}

/** Returns the period that is `offset` months or years after `period`. */
export function shiftPeriod(period: Period, offset: number): Period {
  if (getPeriodUnit(period) === 'year') return String(Number(period) + offset);
  return lightFormat(addMonths(parseISO(period), offset), 'yyyy-MM');
}

/** A year becomes its last month in `receiptMonths`, which is ascending, or January. */
export function convertPeriod(period: Period, unit: PeriodUnit, receiptMonths: Period[]): Period {
  if (getPeriodUnit(period) === 'month' || unit === 'year') return getPeriod(period, unit);
  return receiptMonths.findLast((month) => month.startsWith(period)) ?? `${period}-01`;
}

export function formatPeriod(period: Period, language: Language): string {
  return formatDate(period, getPeriodUnit(period) === 'year' ? 'year' : 'yearMonth', language);
}

/** Names a whole month or year, and otherwise gives both ends. Returns null when `range` has neither end. */
export function formatDateRange(range: DateRange, language: Language): string | null {
  const { from, to } = range;
  if (from === null && to === null) return null;

  const candidates = from === null ? [] : [getPeriod(from, 'month'), getPeriod(from, 'year')];
  const period = candidates.find((candidate) => isSameDateRange(getPeriodRange(candidate), range));
  if (period) return formatPeriod(period, language);
  return [from, to]
    .map((date) => (date ? formatDate(date, 'date', language) : ''))
    .join(' – ')
    .trim();
}
