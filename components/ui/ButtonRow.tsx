import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from './theme';

export function ButtonRow({ secondary, primary }: { secondary: ReactNode; primary: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      {secondary}
      <View style={styles.primary}>{primary}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  primary: { flex: 1 },
});
