import type { Money } from './money';
import { shiftPeriod } from './period';
import type { MonthSection } from './sections';
import { compareStrings } from './text';

const CHART_MONTH_COUNT = 6;

export interface SpendingChart {
  /** The newest month that has an amount, as YYYY-MM. */
  month: string;
  /** The first total of that month's header. */
  total: Money;
  /** The totals in the same currency of the months that end at `month`, oldest first. */
  bars: { month: string; totalMinor: number }[];
}

/** Returns null when no receipt has an amount. */
export function buildSpendingChart(sections: MonthSection[]): SpendingChart | null {
  const newestSection = [...sections]
    .sort((first, second) => compareStrings(second.month, first.month))
    .find(({ summary }) => summary.totals.length > 0);
  const total = newestSection?.summary.totals[0];
  if (!newestSection || !total) return null;

  // date-fns's eachMonthOfInterval omits the last month after a daylight-saving change that skips a midnight.
  const bars = Array.from({ length: CHART_MONTH_COUNT }, (_, index) => {
    const month = shiftPeriod(newestSection.month, index + 1 - CHART_MONTH_COUNT);
    const totals = sections.find((section) => section.month === month)?.summary.totals;
    return { month, totalMinor: totals?.find(({ currency }) => currency === total.currency)?.totalMinor ?? 0 };
  });
  return { month: newestSection.month, total, bars };
}
