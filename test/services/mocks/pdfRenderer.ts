import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { OcrLine } from '@/domain/parser/types';

import { createCodedError, deviceState } from './deviceState';
import { encodeImage } from './imageFormat';

const SIGNATURE = '%PDF-1.7';
const PAGE_SIZE = { width: 595, height: 842 };

// A mock PDF file is the signature, followed by its properties as JSON.
interface PdfProperties {
  /** The embedded lines of each page. */
  linesByPage: OcrLine[][];
  isLocked: boolean;
}

export function encodePdf(overrides: Partial<PdfProperties> = {}): string {
  return SIGNATURE + JSON.stringify({ linesByPage: [[]], isLocked: false, ...overrides });
}

function openPdf(pdfUri: string): PdfProperties {
  if (!pdfUri.startsWith('file:')) throw createCodedError('ERR_UNEXPECTED', `pdfUri=${pdfUri} is not a local file`);
  const text = new File(pdfUri).textSync();
  if (!text.endsWith('}')) throw createCodedError('ERR_PDF_DAMAGED', `Cannot parse pdfUri=${pdfUri}`);
  const properties: PdfProperties = JSON.parse(text.slice(SIGNATURE.length));
  if (properties.isLocked) throw createCodedError('ERR_PDF_LOCKED', `pdfUri=${pdfUri} needs a password`);
  return properties;
}

async function readPageText(pdfUri: string, pageIndex: number) {
  return { imageWidth: PAGE_SIZE.width, imageHeight: PAGE_SIZE.height, lines: openPdf(pdfUri).linesByPage[pageIndex] };
}

export const pdfRendererMock = {
  async getPdfInfo(pdfUri: string, maxPageCount: number) {
    const { linesByPage } = openPdf(pdfUri);
    return { pageCount: linesByPage.length, pageSizes: linesByPage.slice(0, maxPageCount).map(() => PAGE_SIZE) };
  },

  async renderPage(
    pdfUri: string,
    _pageIndex: number,
    width: number,
    height: number,
    quality: number,
    outputUri: string,
  ) {
    openPdf(pdfUri);
    const bytes = encodeImage({ width, height, quality });
    new File(outputUri).write(deviceState.isDiskFull ? bytes.slice(0, 10) : bytes);
    if (deviceState.isDiskFull) throw createCodedError('ERR_UNEXPECTED', 'No space left on device');
  },

  ...(Platform.OS === 'ios' && { readPageText }),
};
