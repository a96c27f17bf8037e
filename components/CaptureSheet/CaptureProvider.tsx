import { router } from 'expo-router';
import { useState, type PropsWithChildren, type ReactNode } from 'react';

import { getErrorCode } from '@/domain/errors';
import { CaptureContext, type CaptureSheetView } from '@/hooks/useCapture';
import { useModal } from '@/hooks/useModal';
import { useAppDispatch, useAppSelector } from '@/hooks/useRedux';
import { useTask } from '@/hooks/useTask';
import { useUpgradePrompt } from '@/hooks/useUpgradePrompt';
import { selectCanAddReceipt } from '@/redux/selectors/entitlement';
import { captureDrafts } from '@/redux/thunks/capture';
import type { CaptureSource } from '@/services/imageCapture';
import { showErrorToast } from '@/utils/toast';

import { CaptureSheet } from './CaptureSheet';
import { ImportProgress, type ImportProgressProps } from './ImportProgress';
import { useImportReport } from './useImportReport';

export function CaptureProvider({ children }: PropsWithChildren): ReactNode {
  const dispatch = useAppDispatch();
  const modal = useModal();
  const reportImport = useImportReport();
  const canAddReceipt = useAppSelector(selectCanAddReceipt);
  const promptUpgrade = useUpgradePrompt('limit', modal.open);
  const [view, setView] = useState<CaptureSheetView>('allSources');
  const [progress, setProgress] = useState<ImportProgressProps | null>(null);

  function openCaptureSheet(nextView: CaptureSheetView): void {
    setView(nextView);
    if (canAddReceipt) modal.open();
    else promptUpgrade();
  }

  async function handleCaptureError(error: unknown): Promise<void> {
    if (getErrorCode(error) === 'scannerUnavailable') openCaptureSheet('scannerError');
    else showErrorToast(error);
  }

  const [startCapture, isCapturing] = useTask(async (source: CaptureSource) => {
    setProgress(null);
    modal.close();
    const result = await dispatch(
      captureDrafts({
        source,
        onProgress: ({ fileIndex, fileCount }) => setProgress({ completedCount: fileIndex, totalCount: fileCount }),
      }),
    ).unwrap();

    if (result.status === 'denied') {
      openCaptureSheet(source === 'scanner' || source === 'camera' ? 'cameraDenied' : 'photosDenied');
    } else if (result.status === 'imported') {
      if (result.draftIds.length > 0) router.push({ pathname: '/review', params: { ids: result.draftIds.join() } });
      void reportImport(result);
    }
  }, handleCaptureError);

  return (
    <CaptureContext value={{ openCaptureSheet, startCapture }}>
      {children}
      <CaptureSheet modal={modal} view={view} />
      {isCapturing && progress && <ImportProgress {...progress} />}
    </CaptureContext>
  );
}
