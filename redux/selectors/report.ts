import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import type { Period } from '@/domain/period';
import { buildReport } from '@/domain/report/buildReport';
import type { RootState } from '@/redux/types';

import { selectMonthSections } from './list';
import { selectTags } from './tags';

/** The months that have a receipt, oldest first. */
export const selectReceiptMonths = createSelector([selectMonthSections], (sections) =>
  sections.map(({ month }) => month).sort(),
);

function selectReportPeriod(state: RootState): Period | null {
  const newestMonth = selectReceiptMonths(state).at(-1);
  return newestMonth ? (state.report.period ?? newestMonth) : null;
}

/** Null while there is no receipt. */
export const selectReport = createSelector(
  [
    selectMonthSections,
    selectTags,
    selectReportPeriod,
    (state: RootState) => state.report.currency,
    (state: RootState) => state.report.chartEndMonth,
    (state: RootState) => state.settings.defaultCurrency,
  ],
  (sections, tags, period, preferredCurrency, preferredEndMonth, defaultCurrency) =>
    period === null
      ? null
      : buildReport(sections, tags, { period, preferredCurrency, preferredEndMonth, defaultCurrency }),
  // The default memoizer would keep the report of every `period` that was shown.
  { memoize: lruMemoize },
);
