import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, useColors } from '@/components/ui/theme';
import type { SpendingChart } from '@/domain/spending';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 36;

/** A month whose refunds exceed its purchases has the lowest bar. */
export function SpendingBars({ bars }: Pick<SpendingChart, 'bars'>): ReactNode {
  const colors = useColors();
  const maxTotalMinor = Math.max(1, ...bars.map((bar) => bar.totalMinor));

  return (
    <View style={styles.bars}>
      {bars.map(({ month, totalMinor }, index) => {
        const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * totalMinor) / maxTotalMinor);
        const backgroundColor = index === bars.length - 1 ? colors.brand : colors.chartBar;
        return <View key={month} style={[styles.bar, { height, backgroundColor }]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {
    flex: 1,
    height: MAX_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    overflow: 'hidden',
  },
  bar: { flex: 1, maxWidth: 14, borderRadius: 4 },
});
