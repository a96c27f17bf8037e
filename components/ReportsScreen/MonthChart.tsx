import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { MAX_BAR_FONT_SCALE, SPACING, useColors } from '@/components/ui/theme';
import type { Period } from '@/domain/period';
import type { Report } from '@/domain/report/buildReport';
import { useFormat } from '@/hooks/useFormat';
import { useAppDispatch } from '@/hooks/useRedux';
import { changeReport } from '@/redux/reportSlice';

const CHART_HEIGHT = 68;
const MIN_BAR_HEIGHT = 4;
const BAR_RADIUS = 6;

/** A negative month hangs below the baseline. */
export function MonthChart({ report: { period, currency, monthTotals } }: { report: Report }): ReactNode {
  const colors = useColors();
  const dispatch = useAppDispatch();
  const { formatDate, formatMoney } = useFormat();
  const chartEndMonth = monthTotals.at(-1)?.month ?? null;
  const totals = monthTotals.map(({ totalMinor }) => totalMinor);
  const minTotalMinor = Math.min(0, ...totals);
  const scale = (CHART_HEIGHT - MIN_BAR_HEIGHT) / (Math.max(0, ...totals) - minTotalMinor || 1);

  function getBarColor(month: Period, totalMinor: number): string {
    const isHighlighted = month === period || (month.startsWith(period) && totalMinor !== 0);
    return isHighlighted ? colors.brand : colors.chartBar;
  }

  return (
    <View style={styles.chart}>
      {monthTotals.map(({ month, totalMinor }) => (
        <HapticPressable
          key={month}
          role="radio"
          aria-label={`${formatDate(month, 'yearMonth')}: ${formatMoney({ totalMinor, currency })}`}
          aria-checked={month === period}
          onPress={() => dispatch(changeReport({ period: month, currency, chartEndMonth }))}
          style={styles.column}
        >
          <View style={styles.track}>
            <View
              style={{
                height: MIN_BAR_HEIGHT + Math.abs(totalMinor) * scale,
                marginBottom: (Math.min(0, totalMinor) - minTotalMinor) * scale,
                borderRadius: BAR_RADIUS,
                backgroundColor: getBarColor(month, totalMinor),
              }}
            />
          </View>
          <AppText
            variant="tag"
            color={month === period ? 'text' : 'textSecondary'}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={month !== period && styles.regularLabel}
          >
            {formatDate(month, 'narrowMonth')}
          </AppText>
        </HapticPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', marginTop: SPACING.md, marginHorizontal: -SPACING.xs },
  column: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  track: { width: '78%', height: CHART_HEIGHT, justifyContent: 'flex-end' },
  regularLabel: { fontWeight: '400' },
});
