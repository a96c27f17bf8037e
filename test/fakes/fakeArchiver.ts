import type { FakeExporter } from './fakeExporter';
import type { FakeImageStorage } from './fakeImageStorage';
import { createMemoryArchiver, type MemoryArchiver } from './memoryArchiver';

export interface FakeArchiver extends MemoryArchiver {
  /** The contents of the file that `pickZip` returns. While null, the picker is cancelled. */
  pickedZipBytes: Uint8Array | null;
  /** What the user does in the directory picker. */
  directoryChoice: 'writable' | 'full' | 'cancel';
  /** The contents of the chosen directory, by file name. */
  savedZips: Map<string, Uint8Array>;
}

/** A created ZIP is added to `exporter.createdFiles`. `moveStagedFile` rejects with `imageStorage.writeError`. */
export function createFakeArchiver(imageStorage: FakeImageStorage, exporter: FakeExporter): FakeArchiver {
  const archiver: FakeArchiver = {
    pickedZipBytes: null,
    directoryChoice: 'writable',
    savedZips: new Map(),
    ...createMemoryArchiver({
      readFile: async (path) => imageStorage.files.get(path),
      async writeFile(path, bytes) {
        if (imageStorage.writeError) throw imageStorage.writeError;
        imageStorage.files.set(path, bytes);
      },
      createZipFile: exporter.createZipFile,
      pickDirectory: async () => (archiver.directoryChoice === 'cancel' ? null : 'file:///backups/'),
      async saveZipFile({ fileName }, bytes) {
        if (archiver.directoryChoice === 'full') throw new Error('No space left on device');
        archiver.savedZips.set(fileName, bytes);
      },
      pickZipBytes: async () => archiver.pickedZipBytes ?? undefined,
    }),
  };
  return archiver;
}
