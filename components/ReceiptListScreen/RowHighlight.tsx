import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { Easing, ReduceMotion, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { RADIUS, SPACING, useColors } from '@/components/ui/theme';

const FADE_MILLISECONDS = 3000;

/** A tint behind a row, which fades out. Nothing moves, so it also runs with reduced motion. */
export function RowHighlight(): ReactNode {
  const colors = useColors();
  const opacity = useSharedValue(1);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(0, { duration: FADE_MILLISECONDS, easing: Easing.cubic, reduceMotion: ReduceMotion.Never }));
  }, [opacity]);

  return <Animated.View style={[styles.tint, { backgroundColor: colors.primarySoft }, fadeStyle]} />;
}

const styles = StyleSheet.create({
  tint: { ...StyleSheet.absoluteFill, margin: SPACING.xs, borderRadius: RADIUS.input },
});
