import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ModalController } from '@/hooks/useModal';

import { Overlay } from './Overlay';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { SPACING } from './theme';
import { ToastSpacer } from './ToastSpacer';

interface SheetProps extends Omit<SheetPanelProps, 'onClose'> {
  modal: ModalController;
  /** False lets a shared file open Review, which closes the sheet. */
  isForm?: boolean;
}

/** A bottom sheet. Its children are mounted only while it is shown, so their state starts fresh each time. */
export function Sheet({ modal, isForm = true, ...panelProps }: SheetProps): ReactNode {
  const paddingTop = useSafeAreaInsets().top + SPACING.xl;
  return (
    <Overlay variant="sheet" isForm={isForm} isOpen={modal.isOpen} onClose={modal.closeModal}>
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={[styles.container, { paddingTop }]}>
        <ToastSpacer />
        <SheetPanel {...panelProps} onClose={modal.closeModal} />
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
});
