import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ReceiptThumbnail } from '@/components/common/ReceiptThumbnail';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useIsSingleColumn } from '@/components/ui/layout';
import { SPACING } from '@/components/ui/theme';
import type { ReceiptConflict } from '@/domain/backup/conflicts';
import { getListDate } from '@/domain/dates';
import type { Tag } from '@/domain/records';
import { useFormat } from '@/hooks/useFormat';

import { useFieldTexts } from './useFieldTexts';
import { VersionOption } from './VersionOption';

interface ConflictCardProps {
  conflict: ReceiptConflict;
  /** Includes the tags that only the backup has. */
  tags: Tag[];
  usesBackup: boolean;
  onChoose: (usesBackup: boolean) => void;
}

export function ConflictCard({ conflict, tags, usesBackup, onChoose }: ConflictCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatStoreName } = useFormat();
  const listFieldTexts = useFieldTexts(conflict, tags);
  const isSingleColumn = useIsSingleColumn();
  const { localVersion, backupVersion } = conflict;
  const storeName = formatStoreName(localVersion);

  return (
    <Card style={styles.card}>
      <View accessible style={styles.header}>
        <ReceiptThumbnail receipt={localVersion} />
        <View style={styles.titles}>
          <AppText variant="rowTitle" numberOfLines={1}>
            {storeName}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatDate(getListDate(localVersion), 'date')}
          </AppText>
        </View>
      </View>
      <View role="radiogroup" aria-label={storeName} style={[styles.options, !isSingleColumn && styles.columns]}>
        <VersionOption
          title={t('restore.localVersion')}
          fieldTexts={listFieldTexts(localVersion)}
          isSelected={!usesBackup}
          onPress={() => onChoose(false)}
          style={!isSingleColumn && styles.column}
        />
        <VersionOption
          title={t('restore.backupVersion')}
          fieldTexts={listFieldTexts(backupVersion)}
          isSelected={usesBackup}
          onPress={() => onChoose(true)}
          style={!isSingleColumn && styles.column}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, marginBottom: SPACING.sm, padding: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
  options: { gap: SPACING.sm },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
});
