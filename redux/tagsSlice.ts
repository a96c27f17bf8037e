import { createSlice } from '@reduxjs/toolkit';

import type { Tag } from '@/domain/records';

import { replaceTags } from './archiveActions';
import { loadArchive } from './thunks/loadArchive';

const initialState: Tag[] = [];

export const tagsSlice = createSlice({
  name: 'tags',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(loadArchive.fulfilled, (_state, { payload }) => payload.tags)
      .addCase(replaceTags, (_state, { payload }) => payload);
  },
});
