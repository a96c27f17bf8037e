export const JPEG_QUALITY = 0.8;
export const MAX_IMAGE_BYTE_COUNT = 50 * 1024 * 1024;

const MAX_SHORTER_SIDE_PIXELS = 1600;
const THUMBNAIL_WIDTH_PIXELS = 200;

export interface ImageSize {
  width: number;
  height: number;
}

/** Limits the shorter side, because a limit on the longer side makes a long receipt unreadable. Never enlarges. */
export function getStoredImageWidth({ width, height }: ImageSize): number {
  return Math.round(width * Math.min(1, MAX_SHORTER_SIDE_PIXELS / Math.min(width, height)));
}

export function getThumbnailWidth({ width }: ImageSize): number {
  return Math.min(width, THUMBNAIL_WIDTH_PIXELS);
}
