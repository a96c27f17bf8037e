import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Overlay } from './Overlay';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { SPACING } from './theme';

/** A bottom sheet. Its children are mounted only while it is shown, so their state starts fresh each time. */
export function Sheet(props: SheetPanelProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Overlay modal={props.modal}>
      <KeyboardAvoidingView behavior="padding" style={[styles.container, { paddingTop: insets.top + SPACING.xl }]}>
        <SheetPanel {...props} />
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
