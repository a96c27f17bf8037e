import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FLOATING_BAR_HEIGHT, useBottomMargin } from '@/components/ui/layout';
import { getFloatingShadow, RADIUS, SPACING, useColors } from '@/components/ui/theme';

import { useIsNarrowBar } from './useIsNarrowBar';

interface FloatingBarProps {
  role: 'tabbar' | 'tablist' | 'toolbar';
  children: ReactNode;
  /** Placed beside the pill. */
  accessory?: ReactNode;
}

export function FloatingBar({ role, children, accessory }: FloatingBarProps): ReactNode {
  const colors = useColors();
  const paddingBottom = useBottomMargin();
  const paddingHorizontal = useIsNarrowBar() ? SPACING.sm : SPACING.lg;
  const pillStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    boxShadow: getFloatingShadow(colors),
  };
  return (
    <View style={[styles.container, { paddingBottom, paddingHorizontal }]}>
      <LinearGradient
        colors={[colors.backgroundBottomClear, colors.backgroundBottom]}
        locations={[0, 0.35]}
        style={[StyleSheet.absoluteFill, styles.fade]}
      />
      <View accessibilityRole={role} style={[styles.pill, pillStyle]}>
        {children}
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingTop: SPACING.xl,
    pointerEvents: 'box-none',
  },
  fade: { pointerEvents: 'none' },
  pill: {
    flex: 1,
    height: FLOATING_BAR_HEIGHT,
    flexDirection: 'row',
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
});
