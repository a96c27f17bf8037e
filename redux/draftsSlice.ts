import { createSlice, original } from '@reduxjs/toolkit';

import { excludeSavedDrafts } from '@/domain/drafts';
import type { Draft } from '@/domain/records';

import { replaceDrafts, replaceShards } from './archiveActions';
import { loadArchive } from './thunks/loadArchive';

const initialState: Draft[] = [];

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(loadArchive.fulfilled, (_state, { payload }) => payload.drafts)
      .addCase(replaceDrafts, (_state, { payload }) => payload)
      .addCase(replaceShards, (state, { payload }) =>
        excludeSavedDrafts(original(state) ?? [], Object.values(payload).flat()),
      );
  },
});
