import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { HapticPressable } from './HapticPressable';
import { Icon } from './Icon';
import { SPACING } from './theme';

interface OptionRowProps {
  label: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({ label, description, isSelected, onPress }: OptionRowProps): ReactNode {
  return (
    <HapticPressable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.row}>
      <AppText variant="value" color={isSelected ? 'primary' : 'text'} style={styles.label}>
        {label}
      </AppText>
      <AppText color="textSecondary" style={styles.description}>
        {description}
      </AppText>
      {isSelected && <Icon name="check" color="primary" />}
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  label: { minWidth: 44, flexShrink: 1 },
  description: { flex: 1 },
});
