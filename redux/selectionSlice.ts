import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { deleteReceipts } from './thunks/receipts';
import type { RootState } from './types';

const initialState: RootState['selection'] = [];

export const selectionSlice = createSlice({
  name: 'selection',
  initialState,
  reducers: {
    setSelection: (_state, { payload: receiptIds }: PayloadAction<string[]>) => receiptIds,
    clearSelection: () => initialState,
    toggleSelection: (state, { payload: receiptId }: PayloadAction<string>) =>
      state.includes(receiptId) ? state.filter((id) => id !== receiptId) : [...state, receiptId],
  },
  extraReducers: (builder) => {
    builder.addCase(deleteReceipts.fulfilled, () => initialState);
  },
});

export const { setSelection, clearSelection, toggleSelection } = selectionSlice.actions;
