import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { ModalController } from '@/hooks/useModal';
import { useServices } from '@/hooks/useServices';

import { useColors } from './theme';

interface OverlayProps {
  modal: ModalController;
  /** Called for a tap outside, Android's back and the screen reader's escape gesture. */
  onRequestClose?: () => void;
  children: ReactNode;
}

export function Overlay({ modal, onRequestClose = modal.close, children }: OverlayProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { notifier } = useServices();

  // An open modal would cover the receipt that a notification opens.
  const handleNotificationPress = useEffectEvent(onRequestClose);
  useEffect(
    () => (modal.isOpen ? notifier.onNotificationPress(() => handleNotificationPress()) : undefined),
    [modal.isOpen, notifier],
  );

  return (
    <Modal
      visible={modal.isOpen}
      onRequestClose={onRequestClose}
      onDismiss={modal.handleDismiss}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView collapsable={false} onAccessibilityEscape={onRequestClose} style={styles.root}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onRequestClose}
          onAccessibilityTap={onRequestClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
        {children}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, justifyContent: 'center' },
});
