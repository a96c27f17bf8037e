import type { Archiver } from '@/services/archiver';
import { createMemoryArchiver } from '@/test/fakes/memoryArchiver';

import { chooseFiles } from './chooseFiles';
import { createExportedFile } from './exporter';
import type { FileStore } from './fileStore';
import { assertFreeSpace } from './keyValueStorage';

async function readBytes(blob: Blob | undefined): Promise<Uint8Array | undefined> {
  return blob && new Uint8Array(await blob.arrayBuffer());
}

/** The chosen directory is always the browser's downloads. */
export function createArchiver(fileStore: FileStore): Archiver {
  return createMemoryArchiver({
    readFile: (path) => readBytes(fileStore.getBlob(path)),
    writeFile(path, bytes) {
      const type = path.endsWith('.pdf') ? 'application/pdf' : 'image/jpeg';
      return fileStore.writeFile(path, new Blob([bytes.slice()], { type }));
    },
    createZipFile: (fileName, bytes) => createExportedFile(fileName, 'application/zip', bytes.slice()),
    pickDirectory: async () => 'downloads',
    async saveZipFile({ uri, fileName }) {
      assertFreeSpace();
      Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
    },
    async pickZipBytes() {
      const [file] = await chooseFiles({ accept: '.zip', multiple: false });
      return readBytes(file);
    },
  });
}
