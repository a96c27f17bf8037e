import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { MAX_BAR_FONT_SCALE, SPACING, useColors } from '@/components/ui/theme';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 44;

interface SpendingBarProps {
  label: string;
  accessibleName: string;
  /** Of the tallest bar, from 0 to 1. */
  fraction: number;
  isSelected: boolean;
  onPress: () => void;
}

export function SpendingBar({ label, accessibleName, fraction, isSelected, onPress }: SpendingBarProps): ReactNode {
  const colors = useColors();
  const height = MIN_BAR_HEIGHT + fraction * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT);
  return (
    <HapticPressable
      role="radio"
      aria-label={accessibleName}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.column}
    >
      <View style={styles.track}>
        <View style={[styles.bar, { height, backgroundColor: isSelected ? colors.brand : colors.chartBar }]} />
      </View>
      <AppText
        color={isSelected ? 'text' : 'textSecondary'}
        isCentered
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={[styles.label, isSelected && styles.selectedLabel]}
      >
        {label}
      </AppText>
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: SPACING.xs },
  track: { height: MAX_BAR_HEIGHT, justifyContent: 'flex-end', paddingHorizontal: 3 },
  bar: { borderRadius: 6 },
  label: { fontSize: 11, lineHeight: 14 },
  selectedLabel: { fontWeight: '700' },
});
