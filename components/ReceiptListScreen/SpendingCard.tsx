import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { MAX_BAR_FONT_SCALE, SPACING } from '@/components/ui/theme';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useRedux';
import { selectSpendingChart } from '@/redux/selectors/list';

import { SpendingBar } from './SpendingBar';

export function SpendingCard({ onMonthPress }: { onMonthPress: (month: string) => void }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const today = useToday();
  const chart = useAppSelector(selectSpendingChart);
  const [pressedMonth, setPressedMonth] = useState<string | null>(null);

  const selectedBar = chart?.bars.find((bar) => bar.month === pressedMonth) ?? chart?.bars.at(-1);
  if (!chart || !selectedBar) return null;

  const { bars, currency } = chart;
  const maxTotalMinor = Math.max(1, ...bars.map((bar) => bar.totalMinor));
  const isThisYear = selectedBar.month.startsWith(today.slice(0, 4));

  function selectMonth(month: string): void {
    setPressedMonth(month);
    onMonthPress(month);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.labels}>
        <AppText variant="label" color="textSecondary">
          {t('list.spentIn', { month: formatDate(selectedBar.month, isThisYear ? 'month' : 'yearMonth') })}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('list.chartPeriod')}
        </AppText>
      </View>
      <AppText variant="largeAmount" numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {formatMoney({ totalMinor: selectedBar.totalMinor, currency })}
      </AppText>
      <View style={styles.bars}>
        {bars.map(({ month, totalMinor }) => (
          <SpendingBar
            key={month}
            label={formatDate(month, 'narrowMonth')}
            accessibleName={`${formatDate(month, 'yearMonth')}: ${formatMoney({ totalMinor, currency })}`}
            fraction={totalMinor / maxTotalMinor}
            isSelected={month === selectedBar.month}
            onPress={() => selectMonth(month)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', marginBottom: 2 },
  bars: { flexDirection: 'row', marginTop: SPACING.sm, marginHorizontal: -3 },
});
