import { createSlice } from '@reduxjs/toolkit';

import { loadArchive } from './thunks/loadArchive';
import { persistTags } from './thunks/persist';
import type { RootState } from './types';

const initialState: RootState['tags'] = [];

export const tagsSlice = createSlice({
  name: 'tags',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(loadArchive.fulfilled, (_state, { payload }) => payload.tags)
      .addCase(persistTags.fulfilled, (_state, { payload }) => payload);
  },
});
