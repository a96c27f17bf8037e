import { AppError } from '@/domain/errors';
import type { ImageSize } from '@/domain/images';
import type { ImageStorage } from '@/services/imageStorage';

const DOCUMENTS_URI = 'file:///documents/';

export interface FakeImageStorage extends ImageStorage {
  /** Contents by path. */
  files: Map<string, Uint8Array>;
  /** Every successful `writeJpeg` call, in order. */
  writes: { sourceUri: string; path: string; width: number; rotationDegrees: number }[];
  /** The upright size of every source image. */
  sourceSize: ImageSize;
  /** `writeJpeg` rejects with 'imageUndecodable' for these. */
  undecodableUris: Set<string>;
  /** While set, `writeJpeg` rejects with it. */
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

  const storage: FakeImageStorage = {
    files: new Map(),
    writes: [],
    sourceSize: { width: 3000, height: 4000 },
    undecodableUris: new Set(),
    writeError: null,

    async writeJpeg(sourceUri, path, { getWidth, rotationDegrees }) {
      if (storage.undecodableUris.has(sourceUri) || isMissingFile(sourceUri)) {
        throw new AppError('imageUndecodable', `Cannot decode sourceUri=${sourceUri}`);
      }
      if (storage.writeError) throw storage.writeError;
      const { sourceSize } = storage;
      const width = getWidth(rotationDegrees ? { width: sourceSize.height, height: sourceSize.width } : sourceSize);
      storage.writes.push({ sourceUri, path, width, rotationDegrees: rotationDegrees ?? 0 });
      storage.files.set(path, buildImageBytes(`${path}#${storage.writes.length}`));
    },

    resolveUri: (path) => DOCUMENTS_URI + path,

    async readBase64(path) {
      const bytes = storage.files.get(path);
      return bytes ? Buffer.from(bytes).toString('base64') : null;
    },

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
