import type { ImageSize } from './records';

export const IMAGE_DIRECTORY = 'images';
export const THUMBNAIL_DIRECTORY = 'thumbnails';
export const JPEG_QUALITY = 0.8;
export const MAX_IMAGE_BYTE_COUNT = 50 * 1024 * 1024;
/** A lower-case UUID, which is safe as a file name. */
export const RECEIPT_ID_PATTERN = /^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

const MAX_SHORTER_SIDE_PIXELS = 1600;
const THUMBNAIL_WIDTH_PIXELS = 200;
const FILE_EXTENSION = '.jpg';

export function getImagePath(receiptId: string): string {
  return `${IMAGE_DIRECTORY}/${receiptId}${FILE_EXTENSION}`;
}

export function getThumbnailPath(receiptId: string): string {
  return `${THUMBNAIL_DIRECTORY}/${receiptId}${FILE_EXTENSION}`;
}

/** Returns the receipt id that `fileName` is named after, or null for any other file. */
export function parseImageFileName(fileName: string): string | null {
  const receiptId = fileName.slice(0, -FILE_EXTENSION.length);
  return fileName.endsWith(FILE_EXTENSION) && RECEIPT_ID_PATTERN.test(receiptId) ? receiptId : null;
}

/** Limits the shorter side, because a limit on the longer side makes a long receipt unreadable. Never enlarges. */
export function getStoredImageWidth({ width, height }: ImageSize): number {
  return Math.round(width * Math.min(1, MAX_SHORTER_SIDE_PIXELS / Math.min(width, height)));
}

export function getThumbnailWidth({ width }: ImageSize): number {
  return Math.min(width, THUMBNAIL_WIDTH_PIXELS);
}
