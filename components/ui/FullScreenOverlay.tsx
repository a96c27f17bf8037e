import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ModalController } from '@/hooks/useModal';

import { useBottomMargin } from './layout';
import { Overlay } from './Overlay';
import { DARK_COLORS, ForcedColorsContext } from './theme';

interface FullScreenOverlayProps {
  modal: Pick<ModalController, 'isOpen' | 'closeModal'>;
  children: ReactNode;
}

/** Covers the screen in the dark scheme. `children` provide the close button. */
export function FullScreenOverlay({ modal, children }: FullScreenOverlayProps): ReactNode {
  const padding = { paddingTop: useSafeAreaInsets().top, paddingBottom: useBottomMargin() };
  return (
    <Overlay variant="fullScreen" isOpen={modal.isOpen} onClose={modal.closeModal}>
      <StatusBar style="light" />
      <View style={[styles.backdrop, padding]}>
        <ForcedColorsContext value={DARK_COLORS}>{children}</ForcedColorsContext>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: DARK_COLORS.backgroundTop },
});
