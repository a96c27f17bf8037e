import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useIsSingleColumn } from '@/components/ui/layout';
import { SPACING, useColors } from '@/components/ui/theme';
import { useFormat } from '@/hooks/useFormat';

import type { ListSection } from './listItems';

export function SectionHeader({ section, isSticky }: { section: ListSection; isSticky: boolean }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatDate, formatMoney, formatTotals } = useFormat();
  const isSingleColumn = useIsSingleColumn();
  const { receiptCount, missingAmountCount, totals } = section.summary;
  const [mainTotal, ...furtherTotals] = totals;
  const countText = t('common.receiptCount', { count: receiptCount });
  const stickyStyle = { backgroundColor: colors.backgroundTop, boxShadow: `0 1px 0 ${colors.border}` };

  // The sticky header is a copy of one in the list, so the screen reader skips it.
  return (
    <View
      accessible
      role="heading"
      aria-hidden={isSticky}
      style={[styles.header, !isSingleColumn && styles.columns, isSticky && stickyStyle]}
    >
      <View style={[styles.titles, !isSingleColumn && styles.titleColumn]}>
        <AppText variant="rowTitle">
          {section.month ? formatDate(section.month, 'yearMonth') : t('list.printedMatches')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {missingAmountCount > 0 ? t('list.withoutAmount', { countText, count: missingAmountCount }) : countText}
        </AppText>
      </View>
      <View style={!isSingleColumn && styles.totalColumn}>
        {mainTotal && <AppText variant="rowAmount">{formatMoney(mainTotal)}</AppText>}
        {furtherTotals.length > 0 && (
          <AppText variant="caption" color="textSecondary" style={styles.furtherTotals}>
            {formatTotals(furtherTotals)}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm, paddingHorizontal: SPACING.lg + SPACING.xs },
  columns: { flexDirection: 'row', alignItems: 'flex-start', columnGap: SPACING.sm },
  titles: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  titleColumn: { flex: 1 },
  totalColumn: { maxWidth: '50%' },
  furtherTotals: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
