export type CaptureSource = 'scanner' | 'camera' | 'photos' | 'files';

/** A temporary copy that the caller deletes with `deleteCapturedFile`. It may not be an image. */
export interface CapturedFile {
  uri: string;
  fileName: string;
  byteCount: number;
}

export type CaptureResult =
  { status: 'captured'; files: CapturedFile[] } | { status: 'cancelled' } | { status: 'denied' };

export interface ImageCapture {
  /**
   * Opens the system UI of `source`. `maxImageCount` is a hint, and the result may hold more files.
   * Rejects with 'scannerUnavailable' when the document scanner fails.
   */
  captureImages(source: CaptureSource, maxImageCount: number): Promise<CaptureResult>;
  /** Returns the files of a capture that finished after Android destroyed the app's activity. */
  getInterruptedCapture(): Promise<CapturedFile[]>;
  deleteCapturedFile(uri: string): Promise<void>;
}
