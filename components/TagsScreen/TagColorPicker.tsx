import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { HapticPressable } from '@/components/ui/HapticPressable';
import { Icon } from '@/components/ui/Icon';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, TONES, useColors } from '@/components/ui/theme';
import { TAG_COLORS, type TagColor } from '@/domain/records';

export function TagColorPicker({
  value,
  onChange,
}: {
  value: TagColor;
  onChange: (color: TagColor) => void;
}): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const fitsOneRow = useWindowDimensions().width - 2 * SPACING.lg >= TAG_COLORS.length * MIN_TOUCH_SIZE;
  const columnCount = fitsOneRow ? TAG_COLORS.length : TAG_COLORS.length / 2;

  return (
    <View role="radiogroup" aria-label={t('tags.color')} style={styles.grid}>
      {TAG_COLORS.map((color) => (
        <HapticPressable
          key={color}
          role="radio"
          aria-label={t(`tags.${color}`)}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={[styles.cell, { width: `${Math.floor(100 / columnCount)}%` }]}
        >
          <View
            style={[
              styles.swatch,
              { backgroundColor: colors[TONES[color].accent], borderColor: colors.text },
              color === value && styles.selectedSwatch,
            ]}
          >
            {color === value && <Icon name="check-bold" color="onDark" size={18} />}
          </View>
        </HapticPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginBottom: SPACING.xs },
  cell: { flexGrow: 1, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  swatch: { width: 34, height: 34, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  selectedSwatch: { borderWidth: 2 },
});
