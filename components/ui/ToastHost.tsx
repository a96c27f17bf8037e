import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import type { ToastType } from '@/utils/toast';

import { useFloatingBarClearance } from './layout';
import { SPACING } from './theme';
import { ToastBody } from './ToastBody';
import { PositionToastContext, ToastHeightContext } from './toastContexts';

interface ToastHostProps {
  /** True while a sheet or a dialog is open, which leaves the top of the screen unused. */
  isAtTop: boolean;
  children: ReactNode;
}

/** Draws the toast above `children`, which end their scrolling content before it so that it covers nothing. */
export function ToastHost({ isAtTop, children }: ToastHostProps): ReactNode {
  const insets = useSafeAreaInsets();
  const floatingBarClearance = useFloatingBarClearance();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const [isVisible, setIsVisible] = useState(false);
  const [bodyHeight, setBodyHeight] = useState(0);
  const [position, setPosition] = useState<{ bottomOffset: number } | null>(null);

  // The next screen can set its position before the previous screen clears its own.
  const positionToast = useCallback((bottomOffset: number) => {
    const ownPosition = { bottomOffset };
    setPosition(ownPosition);
    return () => setPosition((current) => (current === ownPosition ? null : current));
  }, []);

  const config: Pick<ToastConfig, ToastType> = {
    success: (toast) => <ToastBody toast={toast} icon="check-circle" onHeightChange={setBodyHeight} />,
    info: (toast) => <ToastBody toast={toast} icon="information" onHeightChange={setBodyHeight} />,
    error: (toast) => <ToastBody toast={toast} icon="alert-circle" onHeightChange={setBodyHeight} />,
  };
  const height = bodyHeight + SPACING.sm;
  const bottom = position
    ? keyboardHeight + position.bottomOffset
    : Math.max(keyboardHeight + SPACING.sm, floatingBarClearance);

  return (
    <PositionToastContext value={positionToast}>
      <ToastHeightContext value={isVisible ? height : 0}>{children}</ToastHeightContext>
      <View style={[styles.area, { height }, isAtTop ? { top: insets.top } : { bottom }]}>
        <Toast
          config={config}
          position="bottom"
          bottomOffset={0}
          avoidKeyboard={false}
          onShow={() => setIsVisible(true)}
          onHide={() => setIsVisible(false)}
        />
      </View>
    </PositionToastContext>
  );
}

const styles = StyleSheet.create({
  // Clipped, so that the toast does not slide over the buttons under it.
  area: { position: 'absolute', left: 0, right: 0, overflow: 'hidden', pointerEvents: 'box-none' },
});
