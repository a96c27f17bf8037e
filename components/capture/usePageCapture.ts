import { useTranslation } from 'react-i18next';

import type { Page } from '@/domain/records';
import { useImportReport } from '@/hooks/useImportReport';
import { useAppDispatch } from '@/hooks/useRedux';
import { capturePages } from '@/redux/thunks/capture';

import { useCaptureFlow, type CaptureFlow } from './useCaptureFlow';

interface PageCaptureOptions {
  maxPageCount: number;
  /** Receives at least one stored page, which no record refers to yet. */
  onPages: (pages: Page[]) => unknown;
}

/** Captures further pages for a receipt. */
export function usePageCapture({ maxPageCount, onPages }: PageCaptureOptions): CaptureFlow {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showReport = useImportReport();

  return useCaptureFlow(async (request) => {
    const result = await dispatch(capturePages({ ...request, maxPageCount })).unwrap();
    if (result.status === 'imported') {
      if (result.pages.length > 0) await onPages(result.pages);
      void showReport(result, t('errors.pageLimitExceeded'));
    }
    return result;
  });
}
