import { useTranslation } from 'react-i18next';

import type { Receipt } from '@/domain/records';
import { listUpcomingReminders } from '@/domain/reminders';
import { deleteReceipts } from '@/redux/thunks/receipts';
import { showErrorToast, showToast } from '@/utils/toast';

import { useDialog } from './useDialog';
import { useFormat } from './useFormat';
import { useAppDispatch } from './useRedux';
import { useTask } from './useTask';

/** Returns a function that deletes `receipts` after a confirmation. */
export function useDeleteReceipts(
  receipts: Receipt[],
  onConfirmed?: () => void,
): [confirmAndDelete: () => Promise<void>, isDeleting: boolean] {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showDialog = useDialog();
  const { formatStoreName, formatReceiptTotal } = useFormat();

  const [runDeletion, isDeleting] = useTask(async () => {
    onConfirmed?.();
    await dispatch(deleteReceipts(receipts.map((receipt) => receipt.id))).unwrap();
    showToast('success', t('deletion.deleted', { count: receipts.length }));
  }, showErrorToast);

  function describeDeletion(): { title: string; message: string } {
    const [receipt] = receipts;
    if (!receipt || receipts.length > 1) {
      return { title: t('deletion.multipleTitle', { count: receipts.length }), message: t('deletion.multipleMessage') };
    }
    const summary = t('deletion.summary', { store: formatStoreName(receipt), total: formatReceiptTotal(receipt) });
    const count = listUpcomingReminders(receipts, new Date()).length;
    const message =
      count > 0 ? t('deletion.reminderMessage', { summary, count }) : t('deletion.singleMessage', { summary });
    return { title: t('deletion.singleTitle'), message };
  }

  async function confirmAndDelete(): Promise<void> {
    const choice = await showDialog({ ...describeDeletion(), confirmLabel: t('common.delete'), isDestructive: true });
    if (choice === 'confirm') await runDeletion();
  }

  return [confirmAndDelete, isDeleting];
}
