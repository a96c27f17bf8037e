import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusCard } from '@/components/common/backup/StatusCard';
import { Banner } from '@/components/ui/Banner';
import { InfoCard } from '@/components/ui/InfoCard';
import { hasChanges } from '@/domain/backup/summary';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormat } from '@/hooks/useFormat';
import type { PreparedRestore } from '@/redux/thunks/prepareRestore';

import { SummaryCard } from './SummaryCard';
import { UnreadableParts } from './UnreadableParts';

export function PreviewHeader({ backup, summary, conflicts, replacedDraftCount }: PreparedRestore): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { createdAt, receipts, damagedRecordCount } = backup;
  const title = createdAt ? t('restore.backupDate', { date: formatDate(createdAt, 'date') }) : t('backup.title');
  const message = t('common.receiptCount', { count: receipts.length });
  useAnnouncement(`${title} ${message}`);

  return (
    <>
      {conflicts.length > 0 ? (
        <InfoCard items={[{ icon: 'archive-outline', title, message }]} />
      ) : (
        <StatusCard icon="archive-outline" tone="primary" title={title} message={message} />
      )}
      <UnreadableParts backup={backup} />
      {replacedDraftCount > 0 && (
        <Banner
          tone="warning"
          icon="file-document-edit-outline"
          message={t('restore.replacedDrafts', { count: replacedDraftCount })}
        />
      )}
      {!hasChanges(summary) && conflicts.length === 0 && (
        <Banner
          icon="check-circle-outline"
          message={t(damagedRecordCount > 0 ? 'restore.nothingReadable' : 'restore.upToDate')}
        />
      )}
      {/* The conflicts are counted above their own list. */}
      <SummaryCard summary={{ ...summary, keptReceiptCount: 0 }} />
    </>
  );
}
