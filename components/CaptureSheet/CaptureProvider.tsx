import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCaptureFlow } from '@/components/capture/useCaptureFlow';
import { CaptureContext, type CaptureSheetView } from '@/hooks/useCapture';
import { useImportReport } from '@/hooks/useImportReport';
import { useModal } from '@/hooks/useModal';
import { useAppDispatch, useAppSelector } from '@/hooks/useRedux';
import { useTask } from '@/hooks/useTask';
import { useUpgradePrompt } from '@/hooks/useUpgradePrompt';
import { openReview } from '@/navigation/review';
import { selectCanAddReceipt, selectIsPro } from '@/redux/selectors/entitlement';
import { captureDrafts } from '@/redux/thunks/capture';
import { createDraft } from '@/redux/thunks/drafts';
import type { DraftImport } from '@/redux/thunks/importBatch';
import type { CaptureSource } from '@/services/imageCapture';
import { showErrorToast, showToast } from '@/utils/toast';

import { CaptureSheet } from './CaptureSheet';
import { useScanMoreOffer, type ScannedBatch } from './useScanMoreOffer';

export function CaptureProvider({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const modal = useModal();
  const showReport = useImportReport();
  const isPro = useAppSelector(selectIsPro);
  const canAddReceipt = useAppSelector(selectCanAddReceipt);
  const promptUpgrade = useUpgradePrompt('limit', modal.openModal);
  const [view, setView] = useState<CaptureSheetView>('allSources');
  const [scannedBatch, setScannedBatch] = useState<ScannedBatch | null>(null);

  // A refund can end Pro while the sheet is open.
  if (modal.isOpen && !canAddReceipt) modal.closeModal();

  function showImport(source: CaptureSource, result: DraftImport): void {
    const { draftIds, fileCount, importedFileCount, skippedFileNames } = result;
    if (draftIds.length > 0) openReview(draftIds);
    if (source === 'scanner' || source === 'camera') setScannedBatch({ source, draftIds });
    if (skippedFileNames.length > 0) {
      const counts = { count: importedFileCount, total: fileCount };
      showToast('info', t(isPro ? 'capture.batchLimit' : 'capture.freeBatchLimit'), t('capture.importedCount', counts));
    }
    void showReport(result);
  }

  const { startCapture, overlay } = useCaptureFlow(async (request) => {
    modal.closeModal();
    const result = await dispatch(captureDrafts(request)).unwrap();
    if (result.status === 'imported') showImport(request.source, result);
    return result;
  });
  useScanMoreOffer(scannedBatch, startCapture);

  const [startManualEntry] = useTask(async () => {
    modal.closeModal();
    openReview([await dispatch(createDraft({ source: 'manual', pages: [] })).unwrap()]);
  }, showErrorToast);

  function openCaptureSheet(nextView: CaptureSheetView): void {
    setView(nextView);
    if (canAddReceipt) modal.openModal();
    else promptUpgrade();
  }

  return (
    <CaptureContext value={{ openCaptureSheet, startCapture }}>
      {children}
      <CaptureSheet modal={modal} view={view} onCapture={startCapture} onManualEntry={startManualEntry} />
      {overlay}
    </CaptureContext>
  );
}
