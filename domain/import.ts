import type { ErrorCode } from './errors';

export const MAX_IMPORT_BYTE_COUNT = 50 * 1024 * 1024;
/** PDF readers accept other bytes before the signature, within this limit. */
export const FILE_HEADER_BYTE_COUNT = 1024;

export interface ImportProgress {
  fileIndex: number;
  fileCount: number;
  /** The page that is being rendered. */
  pdf: { fileName: string; pageIndex: number; pageCount: number } | null;
}

export interface ImportReport {
  fileCount: number;
  importedFileCount: number;
  /** True when files were left out because the user stopped the import. */
  isStopped: boolean;
  failures: { fileName: string; errorCode: ErrorCode }[];
  /** The files past the batch limit or the page limit. */
  skippedFileNames: string[];
  /** Their stored originals still have every page. */
  truncatedPdfs: { fileName: string; pageCount: number; renderedPageCount: number }[];
}

/** A downloaded or shared file can have any name and declared type, so only its contents identify a PDF. */
export function isPdfHeader(headerBytes: Uint8Array): boolean {
  return String.fromCharCode(...headerBytes).includes('%PDF-');
}
