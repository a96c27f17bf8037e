import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { Icon } from '@/components/ui/Icon';
import { useIsSingleColumn } from '@/components/ui/layout';
import { MAX_BAR_FONT_SCALE, SPACING } from '@/components/ui/theme';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useRedux';
import { useShowReport } from '@/hooks/useShowReport';
import { selectSpendingChart } from '@/redux/selectors/list';
import { selectIsSelecting } from '@/redux/selectors/selection';

import { SpendingBars } from './SpendingBars';

export function SpendingCard(): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const showReport = useShowReport();
  const isSingleColumn = useIsSingleColumn();
  const today = useToday();
  const chart = useAppSelector(selectSpendingChart);
  const isSelecting = useAppSelector(selectIsSelecting);
  if (!chart) return null;

  const { month, total, bars } = chart;
  const isThisYear = month.startsWith(today.slice(0, 'YYYY'.length));

  return (
    <HapticPressable accessibilityHint={t('list.reportsHint')} disabled={isSelecting} onPress={() => showReport(month)}>
      <Card style={styles.card}>
        <View style={styles.texts}>
          <AppText variant="label" color="textSecondary">
            {t('list.spentIn', { month: formatDate(month, isThisYear ? 'month' : 'yearMonth') })}
          </AppText>
          <AppText variant="amount" numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {formatMoney(total)}
          </AppText>
        </View>
        {!isSingleColumn && <SpendingBars bars={bars} />}
        <Icon name="chevron-right" color="textSecondary" size={20} />
      </Card>
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  texts: { flexShrink: 1, marginRight: SPACING.sm },
});
