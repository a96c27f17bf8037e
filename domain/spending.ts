import { lightFormat, parseISO, subMonths } from 'date-fns';

import type { MonthSection } from './sections';
import { summarizeReceipts } from './totals';

const CHART_MONTH_COUNT = 12;

export interface SpendingChart {
  currency: string;
  /** Oldest first. `month` is YYYY-MM. */
  bars: { month: string; totalMinor: number }[];
}

/** Covers the 12 months that end at the newest section, in their most used currency. Null when they have no amount. */
export function buildSpendingChart(sections: MonthSection[]): SpendingChart | null {
  const sectionsByMonth = new Map(sections.map((section) => [section.month, section]));
  const newestMonth = [...sectionsByMonth.keys()].sort().at(-1);
  if (!newestMonth) return null;

  // date-fns's eachMonthOfInterval omits the last month after a daylight-saving change that skips a midnight.
  const months = Array.from({ length: CHART_MONTH_COUNT }, (_, index) =>
    lightFormat(subMonths(parseISO(newestMonth), CHART_MONTH_COUNT - 1 - index), 'yyyy-MM'),
  );
  const receipts = months.flatMap((month) => sectionsByMonth.get(month)?.receipts ?? []);
  const currency = summarizeReceipts(receipts).totals[0]?.currency;
  if (!currency) return null;

  const bars = months.map((month) => {
    const total = sectionsByMonth.get(month)?.summary.totals.find((candidate) => candidate.currency === currency);
    return { month, totalMinor: total?.totalMinor ?? 0 };
  });
  return { currency, bars };
}
