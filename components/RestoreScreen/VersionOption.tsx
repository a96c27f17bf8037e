import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { Icon } from '@/components/ui/Icon';
import { RADIUS, SPACING, useColors } from '@/components/ui/theme';

import type { FieldText } from './useFieldTexts';

interface VersionOptionProps {
  title: string;
  fieldTexts: FieldText[];
  isSelected: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

export function VersionOption({ title, fieldTexts, isSelected, onPress, style }: VersionOptionProps): ReactNode {
  const colors = useColors();
  const titleColor = isSelected ? 'primary' : 'textSecondary';
  const surfaceStyle = isSelected
    ? { backgroundColor: colors.primarySoft, borderColor: colors.brand }
    : { borderColor: colors.border };
  const accessibleName = [title, ...fieldTexts.map(({ label, value }) => `${label}: ${value}`)].join(', ');

  return (
    <HapticPressable
      role="radio"
      aria-label={accessibleName}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, surfaceStyle, style]}
    >
      <View style={styles.header}>
        <Icon name={isSelected ? 'radiobox-marked' : 'radiobox-blank'} color={titleColor} size={18} />
        <AppText variant="label" color={titleColor} style={styles.title}>
          {title}
        </AppText>
      </View>
      {fieldTexts.map(({ label, value }) => (
        <View key={label}>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
          <AppText variant="chip">{value}</AppText>
        </View>
      ))}
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  option: { gap: SPACING.sm, padding: SPACING.sm, borderRadius: RADIUS.input, borderWidth: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { flexShrink: 1 },
});
