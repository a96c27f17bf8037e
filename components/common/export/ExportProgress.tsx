import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING } from '@/components/ui/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export function ExportProgress({ percentage, onCancel }: { percentage: number; onCancel: () => void }): ReactNode {
  const { t } = useTranslation();
  const label = t('exportSheet.progress');
  useAnnouncement(label);

  return (
    <Card style={styles.card}>
      <IconTile icon="folder-zip-outline" />
      <View style={styles.progress}>
        <View style={styles.texts}>
          <AppText variant="chip" style={styles.label}>
            {label}
          </AppText>
          <AppText variant="rowAmount">{`${percentage}%`}</AppText>
        </View>
        <ProgressBar fraction={percentage / 100} label={label} />
      </View>
      <IconButton icon="close" color="textSecondary" label={t('common.cancel')} onPress={onCancel} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md, paddingRight: 0 },
  progress: { flex: 1, gap: SPACING.sm, marginLeft: SPACING.md },
  texts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  label: { flexShrink: 1 },
});
