import { compareAsc, parseISO, setHours, subDays } from 'date-fns';

import { getCalendarDate } from './dates';
import type { Deadline, DeadlineState, Receipt } from './records';

const REMINDER_HOUR = 9;

export interface Reminder {
  /** Stays the same across time zones and languages, and changes with the deadline's date. */
  notificationId: string;
  fireAt: Date;
  leadDayCount: number;
  deadline: Deadline;
  receipt: Receipt;
}

/** The part of a deadline that the user enters. */
export type DeadlineFields = Pick<Deadline, 'kind' | 'date' | 'leadDays'>;

function getReminderTime(date: string, leadDayCount: number): Date {
  return setHours(subDays(parseISO(date), leadDayCount), REMINDER_HOUR);
}

/** Returns the reminder times of a deadline that are later than `now`, ascending. */
export function getReminderTimes({ date, leadDays }: Pick<Deadline, 'date' | 'leadDays'>, now: Date): Date[] {
  const reminderTimes = leadDays.map((leadDayCount) => getReminderTime(date, leadDayCount));
  return reminderTimes.filter((reminderTime) => reminderTime > now).sort(compareAsc);
}

/** Returns every reminder of `receipts`, past ones included, earliest first. */
export function listReminders(receipts: Receipt[]): Reminder[] {
  const reminders = receipts.flatMap((receipt) =>
    receipt.deadlines.flatMap((deadline) =>
      deadline.leadDays.map((leadDayCount) => ({
        notificationId: `${deadline.id}_${deadline.date}_${leadDayCount}`,
        fireAt: getReminderTime(deadline.date, leadDayCount),
        leadDayCount,
        deadline,
        receipt,
      })),
    ),
  );
  return reminders.sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime());
}

/** Returns the receipts that have a deadline on or after the local date of `earliestTime`. */
export function filterByDeadlineDate(receipts: Receipt[], earliestTime: Date): Receipt[] {
  const earliestDate = getCalendarDate(earliestTime);
  return receipts.filter(({ deadlines }) => deadlines.some((deadline) => deadline.date >= earliestDate));
}

export function listUpcomingReminders(receipts: Receipt[], now: Date): Reminder[] {
  return listReminders(filterByDeadlineDate(receipts, now)).filter((reminder) => reminder.fireAt > now);
}

/** `canNotify` is false without notification permission, and when the system refused one of the reminders. */
export function getDeadlineState(deadline: Deadline, canNotify: boolean, now: Date): DeadlineState {
  if (deadline.date < getCalendarDate(now)) return 'past';
  if (getReminderTimes(deadline, now).length > 0) return canNotify ? 'scheduled' : 'unscheduled';
  return deadline.state === 'fired' || deadline.notificationIds.length > 0 ? 'fired' : 'unscheduled';
}

export function hasSameFields(first: DeadlineFields, second: DeadlineFields): boolean {
  return (
    first.kind === second.kind &&
    first.date === second.date &&
    first.leadDays.length === second.leadDays.length &&
    first.leadDays.every((leadDayCount) => second.leadDays.includes(leadDayCount))
  );
}
