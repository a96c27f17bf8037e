import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode, type ErrorCode } from '@/domain/errors';
import type { ModalController } from '@/hooks/useModal';
import { useAppDispatch } from '@/hooks/useRedux';
import { useTask } from '@/hooks/useTask';
import { useUpgradePrompt } from '@/hooks/useUpgradePrompt';
import { createBackup } from '@/redux/thunks/createBackup';
import { shareFile } from '@/redux/thunks/exportFiles';
import { applyRestore, cancelRestore, prepareRestore, type PreparedRestore } from '@/redux/thunks/restoreBackup';
import { showToast } from '@/utils/toast';

type BackupStep = 'create' | 'check' | 'restore';

interface BackupTasks {
  /** The step that is running, or that ran last. */
  step: BackupStep;
  isRunning: boolean;
  percentage: number;
  errorCode: ErrorCode | null;
  preparedRestore: PreparedRestore | null;
  shareBackup: (year: number | null) => void;
  chooseBackup: () => void;
  restoreBackup: (preparedRestore: PreparedRestore) => void;
}

/** Runs one backup step at a time. `previewModal` shows `preparedRestore`. */
export function useBackupTasks(previewModal: ModalController): BackupTasks {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const promptUpgrade = useUpgradePrompt('restore', previewModal.open);
  const [step, setStep] = useState<BackupStep>('create');
  const [percentage, setPercentage] = useState(0);
  const [errorCode, setErrorCode] = useState<ErrorCode | null>(null);
  const [preparedRestore, setPreparedRestore] = useState<PreparedRestore | null>(null);

  // The staged files stay while the screen is open, since a restore can resume after Upgrade.
  useEffect(() => () => void dispatch(cancelRestore()), [dispatch]);

  function handleError(error: unknown): void {
    if (getErrorCode(error) === 'receiptLimitReached') promptUpgrade();
    else setErrorCode(getErrorCode(error));
  }

  function reportProgress(fraction: number): void {
    setPercentage(Math.round(fraction * 100));
  }

  const [runStep, isRunning] = useTask((nextStep: BackupStep, task: () => Promise<void>) => {
    setStep(nextStep);
    setPercentage(0);
    setErrorCode(null);
    return task();
  }, handleError);

  function shareBackup(year: number | null): void {
    void runStep('create', async () => {
      const file = await dispatch(createBackup({ year, onProgress: reportProgress })).unwrap();
      await dispatch(shareFile(file)).unwrap();
    });
  }

  function chooseBackup(): void {
    void runStep('check', async () => {
      const result = await dispatch(prepareRestore({ onProgress: reportProgress })).unwrap();
      if (!result) return;
      setPreparedRestore(result);
      previewModal.open();
    });
  }

  function restoreBackup({ backup }: PreparedRestore): void {
    void runStep('restore', async () => {
      previewModal.close();
      await dispatch(applyRestore({ backup, onProgress: reportProgress })).unwrap();
      showToast('success', t('backup.restored'));
    });
  }

  return { step, isRunning, percentage, errorCode, preparedRestore, shareBackup, chooseBackup, restoreBackup };
}
