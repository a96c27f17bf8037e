import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, TextInput, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { ScrollToViewContext, useScrollToView } from './useScrollToView';

interface SheetScrollViewProps {
  /** Receives the drags while the content fits without scrolling. */
  dragGesture: PanGesture;
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function SheetScrollView({ dragGesture, contentStyle, children }: SheetScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const { contentRef, scrollToView } = useScrollToView(scrollViewRef);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = Math.round(contentHeight - viewportHeight) > 0;

  // The keyboard shrinks a tall sheet, which can leave the focused input outside the visible part.
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () =>
      scrollToView(TextInput.State.currentlyFocusedInput()),
    );
    return () => subscription.remove();
  }, [scrollToView]);

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
    >
      <GestureDetector gesture={dragGesture.enabled(!isOverflowing)}>
        <View ref={contentRef} collapsable={false} style={contentStyle}>
          <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
        </View>
      </GestureDetector>
    </ScrollView>
  );
}
