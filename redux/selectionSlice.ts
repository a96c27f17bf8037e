import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { resetList } from './listSlice';
import { attachDraft, deleteReceipts, saveDraft } from './thunks/receipts';

/** The ids that the user has selected in the list, or null outside the selection mode. */
export type SelectionState = string[] | null;

export const selectionSlice = createSlice({
  name: 'selection',
  initialState: null as SelectionState,
  reducers: {
    setSelection: (_state, { payload: receiptIds }: PayloadAction<string[]>) => receiptIds,
    endSelection: () => null,
    toggleSelection: (state, { payload: receiptId }: PayloadAction<string>) =>
      state?.includes(receiptId) ? state.filter((id) => id !== receiptId) : [...(state ?? []), receiptId],
  },
  extraReducers: (builder) => {
    builder
      .addCase(deleteReceipts.fulfilled, (state, { meta }) => {
        const deletedIds = new Set(meta.arg);
        const remainingIds = state?.filter((id) => !deletedIds.has(id)) ?? [];
        return remainingIds.length > 0 ? remainingIds : null;
      })
      .addMatcher(isAnyOf(resetList, saveDraft.fulfilled, attachDraft.fulfilled), () => null);
  },
});

export const { setSelection, endSelection, toggleSelection } = selectionSlice.actions;
