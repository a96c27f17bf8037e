import { AppError } from '@/domain/errors';
import {
  CURRENT_SCHEMA_VERSION,
  type Draft,
  type Entitlement,
  type Receipt,
  type Settings,
  type Tag,
} from '@/domain/records';
import { MAX_UTF8_BYTES_PER_CODE_UNIT } from '@/domain/text';
import type { KeyValueStorage } from '@/services/keyValueStorage';

import type { DamageReport } from './damage';
import { DAMAGE_REPORTS_KEY, DRAFTS_KEY, ENTITLEMENT_KEY, SETTINGS_KEY, TAGS_KEY } from './keys';

// Android writes a larger value, but then fails to read it, which would stop every launch.
const MAX_VALUE_BYTE_COUNT = 2_000_000;

function assertValueSize(key: string, text: string): void {
  if (text.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= MAX_VALUE_BYTE_COUNT) return;
  const byteCount = new TextEncoder().encode(text).length;
  if (byteCount > MAX_VALUE_BYTE_COUNT) {
    throw new AppError(
      'storageFull',
      `byteCount=${byteCount} at key=${key} exceeds MAX_VALUE_BYTE_COUNT=${MAX_VALUE_BYTE_COUNT}`,
    );
  }
}

/** Each value states its own version, since values of older versions stay until they are next written. */
async function writeValue(storage: KeyValueStorage, key: string, value: object): Promise<void> {
  const text = JSON.stringify({ schemaVersion: CURRENT_SCHEMA_VERSION, ...value });
  assertValueSize(key, text);
  await storage.setItem(key, text);
}

export function writeShard(storage: KeyValueStorage, shardKey: string, receipts: Receipt[]): Promise<void> {
  return writeValue(storage, shardKey, { records: receipts });
}

export function writeTags(storage: KeyValueStorage, tags: Tag[]): Promise<void> {
  return writeValue(storage, TAGS_KEY, { records: tags });
}

/** Leaves out the drafts that each launch finds again, of which a lost archive has too many for one value. */
export function writeDrafts(storage: KeyValueStorage, drafts: Draft[]): Promise<void> {
  return writeValue(storage, DRAFTS_KEY, { records: drafts.filter(({ source }) => source !== 'orphanedFile') });
}

export function writeSettings(storage: KeyValueStorage, settings: Settings): Promise<void> {
  return writeValue(storage, SETTINGS_KEY, settings);
}

export function writeEntitlement(storage: KeyValueStorage, entitlement: Entitlement): Promise<void> {
  return writeValue(storage, ENTITLEMENT_KEY, entitlement);
}

export function writeDamageReports(storage: KeyValueStorage, damageReports: DamageReport[]): Promise<void> {
  return writeValue(storage, DAMAGE_REPORTS_KEY, { records: damageReports });
}
