import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DateRangePicker } from '@/components/common/DateRangePicker';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { getPresetRange, isSameDateRange, type DateRange } from '@/domain/dates';
import { useFormat } from '@/hooks/useFormat';
import { useModal } from '@/hooks/useModal';

import { FilterChip } from './FilterChip';

export function DateFilter({ range, onChange }: { range: DateRange; onChange: (range: DateRange) => void }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const modal = useModal();

  function describeRange(): string | null {
    const { from, to } = range;
    if (from === null && to === null) return null;
    if (from && isSameDateRange(range, getPresetRange('thisYear', from))) return formatDate(from, 'year');
    if (from && isSameDateRange(range, getPresetRange('thisMonth', from))) return formatDate(from, 'yearMonth');
    return [from, to].map((date) => (date ? formatDate(date, 'date') : '')).join(' – ');
  }

  return (
    <>
      <FilterChip name={t('filter.date')} description={describeRange()} onPress={modal.open} />
      <Sheet modal={modal} title={t('filter.date')}>
        <DateRangePicker range={range} onChange={onChange} />
        <Button label={t('common.done')} onPress={modal.close} />
      </Sheet>
    </>
  );
}
