import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from './AppText';
import { useBottomMargin } from './layout';
import { OverlayTitle } from './OverlayTitle';
import { SheetScrollView } from './SheetScrollView';
import { RADIUS, SPACING, useColors } from './theme';

const DRAG_THRESHOLD = 12;
const CLOSE_DRAG_DISTANCE = 64;
// A flick down closes the sheet before that distance, and a flick up keeps it open after it.
const MOMENTUM_SECONDS = 0.1;

export interface SheetPanelProps {
  title?: string;
  /** Shown beside the title. */
  note?: string;
  /** Shown under the title. */
  subtitle?: string;
  /** False for content that has its own list. */
  isScrollable?: boolean;
  /** Stays under the scrolling content. */
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

export function SheetPanel(props: SheetPanelProps): ReactNode {
  const { title, note, subtitle, isScrollable = true, footer, onClose, children } = props;
  const colors = useColors();
  const bottomMargin = useBottomMargin();
  const contentStyle = [styles.content, { paddingBottom: footer ? 0 : bottomMargin }];
  const dragDistance = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragDistance.get() }] }));

  function createDragGesture(): PanGesture {
    return Gesture.Pan()
      .activeOffsetY(DRAG_THRESHOLD)
      .failOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(({ translationY }) => dragDistance.set(Math.max(0, translationY)))
      .onEnd(({ translationY, velocityY }) => {
        if (translationY + velocityY * MOMENTUM_SECONDS > CLOSE_DRAG_DISTANCE) scheduleOnRN(onClose);
        else dragDistance.set(withTiming(0));
      });
  }

  return (
    <Animated.View
      style={[styles.panel, { backgroundColor: colors.sheetBackground, borderColor: colors.border }, dragStyle]}
    >
      <GestureDetector gesture={createDragGesture()}>
        <View collapsable={false} style={styles.header}>
          <View style={[styles.handle, { backgroundColor: colors.control }]} />
          {title !== undefined && (
            <View style={styles.titleRow}>
              <OverlayTitle>{title}</OverlayTitle>
              {note !== undefined && (
                <AppText variant="caption" color="textSecondary">
                  {note}
                </AppText>
              )}
            </View>
          )}
          {subtitle !== undefined && <AppText color="textSecondary">{subtitle}</AppText>}
        </View>
      </GestureDetector>
      {isScrollable ? (
        <SheetScrollView dragGesture={createDragGesture()} contentStyle={contentStyle}>
          {children}
        </SheetScrollView>
      ) : (
        <View style={[contentStyle, styles.shrinkable]}>{children}</View>
      )}
      {footer && (
        <View style={[styles.content, { paddingTop: SPACING.md, paddingBottom: bottomMargin }]}>{footer}</View>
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
  header: { minHeight: 36, gap: SPACING.xs, paddingHorizontal: SPACING.lg + SPACING.xs, paddingBottom: SPACING.md },
  handle: { width: 38, height: 5, alignSelf: 'center', marginTop: SPACING.sm, borderRadius: RADIUS.pill },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    marginTop: SPACING.md,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  shrinkable: { flexShrink: 1 },
});
