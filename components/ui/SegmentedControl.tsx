import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { HapticPressable } from './HapticPressable';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING, useColors } from './theme';

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>): ReactNode {
  const { label, options, value, onChange } = props;
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: colors.track }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <HapticPressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.surfaceRaised }]}>
              <AppText
                variant="chip"
                color={isSelected ? 'text' : 'textSecondary'}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </HapticPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', paddingHorizontal: SPACING.xs, borderRadius: RADIUS.input },
  touchTarget: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, paddingVertical: SPACING.xs },
  segment: {
    flexGrow: 1,
    minWidth: 56,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.tag,
  },
  label: { fontWeight: '600' },
});
