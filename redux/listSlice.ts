import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { EMPTY_FILTER, type ReceiptFilter } from '@/domain/filter';

import { attachDraft, saveDraft } from './thunks/receipts';
import { deleteTag, renameTag } from './thunks/tags';

export interface ListState {
  query: string;
  filter: ReceiptFilter;
  /** The receipt that was saved last, until the list has scrolled to it. */
  savedReceiptId: string | null;
}

const initialState: ListState = { query: '', filter: EMPTY_FILTER, savedReceiptId: null };

export const listSlice = createSlice({
  name: 'list',
  initialState,
  reducers: {
    setQuery(state, { payload: query }: PayloadAction<string>) {
      state.query = query;
    },
    changeFilter(state, { payload: conditions }: PayloadAction<Partial<ReceiptFilter>>) {
      state.filter = { ...state.filter, ...conditions };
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
      .addCase(renameTag.fulfilled, ({ filter }, { meta, payload: survivingTagId }) => {
        if (!filter.tagIds.includes(meta.arg.tagId)) return;
        filter.tagIds = [...new Set(filter.tagIds.map((id) => (id === meta.arg.tagId ? survivingTagId : id)))];
      })
      .addCase(deleteTag.fulfilled, ({ filter }, { meta }) => {
        if (filter.tagIds.includes(meta.arg)) filter.tagIds = filter.tagIds.filter((id) => id !== meta.arg);
      });
  },
});

export const { setQuery, changeFilter, resetList, clearSavedReceipt } = listSlice.actions;
