import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusCard } from '@/components/common/backup/StatusCard';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useRedux';
import { selectChangedReceipts, selectLastFullBackupAt } from '@/redux/selectors/backup';
import { selectReceiptCount } from '@/redux/selectors/receipts';

export function BackupStatus(): ReactNode {
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  const today = useToday();
  const hasReceipts = useAppSelector(selectReceiptCount) > 0;
  const count = useAppSelector(selectChangedReceipts).length;
  const lastBackupAt = useAppSelector(selectLastFullBackupAt);

  if (!hasReceipts) {
    return (
      <StatusCard icon="archive-outline" tone="neutral" title={t('backup.empty')} message={t('backup.emptyHint')} />
    );
  }
  const message =
    lastBackupAt === null
      ? t('backup.noFullBackup')
      : t('backup.lastFullBackup', { date: formatShortDate(lastBackupAt, today) });
  return count > 0 ? (
    <StatusCard icon="archive-alert-outline" tone="warning" title={t('backup.changed', { count })} message={message} />
  ) : (
    <StatusCard icon="archive-check-outline" tone="primary" title={t('backup.upToDate')} message={message} />
  );
}
