import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { getPeriodUnit, shiftPeriod } from '@/domain/period';
import type { Report } from '@/domain/report/buildReport';
import { useFormat } from '@/hooks/useFormat';

export function TotalNotes({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const { period, currency, changeMinor, refundMinor, taxMinor, taxReceiptCount } = report;

  function formatAmount(totalMinor: number): string {
    return formatMoney({ totalMinor, currency });
  }

  function describeChange(amountMinor: number): string {
    const previousPeriod = formatDate(shiftPeriod(period, -1), getPeriodUnit(period));
    if (amountMinor === 0) return t('reports.same', { period: previousPeriod });
    const amount = formatAmount(Math.abs(amountMinor));
    return t(amountMinor > 0 ? 'reports.more' : 'reports.less', { amount, period: previousPeriod });
  }

  const otherTotals = report.currencyTotals
    .filter((total) => total.currency !== currency)
    .map((total) =>
      total.totalMinor === null ? total.currency : formatMoney({ ...total, totalMinor: total.totalMinor }),
    );
  const notes = [
    changeMinor === null ? '' : describeChange(changeMinor),
    refundMinor === 0 ? '' : t('reports.refunds', { amount: formatAmount(refundMinor) }),
    taxMinor === null ? '' : t('reports.tax', { amount: formatAmount(taxMinor), count: taxReceiptCount }),
    otherTotals.length === 0 ? '' : t('reports.otherCurrencies', { amounts: otherTotals.join(' · ') }),
  ];

  return notes.filter(Boolean).map((note) => (
    <AppText key={note} variant="caption" color="textSecondary">
      {note}
    </AppText>
  ));
}
