import { createSlice } from '@reduxjs/toolkit';

import type { DamagedValue, DamageReport } from '@/db/damage';

import { clearDamagedValues, clearDamageReports } from './archiveActions';
import { loadArchive } from './thunks/loadArchive';

export interface DamageState {
  reports: DamageReport[];
  damagedValues: DamagedValue[];
}

const initialState: DamageState = { reports: [], damagedValues: [] };

export const damageSlice = createSlice({
  name: 'damage',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(loadArchive.fulfilled, (_state, { payload }) => ({
        reports: payload.damageReports,
        damagedValues: payload.damagedValues,
      }))
      .addCase(clearDamageReports, (state) => {
        state.reports = [];
      })
      .addCase(clearDamagedValues, (state) => {
        state.damagedValues = [];
      });
  },
});
