import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusCard } from '@/components/common/backup/StatusCard';
import { ReminderBanner } from '@/components/common/ReminderBanner';
import { Button } from '@/components/ui/Button';
import { StackScreen } from '@/components/ui/StackScreen';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { RestoreResult } from '@/redux/thunks/applyRestore';
import type { StagedBackup } from '@/redux/thunks/stageBackup';

import { SummaryCard } from './SummaryCard';
import { UnreadableParts } from './UnreadableParts';

export function ResultStep({ backup, result }: { backup: StagedBackup; result: RestoreResult }): ReactNode {
  const { t } = useTranslation();
  const isComplete = backup.damagedRecordCount === 0 && backup.missingImageCount === 0;
  const title = t(isComplete ? 'restore.restored' : 'restore.partlyRestored');
  useAnnouncement(title);

  return (
    <StackScreen title={t('restore.title')} footer={<Button label={t('common.done')} onPress={router.back} />}>
      <StatusCard
        icon={isComplete ? 'archive-check-outline' : 'archive-alert-outline'}
        tone={isComplete ? 'primary' : 'warning'}
        title={title}
      />
      <UnreadableParts backup={backup} />
      <ReminderBanner hasReminders={result.hasReminders} />
      <SummaryCard summary={result.summary} />
    </StackScreen>
  );
}
