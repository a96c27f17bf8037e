import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFloatingBarClearance } from './layout';
import { useColors } from './theme';
import { ToastSpacer } from './ToastSpacer';

interface ScreenProps {
  children: ReactNode;
  /** Must include a `ToastSpacer`. Without it, the screen is a tab, whose toast is above the floating bar. */
  footer?: ReactNode;
}

export function Screen({ children, footer }: ScreenProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const floatingBarClearance = useFloatingBarClearance();
  return (
    <LinearGradient
      colors={[colors.backgroundTop, colors.backgroundBottom]}
      locations={[0.18, 1]}
      style={[styles.screen, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      {children}
      {footer ?? <ToastSpacer extraHeight={floatingBarClearance} />}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
