import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { MAX_BAR_FONT_SCALE, SPACING } from '@/components/ui/theme';
import type { Report } from '@/domain/report/buildReport';

import { CurrencySelect } from './CurrencySelect';
import { MonthChart } from './MonthChart';
import { TotalNotes } from './TotalNotes';
import { useFormatTotal } from './useFormatTotal';

// A longer total does not fit a 320 px screen in the largest type.
const MAX_LARGE_TOTAL_LENGTH = 12;

export function TotalCard({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const formatTotal = useFormatTotal();
  const totalText = formatTotal(report.receiptCount === 0 ? 0 : report.totalMinor, report.currency);

  return (
    <Card style={styles.card}>
      <View style={styles.headline}>
        <View accessible style={styles.total}>
          <AppText variant="label" color="textSecondary">
            {t('reports.spent', { count: report.receiptCount })}
          </AppText>
          <AppText
            variant={totalText.length > MAX_LARGE_TOTAL_LENGTH ? 'amount' : 'largeAmount'}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {totalText}
          </AppText>
        </View>
        {report.currencyTotals.length > 1 && <CurrencySelect report={report} />}
      </View>
      <TotalNotes report={report} />
      <MonthChart report={report} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', justifyContent: 'space-between' },
  total: { flexShrink: 1 },
});
