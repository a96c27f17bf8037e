import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { Icon, type IconName } from '@/components/ui/Icon';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING, useColors } from '@/components/ui/theme';

const VISIBLE_SIZE = 38;

interface PanelButtonProps {
  /** The accessible name. The button shows `icon` or `text`. */
  label: string;
  hint?: string;
  icon?: IconName;
  text?: string;
  onPress: () => void;
}

export function PanelButton({ label, hint, icon, text, onPress }: PanelButtonProps): ReactNode {
  const colors = useColors();
  return (
    <HapticPressable aria-label={label} accessibilityHint={hint} onPress={onPress} style={styles.touchTarget}>
      <View style={[styles.button, { backgroundColor: colors.imageControl }]}>
        {icon ? (
          <Icon name={icon} color="onDark" size={20} />
        ) : (
          <AppText variant="label" color="onDark" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {text}
          </AppText>
        )}
      </View>
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { padding: (MIN_TOUCH_SIZE - VISIBLE_SIZE) / 2 },
  button: {
    minWidth: VISIBLE_SIZE,
    height: VISIBLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
});
