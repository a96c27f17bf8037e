import { buildPageFields } from '@/domain/pages';
import { getImagePath, getPdfPagePath, getPdfPath } from '@/domain/paths';
import type { Deadline, Draft, Page, Receipt, Tag } from '@/domain/records';

let idCount = 0;

/** Returns a lower-case version 4 UUID. Consecutive ids fall in different shards. */
export function generateSequentialId(): string {
  idCount += 1;
  const shardDigits = (idCount % 256).toString(16).padStart(2, '0');
  return `${shardDigits}000000-0000-4000-8000-${idCount.toString(16).padStart(12, '0')}`;
}

export function buildPage(fileId = generateSequentialId()): Page {
  return { imageUri: getImagePath(fileId), pdf: null };
}

export function buildPdfPages(pageCount: number, fileName = 'invoice.pdf', fileId = generateSequentialId()): Page[] {
  return Array.from({ length: pageCount }, (_, pageIndex) => ({
    imageUri: getPdfPagePath(fileId, pageIndex),
    pdf: { pdfUri: getPdfPath(fileId), fileName, pageCount, pageIndex },
  }));
}

export function buildDraft({ id = generateSequentialId(), ...overrides }: Partial<Draft> = {}): Draft {
  return { id, source: 'scanner', pages: [buildPage(id)], typedValues: {}, ...overrides };
}

/** The default page and the `receiptId` of each deadline follow the receipt's id. */
export function buildReceipt({
  id = generateSequentialId(),
  pages = [buildPage(id)],
  deadlines = [],
  ...overrides
}: Partial<Receipt> & { pages?: Page[] } = {}): Receipt {
  const createdAt = overrides.createdAt ?? '2025-03-04T12:00:00.000Z';
  return {
    id,
    storeName: 'Corner Market',
    transactionDate: '2025-03-04',
    totalMinor: 1000,
    currency: 'JPY',
    memo: '',
    tagIds: [],
    isRefund: false,
    taxMinor: null,
    registrationNumber: null,
    ...buildPageFields(pages),
    storeNameUpdatedAt: null,
    ocrRaw: '',
    ocrConfidence: 0,
    createdAt,
    updatedAt: createdAt,
    deadlines: deadlines.map((deadline) => ({ ...deadline, receiptId: id })),
    ...overrides,
  };
}

export function buildDeadline(overrides: Partial<Deadline> = {}): Deadline {
  return {
    id: generateSequentialId(),
    receiptId: generateSequentialId(),
    kind: 'return',
    date: '2025-03-18',
    leadDays: [1],
    notificationIds: [],
    state: 'unscheduled',
    ...overrides,
  };
}

export function buildTag(overrides: Partial<Tag> = {}): Tag {
  const id = generateSequentialId();
  return { id, name: `Tag ${idCount}`, color: 'green', ...overrides };
}
