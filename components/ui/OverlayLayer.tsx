import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View, type Text } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useIsBehindAppLock } from '@/hooks/useIsBehindAppLock';
import { moveScreenReaderFocus } from '@/utils/screenReaderFocus';

import { OverlayTitleRefContext, type OverlayContent } from './overlayContexts';
import { useColors } from './theme';

// `withTiming` follows the system's reduce-motion setting by default.
const ENTER_TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };
const EXIT_TIMING = { duration: 200, easing: Easing.in(Easing.quad) };

interface OverlayLayerProps extends OverlayContent {
  isOpen: boolean;
  /** Only the top layer receives touches, Android's back and the screen reader's focus. */
  isTop: boolean;
  onExited: () => void;
}

export function OverlayLayer({ variant, isOpen, isTop, onClose, onExited, children }: OverlayLayerProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { height: windowHeight } = useWindowDimensions();
  const titleRef = useRef<Text>(null);
  const scrimRef = useRef<View>(null);
  const [hasEntered, setHasEntered] = useState(false);
  const isBehindAppLock = useIsBehindAppLock();
  const isActive = isTop && hasEntered && !isBehindAppLock;
  const progress = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: (1 - progress.get()) * windowHeight }] }));

  useAndroidBack(isTop, onClose);

  // A screen reader cannot focus a view that is still transparent or off screen.
  useEffect(() => {
    if (isActive) moveScreenReaderFocus(titleRef.current ?? scrimRef.current);
  }, [isActive]);

  const handleTransitionEnd = useEffectEvent(() => (isOpen ? setHasEntered(true) : onExited()));

  useEffect(() => {
    const finishTransition = (): void => handleTransitionEnd();
    progress.set(
      withTiming(isOpen ? 1 : 0, isOpen ? ENTER_TIMING : EXIT_TIMING, (isFinished) => {
        if (isFinished) scheduleOnRN(finishTransition);
      }),
    );
  }, [isOpen, progress]);

  return (
    <View
      testID="overlay"
      role={variant === 'dialog' ? 'alertdialog' : 'dialog'}
      aria-hidden={!isTop}
      collapsable={false}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, styles.layer, !isActive && styles.inactive]}
    >
      {variant !== 'fullScreen' && (
        <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, fadeStyle]}>
          <Pressable
            ref={scrimRef}
            role="button"
            aria-label={t('common.close')}
            onPress={onClose}
            onAccessibilityTap={onClose}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      )}
      <Animated.View pointerEvents="box-none" style={[styles.content, variant === 'sheet' ? slideStyle : fadeStyle]}>
        <OverlayTitleRefContext value={titleRef}>{children}</OverlayTitleRefContext>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { overflow: 'hidden' },
  // A moving layer absorbs the second tap of a double tap, which would otherwise press whatever is under the finger.
  inactive: { pointerEvents: 'box-only' },
  content: { flex: 1, justifyContent: 'center' },
});
