import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SummaryLine } from '@/components/common/SummaryLine';
import { SPACING, useColors } from '@/components/ui/theme';
import type { ReceiptSummary } from '@/domain/totals';
import { useFormat } from '@/hooks/useFormat';

interface SectionHeaderProps {
  month: string | null;
  summary: ReceiptSummary;
  isSticky: boolean;
}

export function SectionHeader({ month, summary, isSticky }: SectionHeaderProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatDate } = useFormat();
  // The sticky header is a copy of one in the list, so the screen reader skips it.
  return (
    <View
      aria-hidden={isSticky}
      style={[
        styles.header,
        isSticky && { backgroundColor: colors.backgroundTop, boxShadow: `0 1px 0 ${colors.border}` },
      ]}
    >
      <SummaryLine title={month ? formatDate(month, 'yearMonth') : t('list.printedMatches')} summary={summary} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm, paddingHorizontal: SPACING.lg },
});
