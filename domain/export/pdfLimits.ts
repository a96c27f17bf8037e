import { AppError } from '@/domain/errors';
import { listPages } from '@/domain/pages';
import type { Receipt } from '@/domain/records';

// Android's WebView prints a blank document, without an error, when the embedded images exceed about 11 MiB.
export const MAX_PDF_IMAGE_BYTE_COUNT = 10_000_000;
// With more pages, the share of `MAX_PDF_IMAGE_BYTE_COUNT` for one image is too small to keep it legible.
export const MAX_PDF_PAGE_COUNT = 100;
export const MAX_PDF_RECEIPT_COUNT = 30;

export function assertPdfLimits(receipts: Receipt[]): void {
  const pageCount = receipts.reduce((sum, receipt) => sum + Math.max(1, listPages(receipt).length), 0);
  if (receipts.length > MAX_PDF_RECEIPT_COUNT || pageCount > MAX_PDF_PAGE_COUNT) {
    throw new AppError(
      'pdfLimitExceeded',
      `receipts.length=${receipts.length} or pageCount=${pageCount} exceeds its limit`,
    );
  }
}
