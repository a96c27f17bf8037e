import { differenceInCalendarDays, parseISO } from 'date-fns';

import type { CalendarDate } from '@/domain/types';

const NEAR_DEADLINE_DAY_COUNT = 14;

export function countDaysUntil(date: CalendarDate, today: CalendarDate): number {
  return differenceInCalendarDays(parseISO(date), parseISO(today));
}

export function isNearDeadline(date: CalendarDate, today: CalendarDate): boolean {
  return date >= today && countDaysUntil(date, today) <= NEAR_DEADLINE_DAY_COUNT;
}
