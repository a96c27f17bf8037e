// Brings records of any released `schemaVersion` to the current one, as storage or a backup is read.
import { isObject, type Guard } from './guards';
import { buildPageFields } from './pages';
import { getImagePath } from './paths';
import { isReceipt, isTag, RECEIPT_FIELDS, type Page, type Receipt, type Tag } from './records';
import { getTagColor } from './tags';

const NO_PAGES: Page[] = [];

export interface CheckedRecords<T> {
  validRecords: T[];
  damagedRecords: unknown[];
}

export function checkRecords<T>(records: unknown[], isValid: Guard<T>): CheckedRecords<T> {
  if (records.every(isValid)) return { validRecords: records, damagedRecords: [] };
  return { validRecords: records.filter(isValid), damagedRecords: records.filter((record) => !isValid(record)) };
}

/** Changes `receipt` itself, since a copy of each receipt would slow the launch. Returns whether it is then valid. */
function migrateFormat1Receipt(receipt: unknown): receipt is Receipt {
  if (!isObject(receipt)) return false;
  receipt.isRefund = false;
  receipt.taxMinor = null;
  receipt.registrationNumber = null;
  receipt.pdf = null;
  receipt.furtherPages = NO_PAGES;
  receipt.storeNameUpdatedAt = null;
  if (isReceipt(receipt) && receipt.imageUri !== null && receipt.thumbUri !== null) return true;

  // Format 1 names both files after the id, and stores the recognizer's confidence unchecked.
  Object.assign(receipt, buildPageFields([{ imageUri: getImagePath(String(receipt.id)), pdf: null }]));
  if (!RECEIPT_FIELDS.ocrConfidence(receipt.ocrConfidence)) receipt.ocrConfidence = 0;
  return isReceipt(receipt);
}

/** Migrates and checks `records`, which are freshly parsed JSON. */
export function parseReceiptRecords(records: unknown[], schemaVersion: number): CheckedRecords<Receipt> {
  return checkRecords(records, schemaVersion === 1 ? migrateFormat1Receipt : isReceipt);
}

export function parseTagRecords(records: unknown[], schemaVersion: number): CheckedRecords<Tag> {
  const migratedRecords = records.map((tag, index) =>
    schemaVersion === 1 && isObject(tag) ? { ...tag, color: getTagColor(index) } : tag,
  );
  return checkRecords(migratedRecords, isTag);
}

export function migrateSettings(settings: object, schemaVersion: number): object {
  if (schemaVersion > 1) return settings;
  return {
    isAppLockEnabled: false,
    isLastBackupConfirmed: false,
    backupCutoffAt: null,
    backdatedReceiptIds: [],
    backupPromptDismissedAt: null,
    ...settings,
  };
}

export function migrateEntitlement(entitlement: object, schemaVersion: number): object {
  return schemaVersion > 1 ? entitlement : { pendingSince: null, ...entitlement };
}
