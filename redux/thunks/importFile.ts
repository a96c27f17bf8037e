import { AppError, getErrorCode } from '@/domain/errors';
import { getRenderedPageSize, getStoredImageWidth } from '@/domain/images';
import { isPdfHeader, MAX_IMPORT_BYTE_COUNT } from '@/domain/import';
import { getImagePath, getPdfPagePath, getPdfPath } from '@/domain/paths';
import type { Page } from '@/domain/records';
import type { Services } from '@/services';
import type { CapturedFile } from '@/services/imageCapture';
import type { System } from '@/services/system';

import { runStorageWrite } from './freeSpace';
import { withTimeout } from './timeout';

const PDF_CALL_TIMEOUT_MILLISECONDS = 30_000;
// A file in a cloud drive is downloaded when it is loaded.
const LOAD_TIMEOUT_MILLISECONDS = 120_000;

interface ImportOptions {
  maxPageCount: number;
  /** Called before each page of a PDF. */
  onPage: (pageIndex: number, pageCount: number) => void;
  signal?: AbortSignal;
}

function assertByteLimit(byteCount: number): void {
  if (byteCount > MAX_IMPORT_BYTE_COUNT) {
    throw new AppError(
      'imageTooLarge',
      `byteCount=${byteCount} exceeds MAX_IMPORT_BYTE_COUNT=${MAX_IMPORT_BYTE_COUNT}`,
    );
  }
}

/** A file that cannot be deleted now is deleted at the next launch. */
export function deleteTemporaryFile({ imageCapture }: Services, uri: string): Promise<void> {
  return imageCapture.deleteCapturedFile(uri).catch(() => undefined);
}

/** Runs `load`, which fetches files from another app. A failure is 'fileUnreadable', unless the storage is full. */
export function runFileLoad<T>(system: System, load: () => Promise<T>, signal?: AbortSignal): Promise<T> {
  return withTimeout(runStorageWrite(system, load), LOAD_TIMEOUT_MILLISECONDS, signal).catch((cause: unknown) => {
    if (getErrorCode(cause) === 'storageFull') throw cause;
    throw new AppError('fileUnreadable', 'load rejected or timed out', { cause });
  });
}

async function importImage({ imageStorage, system }: Services, localUri: string, fileName: string): Promise<Page[]> {
  const imageUri = getImagePath(system.generateId());
  await imageStorage.writeJpeg(localUri, imageUri, { getWidth: getStoredImageWidth }).catch((cause: unknown) => {
    // A failed download is often an empty file or an error page under the name of the PDF.
    const isDamagedPdf = getErrorCode(cause) === 'imageUndecodable' && /\.pdf$/i.test(fileName);
    throw isDamagedPdf ? new AppError('pdfDamaged', `fileName=${fileName} has no PDF signature`, { cause }) : cause;
  });
  return [{ imageUri, pdf: null }];
}

/** Stores nothing until every page is rendered, so that a stop during the slow part leaves no partial receipt. */
async function importPdf(
  { imageCapture, imageStorage, pdfRenderer, system }: Services,
  localUri: string,
  fileName: string,
  { maxPageCount, onPage, signal }: ImportOptions,
): Promise<Page[]> {
  const pdfInfo = pdfRenderer.getPdfInfo(localUri, maxPageCount);
  const { pageCount, pageSizes } = await withTimeout(pdfInfo, PDF_CALL_TIMEOUT_MILLISECONDS, signal);
  if (pageCount === 0 || pageSizes.some(({ width, height }) => width < 1 || height < 1)) {
    throw new AppError('pdfDamaged', `fileName=${fileName} has pageCount=${pageCount}, or a page without an area`);
  }

  const fileId = system.generateId();
  const pdfUri = getPdfPath(fileId);
  const temporaryUrisByPath = new Map<string, string>();
  try {
    for (const [pageIndex, pageSize] of pageSizes.entries()) {
      onPage(pageIndex, pageSizes.length);
      const render = pdfRenderer.renderPage(localUri, pageIndex, getRenderedPageSize(pageSize));
      const renderedUri = await withTimeout(render, PDF_CALL_TIMEOUT_MILLISECONDS, signal);
      temporaryUrisByPath.set(getPdfPagePath(fileId, pageIndex), renderedUri);
    }
    // The PDF is stored last, since only a page image comes back as a draft after a stop.
    temporaryUrisByPath.set(pdfUri, localUri);
    for (const [path, temporaryUri] of temporaryUrisByPath) await imageStorage.moveFile(temporaryUri, path);
  } catch (error) {
    for (const [path, temporaryUri] of temporaryUrisByPath) {
      await Promise.allSettled([imageStorage.deleteFile(path), imageCapture.deleteCapturedFile(temporaryUri)]);
    }
    throw error;
  }
  return pageSizes.map((_, pageIndex) => ({
    imageUri: getPdfPagePath(fileId, pageIndex),
    pdf: { pdfUri, fileName, pageCount, pageIndex },
  }));
}

/** Stores the pages of an image or a PDF. No record refers to them yet. */
export async function importFile(services: Services, file: CapturedFile, options: ImportOptions): Promise<Page[]> {
  const { imageCapture, system } = services;
  assertByteLimit(file.byteCount);
  const { localUri, byteCount, headerBytes } = await runFileLoad(
    system,
    () => imageCapture.loadCapturedFile(file.uri),
    options.signal,
  );
  try {
    // A provider need not declare the size of its file.
    assertByteLimit(byteCount);
    return await runStorageWrite(system, () =>
      isPdfHeader(headerBytes)
        ? importPdf(services, localUri, file.fileName, options)
        : importImage(services, localUri, file.fileName),
    );
  } finally {
    if (localUri !== file.uri) await deleteTemporaryFile(services, localUri);
  }
}
