import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TagChooser } from '@/components/common/TagChooser';
import { Sheet } from '@/components/ui/Sheet';
import { useDeleteReceipts } from '@/hooks/useDeleteReceipts';
import { useModal } from '@/hooks/useModal';
import { useAppDispatch, useAppSelector } from '@/hooks/useRedux';
import { useTask } from '@/hooks/useTask';
import { selectSelectedReceipts } from '@/redux/selectors/list';
import { createCsvExport, createPdfExport, shareFile } from '@/redux/thunks/exportFiles';
import { tagReceipts } from '@/redux/thunks/tags';
import { showErrorToast, showToast } from '@/utils/toast';

import { FloatingBar } from './FloatingBar';
import { FloatingBarItem } from './FloatingBarItem';

export function SelectionBar(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const tagModal = useModal();
  const receipts = useAppSelector(selectSelectedReceipts);
  const [pdfPageCount, setPdfPageCount] = useState(0);

  const [confirmAndDelete, isDeleting] = useDeleteReceipts(receipts);

  const [applyTag, isTagging] = useTask(async (tagName: string) => {
    tagModal.close();
    await dispatch(tagReceipts({ receiptIds: receipts.map((receipt) => receipt.id), tagName })).unwrap();
    showToast('success', t('selection.tagged', { count: receipts.length, name: tagName }));
  }, showErrorToast);

  const [shareCsv, isSharingCsv] = useTask(async () => {
    const file = await dispatch(createCsvExport(receipts)).unwrap();
    await dispatch(shareFile(file)).unwrap();
  }, showErrorToast);

  const [sharePdf, isSharingPdf] = useTask(async () => {
    setPdfPageCount(0);
    const file = await dispatch(createPdfExport({ receipts, onProgress: (count) => setPdfPageCount(count) })).unwrap();
    await dispatch(shareFile(file)).unwrap();
  }, showErrorToast);

  const pdfLabel = isSharingPdf
    ? t('common.progress', { current: pdfPageCount, total: receipts.length })
    : t('selection.pdf');

  return (
    <>
      <FloatingBar role="toolbar">
        <FloatingBarItem icon="tag-outline" label={t('selection.tag')} isBusy={isTagging} onPress={tagModal.open} />
        <FloatingBarItem
          icon="file-delimited-outline"
          label={t('selection.csv')}
          isBusy={isSharingCsv}
          onPress={shareCsv}
        />
        <FloatingBarItem icon="file-document-outline" label={pdfLabel} isBusy={isSharingPdf} onPress={sharePdf} />
        <FloatingBarItem
          icon="trash-can-outline"
          label={t('common.delete')}
          color="danger"
          isBusy={isDeleting}
          onPress={confirmAndDelete}
        />
      </FloatingBar>
      <Sheet modal={tagModal} title={t('tags.add')} note={t('common.receiptCount', { count: receipts.length })}>
        <TagChooser onChoose={applyTag} />
      </Sheet>
    </>
  );
}
