import { canAddReceipt } from '@/domain/entitlement';
import type { RootState } from '@/redux/types';

import { selectReceiptCount } from './receipts';

export function selectIsPro(state: RootState): boolean {
  return state.entitlement.stored.isPro;
}

export function selectCanAddReceipt(state: RootState): boolean {
  return canAddReceipt(selectReceiptCount(state), selectIsPro(state));
}
