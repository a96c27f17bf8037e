import { getImagePath, getThumbnailPath } from '@/domain/images';
import type { Deadline, Receipt, Tag } from '@/domain/records';

let idCount = 0;

/** Returns a lower-case version 4 UUID. Consecutive ids fall in different shards. */
export function generateSequentialId(): string {
  idCount += 1;
  const shardDigits = (idCount % 256).toString(16).padStart(2, '0');
  return `${shardDigits}000000-0000-4000-8000-${idCount.toString(16).padStart(12, '0')}`;
}

/** `imageUri`, `thumbUri` and the `receiptId` of each deadline follow the receipt's id. */
export function buildReceipt({
  id = generateSequentialId(),
  deadlines = [],
  ...overrides
}: Partial<Receipt> = {}): Receipt {
  const createdAt = overrides.createdAt ?? '2025-03-04T12:00:00.000Z';
  return {
    id,
    storeName: 'Corner Market',
    transactionDate: '2025-03-04',
    totalMinor: 1000,
    currency: 'JPY',
    memo: '',
    tagIds: [],
    imageUri: getImagePath(id),
    thumbUri: getThumbnailPath(id),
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
  return { id, name: `Tag ${idCount}`, ...overrides };
}
