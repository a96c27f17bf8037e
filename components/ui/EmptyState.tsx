import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { RADIUS, SPACING, useColors } from './theme';

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconName;
  illustration?: ReactNode;
  /** The buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ title, message, icon, illustration, children }: EmptyStateProps): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.container}>
      {illustration}
      {icon && (
        <View style={[styles.circle, { backgroundColor: colors.primarySoft }]}>
          <Icon name={icon} color="primary" size={40} />
        </View>
      )}
      <AppText role="heading" variant="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered style={styles.message}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.lg },
  circle: { width: 84, height: 84, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  title: { marginTop: SPACING.lg },
  message: { alignSelf: 'stretch', marginTop: SPACING.sm },
  actions: { alignSelf: 'stretch', gap: SPACING.sm, marginTop: SPACING.xl },
});
