import { createSlice } from '@reduxjs/toolkit';

import { createDefaultSettings } from '@/db/storedValues';

import { loadArchive } from './thunks/loadArchive';
import { persistSettings } from './thunks/persist';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: createDefaultSettings(null),
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(loadArchive.fulfilled, (_state, { payload }) => payload.settings)
      .addCase(persistSettings.fulfilled, (_state, { payload }) => payload);
  },
});
