import type { Deadline } from '@/domain/records';
import { getNotificationId, getReminderTimes } from '@/domain/reminders';
import type { ReminderSyncResult } from '@/redux/remindersSlice';
import type { RootState } from '@/redux/types';
import type { NotificationPermission } from '@/services/notifier';

export function selectSyncResult(state: RootState): ReminderSyncResult {
  return state.reminders;
}

export function areNotificationsOff(permission: NotificationPermission | null): boolean {
  return permission === 'denied' || permission === 'undetermined';
}

/** While the permission is not known, the stored `state` gives the result of the previous sync. */
export function isReminderScheduled(syncResult: ReminderSyncResult, deadline: Deadline, leadDayCount: number): boolean {
  const { permission, failedNotificationIds } = syncResult;
  const canNotify = permission === null ? deadline.state === 'scheduled' : permission === 'granted';
  return canNotify && !failedNotificationIds.includes(getNotificationId(deadline, leadDayCount));
}

/** Returns when the next notification of `deadline` arrives, or undefined when none will. */
export function getNextNotificationTime(
  syncResult: ReminderSyncResult,
  deadline: Deadline,
  now: Date,
): Date | undefined {
  const leadDays = deadline.leadDays.filter((leadDayCount) => isReminderScheduled(syncResult, deadline, leadDayCount));
  return getReminderTimes({ date: deadline.date, leadDays }, now)[0];
}

export function countFailedReminders({ failedNotificationIds }: ReminderSyncResult, deadlines: Deadline[]): number {
  return deadlines
    .flatMap((deadline) => deadline.leadDays.map((leadDayCount) => getNotificationId(deadline, leadDayCount)))
    .filter((notificationId) => failedNotificationIds.includes(notificationId)).length;
}
