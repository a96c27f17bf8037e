import type { ImageSize } from './images';

// A receipt's smallest print can be read at this width, in points.
const LEGIBLE_WIDTH = 190;
// An image that nearly fits is shown whole, rather than scrolling by a few points.
const MIN_FITTED_WIDTH = 160;
// Android throws when it draws a bitmap over 100 MB, at 4 bytes a pixel. Format 1 stored images of any length.
const MAX_DECODED_PIXEL_COUNT = 16_000_000;
const DEFAULT_MAX_ZOOM = 3;

export function fitImageSize(aspectRatio: number, container: ImageSize): ImageSize {
  const width = Math.min(container.width, container.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/** Returns a size that is taller than `panel` when the fitted image would not be legible. A PDF fills the width. */
export function getPanelImageSize(aspectRatio: number, panel: ImageSize, isPdf: boolean): ImageSize {
  const fittedSize = fitImageSize(aspectRatio, panel);
  if (!isPdf && fittedSize.width >= MIN_FITTED_WIDTH) return fittedSize;
  const width = isPdf ? panel.width : Math.min(panel.width, LEGIBLE_WIDTH);
  return { width, height: width / aspectRatio };
}

/** A narrow image can always be enlarged to `containerWidth`. */
export function getMaxZoom(fittedSize: ImageSize, containerWidth: number): number {
  return Math.max(DEFAULT_MAX_ZOOM, containerWidth / fittedSize.width);
}

/** Returns the multiple of `size` at which to decode an image: `maxZoom`, or less within the pixel limit. */
export function getDecodeScale(size: ImageSize, maxZoom: number, pixelRatio: number): number {
  return Math.min(maxZoom, Math.sqrt(MAX_DECODED_PIXEL_COUNT / (size.width * size.height)) / pixelRatio);
}
