import { differenceInMonths, parseISO } from 'date-fns';
import { monthsInYear } from 'date-fns/constants';
import type { TFunction } from 'i18next';

import { countDaysUntil } from '@/domain/dates';
import type { CalendarDate, Deadline } from '@/domain/records';

/** Rounds down, so that it never states more time than is left. */
export function formatTimeUntil(t: TFunction, date: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysUntil(date, today);
  if (dayCount < 0) return t('dates.passed');
  if (dayCount === 0) return t('dates.today');
  if (dayCount === 1) return t('dates.tomorrow');

  const totalMonthCount = differenceInMonths(parseISO(date), parseISO(today));
  if (totalMonthCount < 2) return t('dates.inDays', { count: dayCount });

  const yearCount = Math.floor(totalMonthCount / monthsInYear);
  const monthCount = totalMonthCount % monthsInYear;
  const years = t('dates.years', { count: yearCount });
  const months = t('dates.months', { count: monthCount });
  if (yearCount > 0 && monthCount > 0) return t('dates.inYearsAndMonths', { years, months });
  return t('dates.inPeriod', { period: yearCount > 0 ? years : months });
}

/** Returns "Return: 8 days left". */
export function formatDaysLeft(t: TFunction, deadline: Deadline, today: CalendarDate): string {
  const kind = t(`deadlines.${deadline.kind}`);
  const count = countDaysUntil(deadline.date, today);
  return count === 0 ? t('deadlines.badgeToday', { kind }) : t('deadlines.badge', { kind, count });
}
