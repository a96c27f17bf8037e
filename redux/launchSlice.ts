import { createSlice } from '@reduxjs/toolkit';

import { getErrorCode, type ErrorCode } from '@/domain/errors';

import { replaceSettings } from './archiveActions';
import { loadArchive } from './thunks/loadArchive';

export interface LaunchState {
  status: 'loading' | 'ready' | 'failed';
  errorCode: ErrorCode | null;
  /** True until the stored settings have `CURRENT_SCHEMA_VERSION`. */
  hasOutdatedSettings: boolean;
}

const initialState: LaunchState = { status: 'loading', errorCode: null, hasOutdatedSettings: false };

export const launchSlice = createSlice({
  name: 'launch',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(loadArchive.fulfilled, (state, { payload }) => {
        state.status = 'ready';
        state.errorCode = null;
        state.hasOutdatedSettings = payload.hasOutdatedSettings;
      })
      .addCase(replaceSettings, (state) => {
        state.hasOutdatedSettings = false;
      })
      .addCase(loadArchive.rejected, (state, { error }) => {
        state.status = 'failed';
        state.errorCode = getErrorCode(error);
      });
  },
});
