import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Footnote } from '@/components/ui/Footnote';
import { SPACING, useColors } from '@/components/ui/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export interface ImportProgressProps {
  completedCount: number;
  totalCount: number;
}

/** Not a modal, because iOS may still be dismissing the picker when this appears. */
export function ImportProgress({ completedCount, totalCount }: ImportProgressProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  useAnnouncement(t('capture.preparing'));

  return (
    <View aria-modal style={[StyleSheet.absoluteFill, styles.backdrop, { backgroundColor: colors.scrim }]}>
      <Card style={styles.card}>
        <ActivityIndicator size="large" color={colors.brand} />
        <AppText variant="rowTitle">{t('capture.preparing')}</AppText>
        {totalCount > 1 && <Footnote text={t('common.progress', { current: completedCount + 1, total: totalCount })} />}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: 'center', justifyContent: 'center' },
  card: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.xl },
});
