import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Separator } from './Separator';
import { RADIUS, SPACING, useColors } from './theme';

export interface SegmentPosition {
  isFirst: boolean;
  isLast: boolean;
}

interface CardSegmentProps extends SegmentPosition {
  separatorInset?: number;
  children: ReactNode;
}

/** One row of a card in a virtualized list, where the rows have no common parent view. */
export function CardSegment({ isFirst, isLast, separatorInset, children }: CardSegmentProps): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      {!isFirst && separatorInset !== undefined && <Separator inset={separatorInset} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { marginHorizontal: SPACING.lg, borderLeftWidth: 1, borderRightWidth: 1 },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});
