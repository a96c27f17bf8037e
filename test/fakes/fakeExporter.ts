import type { ExportedFile, Exporter } from '@/services/exporter';

import { createFakeImageStorage, type FakeImageStorage } from './fakeImageStorage';

interface FakeExportedFile extends ExportedFile {
  /** The text of a CSV file or the HTML of a PDF file. Empty for a ZIP or a copy. */
  text: string;
  /** The contents of a ZIP or a copy, or `text` as UTF-8. */
  bytes: Uint8Array;
}

export interface FakeExporter extends Exporter {
  /** Includes the archiver's ZIPs. */
  createdFiles: FakeExportedFile[];
  sharedFiles: FakeExportedFile[];
  createZipFile(fileName: string, bytes: Uint8Array): ExportedFile;
}

export function createFakeExporter(imageStorage: FakeImageStorage = createFakeImageStorage()): FakeExporter {
  function createFile(
    fileName: string,
    mimeType: ExportedFile['mimeType'],
    text: string,
    bytes: Uint8Array = Uint8Array.from(Buffer.from(text)),
  ): ExportedFile {
    const file = { uri: `file:///cache/exports/${fileName}`, fileName, mimeType };
    exporter.createdFiles.push({ ...file, text, bytes });
    return file;
  }

  const exporter: FakeExporter = {
    createdFiles: [],
    sharedFiles: [],
    createCsvFile: async (fileName, text) => createFile(fileName, 'text/csv', text),
    createPdfFile: async (fileName, html) => createFile(fileName, 'application/pdf', html),
    createZipFile: (fileName, bytes) => createFile(fileName, 'application/zip', '', bytes),

    async copyPdfFile(fileName, sourceUri) {
      const [, bytes] = [...imageStorage.files].find(([path]) => imageStorage.resolveUri(path) === sourceUri) ?? [];
      if (!bytes) throw new Error(`No file at sourceUri=${sourceUri}`);
      return createFile(fileName, 'application/pdf', '', bytes);
    },

    async shareFile({ uri }) {
      const file = exporter.createdFiles.findLast((createdFile) => createdFile.uri === uri);
      if (!file) throw new Error(`No created file has uri=${uri}`);
      exporter.sharedFiles.push(file);
    },
  };
  return exporter;
}
