import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useIsCompactHeight } from '@/components/ui/layout';
import { RADIUS, SPACING, TONES, useColors, type Tone } from '@/components/ui/theme';

interface StatusCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message?: string;
}

export function StatusCard({ icon, tone, title, message }: StatusCardProps): ReactNode {
  const colors = useColors();
  const isCompact = useIsCompactHeight();
  const { foreground, background } = TONES[tone];

  return (
    <Card style={[styles.card, isCompact && styles.compactCard]}>
      <View style={[styles.circle, isCompact && styles.compactCircle, { backgroundColor: colors[background] }]}>
        <Icon name={icon} color={foreground} size={isCompact ? 24 : 32} />
      </View>
      <AppText role="heading" variant={isCompact ? 'rowTitle' : 'heading'} isCentered>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText variant={isCompact ? 'caption' : 'body'} color="textSecondary" isCentered>
          {message}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xl },
  compactCard: { paddingVertical: SPACING.md },
  circle: {
    width: 64,
    height: 64,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.md,
    borderRadius: RADIUS.pill,
  },
  compactCircle: { width: 44, height: 44, marginBottom: SPACING.xs },
});
