import { createSlice, original } from '@reduxjs/toolkit';

import { findReceipt } from '@/db/shards';

import { createDraft, discardDraft, refreshDrafts } from './thunks/drafts';
import { replaceShards } from './thunks/persist';
import type { RootState } from './types';

const initialState: RootState['drafts'] = [];

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(refreshDrafts.fulfilled, (_state, { payload }) => payload)
      .addCase(createDraft.fulfilled, (state, { payload }) => {
        if (!state.includes(payload)) state.push(payload);
      })
      .addCase(discardDraft.fulfilled, (state, { meta }) => original(state)?.filter((id) => id !== meta.arg))
      .addCase(replaceShards, (state, { payload }) => original(state)?.filter((id) => !findReceipt(payload, id)));
  },
});
