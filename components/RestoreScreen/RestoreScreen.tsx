import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupProgress } from '@/components/common/backup/BackupProgress';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { useBackupLeaveGuard } from '@/hooks/useBackupLeaveGuard';

import { PasswordStep } from './PasswordStep';
import { PreviewStep } from './PreviewStep';
import { ResultStep } from './ResultStep';
import { StartStep } from './StartStep';
import { useRestoreSteps } from './useRestoreSteps';

export function RestoreScreen(): ReactNode {
  const { t } = useTranslation();
  const { step, isRunning, percentage, errorCode, chooseBackup, submitPassword, restoreBackup } = useRestoreSteps();

  // Leaving deletes the staged files.
  useBackupLeaveGuard(isRunning);

  const progressLabel = t(step.name === 'preview' ? 'restore.running' : 'restore.checking');
  const progress = isRunning && percentage !== null && <BackupProgress label={progressLabel} percentage={percentage} />;

  switch (step.name) {
    case 'start':
    case 'interrupted': {
      const errorTitle = t(step.name === 'start' ? 'restore.refused' : 'restore.interrupted');
      const status = errorCode ? <ErrorBanner title={errorTitle} errorCode={errorCode} /> : progress;
      return <StartStep status={status} isRunning={isRunning} onChoose={chooseBackup} />;
    }
    case 'password':
      return (
        <PasswordStep
          status={progress}
          isRunning={isRunning}
          isWrong={errorCode === 'backupWrongPassword'}
          onSubmit={(password) => submitPassword(step.pickedBackup, password)}
        />
      );
    case 'preview':
      return (
        <PreviewStep
          preparedRestore={step.preparedRestore}
          status={progress}
          isRunning={isRunning}
          onRestore={(chosenConflicts) => restoreBackup(step.preparedRestore.backup, chosenConflicts)}
        />
      );
    case 'result':
      return <ResultStep backup={step.backup} result={step.result} />;
  }
}
