import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { EMPTY_FILTER, type ReceiptFilter } from '@/domain/filter';

import { replaceSettings } from './archiveActions';
import { attachDraft, deleteReceipts, saveDraft } from './thunks/receipts';
import { deleteTag, updateTag } from './thunks/tags';

export interface ListState {
  query: string;
  filter: ReceiptFilter;
  /** The receipt that was saved last. The list scrolls to it, until the user does something else there. */
  savedReceiptId: string | null;
}

const initialState: ListState = { query: '', filter: EMPTY_FILTER, savedReceiptId: null };

export const listSlice = createSlice({
  name: 'list',
  initialState,
  reducers: {
    setQuery(state, { payload: query }: PayloadAction<string>) {
      state.query = query;
      state.savedReceiptId = null;
    },
    changeFilter(state, { payload: conditions }: PayloadAction<Partial<ReceiptFilter>>) {
      state.filter = { ...state.filter, ...conditions };
      state.savedReceiptId = null;
    },
    /** Clears the query, and every filter condition that is not in the payload. */
    resetList: (_state, { payload: conditions }: PayloadAction<Partial<ReceiptFilter>>) => ({
      ...initialState,
      filter: { ...EMPTY_FILTER, ...conditions },
    }),
    clearSavedReceipt(state) {
      state.savedReceiptId = null;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(saveDraft.fulfilled, (_state, { meta }) => ({ ...initialState, savedReceiptId: meta.arg.draftId }))
      .addCase(attachDraft.fulfilled, (_state, { meta }) => ({ ...initialState, savedReceiptId: meta.arg.receiptId }))
      .addCase(updateTag.fulfilled, ({ filter }, { meta, payload: survivingTagId }) => {
        if (!filter.tagIds.includes(meta.arg.tagId)) return;
        filter.tagIds = [...new Set(filter.tagIds.map((id) => (id === meta.arg.tagId ? survivingTagId : id)))];
      })
      .addCase(deleteTag.fulfilled, ({ filter }, { meta }) => {
        if (filter.tagIds.includes(meta.arg)) filter.tagIds = filter.tagIds.filter((id) => id !== meta.arg);
      })
      .addMatcher(isAnyOf(replaceSettings, deleteReceipts.pending), (state) => {
        state.savedReceiptId = null;
      });
  },
});

export const { setQuery, changeFilter, resetList, clearSavedReceipt } = listSlice.actions;
