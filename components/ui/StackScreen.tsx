import { useFocusEffect } from 'expo-router';
import { use, useCallback, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';

import { useBottomMargin } from './layout';
import { NavigationHeader, type NavigationHeaderProps } from './NavigationHeader';
import { Screen } from './Screen';
import { MIN_TOUCH_SIZE, SPACING, useColors } from './theme';
import { PositionToastContext } from './toastContexts';
import { ToastSpacer } from './ToastSpacer';
import { ScrollToViewContext, useScrollToView } from './useScrollToView';

interface StackScreenProps extends NavigationHeaderProps {
  children: ReactNode;
  /** Stays at the bottom of the screen, or above the keyboard. */
  footer?: ReactNode;
  /** False for content that has its own list and padding. */
  isScrollable?: boolean;
}

// Leaves room under the focused input for its error or its suggestions.
const FOCUSED_INPUT_MARGIN = MIN_TOUCH_SIZE + SPACING.lg;

export function StackScreen({ children, footer, isScrollable = true, ...headerProps }: StackScreenProps): ReactNode {
  const colors = useColors();
  const bottomMargin = useBottomMargin();
  const scrollViewRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const { contentRef, scrollToView } = useScrollToView(scrollViewRef);
  const [footerHeight, setFooterHeight] = useState(0);
  // Above the keyboard the footer covers the form, so it needs a background there.
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const footerColor = isKeyboardVisible ? colors.backgroundTop : undefined;

  const positionToast = use(PositionToastContext);
  const toastOffset = (isKeyboardVisible ? SPACING.sm : bottomMargin) + (footer ? footerHeight + SPACING.sm : 0);
  useFocusEffect(useCallback(() => positionToast?.(toastOffset), [positionToast, toastOffset]));

  const stickyFooter = (
    <KeyboardStickyView offset={{ opened: bottomMargin - SPACING.sm }}>
      <View style={[styles.footer, { paddingBottom: bottomMargin, backgroundColor: footerColor }]}>
        <ToastSpacer />
        <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)} style={styles.footerContent}>
          {footer}
        </View>
      </View>
    </KeyboardStickyView>
  );

  return (
    <Screen footer={footer ? stickyFooter : <ToastSpacer extraHeight={bottomMargin} />}>
      <NavigationHeader {...headerProps} />
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollViewRef}
          bottomOffset={footerHeight + FOCUSED_INPUT_MARGIN}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}
        >
          <View
            ref={contentRef}
            collapsable={false}
            style={[styles.content, { paddingBottom: footer ? SPACING.md : bottomMargin }]}
          >
            <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
          </View>
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.listContent}>{children}</View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  listContent: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
  footer: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.lg },
  footerContent: { gap: SPACING.sm },
});
