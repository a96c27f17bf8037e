import { createSlice, freeze, original } from '@reduxjs/toolkit';

import { loadArchive } from './thunks/loadArchive';
import { replaceShards } from './thunks/persist';
import type { RootState } from './types';

const initialState: RootState['receipts'] = {};

// Immer does not traverse a frozen result, so the shallow `freeze` saves a visit to every receipt.
export const receiptsSlice = createSlice({
  name: 'receipts',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(loadArchive.fulfilled, (_state, { payload }) => freeze(payload.shards))
      .addCase(replaceShards, (state, { payload }) => freeze({ ...original(state), ...payload }));
  },
});
