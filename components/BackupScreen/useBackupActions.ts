import { useTranslation } from 'react-i18next';

import type { ErrorCode } from '@/domain/errors';
import { useBackupProgress } from '@/hooks/useBackupProgress';
import { useDialog } from '@/hooks/useDialog';
import { useAppDispatch } from '@/hooks/useRedux';
import { useShare } from '@/hooks/useShare';
import { useTask } from '@/hooks/useTask';
import { createBackup, saveBackup, type CreatedBackup } from '@/redux/thunks/createBackup';
import { updateSettings } from '@/redux/thunks/settings';
import { showErrorToast, showToast } from '@/utils/toast';

interface BackupActions {
  isSaving: boolean;
  isSharing: boolean;
  percentage: number | null;
  errorCode: ErrorCode | null;
  saveToDirectory: () => void;
  shareBackup: () => void;
}

export function useBackupActions(year: number | null, password: string | undefined): BackupActions {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showDialog = useDialog();
  const { percentage, errorCode, resetProgress, onProgress, onError } = useBackupProgress();

  const [saveToDirectory, isSaving] = useTask(async () => {
    resetProgress();
    const backup = await dispatch(saveBackup({ year, password, onProgress })).unwrap();
    if (!backup) return;
    const title = t('backup.saved', { count: backup.receiptCount });
    if (backup.missingImageCount === 0) showToast('success', title, backup.fileName);
    else void showDialog({ title, message: t('backup.omittedImages', { count: backup.missingImageCount }) });
  }, onError);

  /** The share sheet closes in the same way after a save and after a cancel. */
  async function confirmSharedBackup({ settings, missingImageCount }: CreatedBackup): Promise<void> {
    if (missingImageCount > 0) {
      await showDialog({ title: t('backup.title'), message: t('backup.omittedImages', { count: missingImageCount }) });
    }
    if (!settings) return;
    const choice = await showDialog({
      title: t('backup.confirmTitle'),
      message: t('backup.confirmMessage'),
      confirmLabel: t('backup.confirmSaved'),
      cancelLabel: t('backup.confirmNotSaved'),
    });
    if (choice === 'confirm') await dispatch(updateSettings(settings)).unwrap().catch(showErrorToast);
  }

  const [share, isSharing] = useShare({ onClose: confirmSharedBackup, onError });

  function shareBackup(): void {
    resetProgress();
    void share(createBackup({ year, password, onProgress }));
  }

  return { isSaving, isSharing, percentage, errorCode, saveToDirectory, shareBackup };
}
