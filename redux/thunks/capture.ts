import { getBatchLimit } from '@/domain/entitlement';
import type { Page } from '@/domain/records';
import { createAppThunk } from '@/redux/createAppThunk';
import { selectIsPro } from '@/redux/selectors/entitlement';
import type { ThunkApi } from '@/redux/types';
import type { CaptureResult, CaptureSource } from '@/services/imageCapture';

import { importBatch, importDrafts, type ProgressRequest } from './importBatch';
import { suspendAppLock } from './suspendAppLock';

export interface CaptureRequest extends ProgressRequest {
  source: CaptureSource;
}

function captureFiles(api: ThunkApi, source: CaptureSource, maxFileCount: number): Promise<CaptureResult> {
  return suspendAppLock(api, () => api.extra.imageCapture.captureImages(source, maxFileCount));
}

/** Opens the scanner or a picker, and stores each file as a draft. */
export const captureDrafts = createAppThunk('drafts/capture', async ({ source, onProgress }: CaptureRequest, api) => {
  const result = await captureFiles(api, source, getBatchLimit(selectIsPro(api.getState())));
  if (result.status !== 'captured') return result;
  return api.extra.importLock.runExclusive(() => importDrafts(api, source, result.files, onProgress));
});

/** Opens the scanner or a picker, and stores up to `maxPageCount` pages. No record refers to them yet. */
export const capturePages = createAppThunk(
  'pages/capture',
  async ({ source, maxPageCount, onProgress }: CaptureRequest & { maxPageCount: number }, api) => {
    const result = await captureFiles(api, source, maxPageCount);
    if (result.status !== 'captured') return result;

    const pages: Page[] = [];
    const report = await api.extra.importLock.runExclusive(() =>
      importBatch(api.extra, result.files, {
        getCapacity: () => ({ fileCount: maxPageCount - pages.length, pageCount: maxPageCount - pages.length }),
        addPages: (filePages) => pages.push(...filePages),
        onProgress,
      }),
    );
    return { status: 'imported' as const, pages, ...report };
  },
);

/**
 * Stores the files that another app shared as drafts, also when the free plan is full. Resolves to null when no share
 * is pending, and to 'unsupported' for a share of only links or text.
 */
export const importSharedFiles = createAppThunk('drafts/importShared', ({ onProgress }: ProgressRequest, api) =>
  api.extra.importLock.runExclusive(async () => {
    const share = await api.extra.shareInbox.getPendingShare();
    if (!share) return null;
    const result = await importDrafts(api, 'share', share.files, onProgress);
    share.clear();
    return share.files.length > 0 ? result : { status: 'unsupported' as const };
  }),
);

export const importInterruptedCapture = createAppThunk('drafts/importInterruptedCapture', (_: void, api) =>
  api.extra.importLock.runExclusive(async () =>
    importDrafts(api, 'photos', await api.extra.imageCapture.getInterruptedCapture()),
  ),
);
