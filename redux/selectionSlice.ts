import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { deleteReceipts } from './thunks/receipts';

/** The ids of the receipts that are selected in the list. */
export type SelectionState = string[];

const initialState: SelectionState = [];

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
