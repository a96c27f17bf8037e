import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING, useColors } from '@/components/ui/theme';
import { useFormat } from '@/hooks/useFormat';

import type { ListSection } from './listItems';

export function SectionHeader({ section, isSticky }: { section: ListSection; isSticky: boolean }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatDate, formatMoney, formatTotals } = useFormat();
  const { receiptCount, missingAmountCount, totals } = section.summary;
  const [mainTotal, ...furtherTotals] = totals;
  const stickyStyle = { backgroundColor: colors.backgroundTop, boxShadow: `0 1px 0 ${colors.border}` };

  const hasLongCount = missingAmountCount > 0;
  const countText = t('common.receiptCount', { count: receiptCount });
  const count = (
    <AppText variant="caption" color="textSecondary">
      {hasLongCount ? t('list.withoutAmount', { countText, count: missingAmountCount }) : countText}
    </AppText>
  );

  // The sticky header is a copy of one in the list, so the screen reader skips it.
  return (
    <View accessible role="heading" aria-hidden={isSticky} style={[styles.header, isSticky && stickyStyle]}>
      <View style={styles.line}>
        <AppText variant="rowTitle">
          {section.month ? formatDate(section.month, 'yearMonth') : t('list.printedMatches')}
        </AppText>
        {!hasLongCount && count}
        {mainTotal && (
          <AppText variant="rowAmount" style={styles.totals}>
            {formatMoney(mainTotal)}
          </AppText>
        )}
      </View>
      <View style={styles.line}>
        {hasLongCount && count}
        {furtherTotals.length > 0 && (
          <AppText variant="caption" color="textSecondary" style={styles.totals}>
            {formatTotals(furtherTotals)}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm, paddingHorizontal: SPACING.lg + SPACING.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  totals: { flexGrow: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
