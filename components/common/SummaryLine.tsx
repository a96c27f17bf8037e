import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/components/ui/theme';
import type { ReceiptSummary } from '@/domain/totals';
import { useFormat } from '@/hooks/useFormat';

/** A count on the left and the main total on the right, above the totals in further currencies. */
export function SummaryLine({ summary }: { summary: ReceiptSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatTotals } = useFormat();
  const [mainTotal, ...furtherTotals] = summary.totals;

  return (
    <View accessible style={styles.line}>
      <AppText color="textSecondary">{t('common.receiptCount', { count: summary.receiptCount })}</AppText>
      {mainTotal && (
        <AppText variant="rowAmount" style={styles.mainTotal}>
          {formatMoney(mainTotal)}
        </AppText>
      )}
      {furtherTotals.length > 0 && (
        <AppText variant="caption" color="textSecondary" style={styles.furtherTotals}>
          {formatTotals(furtherTotals)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  mainTotal: { flexGrow: 1 },
  furtherTotals: { width: '100%', textAlign: 'right' },
});
