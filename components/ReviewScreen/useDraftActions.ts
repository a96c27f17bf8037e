import { useTranslation } from 'react-i18next';

import { isUnread, type Scan } from '@/domain/receiptFormStatus';
import type { Draft, Receipt } from '@/domain/records';
import type { ReceiptFields } from '@/domain/validation';
import { useDialog } from '@/hooks/useDialog';
import { useFormat } from '@/hooks/useFormat';
import { useAppDispatch } from '@/hooks/useRedux';
import { useTask } from '@/hooks/useTask';
import { discardDrafts } from '@/redux/thunks/drafts';
import { attachDraft, saveDraft } from '@/redux/thunks/receipts';
import { refreshReceiptText } from '@/redux/thunks/recognizePages';
import { showErrorToast, showToast } from '@/utils/toast';

export type DraftOutcome = 'saved' | 'attached' | 'discarded';

interface DraftActions {
  saveFields: (fields: ReceiptFields) => Promise<void>;
  confirmAndAttach: (receipt: Receipt) => void;
  confirmAndDiscard: () => void;
}

/** Returns the three actions that end the review of `draft`. */
export function useDraftActions(
  draft: Draft,
  scan: Scan | null,
  onFinish: (outcome: DraftOutcome) => void,
): DraftActions {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showDialog = useDialog();
  const { formatStoreName } = useFormat();
  const { ocrRaw = '', ocrConfidence = 0 } = scan?.recognition ?? {};

  async function saveFields(fields: ReceiptFields): Promise<void> {
    await dispatch(saveDraft({ draftId: draft.id, fields, ocrRaw, ocrConfidence })).unwrap();
    if (isUnread(scan)) void dispatch(refreshReceiptText(draft.id));
    onFinish('saved');
  }

  const [confirmAndAttach] = useTask(async (receipt: Receipt) => {
    const choice = await showDialog({
      title: t('review.attachTitle'),
      message: t('review.attachMessage', { count: draft.pages.length, store: formatStoreName(receipt) }),
      confirmLabel: t('review.attachConfirm'),
    });
    if (choice !== 'confirm') return;
    await dispatch(attachDraft({ draftId: draft.id, receiptId: receipt.id, ocrRaw })).unwrap();
    if (isUnread(scan)) void dispatch(refreshReceiptText(receipt.id));
    onFinish('attached');
    showToast('success', t('review.attached'));
  }, showErrorToast);

  const [confirmAndDiscard] = useTask(async () => {
    const choice = await showDialog({
      title: t('review.discardTitle'),
      message: t('review.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (choice !== 'confirm') return;
    await dispatch(discardDrafts([draft.id])).unwrap();
    onFinish('discarded');
  }, showErrorToast);

  return { saveFields, confirmAndAttach, confirmAndDiscard };
}
