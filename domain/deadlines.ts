import { add, parseISO } from 'date-fns';

import { countDaysUntil, getCalendarDate } from './dates';
import type { CalendarDate, Deadline, DeadlineKind, Receipt } from './records';
import { compareStrings } from './text';

const NEAR_DEADLINE_DAY_COUNT = 14;

export const DEFAULT_LEAD_DAYS: Record<DeadlineKind, number[]> = { return: [1], warranty: [30] };

const SHORTCUT_PERIODS = {
  return: { unit: 'days', counts: [7, 14, 30] },
  warranty: { unit: 'years', counts: [1, 2, 3, 5] },
} as const;

/** The part of a deadline that the user enters. */
export type DeadlineFields = Pick<Deadline, 'kind' | 'date' | 'leadDays'>;

interface DeadlineShortcut {
  unit: 'days' | 'years';
  count: number;
  date: CalendarDate;
}

export function hasSameFields(first: DeadlineFields, second: DeadlineFields): boolean {
  return (
    first.kind === second.kind &&
    first.date === second.date &&
    first.leadDays.length === second.leadDays.length &&
    first.leadDays.every((leadDayCount) => second.leadDays.includes(leadDayCount))
  );
}

export function findDeadline({ deadlines }: Receipt, kind: DeadlineKind): Deadline | undefined {
  return deadlines.find((deadline) => deadline.kind === kind);
}

export function isNearDeadline(date: CalendarDate, today: CalendarDate): boolean {
  return date >= today && countDaysUntil(date, today) <= NEAR_DEADLINE_DAY_COUNT;
}

/** Returns the earliest deadline of a receipt that is near enough for a badge. */
export function findNearDeadline({ deadlines }: Receipt, today: CalendarDate): Deadline | undefined {
  const nearDeadlines = deadlines.filter(({ date }) => isNearDeadline(date, today));
  return nearDeadlines.sort((first, second) => compareStrings(first.date, second.date))[0];
}

export function listDeadlineShortcuts(kind: DeadlineKind, purchaseDate: CalendarDate): DeadlineShortcut[] {
  const { unit, counts } = SHORTCUT_PERIODS[kind];
  return counts.map((count) => ({
    unit,
    count,
    date: getCalendarDate(add(parseISO(purchaseDate), { [unit]: count })),
  }));
}
