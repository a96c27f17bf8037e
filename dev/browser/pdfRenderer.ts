import type { PDFPageProxy } from 'pdfjs-dist';

import type { ImageSize } from '@/domain/images';
import type { PdfRenderer } from '@/services/pdfRenderer';

import { encodeJpeg } from './imageStorage';
import { getParameter } from './parameters';
import { withDocument } from './pdfjs';
import { readPdfLines } from './pdfLines';

function getPageSize(page: PDFPageProxy): ImageSize {
  const { width, height } = page.getViewport({ scale: 1 });
  return { width, height };
}

export const pdfRenderer: PdfRenderer = {
  getPdfInfo: (pdfUri, maxPageCount) =>
    withDocument(pdfUri, async (pdf) => {
      const pages = Array.from({ length: Math.min(pdf.numPages, maxPageCount) }, (_, index) => pdf.getPage(index + 1));
      return { pageCount: pdf.numPages, pageSizes: (await Promise.all(pages)).map(getPageSize) };
    }),

  renderPage: (pdfUri, pageIndex, { width, height }) =>
    withDocument(pdfUri, async (pdf) => {
      const page = await pdf.getPage(pageIndex + 1);
      const canvas = new OffscreenCanvas(width, height);
      const canvasContext = canvas.getContext('2d') as unknown as CanvasRenderingContext2D;
      const viewport = page.getViewport({ scale: width / getPageSize(page).width });
      await page.render({ canvas: null, canvasContext, viewport }).promise;
      return URL.createObjectURL(await encodeJpeg(canvas));
    }),

  readPageText: (pdfUri, pageIndex) =>
    withDocument(pdfUri, async (pdf) => {
      if (getParameter('pdfText') === 'none') return null;
      const page = await pdf.getPage(pageIndex + 1);
      const { width, height } = getPageSize(page);
      return { imageWidth: width, imageHeight: height, lines: await readPdfLines(page) };
    }),
};
