import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ValueLine } from '@/components/common/backup/ValueLine';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/components/ui/theme';
import { SUMMARY_COUNT_NAMES, type RestoreSummary } from '@/domain/backup/summary';

export function SummaryCard({ summary }: { summary: RestoreSummary }): ReactNode {
  const { t, i18n } = useTranslation();
  const countNames = SUMMARY_COUNT_NAMES.filter((countName) => summary[countName] > 0);
  if (countNames.length === 0) return null;

  return (
    <Card separatorInset={0} style={styles.card}>
      {countNames.map((countName) => (
        <ValueLine
          key={countName}
          label={t(`restore.${countName}`)}
          value={summary[countName].toLocaleString(i18n.language)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.lg },
});
