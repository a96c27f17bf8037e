import { differenceInCalendarDays, endOfMonth, format, formatISO, parseISO, startOfMonth } from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';
import { ja } from 'date-fns/locale/ja';
import { zhCN } from 'date-fns/locale/zh-CN';

import type { CalendarDate, Language, Receipt } from './records';

/** Inclusive at both ends. A null end is unbounded. */
export interface DateRange {
  from: CalendarDate | null;
  to: CalendarDate | null;
}

export type DateRangePreset = 'all' | 'thisMonth' | 'thisYear' | 'lastYear';

export const UNBOUNDED_RANGE: DateRange = { from: null, to: null };

const DATE_LOCALES = { en: enUS, ja, 'zh-Hans': zhCN };

const DATE_PATTERNS = {
  date: { en: 'MMM d, y', ja: 'y年M月d日', 'zh-Hans': 'y年M月d日' },
  dateTime: { en: 'MMM d, y, HH:mm', ja: 'y年M月d日 HH:mm', 'zh-Hans': 'y年M月d日 HH:mm' },
  fullDate: { en: 'EEEE, MMMM d, y', ja: 'y年M月d日(E)', 'zh-Hans': 'y年M月d日 EEEE' },
  monthDay: { en: 'MMM d', ja: 'M月d日', 'zh-Hans': 'M月d日' },
  monthDayWeekday: { en: 'E, MMM d', ja: 'M月d日(E)', 'zh-Hans': 'M月d日 E' },
  yearMonth: { en: 'MMMM y', ja: 'y年M月', 'zh-Hans': 'y年M月' },
  shortYearMonth: { en: 'MMM y', ja: 'y年M月', 'zh-Hans': 'y年M月' },
  year: { en: 'y', ja: 'y年', 'zh-Hans': 'y年' },
  month: { en: 'MMMM', ja: 'M月', 'zh-Hans': 'M月' },
  narrowMonth: { en: 'MMMMM', ja: 'M', 'zh-Hans': 'M' },
} satisfies Record<string, Record<Language, string>>;

export type DateStyle = keyof typeof DATE_PATTERNS;

/** Formats a timestamp, a calendar date, a YYYY-MM month or a YYYY year in local time. */
export function formatDate(isoText: string, style: DateStyle, language: Language): string {
  return format(parseISO(isoText), DATE_PATTERNS[style][language], { locale: DATE_LOCALES[language] });
}

/** Returns the local calendar date of `instant`. */
export function getCalendarDate(instant: Date): CalendarDate {
  return formatISO(instant, { representation: 'date' });
}

/** Returns the date that groups, filters and exports `receipt`. */
export function getListDate({ transactionDate, createdAt }: Receipt): CalendarDate {
  return transactionDate ?? getCalendarDate(new Date(createdAt));
}

export function countDaysUntil(date: CalendarDate, today: CalendarDate): number {
  return differenceInCalendarDays(parseISO(date), parseISO(today));
}

export function isInDateRange(date: CalendarDate, { from, to }: DateRange): boolean {
  return (from === null || date >= from) && (to === null || date <= to);
}

export function isSameDateRange(first: DateRange, second: DateRange): boolean {
  return first.from === second.from && first.to === second.to;
}

export function getYearRange(year: number): DateRange {
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}

export function getPresetRange(preset: DateRangePreset, today: CalendarDate): DateRange {
  const date = parseISO(today);
  switch (preset) {
    case 'all':
      return UNBOUNDED_RANGE;
    case 'thisMonth':
      return { from: getCalendarDate(startOfMonth(date)), to: getCalendarDate(endOfMonth(date)) };
    case 'thisYear':
      return getYearRange(date.getFullYear());
    case 'lastYear':
      return getYearRange(date.getFullYear() - 1);
  }
}
