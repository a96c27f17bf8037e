import { isIncomplete } from '@/domain/filter';
import { getPeriod, listYearMonths, shiftPeriod, type Period } from '@/domain/period';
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

interface ReportOptions {
  period: Period;
  /** Applies when `period` has a receipt in it. */
  preferredCurrency: string | null;
  /** Applies when the year of `period` has no receipt. */
  defaultCurrency: string;
}

/** Only `currencyTotals` and `incompleteCount` include the receipts that are not in `currency`. */
export interface Report extends Amounts {
  period: Period;
  currency: string;
  currencyTotals: { currency: string; totalMinor: number | null }[];
  incompleteCount: number;
  /** From the period before. Null unless both periods have an amount. */
  changeMinor: number | null;
  /** The 12 months of the year of `period`. */
  monthTotals: { month: Period; totalMinor: number }[];
  tagAmounts: TagAmounts[];
  hasOverlappingTags: boolean;
  storeAmounts: StoreAmounts[];
}

function listPeriodReceipts(sections: MonthSection[], period: Period): Receipt[] {
  return sections.filter(({ month }) => month.startsWith(period)).flatMap(({ receipts }) => receipts);
}

function sumCurrency(receipts: Receipt[], currency: string): number | null {
  return sumAmounts(filterByCurrency(receipts, currency)).totalMinor;
}

export function buildReport(sections: MonthSection[], tags: Tag[], options: ReportOptions): Report {
  const { period, preferredCurrency, defaultCurrency } = options;
  const year = getPeriod(period, 'year');
  const periodReceipts = listPeriodReceipts(sections, period);
  const currencies = listCurrencies(periodReceipts);
  const currency =
    currencies.find((candidate) => candidate === preferredCurrency) ??
    currencies[0] ??
    listCurrencies(listPeriodReceipts(sections, year))[0] ??
    defaultCurrency;

  const receipts = filterByCurrency(periodReceipts, currency);
  const amounts = sumAmounts(receipts);
  const previousTotalMinor = sumCurrency(listPeriodReceipts(sections, shiftPeriod(period, -1)), currency);

  return {
    ...amounts,
    period,
    currency,
    currencyTotals: currencies.map((code) => ({ currency: code, totalMinor: sumCurrency(periodReceipts, code) })),
    incompleteCount: periodReceipts.filter(isIncomplete).length,
    changeMinor:
      amounts.totalMinor === null || previousTotalMinor === null ? null : amounts.totalMinor - previousTotalMinor,
    monthTotals: listYearMonths(year).map((month) => ({
      month,
      totalMinor: sumCurrency(listPeriodReceipts(sections, month), currency) ?? 0,
    })),
    tagAmounts: sumAmountsByTag(receipts, tags),
    hasOverlappingTags: hasReceiptWithSeveralTags(receipts, tags),
    storeAmounts: sumAmountsByStore(receipts),
  };
}
