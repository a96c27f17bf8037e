import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { SPACING } from './theme';

export function Footnote({ text, isCentered }: { text: string; isCentered?: boolean }): ReactNode {
  return (
    <AppText variant="caption" color="textSecondary" isCentered={isCentered} style={styles.footnote}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: SPACING.xs },
});
