import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IncompleteBanner } from '@/components/common/export/IncompleteBanner';
import { CardSegment } from '@/components/ui/CardSegment';
import { EmptyState } from '@/components/ui/EmptyState';
import { useFloatingBarClearance } from '@/components/ui/layout';
import { SPACING } from '@/components/ui/theme';
import { formatPeriod, getPeriodRange } from '@/domain/period';
import type { Report } from '@/domain/report/buildReport';
import { useAppSelector } from '@/hooks/useRedux';
import { useShowReceipts } from '@/hooks/useShowReceipts';
import { selectLanguage } from '@/redux/selectors/settings';

import { BreakdownHeader } from './BreakdownHeader';
import { listBreakdownItems, type BreakdownItem, type Grouping } from './breakdownItems';
import { BreakdownRow } from './BreakdownRow';
import { PeriodControls } from './PeriodControls';
import { TotalCard } from './TotalCard';

export function ReportList({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const showReceipts = useShowReceipts();
  const paddingBottom = useFloatingBarClearance();
  const language = useAppSelector(selectLanguage);
  const listRef = useRef<FlashListRef<BreakdownItem>>(null);
  const [grouping, setGrouping] = useState<Grouping>('tags');
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [report.period]);

  const { period, currency } = report;
  const dateRange = getPeriodRange(period);
  const reportConditions = { dateRange, currency: report.currencyTotals.length > 1 ? currency : null };
  const items = listBreakdownItems(report, grouping, t);
  const maxTotalMinor = items.reduce((max, { totalMinor }) => Math.max(max, totalMinor ?? 0), 1);

  function renderItem({ item, index }: ListRenderItemInfo<BreakdownItem>): ReactElement {
    return (
      <View style={styles.item}>
        <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
          <BreakdownRow
            item={item}
            currency={currency}
            fraction={Math.max(0, item.totalMinor ?? 0) / maxTotalMinor}
            onPress={() => showReceipts({ ...reportConditions, ...item.conditions })}
          />
        </CardSegment>
      </View>
    );
  }

  const header = (
    <View style={styles.header}>
      <PeriodControls period={period} />
      <TotalCard report={report} />
      <IncompleteBanner
        receipts={report.incompleteReceipts}
        onShow={() => showReceipts({ dateRange, missingField: 'dateOrAmount' })}
      />
      {items.length > 0 ? (
        <BreakdownHeader grouping={grouping} hasOverlappingTags={report.hasOverlappingTags} onChange={setGrouping} />
      ) : (
        <EmptyState
          title={t('reports.emptyPeriodTitle', { period: formatPeriod(period, language) })}
          message={t('reports.emptyPeriodMessage')}
        />
      )}
    </View>
  );

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  // FlashList can leave a pixel between two items, which shows as a line across a card without separators.
  item: { marginBottom: -1 },
});
