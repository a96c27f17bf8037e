import type { ImageSize } from './types';

export const IMAGE_DIRECTORY = 'images';
export const THUMBNAIL_DIRECTORY = 'thumbnails';
export const JPEG_QUALITY = 0.8;
export const MAX_IMAGE_BYTE_COUNT = 50 * 1024 * 1024;

const MAX_SHORTER_SIDE_PIXELS = 1600;
const THUMBNAIL_WIDTH_PIXELS = 200;
const IMAGE_FILE_NAME_PATTERN = /^([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\.jpg$/;

export function getImagePath(receiptId: string): string {
  return `${IMAGE_DIRECTORY}/${receiptId}.jpg`;
}

export function getThumbnailPath(receiptId: string): string {
  return `${THUMBNAIL_DIRECTORY}/${receiptId}.jpg`;
}

/** Returns the receipt id that `fileName` is named after, or null for any other file. */
export function parseImageFileName(fileName: string): string | null {
  return IMAGE_FILE_NAME_PATTERN.exec(fileName)?.[1] ?? null;
}

/** Limits the shorter side, because a limit on the longer side makes a long receipt unreadable. Never enlarges. */
export function getStoredImageWidth({ width, height }: ImageSize): number {
  return Math.round(width * Math.min(1, MAX_SHORTER_SIDE_PIXELS / Math.min(width, height)));
}

export function getThumbnailWidth({ width }: ImageSize): number {
  return Math.min(width, THUMBNAIL_WIDTH_PIXELS);
}
