import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { findIncompleteReceipts } from '@/domain/export/findIncompleteReceipts';
import type { ReceiptFilter } from '@/domain/filter';
import type { Receipt } from '@/domain/records';
import { useAppSelector } from '@/hooks/useRedux';
import { selectTags } from '@/redux/selectors/tags';

import { IncompleteBanner } from './IncompleteBanner';

interface ExportWarningsProps {
  /** The receipts that `filter` chooses from. */
  candidates: Receipt[];
  filter: ReceiptFilter;
  onShow?: (filter: ReceiptFilter) => void;
}

export function ExportWarnings({ candidates, filter, onShow }: ExportWarningsProps): ReactNode {
  const { t } = useTranslation();
  const tags = useAppSelector(selectTags);
  const { includedReceipts, laterCount, laterRange } = useMemo(
    () => findIncompleteReceipts(candidates, filter, tags),
    [candidates, filter, tags],
  );

  return (
    <>
      <IncompleteBanner
        receipts={includedReceipts}
        onShow={onShow && (() => onShow({ ...filter, missingField: 'dateOrAmount' }))}
      />
      {laterCount > 0 && (
        <Banner
          tone="warning"
          icon="calendar-question"
          message={t('exportSheet.addedLater', { count: laterCount })}
          action={
            onShow && {
              label: t('reports.show', { count: laterCount }),
              onPress: () => onShow({ ...filter, dateRange: laterRange, missingField: 'date' }),
            }
          }
        />
      )}
    </>
  );
}
