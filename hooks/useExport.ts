import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExportFormat } from '@/domain/export/exportFormat';
import type { ReceiptFilter } from '@/domain/filter';
import type { Receipt } from '@/domain/records';
import { createCsvExport, createReportExport, createZipExport } from '@/redux/thunks/exportFiles';
import type { ExportedFile } from '@/services/exporter';
import { showToast } from '@/utils/toast';

import { useShare } from './useShare';

interface ExportTask {
  shareExport: (format: ExportFormat, receipts: Receipt[], filter: ReceiptFilter) => Promise<void>;
  isSharing: boolean;
  /** Null unless a ZIP is being exported. */
  percentage: number | null;
}

/** `onDone` is called when the share sheet has closed. */
export function useExport(onDone: () => void): ExportTask {
  const { t } = useTranslation();
  const [zipPercentage, setZipPercentage] = useState<number | null>(null);
  const [createAndShare, isSharing] = useShare<ExportedFile & { missingFileCount?: number }>({
    onClose({ missingFileCount }) {
      onDone();
      if (missingFileCount) showToast('info', t('exportSheet.missingFiles', { count: missingFileCount }));
    },
  });

  function showProgress(fraction: number): void {
    setZipPercentage(Math.floor(fraction * 100));
  }

  function shareExport(format: ExportFormat, receipts: Receipt[], filter: ReceiptFilter): Promise<void> {
    setZipPercentage(format === 'zip' ? 0 : null);
    switch (format) {
      case 'csv':
        return createAndShare(createCsvExport(receipts));
      case 'zip':
        return createAndShare(createZipExport({ receipts, onProgress: showProgress }));
      case 'report':
        return createAndShare(createReportExport({ receipts, filter }));
    }
  }

  return { shareExport, isSharing, percentage: isSharing ? zipPercentage : null };
}
