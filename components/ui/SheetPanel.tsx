import { useEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import type { ModalController } from '@/hooks/useModal';

import { AppText } from './AppText';
import { useBottomMargin } from './layout';
import { RADIUS, SPACING, useColors } from './theme';

// `withTiming` follows the system's reduce-motion setting by default.
const SLIDE_TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };
const CLOSE_DRAG_DISTANCE = 64;

export interface SheetPanelProps {
  modal: ModalController;
  title?: string;
  note?: string;
  /** False for content that has its own list. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function SheetPanel({ modal, title, note, isScrollable = true, children }: SheetPanelProps): ReactNode {
  const colors = useColors();
  const paddingBottom = useBottomMargin();
  const { height: windowHeight } = useWindowDimensions();
  const translateY = useSharedValue(windowHeight);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }));

  useEffect(() => {
    translateY.set(withTiming(modal.isOpen ? 0 : windowHeight, SLIDE_TIMING));
  }, [modal.isOpen, translateY, windowHeight]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => translateY.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > CLOSE_DRAG_DISTANCE) void modal.close();
      else translateY.set(withTiming(0, SLIDE_TIMING));
    });

  return (
    <Animated.View
      style={[styles.panel, { backgroundColor: colors.backgroundTop, borderColor: colors.border }, slideStyle]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={styles.header}>
          <View style={[styles.handle, { backgroundColor: colors.control }]} />
          {title !== undefined && (
            <View style={styles.titleRow}>
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
              <AppText variant="caption" color="textSecondary">
                {note}
              </AppText>
            </View>
          )}
        </View>
      </GestureDetector>
      {isScrollable ? (
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.content, styles.shrinkable, { paddingBottom }]}>{children}</View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    marginHorizontal: -1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  header: { minHeight: 36, paddingHorizontal: SPACING.lg + SPACING.xs, paddingBottom: SPACING.md },
  handle: { width: 38, height: 5, alignSelf: 'center', marginTop: SPACING.sm, borderRadius: RADIUS.pill },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: SPACING.lg,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  shrinkable: { flexShrink: 1 },
});
