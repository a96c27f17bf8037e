import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { HapticPressable } from './HapticPressable';
import { Icon, type IconName } from './Icon';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING, useColors, type ColorName } from './theme';

type ButtonVariant = 'primary' | 'danger' | 'secondary' | 'secondaryDanger' | 'link';

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  danger: { foreground: 'onPrimary', background: 'danger' },
  secondary: { foreground: 'text', background: 'surface' },
  secondaryDanger: { foreground: 'danger', background: 'surface' },
  link: { foreground: 'primary' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy,
  isDisabled,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <HapticPressable
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-label={label}
      aria-busy={isBusy}
      style={[
        styles.button,
        background && [styles.filled, { backgroundColor: colors[background], borderColor: colors.border }],
        style,
      ]}
    >
      {isBusy ? <ActivityIndicator color={colors[foreground]} /> : icon && <Icon name={icon} color={foreground} />}
      <AppText
        variant="rowTitle"
        color={foreground}
        isCentered
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  filled: { minHeight: 52, paddingVertical: SPACING.xs, borderRadius: RADIUS.button, borderWidth: 1 },
  label: { flexShrink: 1 },
});
