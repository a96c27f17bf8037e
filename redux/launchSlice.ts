import { createSlice } from '@reduxjs/toolkit';

import { getErrorCode, type ErrorCode } from '@/domain/errors';

import { loadArchive } from './thunks/loadArchive';

export interface LaunchState {
  status: 'loading' | 'ready' | 'failed';
  errorCode: ErrorCode | null;
}

const initialState: LaunchState = { status: 'loading', errorCode: null };

export const launchSlice = createSlice({
  name: 'launch',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(loadArchive.fulfilled, (state, { payload }) => {
        state.status = 'ready';
        state.errorCode = null;
      })
      .addCase(loadArchive.rejected, (state, { error }) => {
        state.status = 'failed';
        state.errorCode = getErrorCode(error);
      });
  },
});
