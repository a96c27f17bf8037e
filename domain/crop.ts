import type { CropArea, RotationDegrees } from './images';
import { clampNumber } from './numbers';

export const CROP_CORNERS = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'] as const;

export type CropCorner = (typeof CROP_CORNERS)[number];

/** In fractions of the image's width and height. */
export interface CropOffset {
  x: number;
  y: number;
}

export interface ImageEdit {
  rotationDegrees: RotationDegrees;
  /** An area of the rotated image. */
  crop: CropArea;
}

export const IDENTITY_EDIT: ImageEdit = { rotationDegrees: 0, crop: { x: 0, y: 0, width: 1, height: 1 } };

const MIN_CROP_FRACTION = 0.0625;
const NEXT_ROTATION: Record<RotationDegrees, RotationDegrees> = { 0: 90, 90: 180, 180: 270, 270: 0 };

/** The direction from each corner to the centre. */
export const INWARD_DIRECTIONS: Record<CropCorner, CropOffset> = {
  topLeft: { x: 1, y: 1 },
  topRight: { x: -1, y: 1 },
  bottomLeft: { x: 1, y: -1 },
  bottomRight: { x: -1, y: -1 },
};

/** Moves one end of an interval by `distance`, and returns its new start and length. */
function resizeInterval(start: number, length: number, distance: number, isStartMoved: boolean): [number, number] {
  if (!isStartMoved) return [start, clampNumber(length + distance, MIN_CROP_FRACTION, 1 - start)];
  const end = start + length;
  const movedStart = clampNumber(start + distance, 0, end - MIN_CROP_FRACTION);
  return [movedStart, end - movedStart];
}

export function moveCropCorner(crop: CropArea, corner: CropCorner, offset: CropOffset): CropArea {
  const [x, width] = resizeInterval(crop.x, crop.width, offset.x, INWARD_DIRECTIONS[corner].x > 0);
  const [y, height] = resizeInterval(crop.y, crop.height, offset.y, INWARD_DIRECTIONS[corner].y > 0);
  return { x, y, width, height };
}

export function moveCropArea({ x, y, width, height }: CropArea, offset: CropOffset): CropArea {
  return { x: clampNumber(x + offset.x, 0, 1 - width), y: clampNumber(y + offset.y, 0, 1 - height), width, height };
}

/** Rotates 90 degrees clockwise. `crop` keeps the same part of the image. */
export function rotateEdit({ rotationDegrees, crop: { x, y, width, height } }: ImageEdit): ImageEdit {
  const crop = { x: Math.max(0, 1 - y - height), y: x, width: height, height: width };
  return { rotationDegrees: NEXT_ROTATION[rotationDegrees], crop };
}

export function isIdentityEdit({ rotationDegrees, crop }: ImageEdit): boolean {
  return rotationDegrees === 0 && crop.width === 1 && crop.height === 1;
}
