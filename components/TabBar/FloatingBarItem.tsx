import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { Icon, type IconName } from '@/components/ui/Icon';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, useColors, type ColorName } from '@/components/ui/theme';

import { useIsNarrowBar } from './useIsNarrowBar';

interface FloatingBarItemProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  role?: 'tab' | 'button';
  color?: ColorName;
  isSelected?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function FloatingBarItem(props: FloatingBarItemProps): ReactNode {
  const { icon, label, onPress, role = 'button', color = 'text', isSelected, isBusy, isDisabled } = props;
  const colors = useColors();
  const isNarrow = useIsNarrowBar();
  return (
    <HapticPressable
      role={role}
      aria-label={label}
      aria-selected={isSelected}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.item, { backgroundColor: isSelected ? colors.primarySoft : colors.surface }]}
    >
      {isBusy ? <ActivityIndicator color={colors[color]} /> : <Icon name={icon} color={color} />}
      <AppText
        variant="tag"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={isNarrow ? styles.narrowLabel : styles.label}
      >
        {label}
      </AppText>
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  // A long label gets more of the bar, since a quarter of it is too narrow for one at 320 px.
  item: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  label: { fontSize: 11 },
  narrowLabel: { fontSize: 10 },
});
