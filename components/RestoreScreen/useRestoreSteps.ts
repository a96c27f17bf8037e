import { useEffect, useState } from 'react';

import type { ReceiptConflict } from '@/domain/backup/conflicts';
import { getErrorCode, type ErrorCode } from '@/domain/errors';
import { useBackupProgress } from '@/hooks/useBackupProgress';
import { useAppDispatch } from '@/hooks/useRedux';
import { useTask } from '@/hooks/useTask';
import { openUpgrade } from '@/navigation/upgrade';
import { applyRestore, type RestoreResult } from '@/redux/thunks/applyRestore';
import { cancelRestore, pickBackup, prepareRestore, type PreparedRestore } from '@/redux/thunks/prepareRestore';
import type { PickedBackup, StagedBackup } from '@/redux/thunks/stageBackup';

type RestoreStep =
  | { name: 'start' | 'interrupted' }
  | { name: 'password'; pickedBackup: PickedBackup }
  | { name: 'preview'; preparedRestore: PreparedRestore }
  | { name: 'result'; backup: StagedBackup; result: RestoreResult };

interface RestoreSteps {
  step: RestoreStep;
  isRunning: boolean;
  percentage: number | null;
  errorCode: ErrorCode | null;
  chooseBackup: () => void;
  submitPassword: (pickedBackup: PickedBackup, password: string) => void;
  restoreBackup: (backup: StagedBackup, chosenConflicts: ReceiptConflict[]) => void;
}

export function useRestoreSteps(): RestoreSteps {
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<RestoreStep>({ name: 'start' });
  const { percentage, errorCode, resetProgress, onProgress, onError } = useBackupProgress();

  useEffect(() => () => void dispatch(cancelRestore()), [dispatch]);

  /** The limit and a wrong password keep the staged backup. Any other failure deletes it. */
  function handleError(error: unknown): void {
    const code = getErrorCode(error);
    if (code === 'receiptLimitReached') return openUpgrade('restore');
    onError(error);
    if (code !== 'backupWrongPassword') setStep({ name: step.name === 'preview' ? 'interrupted' : 'start' });
  }

  const [runStep, isRunning] = useTask(async (getNextStep: () => Promise<RestoreStep>) => {
    resetProgress();
    setStep(await getNextStep());
  }, handleError);

  async function preparePreview(pickedBackup: PickedBackup, password?: string): Promise<RestoreStep> {
    const preparedRestore = await dispatch(prepareRestore({ pickedBackup, password, onProgress })).unwrap();
    return { name: 'preview', preparedRestore };
  }

  async function pickFile(): Promise<RestoreStep> {
    const pickedBackup = await dispatch(pickBackup()).unwrap();
    if (!pickedBackup) return { name: 'start' };
    return pickedBackup.isEncrypted ? { name: 'password', pickedBackup } : preparePreview(pickedBackup);
  }

  async function applyChoices(backup: StagedBackup, chosenConflicts: ReceiptConflict[]): Promise<RestoreStep> {
    const result = await dispatch(applyRestore({ backup, chosenConflicts, onProgress })).unwrap();
    return { name: 'result', backup, result };
  }

  return {
    step,
    isRunning,
    percentage,
    errorCode,
    chooseBackup: () => runStep(pickFile),
    submitPassword: (pickedBackup, password) => runStep(() => preparePreview(pickedBackup, password)),
    restoreBackup: (backup, chosenConflicts) => runStep(() => applyChoices(backup, chosenConflicts)),
  };
}
