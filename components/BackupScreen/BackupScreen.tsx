import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupProgress } from '@/components/common/backup/BackupProgress';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { Footnote } from '@/components/ui/Footnote';
import { NavigationRow } from '@/components/ui/NavigationRow';
import { Section } from '@/components/ui/Section';
import { StackScreen } from '@/components/ui/StackScreen';
import { formatByteCount } from '@/domain/backup/byteCount';
import { useBackupLeaveGuard } from '@/hooks/useBackupLeaveGuard';
import { useAppSelector } from '@/hooks/useRedux';
import { selectBackupRecords } from '@/redux/selectors/backup';

import { BackupOmissions } from './BackupOmissions';
import { BackupScope } from './BackupScope';
import { BackupStatus } from './BackupStatus';
import { PasswordOption } from './PasswordOption';
import { useBackupActions } from './useBackupActions';
import { useBackupEstimate } from './useBackupEstimate';

export function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  const [year, setYear] = useState<number | null>(null);
  const [password, setPassword] = useState<string>();
  const { receipts } = useAppSelector((state) => selectBackupRecords(state, year));
  const estimate = useBackupEstimate(receipts);
  const { isSaving, isSharing, percentage, errorCode, saveToDirectory, shareBackup } = useBackupActions(year, password);
  const isRunning = isSaving || isSharing;
  const hasReceipts = receipts.length > 0;
  const refuseNavigation = useBackupLeaveGuard(isRunning);

  const countText = t('common.receiptCount', { count: receipts.length });
  const sizeText = estimate ? ` · ${t('backup.size', { size: formatByteCount(estimate.byteCount) })}` : '';
  const footer = hasReceipts && (
    <>
      {errorCode && <ErrorBanner title={t('backup.failed')} errorCode={errorCode} />}
      {isRunning && percentage !== null ? (
        <BackupProgress label={t('backup.running')} percentage={percentage} />
      ) : (
        <Footnote isCentered text={countText + sizeText} />
      )}
      <Button
        icon="folder-outline"
        label={t('backup.save')}
        isDisabled={isRunning}
        isBusy={isSaving}
        onPress={saveToDirectory}
      />
      <Button
        variant="link"
        label={t('backup.share')}
        isDisabled={isRunning}
        isBusy={isSharing}
        onPress={shareBackup}
      />
    </>
  );

  return (
    <StackScreen title={t('backup.title')} footer={footer}>
      <BackupStatus />
      <BackupOmissions missingImageCount={estimate?.missingImageCount ?? 0} />
      {hasReceipts && (
        <Section title={t('backup.scope')}>
          <BackupScope year={year} onChange={(chosenYear) => !isRunning && setYear(chosenYear)} />
          {year !== null && <Footnote text={t('backup.yearNote')} />}
          <PasswordOption hasPassword={password !== undefined} isDisabled={isRunning} onChange={setPassword} />
        </Section>
      )}
      <Section title={t('restore.title')}>
        <Card>
          <NavigationRow
            icon="archive-arrow-up-outline"
            label={t('restore.open')}
            onPress={isRunning ? refuseNavigation : () => router.navigate('/restore')}
          />
        </Card>
      </Section>
    </StackScreen>
  );
}
