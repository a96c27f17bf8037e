import type { Deadline, Receipt } from '@/domain/records';
import { getDeadlineState, getNotificationId, getReminderCutoff, type Reminder } from '@/domain/reminders';
import { getTranslator } from '@/locales/i18n';
import { createAppThunk } from '@/redux/createAppThunk';
import { setReminderSyncResult, type ReminderSyncResult } from '@/redux/remindersSlice';
import { selectIsArchiveLoaded } from '@/redux/selectors/launch';
import { selectReceiptsWithDeadlines } from '@/redux/selectors/receipts';
import { areNotificationsOff } from '@/redux/selectors/reminders';
import { selectLanguage } from '@/redux/selectors/settings';
import type { ThunkApi } from '@/redux/types';
import type { NotificationPermission } from '@/services/notifier';

import { changeArchive } from './changeArchive';
import { reconcileNotifications, type ReconcileResult } from './reconcileNotifications';

/** Also names the Android channel, which must exist before a prompt or a notification. */
async function readPermission({ getState, extra: { notifier } }: ThunkApi): Promise<NotificationPermission> {
  await notifier.setChannelName(getTranslator(selectLanguage(getState()))('notifications.channelName'));
  return notifier.getPermission();
}

function groupNotificationIds(reminders: Reminder[]): Map<Deadline, string[]> {
  const idsByDeadline = new Map<Deadline, string[]>();
  for (const { deadline, leadDayCount } of reminders) {
    idsByDeadline.set(deadline, [...(idsByDeadline.get(deadline) ?? []), getNotificationId(deadline, leadDayCount)]);
  }
  return idsByDeadline;
}

/** Maps each deadline whose `state` or `notificationIds` is outdated to its replacement. */
function buildDeadlineUpdates(
  receipts: Receipt[],
  { scheduledReminders, failedReminders }: ReconcileResult,
  { canNotify, now }: { canNotify: boolean; now: Date },
): Map<Deadline, Deadline> {
  const cutoff = getReminderCutoff(now);
  const scheduledIds = groupNotificationIds(scheduledReminders);
  const failedDeadlines = new Set(failedReminders.map(({ deadline }) => deadline));
  const updates = new Map<Deadline, Deadline>();
  for (const { deadlines } of receipts) {
    for (const deadline of deadlines) {
      const notificationIds = scheduledIds.get(deadline) ?? [];
      const state = getDeadlineState(deadline, canNotify && !failedDeadlines.has(deadline), cutoff);
      if (state !== deadline.state || notificationIds.join() !== deadline.notificationIds.join()) {
        updates.set(deadline, { ...deadline, notificationIds, state });
      }
    }
  }
  return updates;
}

/** A deadline that was edited or deleted while the notifier worked is not a key of `updates`, and is left alone. */
function writeDeadlineUpdates(api: ThunkApi, updates: Map<Deadline, Deadline>): Promise<void> {
  return changeArchive(api, (writer) => {
    const savedReceipts = selectReceiptsWithDeadlines(api.getState())
      .filter(({ deadlines }) => deadlines.some((deadline) => updates.has(deadline)))
      .map((receipt) => ({ ...receipt, deadlines: receipt.deadlines.map((stored) => updates.get(stored) ?? stored) }));
    return writer.writeReceipts({ savedReceipts });
  });
}

async function runSync(api: ThunkApi, shouldRescheduleAll: boolean): Promise<ReminderSyncResult> {
  // Without the records, every pending notification would be cancelled.
  if (!selectIsArchiveLoaded(api.getState())) return api.getState().reminders;

  const permission = await readPermission(api).catch(() => null);
  const state = api.getState();
  const options = { now: new Date(), canNotify: !areNotificationsOff(permission), shouldRescheduleAll };
  const reconcileResult = await reconcileNotifications(api.extra.notifier, state, options);
  const { failedReminders, hasFailedCancellation } = reconcileResult;
  const failedNotificationIds = [...groupNotificationIds(failedReminders).values()].flat();
  const syncResult = { permission, failedNotificationIds, hasFailedCancellation };
  api.dispatch(setReminderSyncResult(syncResult));

  const updates = buildDeadlineUpdates(selectReceiptsWithDeadlines(state), reconcileResult, options);
  // No notification depends on this write, and the next sync repeats it.
  if (updates.size > 0) await writeDeadlineUpdates(api, updates).catch(() => undefined);
  return syncResult;
}

/**
 * Makes the system's pending notifications match the stored deadlines. A failure of the notifier is part of the
 * result, which is also kept in `state.reminders` for the screens. `shouldRescheduleAll` is for launch: Android still
 * lists alarms that a force stop has removed.
 */
export const syncReminders = createAppThunk(
  'reminders/sync',
  (options: { shouldRescheduleAll: boolean } | undefined, api) =>
    api.extra.reminderLock.runExclusive(() => runSync(api, options?.shouldRescheduleAll ?? false)),
);
