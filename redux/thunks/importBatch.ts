import { getBatchLimit } from '@/domain/entitlement';
import { getErrorCode } from '@/domain/errors';
import type { ImportProgress, ImportReport } from '@/domain/import';
import { MAX_PAGE_COUNT } from '@/domain/pages';
import type { Draft, Page } from '@/domain/records';
import { selectIsPro } from '@/redux/selectors/entitlement';
import type { ThunkApi } from '@/redux/types';
import type { Services } from '@/services';
import type { CapturedFile } from '@/services/imageCapture';

import { createDraft } from './drafts';
import { deleteTemporaryFile, importFile } from './importFile';

export interface ImportControls {
  onProgress?: (progress: ImportProgress) => void;
  /** Stops the import. The files that are already stored stay. */
  signal?: AbortSignal;
}

export interface DraftImport extends ImportReport {
  status: 'imported';
  draftIds: string[];
}

interface BatchOptions extends ImportControls {
  /** Returns how many more files the batch takes, and how many pages the next one may have. */
  getCapacity: () => { fileCount: number; pageCount: number };
  addPages: (pages: Page[]) => unknown;
}

/** Converts one file at a time, since a decoded photo takes up to 200 MB. Deletes the temporary copy of each. */
export async function importBatch(
  services: Services,
  files: CapturedFile[],
  { getCapacity, addPages, onProgress, signal }: BatchOptions,
): Promise<ImportReport> {
  const report: ImportReport = {
    fileCount: files.length,
    importedFileCount: 0,
    isStopped: false,
    failures: [],
    skippedFileNames: [],
    truncatedPdfs: [],
  };

  async function importNextFile(file: CapturedFile, fileIndex: number): Promise<void> {
    const { fileName } = file;
    const capacity = getCapacity();
    const fileCount = Math.min(files.length, fileIndex + capacity.fileCount);
    onProgress?.({ fileIndex, fileCount, pdf: null });
    const pages = await importFile(services, file, {
      maxPageCount: capacity.pageCount,
      onPage: (pageIndex, pageCount) => onProgress?.({ fileIndex, fileCount, pdf: { fileName, pageIndex, pageCount } }),
      signal,
    });
    await addPages(pages);
    report.importedFileCount += 1;
    const pageCount = pages[0]?.pdf?.pageCount ?? 1;
    if (pages.length < pageCount) report.truncatedPdfs.push({ fileName, pageCount, renderedPageCount: pages.length });
  }

  for (const [fileIndex, file] of files.entries()) {
    const { fileName, uri } = file;
    if (getCapacity().fileCount <= 0) {
      report.skippedFileNames.push(fileName);
    } else if (signal?.aborted) {
      report.isStopped = true;
    } else {
      await importNextFile(file, fileIndex).catch((error: unknown) => {
        if (signal?.aborted) report.isStopped = true;
        else report.failures.push({ fileName, errorCode: getErrorCode(error) });
      });
    }
    await deleteTemporaryFile(services, uri);
  }
  return report;
}

/** Stores each of `files` as a draft, up to the batch limit. A file that fails does not count toward it. */
export async function importDrafts(
  { dispatch, getState, extra }: ThunkApi,
  source: Draft['source'],
  files: CapturedFile[],
  controls?: ImportControls,
): Promise<DraftImport> {
  const batchLimit = getBatchLimit(selectIsPro(getState()));
  const draftIds: string[] = [];
  const report = await importBatch(extra, files, {
    getCapacity: () => ({ fileCount: batchLimit - draftIds.length, pageCount: MAX_PAGE_COUNT }),
    addPages: async (pages) => draftIds.push(await dispatch(createDraft({ source, pages })).unwrap()),
    ...controls,
  });
  return { status: 'imported', draftIds, ...report };
}
