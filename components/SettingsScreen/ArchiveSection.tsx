import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportSheet } from '@/components/common/export/ExportSheet';
import { Card } from '@/components/ui/Card';
import { NAVIGATION_ROW_INSET, NavigationRow } from '@/components/ui/NavigationRow';
import { Section } from '@/components/ui/Section';
import { useFormat } from '@/hooks/useFormat';
import { useModal } from '@/hooks/useModal';
import { useToday } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useRedux';
import { selectLastFullBackupAt } from '@/redux/selectors/backup';

export function ArchiveSection(): ReactNode {
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  const today = useToday();
  const exportModal = useModal();
  const lastBackupAt = useAppSelector(selectLastFullBackupAt);
  const tagCount = useAppSelector((state) => state.tags.length);

  return (
    <Section title={t('settings.receiptsSection')}>
      <Card separatorInset={NAVIGATION_ROW_INSET}>
        <NavigationRow
          icon="file-delimited-outline"
          label={t('exportSheet.settingsLabel')}
          description={t('exportSheet.settingsDescription')}
          onPress={exportModal.openModal}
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
      <ExportSheet modal={exportModal} />
    </Section>
  );
}
