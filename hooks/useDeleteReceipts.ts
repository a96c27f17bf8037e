import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { getErrorCode } from '@/domain/errors';
import { listOriginalPdfs, listPages } from '@/domain/pages';
import type { Receipt } from '@/domain/records';
import { listUpcomingReminders } from '@/domain/reminders';
import { selectReceipt } from '@/redux/selectors/receipts';
import { deleteReceipts } from '@/redux/thunks/receipts';
import type { RootState } from '@/redux/types';
import { showToast } from '@/utils/toast';

import { useDialog } from './useDialog';
import { useFormat } from './useFormat';
import { useAppDispatch } from './useRedux';
import { useTask } from './useTask';

const CONTENT_KINDS = ['images', 'pdfs', 'reminders'] as const;

function countContents(receipts: Receipt[]): Record<(typeof CONTENT_KINDS)[number], number> {
  const pageLists = receipts.map(listPages);
  return {
    images: pageLists.flat().filter(({ pdf }) => pdf === null).length,
    pdfs: pageLists.flatMap(listOriginalPdfs).length,
    reminders: listUpcomingReminders(receipts, new Date()).length,
  };
}

/** Returns a function that deletes `receipts` after a confirmation, and reports how many were deleted. */
export function useDeleteReceipts(receipts: Receipt[]): [confirmAndDelete: () => Promise<void>, isDeleting: boolean] {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const reduxStore = useStore<RootState>();
  const showDialog = useDialog();
  const { formatStoreName, formatReceiptTotal } = useFormat();

  function reportFailure(error: unknown): void {
    const deletedCount = receipts.filter(({ id }) => !selectReceipt(reduxStore.getState(), id)).length;
    const message = t(deletedCount > 0 ? 'deletion.partial' : 'deletion.failed', {
      deletedCount,
      total: receipts.length,
    });
    showToast('error', message, t(`errors.${getErrorCode(error)}`));
  }

  const [runDeletion, isDeleting] = useTask(async () => {
    const count = await dispatch(deleteReceipts(receipts.map((receipt) => receipt.id))).unwrap();
    showToast('success', t('deletion.deleted', { count }));
  }, reportFailure);

  function formatContents(): string | null {
    const counts = countContents(receipts);
    const items = CONTENT_KINDS.filter((kind) => counts[kind] > 0).map((kind) =>
      t(`deletion.${kind}`, { count: counts[kind] }),
    );
    if (items.length === 0) return null;
    const lastItems = items.slice(-2).join(t('deletion.lastSeparator'));
    return t('deletion.contents', { items: [...items.slice(0, -2), lastItems].join(t('common.listSeparator')) });
  }

  async function confirmAndDelete(): Promise<void> {
    const [receipt] = receipts;
    if (!receipt) return;
    const isSingle = receipts.length === 1;
    const summary = t('deletion.summary', { store: formatStoreName(receipt), total: formatReceiptTotal(receipt) });
    const choice = await showDialog({
      title: isSingle ? t('deletion.singleTitle') : t('deletion.multipleTitle', { count: receipts.length }),
      message: [isSingle && summary, formatContents(), t('deletion.warning')].filter(Boolean).join('\n'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (choice === 'confirm') await runDeletion();
  }

  return [confirmAndDelete, isDeleting];
}
