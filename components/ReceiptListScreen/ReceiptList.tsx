import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { memo, useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFloatingBarClearance } from '@/components/ui/layout';
import { SPACING } from '@/components/ui/theme';
import type { ReceiptFilter } from '@/domain/filter';
import type { SearchResult } from '@/domain/search';
import type { ReceiptSummary } from '@/domain/totals';
import { useToday } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useRedux';

import { ArchiveNotices } from './ArchiveNotices';
import { buildListItems, type ListItem } from './listItems';
import { ReceiptRow } from './ReceiptRow';
import { ResultSummary } from './ResultSummary';
import { SectionHeader } from './SectionHeader';
import { SpendingCard } from './SpendingCard';

interface ReceiptListProps {
  result: SearchResult;
  /** The count and totals of a search or filter result, shown in place of the spending card. */
  summary: ReceiptSummary | null;
  query: string;
  filter: ReceiptFilter;
}

export const ReceiptList = memo(function ReceiptList({ result, summary, query, filter }: ReceiptListProps): ReactNode {
  const today = useToday();
  const paddingBottom = useFloatingBarClearance();
  const sortKey = useAppSelector((state) => state.settings.sortKey);
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const items = useMemo(() => buildListItems(result), [result]);
  const headerIndices = useMemo(() => items.flatMap((item, index) => (item.type === 'header' ? index : [])), [items]);

  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [query, filter, sortKey]);

  function scrollToMonth(month: string): void {
    const index = items.findIndex((item) => item.key === month);
    if (index >= 0) void listRef.current?.scrollToIndex({ index, animated: true });
  }

  function renderItem({ item, target }: ListRenderItemInfo<ListItem>): ReactElement {
    if (item.type === 'header') {
      return <SectionHeader month={item.month} summary={item.summary} isSticky={target === 'StickyHeader'} />;
    }
    return (
      <ReceiptRow
        receipt={item.receipt}
        isFirst={item.isFirst}
        isLast={item.isLast}
        today={today}
        printedQuery={item.type === 'printedMatch' ? query : null}
      />
    );
  }

  const header = (
    <View style={styles.header}>
      <ArchiveNotices />
      {summary ? <ResultSummary summary={summary} /> : <SpendingCard onMonthPress={scrollToMonth} />}
    </View>
  );

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      stickyHeaderIndices={headerIndices}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom }}
    />
  );
});

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingTop: SPACING.sm, paddingHorizontal: SPACING.lg },
});
