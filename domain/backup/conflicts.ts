import { buildPageFields, listPages } from '@/domain/pages';
import type { DeadlineKind, Page, Receipt } from '@/domain/records';

const REVISION_SUFFIX_PATTERN = /_r\w+(?=\.jpg$)/;

function serializeDeadline({ deadlines }: Receipt, deadlineKind: DeadlineKind): string {
  const deadline = deadlines.find(({ kind }) => kind === deadlineKind);
  return deadline ? [deadline.date, ...[...deadline.leadDays].sort()].join() : '';
}

/** What the user can set, each as a value that `===` compares. */
const FIELD_SERIALIZERS = {
  storeName: ({ storeName }) => storeName,
  transactionDate: ({ transactionDate }) => transactionDate,
  total: ({ totalMinor, currency, isRefund }) => `${totalMinor} ${currency} ${isRefund}`,
  tax: ({ taxMinor }) => taxMinor,
  registrationNumber: ({ registrationNumber }) => registrationNumber,
  memo: ({ memo }) => memo,
  tags: ({ tagIds }, knownTagIds) => String(tagIds.filter((tagId) => knownTagIds.has(tagId)).sort()),
  return: (receipt) => serializeDeadline(receipt, 'return'),
  warranty: (receipt) => serializeDeadline(receipt, 'warranty'),
  pages: (receipt) => String(listPages(receipt).map(({ imageUri }) => imageUri)),
} satisfies Record<string, (receipt: Receipt, knownTagIds: Set<string>) => string | number | null>;

export type ComparedField = keyof typeof FIELD_SERIALIZERS;

const COMPARED_FIELDS = Object.keys(FIELD_SERIALIZERS) as ComparedField[];

/** A receipt that the phone and the backup both have, with different values. */
export interface ReceiptConflict {
  localVersion: Receipt;
  /** What is stored when the user chooses the backup's side. */
  backupVersion: Receipt;
  fields: ComparedField[];
}

export function listDifferentFields(first: Receipt, second: Receipt, knownTagIds: Set<string>): ComparedField[] {
  return COMPARED_FIELDS.filter(
    (field) => FIELD_SERIALIZERS[field](first, knownTagIds) !== FIELD_SERIALIZERS[field](second, knownTagIds),
  );
}

export function isRevisedPage({ imageUri }: Page): boolean {
  return REVISION_SUFFIX_PATTERN.test(imageUri);
}

/** A crop or a rotation gives a page a new file, whose name differs only in the revision. */
function findRevision(pages: Page[], { imageUri }: Page): Page | undefined {
  const originalUri = imageUri.replace(REVISION_SUFFIX_PATTERN, '');
  const revisions = pages.filter((page) => page.imageUri.replace(REVISION_SUFFIX_PATTERN, '') === originalUri);
  return revisions.find((page) => page.imageUri === imageUri) ?? revisions[0];
}

/** Returns `backupReceipt` with each page of `localReceipt` that the backup has no image of. */
export function keepLocalPages(
  backupReceipt: Receipt,
  localReceipt: Receipt,
  hasFile: (path: string) => boolean,
): Receipt {
  if (FIELD_SERIALIZERS.pages(backupReceipt) === FIELD_SERIALIZERS.pages(localReceipt)) return backupReceipt;

  const localPages = listPages(localReceipt);
  const backupPages = listPages(backupReceipt).flatMap((page) =>
    hasFile(page.imageUri) ? page : (findRevision(localPages, page) ?? []),
  );
  const addedPages = localPages.filter((page) => !findRevision(backupPages, page));
  const { ocrRaw } = addedPages.length > 0 ? localReceipt : backupReceipt;
  return { ...backupReceipt, ...buildPageFields([...backupPages, ...addedPages]), ocrRaw };
}
