import { useTranslation } from 'react-i18next';

import { useDialog } from './useDialog';
import { useLeaveGuard } from './useLeaveGuard';

/** Asks before a form with changes is left. Returns a function that goes back without asking. */
export function useUnsavedChangesGuard(hasChanges: boolean): () => void {
  const { t } = useTranslation();
  const showDialog = useDialog();

  return useLeaveGuard(hasChanges, async () => {
    const choice = await showDialog({
      title: t('common.unsavedTitle'),
      message: t('common.unsavedMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
      cancelLabel: t('common.keepEditing'),
    });
    return choice === 'confirm';
  });
}
