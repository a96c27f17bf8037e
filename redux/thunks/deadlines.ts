import { findDeadline, hasSameFields, type DeadlineFields } from '@/domain/deadlines';
import { AppError } from '@/domain/errors';
import type { Deadline } from '@/domain/records';
import { hasReminderAhead } from '@/domain/reminders';
import { createAppThunk } from '@/redux/createAppThunk';
import type { ReminderSyncResult } from '@/redux/remindersSlice';
import { selectIsPro } from '@/redux/selectors/entitlement';
import { areNotificationsOff, countFailedReminders } from '@/redux/selectors/reminders';
import type { ThunkApi } from '@/redux/types';

import { changeArchive } from './changeArchive';
import { getExistingReceipt } from './receipts';
import { suspendAppLock } from './suspendAppLock';
import { syncReminders } from './syncReminders';

interface SaveDeadlinesRequest {
  receiptId: string;
  entries: DeadlineFields[];
}

interface SaveDeadlinesResult {
  /** False when the stored deadlines were the same, in which case nothing is written. */
  isChanged: boolean;
  /** False when a reminder of the receipt will not arrive, or a cancelled one still may. */
  areRemindersSynced: boolean;
}

/** Syncs the reminders, with the system's permission prompt if it can still be shown. */
export const requestNotificationPermission = createAppThunk(
  'reminders/requestPermission',
  async (_: void, api): Promise<ReminderSyncResult> => {
    const syncResult = await api.dispatch(syncReminders()).unwrap();
    if (syncResult.permission !== 'undetermined') return syncResult;

    // After a failed prompt, the sync reports the permission as still 'undetermined'.
    await suspendAppLock(api, () => api.extra.notifier.requestPermission()).catch(() => undefined);
    return api.dispatch(syncReminders()).unwrap();
  },
);

function writeDeadlines(
  api: ThunkApi,
  { receiptId, entries }: SaveDeadlinesRequest,
): Promise<{ isChanged: boolean; deadlines: Deadline[] }> {
  return changeArchive(api, async (writer) => {
    if (!selectIsPro(api.getState())) throw new AppError('proRequired', 'saveDeadlines requires isPro=true');

    const receipt = getExistingReceipt(api.getState(), receiptId);
    const deadlines = entries.map((entry): Deadline => {
      const storedDeadline = findDeadline(receipt, entry.kind);
      if (storedDeadline && hasSameFields(storedDeadline, entry)) return storedDeadline;

      const id = storedDeadline?.id ?? api.extra.system.generateId();
      return { id, receiptId, ...entry, notificationIds: [], state: 'unscheduled' };
    });
    const isChanged =
      deadlines.length !== receipt.deadlines.length ||
      deadlines.some((deadline) => !receipt.deadlines.includes(deadline));
    const updatedAt = new Date().toISOString();
    if (isChanged) await writer.writeReceipts({ savedReceipts: [{ ...receipt, deadlines, updatedAt }] });
    return { isChanged, deadlines };
  });
}

/** Replaces the deadlines of a receipt. They are stored before the permission prompt, whatever its result. */
export const saveDeadlines = createAppThunk(
  'reminders/saveDeadlines',
  async (request: SaveDeadlinesRequest, api): Promise<SaveDeadlinesResult> => {
    const { isChanged, deadlines } = await writeDeadlines(api, request);
    const syncResult = await (deadlines.length > 0
      ? api.dispatch(requestNotificationPermission()).unwrap()
      : api.dispatch(syncReminders()).unwrap());

    const isMissingReminder = areNotificationsOff(syncResult.permission)
      ? hasReminderAhead(deadlines, new Date())
      : countFailedReminders(syncResult, deadlines) > 0;
    return { isChanged, areRemindersSynced: !isMissingReminder && !syncResult.hasFailedCancellation };
  },
);
