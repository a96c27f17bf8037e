import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DateFilter } from '@/components/common/filter/DateFilter';
import { TagFilter } from '@/components/common/filter/TagFilter';
import { SummaryLine } from '@/components/common/SummaryLine';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Footnote } from '@/components/ui/Footnote';
import { Sheet } from '@/components/ui/Sheet';
import { UNBOUNDED_RANGE, type DateRange } from '@/domain/dates';
import type { ExportFormat } from '@/domain/export/exportFormat';
import { EMPTY_FILTER, matchesFilter, type ReceiptFilter } from '@/domain/filter';
import type { Receipt } from '@/domain/records';
import { summarizeReceipts } from '@/domain/totals';
import { useExport } from '@/hooks/useExport';
import type { ModalController } from '@/hooks/useModal';
import { useAppSelector } from '@/hooks/useRedux';
import { useShowReceipts } from '@/hooks/useShowReceipts';
import { selectReceipts } from '@/redux/selectors/receipts';
import { selectTags } from '@/redux/selectors/tags';

import { ExportProgress } from './ExportProgress';
import { ExportWarnings } from './ExportWarnings';
import { FormatOptions } from './FormatOptions';

export interface ExportFormProps {
  modal: ModalController;
  /** A selection, to which the period and the tags then apply. The default is the whole archive. */
  receipts?: Receipt[];
  initialRange?: DateRange;
  initialFormat?: ExportFormat;
}

export function ExportForm(props: ExportFormProps): ReactNode {
  const { modal, receipts: selection, initialRange = UNBOUNDED_RANGE, initialFormat = 'csv' } = props;
  const { shareExport, isSharing, percentage } = useExport(modal.closeModal);
  const { t } = useTranslation();
  const showReceipts = useShowReceipts();
  const tags = useAppSelector(selectTags);
  const candidates = useAppSelector((state) => selection ?? selectReceipts(state));
  const [format, setFormat] = useState(initialFormat);
  const [filter, setFilter] = useState({ ...EMPTY_FILTER, dateRange: initialRange });
  const receipts = useMemo(
    () => candidates.filter((receipt) => matchesFilter(receipt, filter, tags)),
    [candidates, filter, tags],
  );
  const summary = useMemo(() => summarizeReceipts(receipts), [receipts]);
  const isEmpty = receipts.length === 0;

  function showIncompleteReceipts(listFilter: ReceiptFilter): void {
    modal.closeModal();
    showReceipts(listFilter);
  }

  const footer = (
    <>
      {isEmpty ? (
        <Banner tone="warning" icon="information-outline" message={t('errors.nothingToExport')} />
      ) : (
        <SummaryLine summary={summary} />
      )}
      <Button
        icon="export-variant"
        label={t('exportSheet.export')}
        isBusy={isSharing}
        isDisabled={isEmpty}
        onPress={() => shareExport(format, receipts, filter)}
      />
    </>
  );

  if (percentage !== null) {
    return (
      <Sheet modal={modal} title={t('exportSheet.title')}>
        <ExportProgress percentage={percentage} onCancel={modal.closeModal} />
        <Footnote text={t('exportSheet.progressNote')} />
      </Sheet>
    );
  }
  return (
    <Sheet
      modal={modal}
      title={t('exportSheet.title')}
      note={selection && t('exportSheet.selectedCount', { count: selection.length })}
      footer={footer}
    >
      <ChipGroup>
        <DateFilter range={filter.dateRange} onChange={(dateRange) => setFilter({ ...filter, dateRange })} />
        {tags.length > 0 && (
          <TagFilter value={filter} onChange={(tagCondition) => setFilter({ ...filter, ...tagCondition })} />
        )}
      </ChipGroup>
      {/* The list has no filter for a selection, whose rows are already on the screen. */}
      <ExportWarnings candidates={candidates} filter={filter} onShow={selection ? undefined : showIncompleteReceipts} />
      <FormatOptions value={format} onChange={setFormat} />
    </Sheet>
  );
}
