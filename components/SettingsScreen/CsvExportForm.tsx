import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DateRangePicker } from '@/components/common/DateRangePicker';
import { SummaryLine } from '@/components/common/SummaryLine';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { UNBOUNDED_RANGE } from '@/domain/dates';
import { filterByDateRange } from '@/domain/filter';
import type { Receipt } from '@/domain/records';
import { summarizeReceipts } from '@/domain/totals';
import { useAppSelector } from '@/hooks/useRedux';
import { selectReceipts } from '@/redux/selectors/receipts';

export function CsvExportForm({ onExport }: { onExport: (receipts: Receipt[]) => void }): ReactNode {
  const { t } = useTranslation();
  const [range, setRange] = useState(UNBOUNDED_RANGE);
  const receipts = filterByDateRange(useAppSelector(selectReceipts), range);
  const isEmpty = receipts.length === 0;

  return (
    <>
      <DateRangePicker range={range} onChange={setRange} />
      {isEmpty ? (
        <Banner tone="warning" icon="information-outline" message={t('errors.nothingToExport')} />
      ) : (
        <SummaryLine summary={summarizeReceipts(receipts)} />
      )}
      <Button icon="export-variant" label={t('csv.export')} isDisabled={isEmpty} onPress={() => onExport(receipts)} />
    </>
  );
}
