import {
  allowNull,
  isBoolean,
  isObject,
  isString,
  matchArray,
  matchInteger,
  matchOneOf,
  matchRecord,
  pickValidFields,
  type InferRecord,
} from '@/domain/guards';
import { RECEIPT_FIELDS } from '@/domain/records';
import type { KeyValueStorage } from '@/services/keyValueStorage';

const COPY_KEY_INFIX = '.corrupt.';
export const MAX_REPORTED_NAME_COUNT = 3;
const NAME_FIELDS = { storeName: RECEIPT_FIELDS.storeName, name: RECEIPT_FIELDS.storeName };

const DAMAGE_REPORT_FIELDS = {
  key: isString,
  kind: matchOneOf(['receipts', 'tags', 'drafts', 'settings', 'entitlement'] as const),
  /** Null when the value was not a readable list. */
  recordCount: allowNull(matchInteger(1)),
  /** The first few store names or tag names that were readable. */
  names: matchArray(isString),
  /** A draft has no deadlines, so those of a damaged receipt must be set again. */
  hasLostDeadlines: isBoolean,
};

/** What one stored value lost. It is kept until the user dismisses the notice. */
export type DamageReport = InferRecord<typeof DAMAGE_REPORT_FIELDS>;

export const isDamageReport = matchRecord(DAMAGE_REPORT_FIELDS);

function hasDeadlines(record: unknown): boolean {
  return isObject(record) && Array.isArray(record.deadlines) && record.deadlines.length > 0;
}

export function buildDamageReport(key: string, kind: DamageReport['kind'], records: unknown[] | null): DamageReport {
  const names = (records ?? []).flatMap((record) => Object.values(pickValidFields(NAME_FIELDS, record)));
  return {
    key,
    kind,
    recordCount: records?.length ?? null,
    names: names.filter((name) => name !== '').slice(0, MAX_REPORTED_NAME_COUNT),
    hasLostDeadlines: (records ?? []).some(hasDeadlines),
  };
}

/** Damaged text that is still under `key`, and must be written to `copyKey` before `key` is written again. */
export interface DamagedValue {
  key: string;
  copyKey: string;
  text: string;
}

export function buildDamagedValue(key: string, text: string): DamagedValue {
  return { key, copyKey: `${key}${COPY_KEY_INFIX}${Date.now()}`, text };
}

export async function listDamagedCopyKeys(storage: KeyValueStorage): Promise<string[]> {
  return (await storage.listKeys()).filter((key) => key.includes(COPY_KEY_INFIX));
}
