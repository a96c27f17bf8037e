import { createSelector } from '@reduxjs/toolkit';

import { filterRecordsByYear } from '@/domain/backup/buildBackup';
import { getLastFullBackupAt, isBackupPromptDue, listChangedReceipts } from '@/domain/backup/status';
import { getListDate } from '@/domain/dates';
import type { CalendarDate } from '@/domain/records';
import type { RootState } from '@/redux/types';

import { selectReceipts } from './receipts';

export function selectLastFullBackupAt(state: RootState): string | null {
  return getLastFullBackupAt(state.settings);
}

/** New or changed since the last full backup. */
export const selectChangedReceipts = createSelector(
  [selectReceipts, (state: RootState) => state.settings],
  listChangedReceipts,
);

export const selectIsBackupPromptDue = createSelector(
  [selectChangedReceipts, (state: RootState) => state.settings, (_state: RootState, today: CalendarDate) => today],
  isBackupPromptDue,
);

/** The years of the list dates, newest first. */
export const selectBackupYears = createSelector([selectReceipts], (receipts) => {
  const years = new Set(receipts.map((receipt) => Number(getListDate(receipt).slice(0, 4))));
  return [...years].sort((first, second) => second - first);
});

export const selectBackupRecords = createSelector(
  [selectReceipts, (state: RootState) => state.tags, (_state: RootState, year: number | null) => year],
  (receipts, tags, year) => filterRecordsByYear({ receipts, tags }, year),
);
