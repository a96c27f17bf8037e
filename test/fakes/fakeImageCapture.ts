import type { CapturedFile, CaptureResult, CaptureSource, ImageCapture } from '@/services/imageCapture';

const BYTE_COUNT = 500_000;

export interface FakeImageCapture extends ImageCapture {
  /** The next `captureImages` call returns it, or rejects with it, and resets it. While null, a call returns one file. */
  nextResult: CaptureResult | Error | null;
  /** Returned once by `getInterruptedCapture`. */
  interruptedFiles: CapturedFile[];
  /** The answer of `isPermissionGranted`. A 'denied' result resets it to false. */
  isGranted: boolean;
  /** The first bytes of a file. By default, only a URI that ends in .pdf starts with the PDF signature. */
  headersByUri: Map<string, string>;
  /** `loadCapturedFile` rejects for these. */
  unreadableUris: Set<string>;
  requests: { source: CaptureSource; maxImageCount: number }[];
  deletedUris: string[];
}

export function buildCapturedFile(fileName: string): CapturedFile {
  return { uri: `file:///cache/${fileName}`, fileName, byteCount: BYTE_COUNT };
}

/** Returns a result with the files photo-1.jpg to photo-`fileCount`.jpg in file:///cache/. */
export function buildCaptureResult(fileCount: number): Extract<CaptureResult, { status: 'captured' }> {
  const files = Array.from({ length: fileCount }, (_, index) => buildCapturedFile(`photo-${index + 1}.jpg`));
  return { status: 'captured', files };
}

export function createFakeImageCapture(): FakeImageCapture {
  const imageCapture: FakeImageCapture = {
    nextResult: null,
    interruptedFiles: [],
    isGranted: true,
    headersByUri: new Map(),
    unreadableUris: new Set(),
    requests: [],
    deletedUris: [],

    async captureImages(source, maxImageCount) {
      imageCapture.requests.push({ source, maxImageCount });
      const result = imageCapture.nextResult ?? buildCaptureResult(1);
      imageCapture.nextResult = null;
      if (result instanceof Error) throw result;
      if (result.status === 'denied') imageCapture.isGranted = false;
      return result;
    },

    isPermissionGranted: async () => imageCapture.isGranted,

    async getInterruptedCapture() {
      const files = imageCapture.interruptedFiles;
      imageCapture.interruptedFiles = [];
      return files;
    },

    async loadCapturedFile(uri) {
      if (imageCapture.unreadableUris.has(uri)) throw new Error(`Cannot open uri=${uri}`);
      const header = imageCapture.headersByUri.get(uri) ?? (uri.endsWith('.pdf') ? '%PDF-1.7' : 'JFIF');
      return { localUri: uri, byteCount: BYTE_COUNT, headerBytes: Buffer.from(header) };
    },

    async deleteCapturedFile(uri) {
      imageCapture.deletedUris.push(uri);
    },
  };
  return imageCapture;
}
