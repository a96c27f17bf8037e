// The one definition of each stored record. It gives the type, and the check at launch, at a write and at a restore.
import { regexes } from 'zod';

import {
  allowNull,
  isBoolean,
  isString,
  matchArray,
  matchInteger,
  matchOneOf,
  matchPartialRecord,
  matchPattern,
  matchRecord,
  matchText,
  matchUniqueArray,
  type InferRecord,
} from './guards';
import { MAX_TOTAL_MINOR } from './money';

/** The version of both the stored format and the backup format. */
export const CURRENT_SCHEMA_VERSION = 2;

export const MAX_STORE_NAME_LENGTH = 100;
export const MAX_MEMO_LENGTH = 1000;
export const MAX_TAG_NAME_LENGTH = 30;

export const LANGUAGES = ['en', 'ja', 'zh-Hans'] as const;
export const DEADLINE_KINDS = ['return', 'warranty'] as const;
export const LEAD_DAY_OPTIONS = [0, 1, 7, 30] as const;
export const TAG_COLORS = ['green', 'blue', 'orange', 'teal', 'purple', 'pink', 'indigo', 'olive'] as const;

/** A date without a time zone, as YYYY-MM-DD. */
export type CalendarDate = string;

// The first 28 days are tried first, since zod's pattern starts with the leap years.
const DATE_SOURCE = `(?:\\d\\d\\d\\d-(?:0[1-9]|1[0-2])-(?:1\\d|0[1-9]|2[0-8])|${regexes.date.source.slice(1, -1)})`;

const isCalendarDate = matchPattern(new RegExp(`^${DATE_SOURCE}$`));
// Timestamps are compared as strings, which is chronological only in UTC at one precision.
const isTimestamp = matchPattern(new RegExp(`^${DATE_SOURCE}T(?:[01]\\d|2[0-3]):[0-5]\\d:[0-5]\\d\\.\\d\\d\\dZ$`));
const isCurrencyCode = matchPattern(/^[A-Z]{3}$/);
// An id is a UUID. The app relies on its first two digits, which select a shard, and on its being safe in a file name.
const isId = matchPattern(/^[0-9a-f]{2}[\w-]+$/);

const DEADLINE_FIELDS = {
  id: isString,
  receiptId: isString,
  kind: matchOneOf(DEADLINE_KINDS),
  date: isCalendarDate,
  leadDays: matchUniqueArray(matchOneOf<number>(LEAD_DAY_OPTIONS), Number),
  notificationIds: matchArray(isString),
  state: matchOneOf(['scheduled', 'fired', 'past', 'unscheduled'] as const),
};

// Paths are relative to the documents directory, whose absolute path changes between iOS app updates.
const PDF_SOURCE_FIELDS = {
  /** The imported file, unchanged. */
  pdfUri: matchPattern(/^pdfs\/[\w-]+\.pdf$/),
  fileName: isString,
  /** Of the whole file, of which only the first pages may be rendered. */
  pageCount: matchInteger(1),
  /** Null after a crop or a rotation, when the image no longer matches the file's page. */
  pageIndex: allowNull(matchInteger(0)),
};

const PAGE_FIELDS = {
  imageUri: matchPattern(/^images\/[\w-]+\.jpg$/),
  /** The PDF that the image was rendered from. */
  pdf: allowNull(matchRecord(PDF_SOURCE_FIELDS)),
};

export const RECEIPT_FIELDS = {
  id: isId,
  storeName: matchText(MAX_STORE_NAME_LENGTH),
  transactionDate: allowNull(isCalendarDate),
  totalMinor: allowNull(matchInteger(0, MAX_TOTAL_MINOR)),
  currency: isCurrencyCode,
  /** A refund's `totalMinor` is subtracted in every total. */
  isRefund: isBoolean,
  /** Included in `totalMinor`. */
  taxMinor: allowNull(matchInteger(0, MAX_TOTAL_MINOR)),
  registrationNumber: allowNull(matchPattern(/^T\d{13}$/)),
  memo: matchText(MAX_MEMO_LENGTH),
  /** After damage to the stored tags, an id can have no tag until a restore brings it back. */
  tagIds: matchArray(isString),
  /** `imageUri`, `pdf` and `thumbUri` are the first page, and are null for an entry without a receipt. */
  imageUri: allowNull(PAGE_FIELDS.imageUri),
  pdf: PAGE_FIELDS.pdf,
  thumbUri: allowNull(matchPattern(/^thumbnails\/[\w-]+\.jpg$/)),
  furtherPages: matchArray(matchRecord(PAGE_FIELDS)),
  /** The printed rows, separated by line feeds. */
  ocrRaw: isString,
  ocrConfidence: (value: unknown): value is number => typeof value === 'number' && value >= 0 && value <= 1,
  createdAt: isTimestamp,
  updatedAt: isTimestamp,
  /** Null while `storeName` is as it was at `createdAt`. */
  storeNameUpdatedAt: allowNull(isTimestamp),
  deadlines: matchUniqueArray(matchRecord(DEADLINE_FIELDS), ({ kind }) => kind),
};

const TAG_FIELDS = { id: isString, name: matchText(MAX_TAG_NAME_LENGTH), color: matchOneOf(TAG_COLORS) };

const FORM_VALUE_FIELDS = {
  storeName: isString,
  transactionDate: RECEIPT_FIELDS.transactionDate,
  amountText: isString,
  currency: isCurrencyCode,
  isRefund: isBoolean,
  taxText: isString,
  registrationNumber: isString,
  memo: isString,
  tagNames: matchArray(isString),
};

const DRAFT_FIELDS = {
  /** Becomes the id of the receipt. */
  id: isId,
  /** An 'orphanedFile' draft is derived from the files at each launch. A change to it stores it as 'recovery'. */
  source: matchOneOf(['scanner', 'camera', 'photos', 'files', 'share', 'manual', 'recovery', 'orphanedFile'] as const),
  pages: RECEIPT_FIELDS.furtherPages,
  /** Only the fields that the user has set. */
  typedValues: matchPartialRecord(FORM_VALUE_FIELDS),
};

export const ENTITLEMENT_FIELDS = {
  isPro: isBoolean,
  productId: isString,
  purchaseToken: isString,
  verifiedAt: allowNull(isTimestamp),
  /** When billing reported a purchase that awaits approval or payment. */
  pendingSince: allowNull(isTimestamp),
};

export const SETTINGS_FIELDS = {
  /** Null follows the system language. */
  language: allowNull(matchOneOf(LANGUAGES)),
  defaultCurrency: isCurrencyCode,
  sortKey: matchOneOf(['transactionDate', 'createdAt'] as const),
  isAppLockEnabled: isBoolean,
  lastBackupAt: allowNull(isTimestamp),
  /** False for a `lastBackupAt` of format 1, which a cancelled share or a backup of one year also set. */
  isLastBackupConfirmed: isBoolean,
  /** No receipt of the last full backup has a later `updatedAt`. */
  backupCutoffAt: allowNull(isTimestamp),
  /** Receipts that changed after that backup but are dated before its cutoff, by a restore or a clock change. */
  backdatedReceiptIds: matchArray(isString),
  backupPromptDismissedAt: allowNull(isTimestamp),
};

export const isReceipt = matchRecord(RECEIPT_FIELDS);
export const isTag = matchRecord(TAG_FIELDS);
export const isDraft = matchRecord(DRAFT_FIELDS);

export type Deadline = InferRecord<typeof DEADLINE_FIELDS>;
export type PdfSource = InferRecord<typeof PDF_SOURCE_FIELDS>;
export type Page = InferRecord<typeof PAGE_FIELDS>;
export type Receipt = InferRecord<typeof RECEIPT_FIELDS>;
export type Tag = InferRecord<typeof TAG_FIELDS>;
export type ReceiptFormValues = InferRecord<typeof FORM_VALUE_FIELDS>;
export type Draft = InferRecord<typeof DRAFT_FIELDS>;
export type Entitlement = InferRecord<typeof ENTITLEMENT_FIELDS>;
export type Settings = InferRecord<typeof SETTINGS_FIELDS>;

export type Language = (typeof LANGUAGES)[number];
export type SortKey = Settings['sortKey'];
export type DeadlineKind = Deadline['kind'];
export type DeadlineState = Deadline['state'];
export type TagColor = Tag['color'];
