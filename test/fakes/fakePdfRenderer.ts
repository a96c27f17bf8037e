import type { ImageSize } from '@/domain/images';
import type { OcrLine } from '@/domain/parser/types';
import type { PdfRenderer } from '@/services/pdfRenderer';

export interface FakePdfRenderer extends PdfRenderer {
  /** Of every PDF. */
  pageCount: number;
  /** Of every page, in points. A4 by default. */
  pageSize: ImageSize;
  /** The embedded lines of each page. While null, `readPageText` answers as on Android. */
  linesByPage: OcrLine[][] | null;
  /** Every method rejects with the error of its `pdfUri`. */
  errorsByUri: Map<string, Error>;
  /** Every successful `renderPage` call, in order. */
  renderedPages: (ImageSize & { pageIndex: number })[];
}

export function createFakePdfRenderer(): FakePdfRenderer {
  function openPdf(pdfUri: string): void {
    const error = renderer.errorsByUri.get(pdfUri);
    if (error) throw error;
  }

  const renderer: FakePdfRenderer = {
    pageCount: 1,
    pageSize: { width: 595, height: 842 },
    linesByPage: null,
    errorsByUri: new Map(),
    renderedPages: [],

    async getPdfInfo(pdfUri, maxPageCount) {
      openPdf(pdfUri);
      const { pageCount, pageSize } = renderer;
      return { pageCount, pageSizes: Array.from({ length: Math.min(pageCount, maxPageCount) }, () => pageSize) };
    },

    async renderPage(pdfUri, pageIndex, size) {
      openPdf(pdfUri);
      renderer.renderedPages.push({ pageIndex, ...size });
      return `file:///cache/page-${renderer.renderedPages.length}`;
    },

    async readPageText(pdfUri, pageIndex) {
      openPdf(pdfUri);
      const { linesByPage, pageSize } = renderer;
      if (!linesByPage) return null;
      return { imageWidth: pageSize.width, imageHeight: pageSize.height, lines: linesByPage[pageIndex] ?? [] };
    },
  };
  return renderer;
}
