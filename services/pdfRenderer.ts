import type { ImageSize } from '@/domain/images';

import type { RecognizedText } from './recognizer';

export interface PdfInfo {
  pageCount: number;
  /** In points, after each page's own crop and rotation. */
  pageSizes: ImageSize[];
}

/** Every method rejects with 'pdfPasswordProtected' or 'pdfDamaged' when it cannot open `pdfUri`. */
export interface PdfRenderer {
  /** Measures the first `maxPageCount` pages only. */
  getPdfInfo(pdfUri: string, maxPageCount: number): Promise<PdfInfo>;
  /** Returns the URI of a temporary JPEG of `size` pixels. */
  renderPage(pdfUri: string, pageIndex: number, size: ImageSize): Promise<string>;
  /** Returns the embedded lines, in points. Resolves to null on Android, which gives no positions for them. */
  readPageText(pdfUri: string, pageIndex: number): Promise<RecognizedText | null>;
}
