import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReceiptFilter } from '@/domain/filter';
import type { Receipt } from '@/domain/records';
import { useShare } from '@/hooks/useShare';
import { createCsvExport, createReportExport, createZipExport } from '@/redux/thunks/exportFiles';
import type { ExportedFile } from '@/services/exporter';
import { showToast } from '@/utils/toast';

import { ExportForm, type ExportOptions } from './ExportForm';
import type { ExportFormat } from './FormatOptions';

/** The choices start anew at each opening. A running export is held here, so that it outlasts a closed sheet. */
export function ExportSheet(options: ExportOptions): ReactNode {
  const { t } = useTranslation();
  const [zipPercentage, setZipPercentage] = useState<number | null>(null);
  const [share, isSharing] = useShare<ExportedFile & { missingFileCount?: number }>({
    onClose({ missingFileCount }) {
      options.modal.close();
      if (missingFileCount) showToast('info', t('exportSheet.missingFiles', { count: missingFileCount }));
    },
  });

  function shareExport(format: ExportFormat, receipts: Receipt[], filter: ReceiptFilter): Promise<void> {
    setZipPercentage(format === 'zip' ? 0 : null);
    switch (format) {
      case 'csv':
        return share(createCsvExport(receipts));
      case 'zip':
        return share(
          createZipExport({ receipts, onProgress: (fraction) => setZipPercentage(Math.floor(fraction * 100)) }),
        );
      case 'report':
        return share(createReportExport({ receipts, filter }));
    }
  }

  if (!options.modal.isOpen) return null;
  return (
    <ExportForm {...options} isBusy={isSharing} percentage={isSharing ? zipPercentage : null} onExport={shareExport} />
  );
}
