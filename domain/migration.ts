// Brings records of any released `schemaVersion` to the current one, as storage or a backup is read.
import { isObject, type Guard } from './guards';
import { getImagePath, getThumbnailPath } from './paths';
import { isReceipt, isTag, RECEIPT_FIELDS, type Receipt, type Tag } from './records';
import { getTagColor } from './tags';

export interface CheckedRecords<T> {
  validRecords: T[];
  damagedRecords: unknown[];
}

export function checkRecords<T>(records: unknown[], isValid: Guard<T>): CheckedRecords<T> {
  const validRecords = records.filter(isValid);
  const hasDamage = validRecords.length < records.length;
  return { validRecords, damagedRecords: hasDamage ? records.filter((record) => !isValid(record)) : [] };
}

/** Changes `receipt` itself, since a copy of each receipt would slow the launch. */
function migrateFormat1Receipt(receipt: unknown): void {
  if (!isObject(receipt)) return;
  receipt.isRefund = false;
  receipt.taxMinor = null;
  receipt.registrationNumber = null;
  receipt.pdf = null;
  receipt.furtherPages = [];
  receipt.storeNameUpdatedAt = null;
  // Format 1 names both files after the id.
  const imageUri = getImagePath(String(receipt.id));
  receipt.imageUri = imageUri;
  receipt.thumbUri = getThumbnailPath(imageUri);
  // Format 1 stored the recognizer's value unchecked.
  if (!RECEIPT_FIELDS.ocrConfidence(receipt.ocrConfidence)) receipt.ocrConfidence = 0;
}

/** Migrates and checks `records`, which are freshly parsed JSON. */
export function parseReceiptRecords(records: unknown[], schemaVersion: number): CheckedRecords<Receipt> {
  if (schemaVersion === 1) records.forEach(migrateFormat1Receipt);
  return checkRecords(records, isReceipt);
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
