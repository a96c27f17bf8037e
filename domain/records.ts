/** A date without a time zone, as YYYY-MM-DD. */
export type CalendarDate = string;

/** An instant, as returned by `Date.prototype.toISOString`. */
type Timestamp = string;

export const LANGUAGES = ['en', 'ja', 'zh-Hans'] as const;
export type Language = (typeof LANGUAGES)[number];

export const SORT_KEYS = ['transactionDate', 'createdAt'] as const;
export type SortKey = (typeof SORT_KEYS)[number];

export const DEADLINE_KINDS = ['return', 'warranty'] as const;
export type DeadlineKind = (typeof DEADLINE_KINDS)[number];

export const DEADLINE_STATES = ['scheduled', 'fired', 'past', 'unscheduled'] as const;
export type DeadlineState = (typeof DEADLINE_STATES)[number];

export const LEAD_DAY_OPTIONS = [0, 1, 7, 30] as const;

export interface Deadline {
  id: string;
  receiptId: string;
  kind: DeadlineKind;
  date: CalendarDate;
  /** Values from `LEAD_DAY_OPTIONS`. */
  leadDays: number[];
  notificationIds: string[];
  state: DeadlineState;
}

export const MAX_STORE_NAME_LENGTH = 100;

export interface Receipt {
  id: string;
  storeName: string;
  transactionDate: CalendarDate | null;
  totalMinor: number | null;
  currency: string;
  memo: string;
  tagIds: string[];
  /** Relative to the documents directory, whose absolute path changes between iOS app updates. */
  imageUri: string;
  thumbUri: string;
  /** The printed rows, separated by line feeds. */
  ocrRaw: string;
  ocrConfidence: number;
  createdAt: Timestamp;
  updatedAt: Timestamp;
  /** At most one for each `DeadlineKind`. */
  deadlines: Deadline[];
}

export interface Tag {
  id: string;
  name: string;
}

export interface Entitlement {
  isPro: boolean;
  productId: string;
  purchaseToken: string;
  verifiedAt: Timestamp | null;
}

export interface Settings {
  /** null follows the system language. */
  language: Language | null;
  defaultCurrency: string;
  sortKey: SortKey;
  lastBackupAt: Timestamp | null;
  schemaVersion: number;
}

export interface ImageSize {
  width: number;
  height: number;
}
