import { createSlice } from '@reduxjs/toolkit';

import { getErrorCode } from '@/domain/errors';

import { loadArchive } from './thunks/loadArchive';
import type { RootState } from './types';

const initialState: RootState['launch'] = { status: 'loading', errorCode: null, hasCorruptValues: false };

export const launchSlice = createSlice({
  name: 'launch',
  initialState,
  reducers: {
    dismissCorruptionNotice(state) {
      state.hasCorruptValues = false;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(loadArchive.fulfilled, (state, { payload }) => {
        state.status = 'ready';
        state.errorCode = null;
        state.hasCorruptValues = payload.corruptKeys.length > 0;
      })
      .addCase(loadArchive.rejected, (state, { error }) => {
        state.status = 'failed';
        state.errorCode = getErrorCode(error);
      });
  },
});

export const { dismissCorruptionNotice } = launchSlice.actions;
