export type CaptureSource = 'scanner' | 'camera' | 'photos' | 'files';

/** A file that the user chose, of any type. Read it through `loadCapturedFile`. */
export interface CapturedFile {
  uri: string;
  fileName: string;
  byteCount: number;
}

interface LoadedFile {
  /** A temporary file that the caller may move. */
  localUri: string;
  byteCount: number;
  /** At most `FILE_HEADER_BYTE_COUNT` bytes. */
  headerBytes: Uint8Array;
}

export type CaptureResult =
  { status: 'captured'; files: CapturedFile[] } | { status: 'cancelled' } | { status: 'denied' };

export interface ImageCapture {
  /**
   * Opens the system UI of `source`. `maxImageCount` is a hint, and the result may hold more files.
   * Rejects with 'scannerUnavailable' when the document scanner fails.
   */
  captureImages(source: CaptureSource, maxImageCount: number): Promise<CaptureResult>;
  /** Does not prompt. */
  isPermissionGranted(source: CaptureSource): Promise<boolean>;
  /** Returns the files of a capture that finished after Android destroyed the app's activity. */
  getInterruptedCapture(): Promise<CapturedFile[]>;
  /** Copies or downloads `uri` if another app holds it. */
  loadCapturedFile(uri: string): Promise<LoadedFile>;
  /** Deletes a temporary file. Does nothing for a missing file, or for one that another app holds. */
  deleteCapturedFile(uri: string): Promise<void>;
}
