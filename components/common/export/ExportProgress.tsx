import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING } from '@/components/ui/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export function ExportProgress({ percentage }: { percentage: number }): ReactNode {
  const { t } = useTranslation();
  const label = t('exportSheet.progress');
  useAnnouncement(label);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconTile icon="folder-zip-outline" />
        <AppText style={styles.label}>{label}</AppText>
        <AppText variant="rowAmount">{`${percentage}%`}</AppText>
      </View>
      <ProgressBar fraction={percentage / 100} label={label} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
});
