import type { Archiver } from '@/services/archiver';

import type { FakeExporter } from './fakeExporter';
import type { FakeImageStorage } from './fakeImageStorage';
import { createFflateArchiver } from './fflateArchiver';

export interface FakeArchiver extends Archiver {
  /** The contents of the file that `pickZip` returns. While null, the picker is cancelled. */
  pickedZipBytes: Uint8Array | null;
  stagedFiles: Map<string, Uint8Array>;
}

/** A created ZIP is added to `exporter.createdFiles`. `moveStagedFile` rejects with `imageStorage.writeError`. */
export function createFakeArchiver(imageStorage: FakeImageStorage, exporter: FakeExporter): FakeArchiver {
  const archiver: FakeArchiver = {
    pickedZipBytes: null,
    ...createFflateArchiver({
      readFile: async (path) => imageStorage.files.get(path) ?? null,
      async writeFile(path, bytes) {
        if (imageStorage.writeError) throw imageStorage.writeError;
        imageStorage.files.set(path, bytes);
      },
      createZipFile: exporter.createZipFile,
      pickZipBytes: async () => archiver.pickedZipBytes,
    }),
  };
  return archiver;
}
