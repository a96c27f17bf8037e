import { compareAsc, parseISO, setHours, subDays } from 'date-fns';
import { millisecondsInDay } from 'date-fns/constants';

import { countDaysUntil, getCalendarDate } from './dates';
import type { CalendarDate, Deadline, DeadlineState, Receipt } from './records';

const REMINDER_HOUR = 9;

export interface Reminder {
  /** The day on which it fires. Thousands are compared at each sync, so only those that are used get a `Date`. */
  epochDay: number;
  leadDayCount: number;
  deadline: Deadline;
  receipt: Receipt;
}

type ReminderStatus =
  'nextToday' | 'nextTomorrow' | 'nextLater' | 'datePassed' | 'noReminder' | 'timesPassed' | 'notScheduled';

export interface ReminderCutoff {
  today: CalendarDate;
  /** The first day whose reminders are still ahead. */
  firstEpochDay: number;
}

/** Returns the number of days from 1970-01-01 to `date`. */
function getEpochDay(date: CalendarDate): number {
  return Date.parse(date) / millisecondsInDay;
}

export function getReminderCutoff(now: Date): ReminderCutoff {
  const today = getCalendarDate(now);
  return { today, firstEpochDay: getEpochDay(today) + (now.getHours() < REMINDER_HOUR ? 0 : 1) };
}

/** Stays the same across time zones and languages, and changes with the deadline's date. */
export function getNotificationId({ id, date }: Deadline, leadDayCount: number): string {
  return `${id}_${date}_${leadDayCount}`;
}

export function getReminderTime(date: CalendarDate, leadDayCount: number): Date {
  return setHours(subDays(parseISO(date), leadDayCount), REMINDER_HOUR);
}

/** Returns the reminder times of a deadline that are later than `now`, ascending. */
export function getReminderTimes({ date, leadDays }: Pick<Deadline, 'date' | 'leadDays'>, now: Date): Date[] {
  const reminderTimes = leadDays.map((leadDayCount) => getReminderTime(date, leadDayCount));
  return reminderTimes.filter((reminderTime) => reminderTime > now).sort(compareAsc);
}

export function hasReminderAhead(deadlines: Deadline[], now: Date): boolean {
  return deadlines.some((deadline) => getReminderTimes(deadline, now).length > 0);
}

/** Classifies `nextDate`, the day of the next notification, or gives the reason that there is none. */
export function getReminderStatus(
  deadline: Pick<Deadline, 'date' | 'leadDays'>,
  nextDate: CalendarDate | undefined,
  now: Date,
): ReminderStatus {
  const today = getCalendarDate(now);
  if (nextDate === today) return 'nextToday';
  if (nextDate) return countDaysUntil(nextDate, today) === 1 ? 'nextTomorrow' : 'nextLater';
  if (deadline.date < today) return 'datePassed';
  if (deadline.leadDays.length === 0) return 'noReminder';
  return getReminderTimes(deadline, now).length === 0 ? 'timesPassed' : 'notScheduled';
}

/** Returns the reminders of `receipts` that are later than `now`, earliest first. */
export function listUpcomingReminders(receipts: Receipt[], now: Date): Reminder[] {
  const { today, firstEpochDay } = getReminderCutoff(now);
  const reminders: Reminder[] = [];
  for (const receipt of receipts) {
    for (const deadline of receipt.deadlines) {
      if (deadline.date < today) continue;
      const deadlineEpochDay = getEpochDay(deadline.date);
      for (const leadDayCount of deadline.leadDays) {
        const epochDay = deadlineEpochDay - leadDayCount;
        if (epochDay >= firstEpochDay) reminders.push({ epochDay, leadDayCount, deadline, receipt });
      }
    }
  }
  return reminders.sort(
    (first, second) => first.epochDay - second.epochDay || first.leadDayCount - second.leadDayCount,
  );
}

/** `canNotify` is false without notification permission, and when the system refused one of the reminders. */
export function getDeadlineState(deadline: Deadline, canNotify: boolean, cutoff: ReminderCutoff): DeadlineState {
  if (deadline.date < cutoff.today) return 'past';
  const isLastReminderAhead = getEpochDay(deadline.date) - Math.min(...deadline.leadDays) >= cutoff.firstEpochDay;
  if (isLastReminderAhead) return canNotify ? 'scheduled' : 'unscheduled';
  return deadline.state === 'fired' || deadline.notificationIds.length > 0 ? 'fired' : 'unscheduled';
}
