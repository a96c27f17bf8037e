import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Platform, View, type ModalProps } from 'react-native';

export const MODAL_TEST_ID = 'modal';

const DISMISSAL_MILLISECONDS = 50;

let presentedCount = 0;

/** On iOS a modal stays presented during its dismissal, then calls `onDismiss`, and blocks other modals until then. */
export function MockModal({ visible = true, onDismiss, children, ...props }: ModalProps): ReactNode {
  const isIos = Platform.OS === 'ios';
  const [isPresented, setIsPresented] = useState(visible);
  if (visible !== isPresented && (visible || !isIos)) setIsPresented(visible);

  const finishDismissal = useEffectEvent(() => {
    setIsPresented(false);
    onDismiss?.();
  });

  useEffect(() => {
    if (visible || !isPresented) return undefined;
    const timeoutId = setTimeout(() => finishDismissal(), DISMISSAL_MILLISECONDS);
    return () => clearTimeout(timeoutId);
  }, [visible, isPresented]);

  useEffect(() => {
    if (!isIos || !isPresented) return undefined;
    if (presentedCount > 0) console.error(`iOS cannot present a modal while presentedCount=${presentedCount}`);
    presentedCount += 1;
    return () => {
      presentedCount -= 1;
    };
  }, [isIos, isPresented]);

  if (!isPresented) return null;
  return (
    <View {...props} testID={MODAL_TEST_ID}>
      {children}
    </View>
  );
}
