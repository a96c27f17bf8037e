import type { Deadline } from '@/domain/records';
import {
  getDeadlineState,
  getReminderCutoff,
  getReminderStatus,
  getReminderTimes,
  listUpcomingReminders,
} from '@/domain/reminders';
import { buildDeadline, buildReceipt } from '@/test/fakes/builders';

import { setTimeZone } from './timeZone';

describe('getReminderTimes', () => {
  test('returns 09:00 local time for each notice, ascending', () => {
    expect(getReminderTimes({ date: '2024-03-01', leadDays: [0, 1, 7, 30] }, new Date(2024, 0, 1))).toEqual([
      new Date(2024, 0, 31, 9),
      new Date(2024, 1, 23, 9),
      new Date(2024, 1, 29, 9),
      new Date(2024, 2, 1, 9),
    ]);
  });

  test.each([
    ['08:59:59', 1],
    ['09:00:00', 0],
  ])('at %s on the day, %i reminders are ahead', (time, expectedCount) => {
    const reminderTimes = getReminderTimes({ date: '2025-03-04', leadDays: [0, 7] }, new Date(`2025-03-04T${time}`));

    expect(reminderTimes).toHaveLength(expectedCount);
  });

  test.each([
    ['America/New_York', '2025-03-09', ['2025-03-08T14:00:00.000Z', '2025-03-09T13:00:00.000Z']],
    ['America/New_York', '2025-11-02', ['2025-11-01T13:00:00.000Z', '2025-11-02T14:00:00.000Z']],
    ['America/Santiago', '2024-09-08', ['2024-09-07T13:00:00.000Z', '2024-09-08T12:00:00.000Z']],
    ['Australia/Lord_Howe', '2024-10-06', ['2024-10-04T22:30:00.000Z', '2024-10-05T22:00:00.000Z']],
  ])('stays at 09:00 when %s changes its offset on %s', (timeZone, date, expectedTimes) => {
    setTimeZone(timeZone);

    const reminderTimes = getReminderTimes({ date, leadDays: [0, 1] }, new Date(2024, 0, 1));

    expect(reminderTimes.map((time) => time.toISOString())).toEqual(expectedTimes);
  });
});

test('listUpcomingReminders orders the future reminders of all receipts by time', () => {
  const receipts = [
    buildReceipt({ id: 'first', deadlines: [buildDeadline({ date: '2025-03-20', leadDays: [0, 7, 30] })] }),
    buildReceipt({ id: 'second', deadlines: [buildDeadline({ date: '2025-03-16', leadDays: [1] })] }),
    buildReceipt({ id: 'expired', deadlines: [buildDeadline({ date: '2025-03-03', leadDays: [0] })] }),
  ];

  const reminders = listUpcomingReminders(receipts, new Date(2025, 2, 4, 12));

  expect(reminders.map(({ receipt, leadDayCount }) => `${receipt.id} ${leadDayCount}`)).toEqual([
    'first 7',
    'second 1',
    'first 0',
  ]);
});

test.each([
  ['Pacific/Kiritimati', '08:59:59', 1],
  ['Pacific/Kiritimati', '09:00:00', 0],
  ['Pacific/Pago_Pago', '08:59:59', 1],
  ['Pacific/Pago_Pago', '09:00:00', 0],
])("in %s at %s, listUpcomingReminders has %i of today's reminders", (timeZone, time, expectedCount) => {
  setTimeZone(timeZone);
  const receipt = buildReceipt({ deadlines: [buildDeadline({ date: '2025-03-11', leadDays: [7] })] });

  expect(listUpcomingReminders([receipt], new Date(`2025-03-04T${time}`))).toHaveLength(expectedCount);
});

test.each<[Partial<Deadline>, boolean, string]>([
  [{ date: '2025-03-03', state: 'fired' }, true, 'past'],
  [{ date: '2025-03-06' }, true, 'scheduled'],
  [{ date: '2025-03-06' }, false, 'unscheduled'],
  [{ date: '2025-03-06', leadDays: [] }, true, 'unscheduled'],
  [{ date: '2025-03-04' }, true, 'unscheduled'],
  [{ date: '2025-03-04', notificationIds: ['due'] }, true, 'fired'],
  [{ date: '2025-03-04', state: 'fired' }, false, 'fired'],
])('at noon on 2025-03-04, the deadline %j with canNotify=%s is %s', (fields, canNotify, expectedState) => {
  expect(getDeadlineState(buildDeadline(fields), canNotify, getReminderCutoff(new Date(2025, 2, 4, 12)))).toBe(
    expectedState,
  );
});

test.each([
  ['2025-03-11', [1], '2025-03-10', 'nextToday'],
  ['2025-03-18', [1, 7], '2025-03-11', 'nextTomorrow'],
  ['2025-03-18', [1, 30], '2025-03-17', 'nextLater'],
  ['2025-03-18', [1], undefined, 'notScheduled'],
  ['2025-03-10', [1], undefined, 'timesPassed'],
  ['2025-03-09', [0], undefined, 'datePassed'],
  ['2025-03-18', [], undefined, 'noReminder'],
])('at 08:00 on 2025-03-10, date=%s leadDays=%j nextDate=%s is %s', (date, leadDays, nextDate, expectedStatus) => {
  expect(getReminderStatus({ date, leadDays }, nextDate, new Date(2025, 2, 10, 8))).toBe(expectedStatus);
});
