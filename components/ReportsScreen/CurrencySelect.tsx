import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { OptionRow } from '@/components/ui/OptionRow';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/components/ui/theme';
import type { Report } from '@/domain/report/buildReport';
import { useModal } from '@/hooks/useModal';
import { useAppDispatch } from '@/hooks/useRedux';
import { changeReport } from '@/redux/reportSlice';

import { useFormatTotal } from './useFormatTotal';

export function CurrencySelect({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const formatTotal = useFormatTotal();
  const modal = useModal();

  function chooseCurrency(currency: string): void {
    dispatch(changeReport({ currency }));
    modal.closeModal();
  }

  return (
    <>
      <Chip
        label={report.currency}
        accessibleName={`${t('reports.currency')}: ${report.currency}`}
        trailingIcon="chevron-down"
        onPress={modal.openModal}
      />
      <Sheet modal={modal} title={t('reports.currency')} subtitle={t('reports.currencyNote')}>
        <Card separatorInset={SPACING.lg}>
          {report.currencyTotals.map(({ currency, totalMinor }) => (
            <OptionRow
              key={currency}
              label={currency}
              description={formatTotal(totalMinor, currency)}
              isSelected={currency === report.currency}
              onPress={() => chooseCurrency(currency)}
            />
          ))}
        </Card>
      </Sheet>
    </>
  );
}
