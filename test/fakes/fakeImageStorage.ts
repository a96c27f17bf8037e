import { AppError } from '@/domain/errors';
import { getCropPixels, getRotatedSize, type ImageSize } from '@/domain/images';
import type { ImageStorage, JpegOptions } from '@/services/imageStorage';

const DOCUMENTS_URI = 'file:///documents/';

export interface FakeImageStorage extends ImageStorage {
  /** Contents by path. */
  files: Map<string, Uint8Array>;
  /** Every successful `writeJpeg` call, in order. */
  writes: { sourceUri: string; path: string; width: number; height: number; rotationDegrees: number }[];
  /** The upright size of every source image. */
  sourceSize: ImageSize;
  /** `encodeBase64Jpeg` pads a file's contents with zeros to this size. */
  jpegBytesPerPixel: number;
  /** Encoding rejects with 'imageUndecodable' for these. */
  undecodableUris: Set<string>;
  /** While set, `writeJpeg` and `moveFile` reject with it. */
  writeError: Error | null;
}

/** Returns bytes that differ for each `label`, between a JPEG's start and end markers. */
export function buildImageBytes(label: string): Uint8Array {
  return Uint8Array.from([0xff, 0xd8, ...Buffer.from(label), 0xff, 0xd9]);
}

export function createFakeImageStorage(): FakeImageStorage {
  function isMissingFile(uri: string): boolean {
    return uri.startsWith(DOCUMENTS_URI) && !storage.files.has(uri.slice(DOCUMENTS_URI.length));
  }

  function getEncodedSize(sourceUri: string, { getWidth, rotationDegrees = 0, crop }: JpegOptions): ImageSize {
    if (storage.undecodableUris.has(sourceUri) || isMissingFile(sourceUri)) {
      throw new AppError('imageUndecodable', `Cannot decode sourceUri=${sourceUri}`);
    }
    const rotatedSize = getRotatedSize(storage.sourceSize, rotationDegrees);
    const croppedSize = crop ? getCropPixels(crop, rotatedSize) : rotatedSize;
    const width = getWidth(croppedSize);
    return { width, height: Math.round((width * croppedSize.height) / croppedSize.width) };
  }

  const storage: FakeImageStorage = {
    files: new Map(),
    writes: [],
    sourceSize: { width: 3000, height: 4000 },
    jpegBytesPerPixel: 0,
    undecodableUris: new Set(),
    writeError: null,

    async writeJpeg(sourceUri, path, options) {
      const size = getEncodedSize(sourceUri, options);
      if (storage.writeError) throw storage.writeError;
      storage.writes.push({ sourceUri, path, ...size, rotationDegrees: options.rotationDegrees ?? 0 });
      storage.files.set(path, buildImageBytes(`${path}#${storage.writes.length}`));
    },

    async encodeBase64Jpeg(path, options) {
      const bytes = storage.files.get(path);
      if (!bytes) return null;
      const size = getEncodedSize(DOCUMENTS_URI + path, options);
      const byteCount = Math.max(bytes.length, Math.round(size.width * size.height * storage.jpegBytesPerPixel));
      return { ...size, base64: Buffer.concat([bytes], byteCount).toString('base64') };
    },

    async moveFile(sourceUri, path) {
      if (storage.writeError) throw storage.writeError;
      storage.files.set(path, buildImageBytes(sourceUri));
    },

    resolveUri: (path) => DOCUMENTS_URI + path,

    getByteCount: (path) => storage.files.get(path)?.length ?? null,

    async listFileNames(directoryPath) {
      const prefix = `${directoryPath}/`;
      return [...storage.files.keys()]
        .filter((path) => path.startsWith(prefix))
        .map((path) => path.slice(prefix.length));
    },

    async deleteFile(path) {
      storage.files.delete(path);
    },
  };
  return storage;
}
