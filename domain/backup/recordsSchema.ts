import { z } from 'zod';

import { getImagePath, getThumbnailPath, RECEIPT_ID_PATTERN } from '@/domain/images';
import { MAX_TOTAL_MINOR } from '@/domain/money';
import { DEADLINE_KINDS, DEADLINE_STATES, LEAD_DAY_OPTIONS, type Receipt } from '@/domain/records';
import { memoSchema, storeNameSchema, tagNameSchema } from '@/domain/validation';

function hasUniqueValues(values: unknown[]): boolean {
  return new Set(values).size === values.length;
}

function hasUniqueIds(records: { id: string }[]): boolean {
  return hasUniqueValues(records.map(({ id }) => id));
}

// Timestamps are compared as strings, which is chronological only in UTC at one precision.
const timestampSchema = z.iso.datetime({ precision: 3 });

const deadlineSchema = z.object({
  id: z.string().min(1),
  kind: z.enum(DEADLINE_KINDS),
  date: z.iso.date(),
  leadDays: z.array(z.literal(LEAD_DAY_OPTIONS)).refine(hasUniqueValues),
  state: z.enum(DEADLINE_STATES),
});

const receiptSchema = z
  .object({
    id: z.string().regex(RECEIPT_ID_PATTERN),
    storeName: storeNameSchema,
    transactionDate: z.iso.date().nullable(),
    totalMinor: z.int().min(0).max(MAX_TOTAL_MINOR).nullable(),
    currency: z.string().regex(/^[A-Z]{3}$/),
    memo: memoSchema,
    tagIds: z.array(z.string()),
    ocrRaw: z.string(),
    // This value comes from the OCR engine unchecked, and must not make a whole backup unusable.
    ocrConfidence: z.number().min(0).max(1).catch(0),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    deadlines: z.array(deadlineSchema).refine((deadlines) => hasUniqueValues(deadlines.map(({ kind }) => kind))),
  })
  // Paths are derived from `id`, so a manifest cannot refer to another file. Notification ids belong to one phone.
  .transform((receipt): Receipt => ({
    ...receipt,
    imageUri: getImagePath(receipt.id),
    thumbUri: getThumbnailPath(receipt.id),
    deadlines: receipt.deadlines.map((deadline) => ({ ...deadline, receiptId: receipt.id, notificationIds: [] })),
  }));

export const recordsSchema = z.object({
  tags: z.array(z.object({ id: z.string().min(1), name: tagNameSchema })).refine(hasUniqueIds),
  receipts: z
    .array(receiptSchema)
    .refine((receipts) => hasUniqueIds(receipts) && hasUniqueIds(receipts.flatMap(({ deadlines }) => deadlines))),
});
