import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { Footnote } from '@/components/ui/Footnote';
import { InfoCard } from '@/components/ui/InfoCard';
import { NavigationRow } from '@/components/ui/NavigationRow';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { StackScreen } from '@/components/ui/StackScreen';
import { useFormat } from '@/hooks/useFormat';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useModal } from '@/hooks/useModal';
import { useAppSelector } from '@/hooks/useRedux';
import { selectReceiptCount } from '@/redux/selectors/receipts';
import { showToast } from '@/utils/toast';

import { BackupProgress } from './BackupProgress';
import { BackupScope } from './BackupScope';
import { RestorePreview } from './RestorePreview';
import { useBackupTasks } from './useBackupTasks';

export function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const lastBackupAt = useAppSelector((state) => state.settings.lastBackupAt);
  const hasReceipts = useAppSelector(selectReceiptCount) > 0;
  const [year, setYear] = useState<number | null>(null);
  const previewModal = useModal();
  const { step, isRunning, percentage, errorCode, preparedRestore, shareBackup, chooseBackup, restoreBackup } =
    useBackupTasks(previewModal);

  // Leaving would delete the staged files of a running restore.
  useLeaveGuard(isRunning, async () => {
    showToast('info', t('backup.stillRunning'));
    return false;
  });

  const lastBackupText = lastBackupAt ? formatDate(lastBackupAt, 'dateTime') : t('backup.never');
  const footer = (
    <>
      {isRunning && <BackupProgress label={t(`backup.${step}Running`)} percentage={percentage} />}
      {errorCode && <ErrorBanner title={t(`backup.${step}Failed`)} errorCode={errorCode} />}
      <Button
        icon="archive-arrow-down-outline"
        label={t('backup.create')}
        isDisabled={isRunning || !hasReceipts}
        isBusy={isRunning && step === 'create'}
        onPress={() => shareBackup(year)}
      />
    </>
  );

  return (
    <StackScreen title={t('backup.title')} footer={footer}>
      <InfoCard
        items={[
          { icon: 'cellphone-lock', title: t('backup.introTitle'), message: t('backup.intro') },
          { icon: 'history', title: t('backup.lastCreated'), message: lastBackupText },
        ]}
      />
      {hasReceipts && <BackupScope year={year} onChange={setYear} />}
      <Section title={t('backup.restoreSection')}>
        <Card>
          <NavigationRow
            icon="archive-arrow-up-outline"
            label={t('backup.chooseFile')}
            isBusy={isRunning && step !== 'create'}
            onPress={chooseBackup}
          />
        </Card>
        <Footnote text={t('backup.restoreHint')} />
      </Section>
      <Sheet modal={previewModal} title={t('backup.previewTitle')}>
        {preparedRestore && (
          <RestorePreview
            summary={preparedRestore.summary}
            onRestore={() => restoreBackup(preparedRestore)}
            onCancel={previewModal.close}
          />
        )}
      </Sheet>
    </StackScreen>
  );
}
