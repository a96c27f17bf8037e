import { createSlice } from '@reduxjs/toolkit';

import { FREE_ENTITLEMENT } from '@/domain/entitlement';
import type { Entitlement } from '@/domain/records';

import { replaceEntitlement } from './archiveActions';
import { loadArchive } from './thunks/loadArchive';
import { setPurchasePending } from './thunks/purchase';

export interface EntitlementState {
  stored: Entitlement;
  isPurchasePending: boolean;
}

const initialState: EntitlementState = { stored: FREE_ENTITLEMENT, isPurchasePending: false };

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(loadArchive.fulfilled, (state, { payload }) => {
        state.stored = payload.entitlement;
      })
      .addCase(replaceEntitlement, (state, { payload }) => {
        state.stored = payload;
      })
      .addCase(setPurchasePending, (state, { payload }) => {
        state.isPurchasePending = payload;
      });
  },
});
