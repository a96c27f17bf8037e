import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { IconTile } from '@/components/ui/IconTile';
import { useIsSingleColumn } from '@/components/ui/layout';
import { SPACING } from '@/components/ui/theme';

const ICONS = { photos: 'image-multiple-outline', files: 'file-document-outline', manual: 'pencil-outline' } as const;

export function SourceTile({ source, onPress }: { source: keyof typeof ICONS; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const isSingleColumn = useIsSingleColumn();
  const label = t(`capture.${source}`);
  const hint = t(`capture.${source}Hint`);
  return (
    <HapticPressable
      aria-label={label}
      accessibilityHint={hint}
      onPress={onPress}
      style={!isSingleColumn && styles.flexible}
    >
      <Card style={isSingleColumn ? styles.row : styles.tile}>
        <IconTile icon={ICONS[source]} />
        <View style={isSingleColumn && styles.flexible}>
          <AppText variant="rowTitle" isCentered={!isSingleColumn}>
            {label}
          </AppText>
          <AppText variant="caption" color="textSecondary" isCentered={!isSingleColumn}>
            {hint}
          </AppText>
        </View>
      </Card>
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
});
