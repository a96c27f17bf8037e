import { getBatchLimit } from '@/domain/entitlement';
import { getErrorCode, type ErrorCode } from '@/domain/errors';
import { createAppThunk } from '@/redux/createAppThunk';
import { selectIsPro } from '@/redux/selectors/entitlement';
import type { ThunkApi } from '@/redux/types';
import type { CapturedFile, CaptureSource } from '@/services/imageCapture';

import { createDraft } from './drafts';
import { importPages } from './pages';

export interface ImportResult {
  status: 'imported';
  draftIds: string[];
  failures: { fileName: string; errorCode: ErrorCode }[];
  /** True when files past the batch limit were left out. */
  isTruncated: boolean;
}

interface CaptureRequest {
  source: CaptureSource;
  onProgress?: (completedCount: number, totalCount: number) => void;
}

/** Converts one file at a time, since a decoded photo takes up to 200 MB. Deletes all of `files`. */
async function importFiles(
  { dispatch, getState, extra }: ThunkApi,
  source: CaptureSource,
  files: CapturedFile[],
  onProgress?: CaptureRequest['onProgress'],
): Promise<ImportResult> {
  const acceptedFiles = files.slice(0, getBatchLimit(selectIsPro(getState())));
  const draftIds: string[] = [];
  const failures: ImportResult['failures'] = [];
  for (const [index, file] of acceptedFiles.entries()) {
    onProgress?.(index, acceptedFiles.length);
    try {
      const pages = await importPages(extra, file);
      draftIds.push(await dispatch(createDraft({ source, pages })).unwrap());
    } catch (error) {
      failures.push({ fileName: file.fileName, errorCode: getErrorCode(error) });
    }
  }
  // A copy that cannot be deleted now is deleted at the next launch.
  await Promise.allSettled(files.map((file) => extra.imageCapture.deleteCapturedFile(file.uri)));
  return { status: 'imported', draftIds, failures, isTruncated: files.length > acceptedFiles.length };
}

/** Opens the scanner or a picker, and stores each image as a draft. */
export const captureDrafts = createAppThunk('drafts/capture', async ({ source, onProgress }: CaptureRequest, api) => {
  const result = await api.extra.imageCapture.captureImages(source, getBatchLimit(selectIsPro(api.getState())));
  return result.status === 'captured' ? importFiles(api, source, result.files, onProgress) : result;
});

export const importInterruptedCapture = createAppThunk('drafts/importInterruptedCapture', async (_: void, api) =>
  importFiles(api, 'photos', await api.extra.imageCapture.getInterruptedCapture()),
);
