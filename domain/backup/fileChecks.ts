import { PDF_DIRECTORY, THUMBNAIL_DIRECTORY } from '@/domain/paths';

/** PDF readers accept the start and end markers within this distance of the file's ends. */
export const MARKER_RANGE_BYTE_COUNT = 1024;

export interface FileInfo {
  byteCount: number;
  /** The only hash that the phones compute from a file off the JavaScript thread. It detects damage, not forgery. */
  md5: string;
  /** The first and the last `MARKER_RANGE_BYTE_COUNT` bytes, one character for each byte. */
  head: string;
  tail: string;
}

export function isPdfPath(path: string): boolean {
  return path.startsWith(PDF_DIRECTORY);
}

function hasFormatMarkers(path: string, { head, tail }: FileInfo): boolean {
  if (isPdfPath(path)) return head.includes('%PDF') && tail.includes('%%EOF');
  return head.startsWith('\xff\xd8') && tail.includes('\xff\xd9');
}

/** The app encoded each JPEG itself. A PDF is kept as it was imported, and can be readable without its markers. */
export function isUsableFile(path: string, file: FileInfo | null): file is FileInfo {
  return file !== null && (isPdfPath(path) || hasFormatMarkers(path, file));
}

/** A different hash alone is no damage: format 1 rotated an image without renaming it. */
export function isBrokenLocalFile(path: string, localFile: FileInfo | null, backupFile: FileInfo | null): boolean {
  if (!isUsableFile(path, localFile)) return true;
  return backupFile !== null && hasFormatMarkers(path, backupFile) && !hasFormatMarkers(path, localFile);
}

/** Counts pages and original PDFs. A thumbnail can be made again. */
export function countImages(paths: string[]): number {
  return paths.filter((path) => !path.startsWith(THUMBNAIL_DIRECTORY)).length;
}
