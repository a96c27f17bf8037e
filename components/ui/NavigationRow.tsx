import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { HapticPressable } from './HapticPressable';
import { Icon, type IconName } from './Icon';
import { ICON_SIZE, SPACING, useColors } from './theme';

/** Aligns a separator with the label. */
export const NAVIGATION_ROW_INSET = SPACING.lg + ICON_SIZE + SPACING.md;

interface NavigationRowProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  description?: string;
  value?: string;
  badge?: ReactNode;
  trailingIcon?: IconName;
  isBusy?: boolean;
}

export function NavigationRow({
  icon,
  label,
  onPress,
  description,
  value,
  badge,
  trailingIcon = 'chevron-right',
  isBusy,
}: NavigationRowProps): ReactNode {
  const colors = useColors();
  return (
    <HapticPressable onPress={onPress} disabled={isBusy} style={styles.row}>
      <Icon name={icon} color="primary" />
      <View style={styles.content}>
        <View style={styles.texts}>
          <AppText variant="rowLabel">{label}</AppText>
          {description !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {description}
            </AppText>
          )}
        </View>
        {value !== undefined && <AppText color="textSecondary">{value}</AppText>}
        {badge}
      </View>
      {isBusy ? (
        <ActivityIndicator color={colors.primary} />
      ) : (
        <Icon name={trailingIcon} color="textSecondary" size={20} />
      )}
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    marginLeft: SPACING.md,
    marginRight: SPACING.xs,
  },
  texts: { flexShrink: 1 },
});
