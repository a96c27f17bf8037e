export const MAX_IMPORT_BYTE_COUNT = 50 * 1024 * 1024;
/** PDF readers accept other bytes before the signature, within this limit. */
export const FILE_HEADER_BYTE_COUNT = 1024;

/** A downloaded or shared file can have any name and declared type, so only its contents identify a PDF. */
export function isPdfHeader(headerBytes: Uint8Array): boolean {
  return String.fromCharCode(...headerBytes).includes('%PDF-');
}
