import { AppError } from '@/domain/errors';
import type { Deadline } from '@/domain/records';
import { hasSameFields, type DeadlineFields } from '@/domain/reminders';
import { createAppThunk } from '@/redux/createAppThunk';
import { selectIsPro } from '@/redux/selectors/entitlement';

import { changeArchive } from './changeArchive';
import { getExistingReceipt } from './receipts';
import { syncReminders } from './syncReminders';

/** Shows the system prompt if it can still be shown. */
export const requestNotificationPermission = createAppThunk(
  'reminders/requestPermission',
  async (_: void, { dispatch, extra: { notifier } }) => {
    if ((await notifier.getPermission()) !== 'undetermined') return;
    await notifier.requestPermission();
    await dispatch(syncReminders());
  },
);

/** Replaces the deadlines of a receipt. They are stored before the permission prompt, whatever its result. */
export const saveDeadlines = createAppThunk(
  'reminders/saveDeadlines',
  async ({ receiptId, entries }: { receiptId: string; entries: DeadlineFields[] }, api) => {
    await changeArchive(api, async (writer) => {
      if (!selectIsPro(api.getState())) throw new AppError('proRequired', 'saveDeadlines requires isPro=true');

      const receipt = getExistingReceipt(api.getState(), receiptId);
      const deadlines = entries.map((entry): Deadline => {
        const storedDeadline = receipt.deadlines.find((deadline) => deadline.kind === entry.kind);
        if (storedDeadline && hasSameFields(storedDeadline, entry)) return storedDeadline;

        const id = storedDeadline?.id ?? api.extra.system.generateId();
        return { id, receiptId, ...entry, notificationIds: [], state: 'unscheduled' };
      });
      const updatedReceipt = { ...receipt, deadlines, updatedAt: new Date().toISOString() };
      await writer.writeReceipts({ savedReceipts: [updatedReceipt] });
    });
    await api.dispatch(syncReminders());
    if (entries.length > 0) await api.dispatch(requestNotificationPermission());
  },
);
