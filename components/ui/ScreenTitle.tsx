import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { MAX_BAR_FONT_SCALE, SPACING } from './theme';

export function ScreenTitle({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="title" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACING.lg + SPACING.xs,
    paddingRight: SPACING.lg,
  },
});
