import { createSlice } from '@reduxjs/toolkit';

import { FREE_ENTITLEMENT } from '@/domain/entitlement';

import { loadArchive } from './thunks/loadArchive';
import { persistEntitlement } from './thunks/persist';
import { setPurchasePending } from './thunks/purchase';
import type { RootState } from './types';

const initialState: RootState['entitlement'] = { stored: FREE_ENTITLEMENT, isPurchasePending: false };

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(loadArchive.fulfilled, (state, { payload }) => {
        state.stored = payload.entitlement;
      })
      .addCase(persistEntitlement.fulfilled, (state, { payload }) => {
        state.stored = payload;
      })
      .addCase(setPurchasePending, (state, { payload }) => {
        state.isPurchasePending = payload;
      });
  },
});
