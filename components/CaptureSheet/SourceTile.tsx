import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { IconTile } from '@/components/ui/IconTile';
import { MAX_BAR_FONT_SCALE, SPACING } from '@/components/ui/theme';

const ICONS = { photos: 'image-multiple-outline', files: 'file-document-outline', manual: 'pencil-outline' } as const;

export function SourceTile({ source, onPress }: { source: keyof typeof ICONS; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const label = t(`capture.${source}`);
  const hint = t(`capture.${source}Hint`);
  return (
    <HapticPressable aria-label={label} accessibilityHint={hint} onPress={onPress} style={styles.button}>
      <Card style={styles.card}>
        <IconTile icon={ICONS[source]} />
        <AppText variant="rowTitle" isCentered maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.label}>
          {label}
        </AppText>
        <AppText variant="caption" color="textSecondary" isCentered maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {hint}
        </AppText>
      </Card>
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  card: { flexGrow: 1, alignItems: 'center', paddingVertical: SPACING.md, paddingHorizontal: SPACING.xs },
  label: { marginTop: SPACING.sm },
});
