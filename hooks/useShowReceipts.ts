import { router } from 'expo-router';

import type { ReceiptFilter } from '@/domain/filter';
import { resetList } from '@/redux/listSlice';

import { useAppDispatch } from './useRedux';

/** Returns a function that opens the Receipts tab on exactly the receipts that meet `conditions`. */
export function useShowReceipts(): (conditions: Partial<ReceiptFilter>) => void {
  const dispatch = useAppDispatch();
  return (conditions) => {
    dispatch(resetList(conditions));
    router.navigate('/');
  };
}
