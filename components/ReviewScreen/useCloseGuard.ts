import { useTranslation } from 'react-i18next';

import { hasTypedValues } from '@/domain/drafts';
import { getErrorCode } from '@/domain/errors';
import type { Draft } from '@/domain/records';
import { useDialog } from '@/hooks/useDialog';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useAppDispatch } from '@/hooks/useRedux';
import { discardDrafts } from '@/redux/thunks/drafts';
import { showErrorToast } from '@/utils/toast';

import type { DraftForm } from './useDraftForm';

/** Asks whether to keep `draft` and `laterDrafts` when Review is closed. Returns a function that leaves without asking. */
export function useCloseGuard(form: DraftForm, draft: Draft, laterDrafts: Draft[]): ReturnType<typeof useLeaveGuard> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showDialog = useDialog();

  async function discardAll(drafts: Draft[]): Promise<void> {
    await dispatch(discardDrafts(drafts.map(({ id }) => id)))
      .unwrap()
      .catch(showErrorToast);
  }

  return useLeaveGuard(true, async () => {
    const isEmpty = draft.pages.length === 0 && !hasTypedValues(form.typedValues);
    const count = laterDrafts.length + (isEmpty ? 0 : 1);
    if (count > 0) {
      const message = await form.persistTypedValues().then(
        () => t('review.closeMessage'),
        (error) => t('review.closeUnstoredMessage', { reason: t(`errors.${getErrorCode(error)}`) }),
      );
      const choice = await showDialog({
        title: t('review.closeTitle', { count }),
        message,
        confirmLabel: t('review.keepDrafts'),
        alternativeLabel: t('common.discard'),
      });
      if (choice === 'cancel') return false;
      if (choice === 'alternative') await discardAll([draft, ...laterDrafts]);
    }
    if (isEmpty) await discardAll([draft]);
    return true;
  });
}
