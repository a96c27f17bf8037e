import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { HapticPressable } from './HapticPressable';
import { Icon, type IconName } from './Icon';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, TONES, useColors, type Tone } from './theme';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** A selected checkbox shows a check. */
  role?: 'button' | 'checkbox' | 'radio';
  accessibleName?: string;
  isSelected?: boolean;
  /** Tints the chip while it is selected, and is a dot otherwise. */
  tone?: Tone;
  leadingIcon?: IconName;
  trailingIcon?: IconName;
}

export function Chip(props: ChipProps): ReactNode {
  const { label, onPress, role = 'button', accessibleName = label, isSelected, tone, trailingIcon } = props;
  const colors = useColors();
  const { foreground, background, accent } = TONES[tone ?? 'primary'];
  const color = isSelected ? foreground : 'text';
  const leadingIcon = role === 'checkbox' && isSelected ? 'check' : props.leadingIcon;
  const surfaceStyle = isSelected
    ? { backgroundColor: colors[background], borderColor: colors[accent] }
    : { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <HapticPressable
      role={role}
      aria-label={accessibleName}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, surfaceStyle]}>
        {tone && !isSelected && <View style={[styles.dot, { backgroundColor: colors[accent] }]} />}
        {leadingIcon && <Icon name={leadingIcon} color={color} size={16} />}
        <AppText variant="chip" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} color={color} size={16} />}
      </View>
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', paddingVertical: SPACING.xs },
  chip: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  // As wide as the check with its margins, so that a selection does not move the other chips.
  dot: { width: 8, height: 8, marginHorizontal: SPACING.xs, borderRadius: RADIUS.pill },
  label: { flexShrink: 1 },
});
