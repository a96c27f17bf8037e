import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/components/ui/theme';
import type { ReceiptSummary } from '@/domain/totals';
import { useFormat } from '@/hooks/useFormat';

interface SummaryLineProps {
  summary: ReceiptSummary;
  /** Makes the line a section heading. */
  title?: string;
}

/** A count on the left and the totals per currency on the right, which wrap to a second line when they are long. */
export function SummaryLine({ summary, title }: SummaryLineProps): ReactNode {
  const { t } = useTranslation();
  const { formatTotals } = useFormat();
  const note =
    title && summary.missingAmountCount > 0
      ? t('list.withoutAmount', { count: summary.missingAmountCount })
      : t('common.receiptCount', { count: summary.receiptCount });

  return (
    <View accessible role={title ? 'heading' : undefined} style={styles.line}>
      {title !== undefined && <AppText variant="rowTitle">{title}</AppText>}
      <AppText variant={title ? 'caption' : 'body'} color="textSecondary">
        {note}
      </AppText>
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
