import { addMinutes, addYears, min, parseISO, subDays } from 'date-fns';

import { getCalendarDate } from '@/domain/dates';
import { buildPageFields } from '@/domain/pages';
import { getImagePath } from '@/domain/paths';
import type { CalendarDate, Deadline, Receipt, Tag } from '@/domain/records';
import { getTagColor } from '@/domain/tags';

import { generateReceiptText } from './data/generateReceiptText';
import { createRandom, type Random } from './data/random';
import { STORE_CATEGORIES, type StoreCategory } from './data/storeCategories';
import type { ArchiveRecords } from './writeRecords';

const ARCHIVE_DAY_COUNT = 7 * 365;
const MAX_FILING_DELAY_MINUTES = 5 * 24 * 60;
const STORE_NAMES = STORE_CATEGORIES.flatMap(({ storeNames }) => storeNames);
const WEIGHTED_CATEGORIES = STORE_CATEGORIES.flatMap((category) =>
  Array<StoreCategory>(category.weight).fill(category),
);

interface ArchiveOptions {
  receiptCount: number;
  today: CalendarDate;
  seed: number;
}

function generateWarranty(receiptId: string, purchaseDate: Date, today: Date, random: Random): Deadline {
  const endDate = addYears(purchaseDate, 1);
  return {
    id: random.generateId(),
    receiptId,
    kind: 'warranty',
    date: getCalendarDate(endDate),
    leadDays: [7, 30],
    notificationIds: [],
    state: endDate < today ? 'past' : 'unscheduled',
  };
}

function generateReceipt(tags: Tag[], today: Date, random: Random): Receipt {
  const id = random.generateId();
  const { currency, ...category } = random.pickElement(WEIGHTED_CATEGORIES);
  const storeName = random.pickElement(category.storeNames);
  const phoneSuffix = `0${100 + STORE_NAMES.indexOf(storeName)}`;
  const purchaseDate = subDays(today, random.getInteger(0, ARCHIVE_DAY_COUNT - 1));
  const date = getCalendarDate(purchaseDate);
  const createdAt = min([
    addMinutes(purchaseDate, random.getInteger(0, MAX_FILING_DELAY_MINUTES)),
    today,
  ]).toISOString();
  const items = Array.from({ length: random.getInteger(1, category.maxItemCount) }, () => ({
    name: random.pickElement(category.itemNames),
    priceMinor: random.getInteger(...category.priceRangeMinor),
  }));
  const totalMinor = items.reduce((sum, { priceMinor }) => sum + priceMinor, 0);
  return {
    id,
    storeName: random.getBoolean(0.99) ? storeName : '',
    transactionDate: random.getBoolean(0.99) ? date : null,
    totalMinor: random.getBoolean(0.99) ? totalMinor : null,
    currency,
    memo: random.getBoolean(0.3) ? random.pickElement(category.memos) : '',
    tagIds: tags.filter(({ name }) => category.tagNames.includes(name) && random.getBoolean(0.4)).map((tag) => tag.id),
    isRefund: false,
    taxMinor: null,
    registrationNumber: null,
    ...buildPageFields([{ imageUri: getImagePath(id), pdf: null }]),
    storeNameUpdatedAt: null,
    ocrRaw: generateReceiptText({ storeName, phoneSuffix, date, currency, items, totalMinor }, random),
    ocrConfidence: random.getInteger(70, 99) / 100,
    createdAt,
    updatedAt: createdAt,
    deadlines: category.hasWarranty ? [generateWarranty(id, purchaseDate, today, random)] : [],
  };
}

/** Returns receipts from the seven years up to `today`. Equal options give equal records within one time zone. */
export function generateArchive({ receiptCount, today, seed }: ArchiveOptions): ArchiveRecords {
  const random = createRandom(seed);
  const todayDate = parseISO(today);
  const tagNames = new Set(STORE_CATEGORIES.flatMap((category) => category.tagNames));
  const tags = [...tagNames].map((name, index) => ({ id: random.generateId(), name, color: getTagColor(index) }));
  return { receipts: Array.from({ length: receiptCount }, () => generateReceipt(tags, todayDate, random)), tags };
}
