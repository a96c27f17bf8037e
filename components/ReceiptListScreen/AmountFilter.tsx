import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChip } from '@/components/common/filter/FilterChip';
import { Sheet } from '@/components/ui/Sheet';
import type { AmountRange } from '@/domain/filter';
import { useFormat } from '@/hooks/useFormat';
import { useModal } from '@/hooks/useModal';

import { AmountRangeForm, type AmountRangeFormProps } from './AmountRangeForm';

export function AmountFilter({ range, onChange }: AmountRangeFormProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const modal = useModal();

  function describeRange({ minMinor, maxMinor, currency }: AmountRange): string {
    const [min, max] = [minMinor, maxMinor].map((totalMinor) =>
      totalMinor === null ? '' : formatMoney({ totalMinor, currency }),
    );
    if (minMinor === null) return t('filter.upTo', { amount: max });
    return maxMinor === null ? t('filter.orMore', { amount: min }) : `${min} – ${max}`;
  }

  function applyRange(nextRange: AmountRange | null): void {
    onChange(nextRange);
    modal.closeModal();
  }

  return (
    <>
      <FilterChip name={t('filter.amount')} description={range && describeRange(range)} onPress={modal.openModal} />
      <Sheet modal={modal} title={t('filter.amount')}>
        <AmountRangeForm range={range} onChange={applyRange} />
      </Sheet>
    </>
  );
}
