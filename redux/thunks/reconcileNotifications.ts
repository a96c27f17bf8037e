import type { TFunction } from 'i18next';

import type { Reminder } from '@/domain/reminders';
import type { NotificationRequest, Notifier } from '@/services/notifier';

// iOS silently drops pending notifications past 64.
const MAX_SCHEDULED_REMINDER_COUNT = 60;

interface ReconcileOptions {
  now: Date;
  t: TFunction;
  shouldRescheduleAll: boolean;
}

export interface ReconcileResult {
  scheduledReminders: Reminder[];
  failedReminders: Reminder[];
}

function buildRequest(reminder: Reminder, t: TFunction): NotificationRequest {
  const { notificationId, fireAt, leadDayCount, deadline, receipt } = reminder;
  const store = receipt.storeName || t('notifications.unnamedStore');
  const text =
    leadDayCount === 0
      ? t(`notifications.${deadline.kind}Today`, { store })
      : t(`notifications.${deadline.kind}InDays`, { store, count: leadDayCount });
  return { id: notificationId, receiptId: receipt.id, fireAt, text };
}

function shouldKeepPending(
  pending: NotificationRequest,
  expected: NotificationRequest,
  { now, shouldRescheduleAll }: ReconcileOptions,
): boolean {
  if (pending.fireAt <= now) return true;
  return (
    !shouldRescheduleAll && pending.text === expected.text && pending.fireAt.getTime() === expected.fireAt.getTime()
  );
}

/** Schedules the earliest future `reminders` and cancels the rest. A due request stays, as Android may deliver it late. */
export async function reconcileNotifications(
  notifier: Notifier,
  reminders: Reminder[],
  options: ReconcileOptions,
): Promise<ReconcileResult> {
  const dueReminders = reminders.filter(({ fireAt }) => fireAt <= options.now);
  const nextReminders = reminders.filter(({ fireAt }) => fireAt > options.now).slice(0, MAX_SCHEDULED_REMINDER_COUNT);
  const keptIds = new Set([...dueReminders, ...nextReminders].map(({ notificationId }) => notificationId));

  const pendingRequests = await notifier.getPendingNotifications();
  for (const { id } of pendingRequests) {
    if (!keptIds.has(id)) await notifier.cancelNotification(id);
  }

  const result: ReconcileResult = { scheduledReminders: [], failedReminders: [] };
  for (const reminder of nextReminders) {
    const request = buildRequest(reminder, options.t);
    const pending = pendingRequests.find(({ id }) => id === request.id);
    const scheduledId =
      pending && shouldKeepPending(pending, request, options)
        ? pending.id
        : await notifier.scheduleNotification(request).catch(() => null);
    (scheduledId === null ? result.failedReminders : result.scheduledReminders).push(reminder);
  }
  return result;
}
