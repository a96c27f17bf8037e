import { createSlice, type PayloadAction, type SerializedError } from '@reduxjs/toolkit';

import { FREE_ENTITLEMENT } from '@/domain/entitlement';
import type { Entitlement } from '@/domain/records';

import { replaceEntitlement } from './archiveActions';
import { loadArchive } from './thunks/loadArchive';

export interface EntitlementState {
  stored: Entitlement;
  /** A paid purchase whose write failed with `error`. After a restart, billing reports it again. */
  unsavedPurchase: { purchaseToken: string; error: SerializedError } | null;
}

const initialState: EntitlementState = { stored: FREE_ENTITLEMENT, unsavedPurchase: null };

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    setUnsavedPurchase(state, { payload }: PayloadAction<EntitlementState['unsavedPurchase']>) {
      state.unsavedPurchase = payload;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(loadArchive.fulfilled, (state, { payload }) => {
        state.stored = payload.entitlement;
      })
      .addCase(replaceEntitlement, (_state, { payload }) => ({ stored: payload, unsavedPurchase: null }));
  },
});

export const { setUnsavedPurchase } = entitlementSlice.actions;
