import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportSheet } from '@/components/common/export/ExportSheet';
import { useDeleteReceipts } from '@/hooks/useDeleteReceipts';
import { useModal } from '@/hooks/useModal';
import { useAppSelector } from '@/hooks/useRedux';
import { useShare } from '@/hooks/useShare';
import { selectSelectedReceipts } from '@/redux/selectors/selection';
import { createPdfExport } from '@/redux/thunks/exportFiles';

import { FloatingBar } from './FloatingBar';
import { FloatingBarItem } from './FloatingBarItem';
import { SelectionTagItem } from './SelectionTagItem';

export function SelectionBar(): ReactNode {
  const { t } = useTranslation();
  const exportModal = useModal();
  const receipts = useAppSelector(selectSelectedReceipts);
  const [confirmAndDelete, isDeleting] = useDeleteReceipts(receipts);
  const [createAndShare, isSharingPdf] = useShare();
  const [pdfProgress, setPdfProgress] = useState({ current: 0, total: 0 });
  const isEmpty = receipts.length === 0;

  function sharePdf(): void {
    setPdfProgress({ current: 0, total: receipts.length });
    void createAndShare(
      createPdfExport({ receipts, onProgress: (current, total) => setPdfProgress({ current, total }) }),
    );
  }

  return (
    <>
      <FloatingBar role="toolbar">
        <SelectionTagItem receipts={receipts} />
        <FloatingBarItem
          icon="export-variant"
          label={t('exportSheet.title')}
          isDisabled={isEmpty}
          onPress={exportModal.openModal}
        />
        <FloatingBarItem
          icon="file-image-outline"
          label={isSharingPdf ? t('common.progress', pdfProgress) : t('selection.pdf')}
          isBusy={isSharingPdf}
          isDisabled={isEmpty}
          onPress={sharePdf}
        />
        <FloatingBarItem
          icon="trash-can-outline"
          label={t('common.delete')}
          color="danger"
          isBusy={isDeleting}
          isDisabled={isEmpty}
          onPress={confirmAndDelete}
        />
      </FloatingBar>
      <ExportSheet modal={exportModal} receipts={receipts} />
    </>
  );
}
