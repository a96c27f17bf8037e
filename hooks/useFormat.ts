import { isSameYear, parseISO } from 'date-fns';
import { useTranslation } from 'react-i18next';

import { formatDate, type DateStyle } from '@/domain/dates';
import { formatMoney, type Money } from '@/domain/money';
import type { CalendarDate, Receipt } from '@/domain/records';
import { getSignedTotalMinor } from '@/domain/totals';
import { selectLanguage } from '@/redux/selectors/settings';

import { useAppSelector } from './useRedux';

interface Formatters {
  formatDate(isoText: string, style: DateStyle): string;
  /** Leaves out the year when it is the year of `today`. */
  formatShortDate(isoText: string, today: CalendarDate): string;
  formatMoney(money: Money): string;
  formatTotals(totals: Money[]): string;
  formatReceiptTotal(receipt: Receipt): string;
  formatStoreName(receipt: Receipt): string;
}

/** Returns formatters for the app's language. */
export function useFormat(): Formatters {
  const { t } = useTranslation();
  const language = useAppSelector(selectLanguage);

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
    formatMoney: (money) => formatMoney(money, language),
    formatTotals: (totals) => totals.map((total) => formatMoney(total, language)).join(' · '),
    formatReceiptTotal,
    formatStoreName: ({ storeName }) => storeName || t('receipt.noStoreName'),
  };
}
