import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { SPACING } from './theme';

interface InfoCardProps {
  items: { icon: IconName; title: string; message: string }[];
}

export function InfoCard({ items }: InfoCardProps): ReactNode {
  return (
    <Card separatorInset={68}>
      {items.map(({ icon, title, message }) => (
        <View key={title} accessible style={styles.row}>
          <IconTile icon={icon} />
          <View style={styles.texts}>
            <AppText variant="rowTitle">{title}</AppText>
            <AppText color="textSecondary">{message}</AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md },
  texts: { flex: 1, justifyContent: 'center' },
});
