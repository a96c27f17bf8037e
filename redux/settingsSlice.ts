import { createSlice } from '@reduxjs/toolkit';

import { createDefaultSettings } from '@/domain/settings';

import { replaceSettings } from './archiveActions';
import { loadArchive } from './thunks/loadArchive';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: createDefaultSettings(null),
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(loadArchive.fulfilled, (_state, { payload }) => payload.settings)
      .addCase(replaceSettings, (_state, { payload }) => payload);
  },
});
