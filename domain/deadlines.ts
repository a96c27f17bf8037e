import { countDaysUntil } from './dates';
import type { CalendarDate } from './records';

const NEAR_DEADLINE_DAY_COUNT = 14;

export function isNearDeadline(date: CalendarDate, today: CalendarDate): boolean {
  return date >= today && countDaysUntil(date, today) <= NEAR_DEADLINE_DAY_COUNT;
}
