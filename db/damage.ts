import {
  allowNull,
  isString,
  matchArray,
  matchInteger,
  matchOneOf,
  matchRecord,
  type InferRecord,
} from '@/domain/guards';
import type { KeyValueStorage } from '@/services/keyValueStorage';

const COPY_KEY_INFIX = '.corrupt.';

const DAMAGE_REPORT_FIELDS = {
  key: isString,
  kind: matchOneOf(['receipts', 'tags', 'drafts', 'settings', 'entitlement'] as const),
  /** Null when the value was not a readable list. */
  recordCount: allowNull(matchInteger(1)),
  /** The first few store names or tag names that were readable. */
  names: matchArray(isString),
};

/** What one stored value lost. It is kept until the user dismisses the notice. */
export type DamageReport = InferRecord<typeof DAMAGE_REPORT_FIELDS>;

export const isDamageReport = matchRecord(DAMAGE_REPORT_FIELDS);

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
