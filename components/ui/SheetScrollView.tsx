import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, TextInput, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { ScrollToViewContext, useScrollToView } from './useScrollToView';

interface SheetScrollViewProps {
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function SheetScrollView({ contentStyle, children }: SheetScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const { contentRef, scrollToView } = useScrollToView(scrollViewRef);

  // The keyboard shrinks a tall sheet, which can leave the focused input outside the visible part.
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () =>
      scrollToView(TextInput.State.currentlyFocusedInput()),
    );
    return () => subscription.remove();
  }, [scrollToView]);

  return (
    <ScrollView ref={scrollViewRef} alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </ScrollView>
  );
}
