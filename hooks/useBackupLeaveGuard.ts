import { useTranslation } from 'react-i18next';

import { showToast } from '@/utils/toast';

import { useLeaveGuard } from './useLeaveGuard';

/** Keeps the screen open while `isRunning`. Returns the function that tells the user so. */
export function useBackupLeaveGuard(isRunning: boolean): () => Promise<boolean> {
  const { t } = useTranslation();

  async function refuseNavigation(): Promise<boolean> {
    showToast('info', t('backup.stillRunning'));
    return false;
  }

  useLeaveGuard(isRunning, refuseNavigation);
  return refuseNavigation;
}
