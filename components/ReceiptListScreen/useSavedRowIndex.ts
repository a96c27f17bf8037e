import { useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback, useMemo } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/useRedux';
import { clearSavedReceipt } from '@/redux/listSlice';
import { selectSavedReceipt } from '@/redux/selectors/list';

import { findRowIndex, type ListItem } from './listItems';

/** Returns the index of the receipt that was just saved, during the next visit to the list. Otherwise -1. */
export function useSavedRowIndex(items: ListItem[]): number {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const receipt = useAppSelector(selectSavedReceipt);

  useFocusEffect(useCallback(() => () => void dispatch(clearSavedReceipt()), [dispatch]));

  return useMemo(() => (receipt && isFocused ? findRowIndex(items, receipt) : -1), [items, receipt, isFocused]);
}
