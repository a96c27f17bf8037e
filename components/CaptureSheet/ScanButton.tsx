import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { RADIUS, SPACING, useColors } from '@/components/ui/theme';

export function ScanButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <HapticPressable
      aria-label={t('capture.scan')}
      accessibilityHint={t('capture.scanHint')}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.primary }]}
    >
      <IconTile icon="line-scan" color="onPrimary" background="onPrimarySoft" />
      <View style={styles.texts}>
        <AppText variant="rowTitle" color="onPrimary">
          {t('capture.scan')}
        </AppText>
        <AppText variant="caption" color="onPrimary">
          {t('capture.scanHint')}
        </AppText>
      </View>
      <Icon name="chevron-right" color="onPrimary" />
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  texts: { flex: 1 },
});
