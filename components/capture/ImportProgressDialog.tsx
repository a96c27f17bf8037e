import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Overlay } from '@/components/ui/Overlay';
import { OverlayTitle } from '@/components/ui/OverlayTitle';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { RADIUS, SPACING, useColors } from '@/components/ui/theme';
import type { ImportProgress } from '@/domain/import';
import { announceMessage } from '@/utils/announceMessage';

interface ImportProgressDialogProps extends ImportProgress {
  onStop: () => void;
}

export function ImportProgressDialog({ fileIndex, fileCount, pdf, onStop }: ImportProgressDialogProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const isBatch = fileCount > 1;
  const title = isBatch
    ? t('capture.importingBatch', { current: fileIndex + 1, total: fileCount })
    : t('capture.importing');
  const completedFileCount = fileIndex + (pdf ? pdf.pageIndex / pdf.pageCount : 0);

  return (
    <Overlay variant="dialog" isOpen onClose={() => announceMessage(title)}>
      <Card style={styles.card}>
        <View style={styles.header}>
          <ActivityIndicator color={colors.brand} />
          <OverlayTitle variant="rowTitle" style={styles.flexibleText}>
            {title}
          </OverlayTitle>
        </View>
        {(isBatch || pdf) && <ProgressBar fraction={completedFileCount / fileCount} label={title} />}
        {pdf && (
          <View style={styles.header}>
            <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.flexibleText}>
              {pdf.fileName}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {t('capture.pageProgress', { current: pdf.pageIndex + 1, total: pdf.pageCount })}
            </AppText>
          </View>
        )}
        <Button variant="secondary" label={t('capture.stop')} onPress={onStop} />
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '86%',
    maxWidth: 320,
    alignSelf: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
    borderRadius: RADIUS.sheet,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  flexibleText: { flex: 1 },
});
