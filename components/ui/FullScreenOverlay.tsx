import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ModalController } from '@/hooks/useModal';

import { Overlay } from './Overlay';
import { DARK_COLORS, ForcedColorsContext } from './theme';

/** Covers the screen in the dark scheme. `children` provide the close button. */
export function FullScreenOverlay({ modal, children }: { modal: ModalController; children: ReactNode }): ReactNode {
  return (
    <Overlay variant="fullScreen" isOpen={modal.isOpen} onClose={modal.close}>
      <StatusBar style="light" />
      <View style={styles.backdrop}>
        <ForcedColorsContext value={DARK_COLORS}>{children}</ForcedColorsContext>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: DARK_COLORS.backgroundTop },
});
