import { z } from 'zod';

import { LANGUAGES, SORT_KEYS, type Entitlement, type Receipt, type Settings, type Tag } from '@/domain/records';

import { CURRENT_SCHEMA_VERSION } from './keys';

const FALLBACK_CURRENCY = 'JPY';

/** The one property of the settings value that every schema version keeps. */
export const versionSchema = z.object({ schemaVersion: z.int() });

export const settingsSchema: z.ZodType<Settings> = versionSchema.extend({
  language: z.enum(LANGUAGES).nullable(),
  defaultCurrency: z.string().length(3),
  sortKey: z.enum(SORT_KEYS),
  lastBackupAt: z.string().nullable(),
});

export const entitlementSchema: z.ZodType<Entitlement> = z.object({
  isPro: z.boolean(),
  productId: z.string(),
  purchaseToken: z.string(),
  verifiedAt: z.string().nullable(),
});

export const tagsSchema: z.ZodType<Tag[]> = z.array(z.object({ id: z.string(), name: z.string() }));

/** Checks only the types that the list would throw on, since a zod object for each receipt would slow the launch. */
function hasReceiptShape(receipt: Partial<Receipt> | null): boolean {
  return (
    typeof receipt?.id === 'string' &&
    typeof receipt.storeName === 'string' &&
    typeof receipt.currency === 'string' &&
    typeof receipt.ocrRaw === 'string' &&
    typeof receipt.createdAt === 'string' &&
    (typeof receipt.transactionDate === 'string' || receipt.transactionDate === null) &&
    Array.isArray(receipt.tagIds) &&
    Array.isArray(receipt.deadlines)
  );
}

export const shardSchema = z.custom<Receipt[]>((value) => Array.isArray(value) && value.every(hasReceiptShape));

export function createDefaultSettings(regionCurrency: string | null): Settings {
  return {
    language: null,
    defaultCurrency: regionCurrency ?? FALLBACK_CURRENCY,
    sortKey: 'transactionDate',
    lastBackupAt: null,
    schemaVersion: CURRENT_SCHEMA_VERSION,
  };
}

/** Returns undefined when `text` is not JSON or does not match `schema`. */
export function parseStoredValue<T>(text: string, schema: z.ZodType<T>): T | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
