import type { Archiver } from '@/services/archiver';
import { createFflateArchiver } from '@/test/fakes/fflateArchiver';

import { chooseFiles } from './chooseFiles';
import { createExportedFile } from './exporter';
import type { FileStore } from './fileStore';

async function readBytes(blob: Blob | undefined): Promise<Uint8Array | null> {
  return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
}

export function createArchiver(fileStore: FileStore): Archiver {
  return createFflateArchiver({
    readFile: (path) => readBytes(fileStore.getBlob(path)),
    writeFile: (path, bytes) => fileStore.writeFile(path, new Blob([bytes.slice()], { type: 'image/jpeg' })),
    createZipFile: (fileName, bytes) => createExportedFile(fileName, 'application/zip', bytes.slice()),
    async pickZipBytes() {
      const [file] = await chooseFiles({ accept: '.zip', multiple: false });
      return readBytes(file);
    },
  });
}
