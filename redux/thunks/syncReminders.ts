import { subDays } from 'date-fns';

import type { Deadline, Receipt } from '@/domain/records';
import { filterByDeadlineDate, getDeadlineState, listReminders, type Reminder } from '@/domain/reminders';
import { getTranslator } from '@/locales/i18n';
import { createAppThunk } from '@/redux/createAppThunk';
import { selectReceiptsWithDeadlines } from '@/redux/selectors/receipts';
import { selectLanguage } from '@/redux/selectors/settings';

import { changeArchive } from './changeArchive';
import { reconcileNotifications, type ReconcileResult } from './reconcileNotifications';

export const readNotificationPermission = createAppThunk('reminders/readPermission', (_: void, { extra }) =>
  extra.notifier.getPermission(),
);

/** Returns `deadline` itself when its `state` and `notificationIds` are up to date. */
function updateDeadline(deadline: Deadline, result: ReconcileResult, hasPermission: boolean, now: Date): Deadline {
  const belongsToDeadline = (reminder: Reminder): boolean => reminder.deadline === deadline;
  const notificationIds = result.scheduledReminders
    .filter(belongsToDeadline)
    .map(({ notificationId }) => notificationId);
  const state = getDeadlineState(deadline, hasPermission && !result.failedReminders.some(belongsToDeadline), now);
  const isUnchanged = state === deadline.state && notificationIds.join() === deadline.notificationIds.join();
  return isUnchanged ? deadline : { ...deadline, notificationIds, state };
}

/** Returns the receipts whose deadlines can still change: all but those stored as past before yesterday. */
function filterActiveReceipts(receipts: Receipt[], now: Date): Receipt[] {
  const recentReceipts = new Set(filterByDeadlineDate(receipts, subDays(now, 1)));
  return receipts.filter(
    (receipt) => recentReceipts.has(receipt) || receipt.deadlines.some((deadline) => deadline.state !== 'past'),
  );
}

/**
 * Makes the system's pending notifications match the stored deadlines, and updates their `notificationIds` and
 * `state`. `shouldRescheduleAll` is for launch: Android still lists alarms that a force stop has removed.
 */
export const syncReminders = createAppThunk(
  'reminders/sync',
  (options: { shouldRescheduleAll: boolean } | undefined, api) =>
    changeArchive(api, async (writer) => {
      const { dispatch, getState, extra } = api;
      const t = getTranslator(selectLanguage(getState()));
      await extra.notifier.setChannelName(t('notifications.channelName'));
      const hasPermission = (await dispatch(readNotificationPermission()).unwrap()) === 'granted';

      const now = new Date();
      const receipts = filterActiveReceipts(selectReceiptsWithDeadlines(getState()), now);
      const result = await reconcileNotifications(extra.notifier, hasPermission ? listReminders(receipts) : [], {
        now,
        t,
        shouldRescheduleAll: options?.shouldRescheduleAll ?? false,
      });

      const savedReceipts = receipts.flatMap((receipt) => {
        const deadlines = receipt.deadlines.map((deadline) => updateDeadline(deadline, result, hasPermission, now));
        return deadlines.every((deadline) => receipt.deadlines.includes(deadline)) ? [] : { ...receipt, deadlines };
      });
      await writer.writeReceipts({ savedReceipts });
    }),
);
