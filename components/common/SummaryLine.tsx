import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/components/ui/theme';
import type { ReceiptSummary } from '@/domain/totals';
import { useFormat } from '@/hooks/useFormat';

/** A count on the left and the totals per currency on the right, which wrap to a second line when they are long. */
export function SummaryLine({ summary }: { summary: ReceiptSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatTotals } = useFormat();

  return (
    <View accessible style={styles.line}>
      <AppText color="textSecondary">{t('common.receiptCount', { count: summary.receiptCount })}</AppText>
      <AppText variant="rowAmount" style={styles.totals}>
        {formatTotals(summary.totals)}
      </AppText>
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
  totals: { flexGrow: 1, flexShrink: 1, fontSize: 15 },
});
