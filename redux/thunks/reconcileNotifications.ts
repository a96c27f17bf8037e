import type { TFunction } from 'i18next';

import { getNotificationId, getReminderTime, listUpcomingReminders, type Reminder } from '@/domain/reminders';
import { getTranslator } from '@/locales/i18n';
import { selectReceipt, selectReceiptsWithDeadlines } from '@/redux/selectors/receipts';
import { selectLanguage } from '@/redux/selectors/settings';
import type { RootState } from '@/redux/types';
import type { NotificationRequest, Notifier } from '@/services/notifier';

// iOS silently drops pending notifications past 64.
const MAX_SCHEDULED_REMINDER_COUNT = 60;

interface ReconcileOptions {
  now: Date;
  canNotify: boolean;
  shouldRescheduleAll: boolean;
}

export interface ReconcileResult {
  scheduledReminders: Reminder[];
  failedReminders: Reminder[];
  hasFailedCancellation: boolean;
}

function buildRequest({ leadDayCount, deadline, receipt }: Reminder, t: TFunction): NotificationRequest {
  const store = receipt.storeName || t('notifications.unnamedStore');
  return {
    id: getNotificationId(deadline, leadDayCount),
    receiptId: receipt.id,
    fireAt: getReminderTime(deadline.date, leadDayCount),
    text:
      leadDayCount === 0
        ? t(`notifications.${deadline.kind}Today`, { store })
        : t(`notifications.${deadline.kind}InDays`, { store, count: leadDayCount }),
  };
}

function isDueReminder(state: RootState, { id, receiptId }: NotificationRequest, now: Date): boolean {
  return (selectReceipt(state, receiptId)?.deadlines ?? []).some((deadline) =>
    deadline.leadDays.some(
      (dayCount) => getNotificationId(deadline, dayCount) === id && getReminderTime(deadline.date, dayCount) <= now,
    ),
  );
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

/**
 * Schedules the earliest reminders of `state` and cancels the rest. A due request stays, as Android may deliver it
 * late. A failed call does not stop the others.
 */
export async function reconcileNotifications(
  notifier: Notifier,
  state: RootState,
  options: ReconcileOptions,
): Promise<ReconcileResult> {
  const { now, canNotify } = options;
  const t = getTranslator(selectLanguage(state));
  const receipts = canNotify ? selectReceiptsWithDeadlines(state) : [];
  const reminders = listUpcomingReminders(receipts, now).slice(0, MAX_SCHEDULED_REMINDER_COUNT);
  const expectedIds = new Set(reminders.map(({ deadline, leadDayCount }) => getNotificationId(deadline, leadDayCount)));
  const result: ReconcileResult = { scheduledReminders: [], failedReminders: [], hasFailedCancellation: false };

  function recordFailedCancellation(): undefined {
    // Without permission, a request that remains is never shown.
    result.hasFailedCancellation = canNotify;
  }

  const pendingRequests = (await notifier.getPendingNotifications().catch(recordFailedCancellation)) ?? [];
  for (const pending of pendingRequests) {
    const isKept = expectedIds.has(pending.id) || (canNotify && isDueReminder(state, pending, now));
    if (!isKept) await notifier.cancelNotification(pending.id).catch(recordFailedCancellation);
  }

  for (const reminder of reminders) {
    const request = buildRequest(reminder, t);
    const pending = pendingRequests.find(({ id }) => id === request.id);
    const scheduledId =
      pending && shouldKeepPending(pending, request, options)
        ? pending.id
        : await notifier.scheduleNotification(request).catch(() => null);
    (scheduledId === null ? result.failedReminders : result.scheduledReminders).push(reminder);
  }
  return result;
}
