import { addDays } from 'date-fns';

import { getCalendarDate } from './dates';
import type { Deadline, Receipt } from './records';
import { listUpcomingReminders, type Reminder } from './reminders';
import { compareStrings } from './text';

export const DUE_DEADLINE_DAY_COUNT = 30;

export interface DueDeadline {
  deadline: Deadline;
  receipt: Receipt;
}

export type UpcomingItem = DueDeadline | Reminder;

export function isReminder(item: UpcomingItem): item is Reminder {
  return 'leadDayCount' in item;
}

function listDueDeadlines(receipts: Receipt[], now: Date): DueDeadline[] {
  const firstDate = getCalendarDate(now);
  const lastDate = getCalendarDate(addDays(now, DUE_DEADLINE_DAY_COUNT));
  const dueDeadlines: DueDeadline[] = [];
  for (const receipt of receipts) {
    for (const deadline of receipt.deadlines) {
      if (deadline.date >= firstDate && deadline.date <= lastDate) dueDeadlines.push({ deadline, receipt });
    }
  }
  return dueDeadlines.sort((first, second) => compareStrings(first.deadline.date, second.deadline.date));
}

/** Returns the deadlines of the next `DUE_DEADLINE_DAY_COUNT` days, then the reminders ahead, each earliest first. */
export function listUpcomingItems(receipts: Receipt[], now: Date): UpcomingItem[] {
  return listDueDeadlines(receipts, now).concat(listUpcomingReminders(receipts, now));
}
