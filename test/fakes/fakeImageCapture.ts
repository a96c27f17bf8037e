import type { CapturedFile, CaptureResult, CaptureSource, ImageCapture } from '@/services/imageCapture';

export interface FakeImageCapture extends ImageCapture {
  /** The next `captureImages` call returns it, or rejects with it, and resets it. While null, a call returns one file. */
  nextResult: CaptureResult | Error | null;
  /** Returned once by `getInterruptedCapture`. */
  interruptedFiles: CapturedFile[];
  requests: { source: CaptureSource; maxImageCount: number }[];
  deletedUris: string[];
}

/** Returns a result with the files photo-1.jpg to photo-`fileCount`.jpg in file:///cache/. */
export function buildCaptureResult(fileCount: number): Extract<CaptureResult, { status: 'captured' }> {
  const files = Array.from({ length: fileCount }, (_, index) => {
    const fileName = `photo-${index + 1}.jpg`;
    return { uri: `file:///cache/${fileName}`, fileName, byteCount: 500_000 };
  });
  return { status: 'captured', files };
}

export function createFakeImageCapture(): FakeImageCapture {
  const imageCapture: FakeImageCapture = {
    nextResult: null,
    interruptedFiles: [],
    requests: [],
    deletedUris: [],

    async captureImages(source, maxImageCount) {
      imageCapture.requests.push({ source, maxImageCount });
      const result = imageCapture.nextResult ?? buildCaptureResult(1);
      imageCapture.nextResult = null;
      if (result instanceof Error) throw result;
      return result;
    },

    async getInterruptedCapture() {
      const files = imageCapture.interruptedFiles;
      imageCapture.interruptedFiles = [];
      return files;
    },

    async deleteCapturedFile(uri) {
      imageCapture.deletedUris.push(uri);
    },
  };
  return imageCapture;
}
