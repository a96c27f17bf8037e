import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { HapticPressable } from './HapticPressable';
import { Icon, type IconName } from './Icon';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, useColors } from './theme';

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'checkbox' | 'radio';
  accessibleName?: string;
  isSelected?: boolean;
  leadingIcon?: IconName;
  trailingIcon?: IconName;
}

export function Chip(props: ChipProps): ReactNode {
  const { label, onPress, role = 'button', accessibleName = label, isSelected, leadingIcon, trailingIcon } = props;
  const colors = useColors();
  const color = isSelected ? 'primary' : 'text';
  const surfaceStyle = isSelected
    ? { backgroundColor: colors.primarySoft, borderColor: colors.brand }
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
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
