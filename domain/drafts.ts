import { pickValidFields } from './guards';
import { formatPlainAmount } from './money';
import { listPages, type FileOwner } from './pages';
import { getPdfPath, parseImagePath } from './paths';
import { RECEIPT_FIELDS, type Draft, type Page, type Receipt, type Tag } from './records';
import { getTagNames } from './tags';

const RECOVERED_PDF_FILE_NAME = 'receipt.pdf';

function collectImageUris(records: FileOwner[]): Set<string> {
  return new Set(records.flatMap(listPages).map(({ imageUri }) => imageUri));
}

/** Drops a draft that loses all of its pages, and keeps the identity of a draft that loses none. */
function filterDraftPages(drafts: Draft[], shouldKeepPage: (page: Page) => boolean): Draft[] {
  return drafts.flatMap((draft) => {
    const pages = draft.pages.filter(shouldKeepPage);
    if (pages.length === draft.pages.length) return draft;
    return pages.length > 0 ? { ...draft, pages } : [];
  });
}

/** Removes the drafts that have become one of `receipts`, and the pages that one of them holds. */
export function excludeSavedDrafts(drafts: Draft[], receipts: Receipt[]): Draft[] {
  if (drafts.length === 0) return drafts;
  const receiptIds = new Set(receipts.map(({ id }) => id));
  const savedImageUris = collectImageUris(receipts);
  const unsavedDrafts = drafts.filter(({ id }) => !receiptIds.has(id));
  return filterDraftPages(unsavedDrafts, ({ imageUri }) => !savedImageUris.has(imageUri));
}

/** Returns the pages of each imported file, by its `fileId`. */
function groupOrphanedImages(imageUris: string[], pdfUris: Set<string>): Map<string, Page[]> {
  const imagesByFileId = new Map<string, { imageUri: string; pageIndex: number | null }[]>();
  for (const imageUri of [...imageUris].sort()) {
    const parsedPath = parseImagePath(imageUri);
    if (!parsedPath) continue;
    const { fileId, pageIndex } = parsedPath;
    imagesByFileId.set(fileId, [...(imagesByFileId.get(fileId) ?? []), { imageUri, pageIndex }]);
  }
  const pageEntries = [...imagesByFileId].map(([fileId, images]): [string, Page[]] => {
    const pdf = { pdfUri: getPdfPath(fileId), fileName: RECOVERED_PDF_FILE_NAME, pageCount: images.length };
    const hasPdf = pdfUris.has(pdf.pdfUri);
    return [
      fileId,
      images.map(({ imageUri, pageIndex }) => ({ imageUri, pdf: hasPdf ? { ...pdf, pageIndex } : null })),
    ];
  });
  return new Map(pageEntries);
}

interface StoredFiles {
  imageUris: Set<string>;
  pdfUris: Set<string>;
}

/** Returns `drafts` without saved or missing pages, followed by a draft for the files that no record refers to. */
export function reconcileDrafts(
  drafts: Draft[],
  receipts: Receipt[],
  { imageUris, pdfUris }: StoredFiles,
  generateId: () => string,
): Draft[] {
  const keptDrafts = filterDraftPages(excludeSavedDrafts(drafts, receipts), ({ imageUri }) => imageUris.has(imageUri));
  const records = [...receipts, ...keptDrafts];
  const referencedUris = collectImageUris(records);
  const orphanedUris = [...imageUris].filter((imageUri) => !referencedUris.has(imageUri));
  const usedIds = new Set(records.map(({ id }) => id));
  // The id of a lost receipt was that of its first file, so a restore recognizes the receipt when it is entered again.
  const recoveredDrafts = [...groupOrphanedImages(orphanedUris, pdfUris)].map(([fileId, pages]): Draft => {
    return { id: usedIds.has(fileId) ? generateId() : fileId, source: 'orphanedFile', pages, typedValues: {} };
  });
  return [...keptDrafts, ...recoveredDrafts];
}

/** Returns a draft with the pages and values of `damagedReceipt` that are still valid, or null when its id is not. */
export function salvageDraft(damagedReceipt: unknown, tags: Tag[]): Draft | null {
  const fields = pickValidFields(RECEIPT_FIELDS, damagedReceipt);
  const { id, storeName, transactionDate, currency, isRefund, memo } = fields;
  if (id === undefined) return null;

  const formatAmount = (totalMinor: number | null = null): string | undefined =>
    currency && totalMinor !== null ? formatPlainAmount({ totalMinor, currency }) : undefined;
  const typedValues: Draft['typedValues'] = {
    storeName,
    transactionDate,
    amountText: formatAmount(fields.totalMinor),
    currency,
    isRefund,
    taxText: formatAmount(fields.taxMinor),
    registrationNumber: fields.registrationNumber ?? undefined,
    memo,
    tagNames: getTagNames(fields.tagIds ?? [], tags),
  };
  return {
    id,
    source: 'recovery',
    pages: listPages({ imageUri: null, pdf: null, thumbUri: null, furtherPages: [], ...fields }),
    typedValues: Object.fromEntries(Object.entries(typedValues).filter(([, value]) => value !== undefined)),
  };
}
