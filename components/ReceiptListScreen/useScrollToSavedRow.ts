import type { FlashListRef } from '@shopify/flash-list';
import { useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback, useEffect, useMemo, type RefObject } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/useRedux';
import { clearSavedReceipt } from '@/redux/listSlice';
import { selectSavedReceipt } from '@/redux/selectors/list';

import { findRowIndex, type ListItem } from './listItems';

async function centerRow(list: FlashListRef<ListItem>, index: number): Promise<void> {
  await list.scrollToIndex({ index, viewPosition: 0.5 });
  // `scrollToIndex` measures the row, but stops before the bottom padding, which leaves a last row under the tab bar.
  const layout = list.getLayout(index);
  if (!layout) return;
  const offset = list.getFirstItemOffset() + layout.y - (list.getWindowSize().height - layout.height) / 2;
  list.scrollToOffset({ offset: Math.max(offset, 0), animated: true });
}

/** Scrolls to the receipt that was just saved, at the next visit to the list. Returns its index in `items`, or -1. */
export function useScrollToSavedRow(
  listRef: RefObject<FlashListRef<ListItem> | null>,
  items: ListItem[],
  hasLayout: boolean,
): number {
  const dispatch = useAppDispatch();
  const isVisible = useIsFocused() && hasLayout;
  const receipt = useAppSelector(selectSavedReceipt);
  const index = useMemo(() => (receipt && isVisible ? findRowIndex(items, receipt) : -1), [items, receipt, isVisible]);

  useEffect(() => {
    if (listRef.current && index >= 0) void centerRow(listRef.current, index);
  }, [listRef, index]);
  useFocusEffect(useCallback(() => () => void dispatch(clearSavedReceipt()), [dispatch]));

  return index;
}
