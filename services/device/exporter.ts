import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { Exporter } from '@/services/exporter';

import { moveFile, writeTextFile } from './files';
import { prepareExportFile } from './temporaryFiles';

const A4_SIZE_POINTS = { width: 595, height: 842 };
// Without `textZoom`, Android applies the system font scale and the text can overflow the page.
const TEXT_ZOOM_PERCENT = 100;

export const exporter: Exporter = {
  async createCsvFile(fileName, text) {
    const file = prepareExportFile(fileName);
    writeTextFile(file, text);
    return { uri: file.uri, fileName, mimeType: 'text/csv' };
  },

  async createPdfFile(fileName, html) {
    const { uri: printedUri } = await printToFileAsync({ html, ...A4_SIZE_POINTS, textZoom: TEXT_ZOOM_PERCENT });
    const file = prepareExportFile(fileName);
    await moveFile(new File(printedUri), file);
    return { uri: file.uri, fileName, mimeType: 'application/pdf' };
  },

  async copyPdfFile(fileName, sourceUri) {
    const file = prepareExportFile(fileName);
    await new File(sourceUri).copy(file);
    return { uri: file.uri, fileName, mimeType: 'application/pdf' };
  },

  shareFile({ uri, mimeType }) {
    return shareAsync(uri, { mimeType });
  },
};
