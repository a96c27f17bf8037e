import { createSlice, freeze, original } from '@reduxjs/toolkit';

import type { Shards } from '@/db/shards';

import { replaceShards } from './archiveActions';
import { loadArchive } from './thunks/loadArchive';

const initialState: Shards = {};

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
