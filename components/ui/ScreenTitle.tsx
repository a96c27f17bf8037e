import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { MAX_BAR_FONT_SCALE, SPACING } from './theme';

interface ScreenTitleProps {
  title: string;
  /** A text button at the end of the row. */
  action?: { label: string; icon?: IconName; onPress: () => void };
  /** Shown before `action`. */
  children?: ReactNode;
}

export function ScreenTitle({ title, action, children }: ScreenTitleProps): ReactNode {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="title" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.title}>
        {title}
      </AppText>
      {children}
      {action && <Button variant="link" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg + SPACING.xs,
    paddingRight: SPACING.lg,
  },
  title: { flex: 1 },
  action: { marginRight: -SPACING.lg },
});
