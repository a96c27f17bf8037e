import type { ExportedFile, Exporter } from '@/services/exporter';

import { fetchBlob } from './fileStore';

const PRINT_FRAME_ID = 'print-frame';

export function createExportedFile(
  fileName: string,
  mimeType: ExportedFile['mimeType'],
  contents: BlobPart,
): ExportedFile {
  return { uri: URL.createObjectURL(new Blob([contents], { type: mimeType })), fileName, mimeType };
}

/** The frame stays in the document until the next print, because removing it closes the print dialog. */
async function printHtml(html: string, fileName: string): Promise<void> {
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: PRINT_FRAME_ID, title: fileName, srcdoc: html });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

export const exporter: Exporter = {
  createCsvFile: async (fileName, text) => createExportedFile(fileName, 'text/csv', text),
  // The file holds `html`, which only the print dialog can convert.
  async createPdfFile(fileName, html) {
    return { uri: URL.createObjectURL(new Blob([html], { type: 'text/html' })), fileName, mimeType: 'application/pdf' };
  },
  copyPdfFile: async (fileName, sourceUri) =>
    createExportedFile(fileName, 'application/pdf', await fetchBlob(sourceUri)),

  async shareFile({ uri, fileName }) {
    const blob = await fetchBlob(uri);
    if (blob.type === 'text/html') await printHtml(await blob.text(), fileName);
    else Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  },
};
