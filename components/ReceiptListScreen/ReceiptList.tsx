import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { memo, useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFloatingBarClearance } from '@/components/ui/layout';
import { SPACING } from '@/components/ui/theme';
import { isFilterActive, type ReceiptFilter } from '@/domain/filter';
import type { SearchResult } from '@/domain/search/searchSections';
import { useToday } from '@/hooks/useNow';
import { useAppDispatch, useAppSelector } from '@/hooks/useRedux';
import { clearSavedReceipt } from '@/redux/listSlice';

import { ArchiveNotices } from './ArchiveNotices';
import { BackupPrompt } from './BackupPrompt';
import { buildListItems, getItemKey, type ListItem } from './listItems';
import { ReceiptRow } from './ReceiptRow';
import { ResultSummary } from './ResultSummary';
import { SectionHeader } from './SectionHeader';
import { SpendingCard } from './SpendingCard';
import { useScrollToSavedRow } from './useScrollToSavedRow';

interface ReceiptListProps {
  result: SearchResult;
  query: string;
  filter: ReceiptFilter;
}

export const ReceiptList = memo(function ReceiptList({ result, query, filter }: ReceiptListProps): ReactNode {
  const dispatch = useAppDispatch();
  const today = useToday();
  const paddingBottom = useFloatingBarClearance();
  const sortKey = useAppSelector((state) => state.settings.sortKey);
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const [hasLayout, setHasLayout] = useState(false);
  const items = useMemo(() => buildListItems(result), [result]);
  const headerIndices = useMemo(() => items.flatMap((item, index) => (item.type === 'header' ? index : [])), [items]);
  const savedRowIndex = useScrollToSavedRow(listRef, items, hasLayout);
  const isFiltered = query !== '' || isFilterActive(filter);

  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [query, filter, sortKey]);

  function renderItem({ item, index, target }: ListRenderItemInfo<ListItem>): ReactElement | null {
    if (item.type === 'header') return <SectionHeader section={item.section} isSticky={target === 'StickyHeader'} />;

    const { section, rowIndex } = item;
    const receipt = section.receipts[rowIndex];
    if (!receipt) return null;
    return (
      <ReceiptRow
        receipt={receipt}
        isFirst={rowIndex === 0}
        isLast={rowIndex === section.receipts.length - 1}
        isHighlighted={index === savedRowIndex}
        today={today}
        printedQuery={section.month === null ? query : null}
      />
    );
  }

  const header = (
    <View style={styles.header}>
      <ArchiveNotices />
      {!isFiltered && <BackupPrompt />}
      {isFiltered ? <ResultSummary result={result} /> : <SpendingCard />}
    </View>
  );

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={(item) => item.type}
      stickyHeaderIndices={headerIndices}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{ disabled: true }}
      onLoad={() => setHasLayout(true)}
      onScrollBeginDrag={() => dispatch(clearSavedReceipt())}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom }}
    />
  );
});

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingHorizontal: SPACING.lg },
});
