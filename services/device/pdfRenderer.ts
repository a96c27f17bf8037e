import { AppError } from '@/domain/errors';
import { JPEG_QUALITY } from '@/domain/images';
import { PdfRendererModule } from '@/modules/pdf-renderer';
import type { PdfRenderer } from '@/services/pdfRenderer';

import { writeTemporaryFile } from './temporaryFiles';

export const pdfRenderer: PdfRenderer = {
  getPdfInfo(pdfUri, maxPageCount) {
    return PdfRendererModule.getPdfInfo(pdfUri, maxPageCount).catch(throwAppError);
  },

  async renderPage(pdfUri, pageIndex, { width, height }) {
    const file = await writeTemporaryFile(({ uri }) =>
      PdfRendererModule.renderPage(pdfUri, pageIndex, width, height, JPEG_QUALITY, uri).catch(throwAppError),
    );
    return file.uri;
  },

  readPageText(pdfUri, pageIndex) {
    return PdfRendererModule.readPageText?.(pdfUri, pageIndex).catch(throwAppError) ?? Promise.resolve(null);
  },
};

function throwAppError(cause: Error & { code?: string }): never {
  if (cause.code === 'ERR_PDF_LOCKED') throw new AppError('pdfPasswordProtected', cause.message, { cause });
  if (cause.code === 'ERR_PDF_DAMAGED') throw new AppError('pdfDamaged', cause.message, { cause });
  throw cause;
}
