import { getBatchLimit } from '@/domain/entitlement';
import type { Page } from '@/domain/records';
import { createAppThunk } from '@/redux/createAppThunk';
import { selectIsPro } from '@/redux/selectors/entitlement';
import type { ThunkApi } from '@/redux/types';
import type { CaptureResult, CaptureSource } from '@/services/imageCapture';

import { importBatch, importDrafts, type ImportControls } from './importBatch';
import { suspendAppLock } from './suspendAppLock';

export interface CaptureRequest extends ImportControls {
  source: CaptureSource;
}

function captureFiles(api: ThunkApi, source: CaptureSource, maxFileCount: number): Promise<CaptureResult> {
  return suspendAppLock(api, () => api.extra.imageCapture.captureImages(source, maxFileCount));
}

/** Opens the scanner or a picker, and stores each file as a draft. */
export const captureDrafts = createAppThunk('drafts/capture', async ({ source, ...controls }: CaptureRequest, api) => {
  const result = await captureFiles(api, source, getBatchLimit(selectIsPro(api.getState())));
  if (result.status !== 'captured') return result;
  return api.extra.importLock.runExclusive(() => importDrafts(api, source, result.files, controls));
});

/** Opens the scanner or a picker, and stores up to `maxPageCount` pages. No record refers to them yet. */
export const capturePages = createAppThunk(
  'pages/capture',
  async ({ source, maxPageCount, ...controls }: CaptureRequest & { maxPageCount: number }, api) => {
    const result = await captureFiles(api, source, maxPageCount);
    if (result.status !== 'captured') return result;

    const pages: Page[] = [];
    const report = await api.extra.importLock.runExclusive(() =>
      importBatch(api.extra, result.files, {
        getCapacity: () => ({ fileCount: maxPageCount - pages.length, pageCount: maxPageCount - pages.length }),
        addPages: (filePages) => pages.push(...filePages),
        ...controls,
      }),
    );
    return { status: 'imported' as const, pages, ...report };
  },
);

export const importInterruptedCapture = createAppThunk('drafts/importInterruptedCapture', (_: void, api) =>
  api.extra.importLock.runExclusive(async () =>
    importDrafts(api, 'photos', await api.extra.imageCapture.getInterruptedCapture()),
  ),
);
