import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Period } from '@/domain/period';

export interface ReportState {
  /** Null follows the newest month that has a receipt. */
  period: Period | null;
  /** Null follows the most used currency of `period`. */
  currency: string | null;
  /** Set by a press on a bar, so that the bars stay where they are. */
  chartEndMonth: Period | null;
}

const initialState: ReportState = { period: null, currency: null, chartEndMonth: null };

export const reportSlice = createSlice({
  name: 'report',
  initialState,
  reducers: {
    changeReport: (state, { payload }: PayloadAction<Partial<ReportState>>) => ({ ...state, ...payload }),
  },
});

export const { changeReport } = reportSlice.actions;
