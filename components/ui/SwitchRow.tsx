import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { AppText } from './AppText';
import { HapticPressable } from './HapticPressable';
import { Icon, type IconName } from './Icon';
import { SPACING, useColors } from './theme';

interface SwitchRowProps {
  label: string;
  isOn: boolean;
  onToggle: (isOn: boolean) => void;
  icon?: IconName;
  description?: string;
  isDisabled?: boolean;
}

/** The whole row is the switch, which gives it one accessible name and a full-width touch target. */
export function SwitchRow({ label, isOn, onToggle, icon, description, isDisabled }: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <HapticPressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onToggle(!isOn)}
      style={styles.row}
    >
      {icon && <Icon name={icon} color="primary" />}
      <View style={styles.texts}>
        <AppText variant="rowLabel">{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={isOn}
          trackColor={{ false: colors.control, true: colors.brand }}
          thumbColor={colors.onDark}
          ios_backgroundColor={colors.control}
        />
      </View>
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
  indicator: { pointerEvents: 'none' },
});
