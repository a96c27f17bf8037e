import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useToday } from '@/hooks/useNow';
import { useAppDispatch, useAppSelector } from '@/hooks/useRedux';
import { selectChangedReceipts, selectIsBackupPromptDue } from '@/redux/selectors/backup';
import { updateSettings } from '@/redux/thunks/settings';
import { showErrorToast } from '@/utils/toast';

export function BackupPrompt(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useToday();
  const isDue = useAppSelector((state) => selectIsBackupPromptDue(state, today));
  const count = useAppSelector((state) => selectChangedReceipts(state).length);
  // After damage, a restore comes before a new backup.
  const hasDamage = useAppSelector((state) => state.damage.reports.length > 0);
  if (!isDue || hasDamage) return null;

  function dismissPrompt(): void {
    const backupPromptDismissedAt = new Date().toISOString();
    dispatch(updateSettings({ backupPromptDismissedAt })).unwrap().catch(showErrorToast);
  }

  return (
    <Banner
      tone="warning"
      icon="archive-alert-outline"
      message={t('backup.changed', { count })}
      action={{ label: t('backup.promptAction'), onPress: () => router.navigate('/backup') }}
      dismiss={{ label: t('backup.promptDismiss'), onPress: dismissPrompt }}
    />
  );
}
