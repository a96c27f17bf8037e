import { createSelector } from '@reduxjs/toolkit';

import { canAddReceipt, FREE_RECEIPT_LIMIT } from '@/domain/entitlement';
import type { PurchaseOutcome } from '@/redux/purchaseSlice';
import type { RootState } from '@/redux/types';

import { selectReceiptCount } from './receipts';

export function selectIsPro(state: RootState): boolean {
  return state.entitlement.stored.isPro;
}

/** Only a purchase and its refund set `verifiedAt`. */
export function selectHasProEnded(state: RootState): boolean {
  return !selectIsPro(state) && state.entitlement.stored.verifiedAt !== null;
}

export function selectCanAddReceipt(state: RootState): boolean {
  return canAddReceipt(selectReceiptCount(state), selectIsPro(state));
}

/** For the free tier, which can be over its limit after a refund. */
export function selectRemainingReceiptCount(state: RootState): number {
  return Math.max(FREE_RECEIPT_LIMIT - selectReceiptCount(state), 0);
}

/** Returns the outcome that still applies after it was reported, which Upgrade and Settings keep showing. */
export const selectPersistentOutcome = createSelector(
  [(state: RootState) => state.entitlement, selectHasProEnded, selectCanAddReceipt],
  ({ stored, unsavedPurchase }, hasProEnded, isBelowLimit): PurchaseOutcome | null => {
    if (unsavedPurchase) return { type: 'activationFailed', error: unsavedPurchase.error };
    if (stored.pendingSince !== null) return { type: 'pending' };
    return hasProEnded && !isBelowLimit ? { type: 'ended' } : null;
  },
);
