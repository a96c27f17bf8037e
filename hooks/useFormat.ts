import { differenceInMonths, differenceInYears, isSameYear, parseISO } from 'date-fns';
import { useTranslation } from 'react-i18next';

import { countDaysUntil, formatDate, type DateStyle } from '@/domain/dates';
import { formatMoney, type Money } from '@/domain/money';
import type { CalendarDate, Receipt } from '@/domain/records';
import { getSignedTotalMinor } from '@/domain/totals';
import { selectLanguage } from '@/redux/selectors/settings';

import { useAppSelector } from './useRedux';

interface Formatters {
  formatDate(isoText: string, style: DateStyle): string;
  /** Leaves out the year when it is the year of `today`. */
  formatShortDate(isoText: string, today: CalendarDate): string;
  formatTimeUntil(date: CalendarDate, today: CalendarDate): string;
  formatMoney(money: Money): string;
  formatTotals(totals: Money[]): string;
  formatReceiptTotal(receipt: Receipt): string;
  formatStoreName(receipt: Receipt): string;
}

/** Returns formatters for the app's language. */
export function useFormat(): Formatters {
  const { t } = useTranslation();
  const language = useAppSelector(selectLanguage);

  function formatTimeUntil(date: CalendarDate, today: CalendarDate): string {
    const [end, start] = [parseISO(date), parseISO(today)];
    const dayCount = countDaysUntil(date, today);
    const monthCount = differenceInMonths(end, start);
    const yearCount = differenceInYears(end, start);
    if (dayCount < 0) return t('dates.passed');
    if (dayCount === 0) return t('dates.today');
    if (dayCount === 1) return t('dates.tomorrow');
    if (monthCount < 2) return t('dates.inDays', { count: dayCount });
    return yearCount < 2 ? t('dates.inMonths', { count: monthCount }) : t('dates.inYears', { count: yearCount });
  }

  function formatReceiptTotal(receipt: Receipt): string {
    const totalMinor = getSignedTotalMinor(receipt);
    return totalMinor === null
      ? t('receipt.noAmount')
      : formatMoney({ totalMinor, currency: receipt.currency }, language);
  }

  return {
    formatDate: (isoText, style) => formatDate(isoText, style, language),
    formatShortDate: (isoText, today) =>
      formatDate(isoText, isSameYear(parseISO(isoText), parseISO(today)) ? 'monthDay' : 'date', language),
    formatTimeUntil,
    formatMoney: (money) => formatMoney(money, language),
    formatTotals: (totals) => totals.map((total) => formatMoney(total, language)).join(' · '),
    formatReceiptTotal,
    formatStoreName: ({ storeName }) => storeName || t('receipt.noStoreName'),
  };
}
