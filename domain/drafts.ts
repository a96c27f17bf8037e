import { pickValidFields } from './guards';
import { formatPlainAmount } from './money';
import { listPages, type FileOwner } from './pages';
import { getImagePath, getPdfPath, parseImagePath } from './paths';
import { RECEIPT_FIELDS, type Draft, type Page, type Receipt, type Tag } from './records';
import { getTagNames } from './tags';

const RECOVERED_PDF_FILE_NAME = 'receipt.pdf';

function collectImageUris(records: FileOwner[]): Set<string> {
  return new Set(records.flatMap(listPages).map(({ imageUri }) => imageUri));
}

export function hasTypedValues(typedValues: Draft['typedValues']): boolean {
  return Object.keys(typedValues).length > 0;
}

export function hasDraftContent(draft: Draft): boolean {
  return draft.pages.length > 0 || hasTypedValues(draft.typedValues);
}

/** Returns `draft` itself when it loses no page. */
function filterDraftPages(draft: Draft, shouldKeepPage: (page: Page) => boolean): Draft {
  return draft.pages.every(shouldKeepPage) ? draft : { ...draft, pages: draft.pages.filter(shouldKeepPage) };
}

/** Removes the pages that one of `receipts` holds, and the drafts that have become a receipt or part of one. */
export function excludeSavedDrafts(drafts: Draft[], receipts: Receipt[]): Draft[] {
  if (drafts.length === 0) return drafts;
  const receiptIds = new Set(receipts.map(({ id }) => id));
  const savedImageUris = collectImageUris(receipts);
  return drafts.flatMap((draft) => {
    const unsavedDraft = filterDraftPages(draft, ({ imageUri }) => !savedImageUris.has(imageUri));
    const isAttached = unsavedDraft !== draft && unsavedDraft.pages.length === 0;
    return isAttached || receiptIds.has(draft.id) ? [] : unsavedDraft;
  });
}

/** Counts the drafts whose typed values are lost when `receipts` are stored. */
export function countReplacedDrafts(drafts: Draft[], receipts: Receipt[]): number {
  const typedDrafts = drafts.filter(({ typedValues }) => hasTypedValues(typedValues));
  return typedDrafts.length - excludeSavedDrafts(typedDrafts, receipts).length;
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
  const keptDrafts = excludeSavedDrafts(drafts, receipts).flatMap((draft) => {
    const keptDraft = filterDraftPages(draft, ({ imageUri }) => imageUris.has(imageUri));
    return keptDraft === draft || hasDraftContent(keptDraft) ? keptDraft : [];
  });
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

/** Returns the id, the pages and the values of `damagedReceipt` that are still valid. */
export function recoverReceiptValues(
  damagedReceipt: unknown,
  tags: Tag[],
): Pick<Draft, 'pages' | 'typedValues'> & { id?: string } {
  const fields = pickValidFields(RECEIPT_FIELDS, damagedReceipt);
  const { id, storeName, transactionDate, currency, isRefund, memo, tagIds } = fields;
  // An image that was never cropped is named after its receipt. `reconcileDrafts` drops the page if no such file exists.
  const defaultImageUri = id === undefined ? null : getImagePath(id);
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
    tagNames: tagIds && getTagNames(tagIds, tags),
  };
  return {
    id,
    pages: listPages({ imageUri: defaultImageUri, pdf: null, thumbUri: null, furtherPages: [], ...fields }),
    typedValues: Object.fromEntries(Object.entries(typedValues).filter(([, value]) => value !== undefined)),
  };
}
