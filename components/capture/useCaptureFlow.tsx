import { useState, type ReactNode } from 'react';

import { getErrorCode } from '@/domain/errors';
import { useModal } from '@/hooks/useModal';
import { useTask } from '@/hooks/useTask';
import type { CaptureRequest } from '@/redux/thunks/capture';
import type { CaptureSource } from '@/services/imageCapture';
import { showErrorToast } from '@/utils/toast';

import { CaptureFailureSheet, type CaptureFailure } from './CaptureFailureSheet';
import { useImportProgress } from './useImportProgress';

export interface CaptureFlow {
  startCapture: (source: CaptureSource) => void;
  isCapturing: boolean;
  /** The progress dialog and the failure sheet, for the caller to render. */
  overlay: ReactNode;
}

/** Runs `captureFiles`, and shows its progress, a denied permission or its error. */
export function useCaptureFlow(
  captureFiles: (request: CaptureRequest) => Promise<{ status: 'imported' | 'cancelled' | 'denied' }>,
): CaptureFlow {
  const failureModal = useModal();
  const [failure, setFailure] = useState<CaptureFailure>('scannerError');
  const { runImport, progressDialog } = useImportProgress();

  function showFailure(nextFailure: CaptureFailure): void {
    setFailure(nextFailure);
    failureModal.openModal();
  }

  function handleError(error: unknown): void {
    if (getErrorCode(error) === 'scannerUnavailable') showFailure('scannerError');
    else showErrorToast(error);
  }

  const [startCapture, isCapturing] = useTask(async (source: CaptureSource) => {
    failureModal.closeModal();
    const { status } = await runImport((controls) => captureFiles({ source, ...controls }));
    if (status === 'denied') showFailure(source === 'scanner' || source === 'camera' ? 'cameraDenied' : 'photosDenied');
  }, handleError);

  const overlay = (
    <>
      <CaptureFailureSheet modal={failureModal} failure={failure} onCapture={startCapture} />
      {progressDialog}
    </>
  );
  return { startCapture, isCapturing, overlay };
}
