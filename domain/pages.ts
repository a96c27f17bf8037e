import { AppError } from './errors';
import { getThumbnailPath } from './paths';
import type { Draft, Page, PdfSource, Receipt } from './records';

export const MAX_PAGE_COUNT = 20;

type PageFields = Pick<Receipt, 'imageUri' | 'pdf' | 'thumbUri' | 'furtherPages'>;

/** A receipt, a draft, or pages that belong to neither yet. */
export type FileOwner = PageFields | Pick<Draft, 'pages'>;

export function listPages(record: FileOwner): Page[] {
  if ('pages' in record) return record.pages;
  const { imageUri, pdf, furtherPages } = record;
  return imageUri === null ? furtherPages : [{ imageUri, pdf }, ...furtherPages];
}

export function buildPageFields([firstPage, ...furtherPages]: Page[]): PageFields {
  if (!firstPage) return { imageUri: null, pdf: null, thumbUri: null, furtherPages };
  return { ...firstPage, thumbUri: getThumbnailPath(firstPage.imageUri), furtherPages };
}

/** Returns each PDF that one of `pages` was rendered from, once. */
export function listOriginalPdfs(pages: Page[]): PdfSource[] {
  const pdfs = pages.flatMap(({ pdf }) => pdf ?? []);
  return pdfs.filter((pdf) => pdfs.find(({ pdfUri }) => pdfUri === pdf.pdfUri) === pdf);
}

/**
 * Returns the path of every file of `record`. The page images are last, so that an interrupted deletion leaves a
 * visible draft and no hidden file.
 */
export function listRecordFiles(record: FileOwner): string[] {
  const pages = listPages(record);
  const paths = 'thumbUri' in record && record.thumbUri !== null ? [record.thumbUri] : [];
  for (const { pdf } of pages) if (pdf && !paths.includes(pdf.pdfUri)) paths.push(pdf.pdfUri);
  for (const { imageUri } of pages) paths.push(imageUri);
  return paths;
}

export function assertPageLimit(pages: Page[]): void {
  if (pages.length > MAX_PAGE_COUNT) {
    throw new AppError('pageLimitExceeded', `pages.length=${pages.length} exceeds MAX_PAGE_COUNT=${MAX_PAGE_COUNT}`);
  }
}
