import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { NAVIGATION_ROW_INSET, NavigationRow } from '@/components/ui/NavigationRow';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import type { Receipt } from '@/domain/records';
import { useFormat } from '@/hooks/useFormat';
import { useModal } from '@/hooks/useModal';
import { useToday } from '@/hooks/useNow';
import { useAppDispatch, useAppSelector } from '@/hooks/useRedux';
import { useTask } from '@/hooks/useTask';
import { createCsvExport, shareFile } from '@/redux/thunks/exportFiles';
import { showErrorToast } from '@/utils/toast';

import { CsvExportForm } from './CsvExportForm';

export function ArchiveSection(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatShortDate } = useFormat();
  const today = useToday();
  const exportModal = useModal();
  const lastBackupAt = useAppSelector((state) => state.settings.lastBackupAt);
  const tagCount = useAppSelector((state) => state.tags.length);

  const [shareCsv, isSharing] = useTask(async (receipts: Receipt[]) => {
    exportModal.close();
    const file = await dispatch(createCsvExport(receipts)).unwrap();
    await dispatch(shareFile(file)).unwrap();
  }, showErrorToast);

  return (
    <Section title={t('settings.receiptsSection')}>
      <Card separatorInset={NAVIGATION_ROW_INSET}>
        <NavigationRow
          icon="file-delimited-outline"
          label={t('csv.title')}
          isBusy={isSharing}
          onPress={exportModal.open}
        />
        <NavigationRow
          icon="archive-arrow-down-outline"
          label={t('backup.title')}
          value={lastBackupAt ? formatShortDate(lastBackupAt, today) : t('backup.never')}
          onPress={() => router.navigate('/backup')}
        />
        <NavigationRow
          icon="tag-outline"
          label={t('tags.title')}
          value={String(tagCount)}
          onPress={() => router.navigate('/tags')}
        />
      </Card>
      <Sheet modal={exportModal} title={t('csv.title')}>
        <CsvExportForm onExport={shareCsv} />
      </Sheet>
    </Section>
  );
}
