import { isIncomplete } from '@/domain/filter';
import { getPeriod, getPeriodUnit, shiftPeriod, type Period } from '@/domain/period';
import type { Receipt, Tag } from '@/domain/records';
import type { MonthSection } from '@/domain/sections';

import { filterByCurrency, listCurrencies, sumAmounts, type Amounts } from './amounts';
import {
  hasReceiptWithSeveralTags,
  sumAmountsByStore,
  sumAmountsByTag,
  type StoreAmounts,
  type TagAmounts,
} from './breakdown';

const CHART_MONTH_COUNT = 12;

interface ReportOptions {
  period: Period;
  /** Applies when `period` has a receipt in it. */
  preferredCurrency: string | null;
  /** The last month of the chart. Applies when `period` is one of the chart's months. */
  preferredEndMonth: Period | null;
  /** Applies when the chart has no receipt. */
  defaultCurrency: string;
}

/** Only `currencyTotals` and `incompleteReceipts` include the receipts that are not in `currency`. */
export interface Report extends Amounts {
  period: Period;
  currency: string;
  currencyTotals: { currency: string; totalMinor: number | null }[];
  incompleteReceipts: Receipt[];
  /** From the period before. Null unless both periods have an amount. */
  changeMinor: number | null;
  /** The chart, oldest first. */
  monthTotals: { month: Period; totalMinor: number }[];
  tagAmounts: TagAmounts[];
  hasOverlappingTags: boolean;
  storeAmounts: StoreAmounts[];
}

function listPeriodSections(sections: MonthSection[], period: Period): MonthSection[] {
  return sections.filter(({ month }) => month.startsWith(period));
}

function listPeriodReceipts(sections: MonthSection[], period: Period): Receipt[] {
  // `concat` copies whole arrays, where `flatMap` visits each element.
  return ([] as Receipt[]).concat(...listPeriodSections(sections, period).map((section) => section.unsortedReceipts));
}

/** Adds up the totals of the month headers. Returns null when none is in `currency`. */
function sumPeriod(sections: MonthSection[], period: Period, currency: string): number | null {
  const totals = listPeriodSections(sections, period).flatMap(({ summary }) =>
    summary.totals.filter((total) => total.currency === currency),
  );
  return totals.length === 0 ? null : totals.reduce((sum, { totalMinor }) => sum + totalMinor, 0);
}

function listMonthsUntil(endMonth: Period): Period[] {
  return Array.from({ length: CHART_MONTH_COUNT }, (_, index) => shiftPeriod(endMonth, index + 1 - CHART_MONTH_COUNT));
}

/** The chart of a month ends at the newest receipt, so that it is not nearly empty early in a year. */
function listChartMonths(sections: MonthSection[], { period, preferredEndMonth }: ReportOptions): Period[] {
  const december = `${getPeriod(period, 'year')}-12`;
  if (getPeriodUnit(period) === 'year') return listMonthsUntil(december);

  const preferredMonths = preferredEndMonth === null ? [] : listMonthsUntil(preferredEndMonth);
  if (preferredMonths.includes(period)) return preferredMonths;
  const newestMonth = sections.reduce((newest, { month }) => (month > newest ? month : newest), period);
  return listMonthsUntil(newestMonth < december ? newestMonth : december);
}

export function buildReport(sections: MonthSection[], tags: Tag[], options: ReportOptions): Report {
  const { period, preferredCurrency, defaultCurrency } = options;
  const chartMonths = listChartMonths(sections, options);
  const periodReceipts = listPeriodReceipts(sections, period);
  const currencies = listCurrencies(periodReceipts);
  const candidates =
    currencies.length > 0
      ? currencies
      : listCurrencies(chartMonths.flatMap((month) => listPeriodReceipts(sections, month)));
  const currency = candidates.find((candidate) => candidate === preferredCurrency) ?? candidates[0] ?? defaultCurrency;

  const receipts = filterByCurrency(periodReceipts, currency);
  const amounts = sumAmounts(receipts);
  const previousTotalMinor = sumPeriod(sections, shiftPeriod(period, -1), currency);

  return {
    ...amounts,
    period,
    currency,
    currencyTotals: currencies.map((code) => ({ currency: code, totalMinor: sumPeriod(sections, period, code) })),
    incompleteReceipts: periodReceipts.filter(isIncomplete),
    changeMinor:
      amounts.totalMinor === null || previousTotalMinor === null ? null : amounts.totalMinor - previousTotalMinor,
    monthTotals: chartMonths.map((month) => ({
      month,
      totalMinor: sumPeriod(sections, month, currency) ?? 0,
    })),
    tagAmounts: sumAmountsByTag(receipts, tags),
    hasOverlappingTags: hasReceiptWithSeveralTags(receipts, tags),
    storeAmounts: sumAmountsByStore(receipts),
  };
}
