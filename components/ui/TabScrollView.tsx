import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useFloatingBarClearance } from './layout';
import { SPACING } from './theme';

export function TabScrollView({ children }: PropsWithChildren): ReactNode {
  const paddingBottom = useFloatingBarClearance();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.content, { paddingBottom }]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg, paddingHorizontal: SPACING.lg },
});
