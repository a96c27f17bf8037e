import type { CropArea, ImageSize, RotationDegrees } from '@/domain/images';

export interface JpegOptions {
  /** Receives the upright size after the rotation and the crop, and returns the width to encode. The aspect ratio is kept. */
  getWidth(size: ImageSize): number;
  rotationDegrees?: RotationDegrees;
  /** An area of the rotated image. */
  crop?: CropArea;
}

/** Every `path` is relative to the documents directory. */
export interface ImageStorage {
  /**
   * Encodes `sourceUri` as an upright JPEG without metadata at `JPEG_QUALITY`, and creates or replaces `path`.
   * Rejects with 'imageUndecodable' when `sourceUri` is not an image.
   */
  writeJpeg(sourceUri: string, path: string, options: JpegOptions): Promise<void>;
  /** Encodes the image at `path` as `writeJpeg` does, without storing it. Resolves to null for a missing file. */
  encodeBase64Jpeg(path: string, options: JpegOptions): Promise<(ImageSize & { base64: string }) | null>;
  /** Creates or replaces `path` with the temporary file `sourceUri`, unchanged. */
  moveFile(sourceUri: string, path: string): Promise<void>;
  /** Returns a URI for an image view, `writeJpeg` or the recognizer. The file may be missing. */
  resolveUri(path: string): string;
  /** Returns null for a missing file. */
  getByteCount(path: string): number | null;
  /** Returns an empty array for a missing directory. */
  listFileNames(directoryPath: string): Promise<string[]>;
  /** Does nothing for a missing file. */
  deleteFile(path: string): Promise<void>;
}
