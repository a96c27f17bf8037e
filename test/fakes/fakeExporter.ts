import type { ExportedFile, Exporter } from '@/services/exporter';

import type { FakeImageStorage } from './fakeImageStorage';

const MAX_DATA_URL_LENGTH = 20 * 1024 * 1024;

/** Android's WebView loads `html` from a base64 URL, and prints a blank document when that URL is too long. */
export function getPrintedHtml(html: string): string {
  return (Buffer.byteLength(html) * 4) / 3 > MAX_DATA_URL_LENGTH ? '' : html;
}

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

export function createFakeExporter(imageStorage: FakeImageStorage): FakeExporter {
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
    createPdfFile: async (fileName, html) => createFile(fileName, 'application/pdf', getPrintedHtml(html)),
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
