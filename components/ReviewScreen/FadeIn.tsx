import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { Easing, ReduceMotion, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SPACING } from '@/components/ui/theme';

// Longer than a double tap. A fade moves nothing, so it also runs with reduced motion.
const FADE_CONFIG = { duration: 600, easing: Easing.out(Easing.cubic), reduceMotion: ReduceMotion.Never };

interface FadeInProps {
  isFading: boolean;
  /** Called with false when the content is fully visible. */
  onFadingChange: (isFading: boolean) => void;
  children: ReactNode;
}

export function FadeIn({ isFading, onFadingChange, children }: FadeInProps): ReactNode {
  const opacity = useSharedValue(isFading ? 0 : 1);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (isFading) opacity.set(withTiming(1, FADE_CONFIG, () => scheduleOnRN(onFadingChange, false)));
  }, [isFading, onFadingChange, opacity]);

  return <Animated.View style={[styles.content, isFading && styles.inactive, opacityStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  // The second half of a double tap on a dialog's button would otherwise choose a chip that is not visible yet.
  inactive: { pointerEvents: 'box-only' },
});
