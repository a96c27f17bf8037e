import { createSlice, type PayloadAction, type SerializedError } from '@reduxjs/toolkit';

import type { EntitlementChange } from '@/domain/entitlement';

export type BillingOperation = 'purchase' | 'restore' | 'activation';

export type PurchaseOutcome =
  { type: EntitlementChange | 'nothingToRestore' } | { type: `${BillingOperation}Failed`; error: SerializedError };

export interface PurchaseState {
  runningOperation: BillingOperation | null;
  /** Kept until the user has seen it. */
  outcome: PurchaseOutcome | null;
  /** Upgrade shows `outcome` in a banner. On any other screen it is a toast. */
  isUpgradeOpen: boolean;
}

const initialState: PurchaseState = { runningOperation: null, outcome: null, isUpgradeOpen: false };

export const purchaseSlice = createSlice({
  name: 'purchase',
  initialState,
  reducers: {
    startBillingOperation(state, { payload }: PayloadAction<BillingOperation>) {
      state.runningOperation = payload;
      state.outcome = null;
    },
    finishBillingOperation(state) {
      state.runningOperation = null;
    },
    setPurchaseOutcome(state, { payload }: PayloadAction<PurchaseOutcome | null>) {
      state.outcome = payload;
    },
    setUpgradeOpen(state, { payload }: PayloadAction<boolean>) {
      state.isUpgradeOpen = payload;
      // Upgrade closes itself when Pro starts, so it has shown every outcome but that one.
      if (!payload && state.outcome?.type !== 'activated') state.outcome = null;
    },
  },
});

export const { startBillingOperation, finishBillingOperation, setPurchaseOutcome, setUpgradeOpen } =
  purchaseSlice.actions;
