import { clampNumber } from './numbers';

export const JPEG_QUALITY = 0.8;

const MAX_SHORTER_SIDE_PIXELS = 1600;
// Android cannot draw a bitmap of more than 100 MB, at 4 bytes a pixel.
const MAX_PIXEL_COUNT = 20_000_000;
const THUMBNAIL_WIDTH_PIXELS = 200;

export interface ImageSize {
  width: number;
  height: number;
}

/** Clockwise. */
export type RotationDegrees = 0 | 90 | 180 | 270;

/** In fractions of the image's width and height, from its top-left corner. */
export interface CropArea {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Sets the shorter side, because a limit on the longer side makes a long receipt unreadable. */
function getMaxImageWidth({ width, height }: ImageSize): number {
  const shorterSideWidth = Math.round((width * MAX_SHORTER_SIDE_PIXELS) / Math.min(width, height));
  const pixelCountWidth = Math.floor(Math.sqrt((MAX_PIXEL_COUNT * width) / height));
  return Math.min(shorterSideWidth, pixelCountWidth);
}

/** Never enlarges. */
export function getStoredImageWidth(size: ImageSize): number {
  return Math.min(size.width, getMaxImageWidth(size));
}

/** Returns the pixels at which a PDF page of `pageSize` points is rendered. */
export function getRenderedPageSize(pageSize: ImageSize): ImageSize {
  const width = getMaxImageWidth(pageSize);
  return { width, height: Math.floor((width * pageSize.height) / pageSize.width) };
}

export function getThumbnailWidth({ width }: ImageSize): number {
  return Math.min(width, THUMBNAIL_WIDTH_PIXELS);
}

export function getRotatedSize({ width, height }: ImageSize, rotationDegrees: RotationDegrees): ImageSize {
  return rotationDegrees % 180 === 0 ? { width, height } : { width: height, height: width };
}

function roundWithin(value: number, min: number, max: number): number {
  return clampNumber(Math.round(value), min, max);
}

/** Returns whole pixels inside `size`. Neither platform checks that a crop's origin plus its size fits the image. */
export function getCropPixels(crop: CropArea, size: ImageSize): ImageSize & { originX: number; originY: number } {
  const originX = roundWithin(crop.x * size.width, 0, size.width - 1);
  const originY = roundWithin(crop.y * size.height, 0, size.height - 1);
  return {
    originX,
    originY,
    width: roundWithin(crop.width * size.width, 1, size.width - originX),
    height: roundWithin(crop.height * size.height, 1, size.height - originY),
  };
}
