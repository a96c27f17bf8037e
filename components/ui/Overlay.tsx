import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { ModalController } from '@/hooks/useModal';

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
      <GestureHandlerRootView onAccessibilityEscape={onRequestClose} style={styles.root}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onRequestClose}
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
