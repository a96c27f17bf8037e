import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DateRangePicker } from '@/components/common/DateRangePicker';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { DateRange } from '@/domain/dates';
import { formatDateRange } from '@/domain/period';
import { useModal } from '@/hooks/useModal';
import { useAppSelector } from '@/hooks/useRedux';
import { selectLanguage } from '@/redux/selectors/settings';

import { FilterChip } from './FilterChip';

export function DateFilter({ range, onChange }: { range: DateRange; onChange: (range: DateRange) => void }): ReactNode {
  const { t } = useTranslation();
  const language = useAppSelector(selectLanguage);
  const modal = useModal();

  return (
    <>
      <FilterChip name={t('filter.date')} description={formatDateRange(range, language)} onPress={modal.openModal} />
      <Sheet modal={modal} title={t('filter.date')}>
        <DateRangePicker range={range} onChange={onChange} />
        <Button label={t('common.done')} onPress={modal.closeModal} />
      </Sheet>
    </>
  );
}
