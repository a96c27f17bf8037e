import { addDays, parseISO } from 'date-fns';
import { z } from 'zod';

import { getCalendarDate } from './dates';
import type { AmountRange } from './filter';
import { parseAmount, validateAmount, type AmountError } from './money';
import {
  MAX_MEMO_LENGTH,
  MAX_STORE_NAME_LENGTH,
  MAX_TAG_NAME_LENGTH,
  type CalendarDate,
  type Receipt,
  type ReceiptFormValues,
} from './records';
import { countCharacters } from './text';

/** The `message` of each schema issue. It has a user-facing text under `validation` in locales/. */
export type ValidationError =
  | AmountError
  | 'amountRangeReversed'
  | 'storeNameTooLong'
  | 'memoTooLong'
  | 'dateInFuture'
  | 'dateRequired'
  | 'tagNameEmpty'
  | 'tagNameTooLong'
  | 'tagNameHasSemicolon';

/** A validated form. Tags are names, because a new tag is created only when its receipt is saved. */
export type ReceiptFields = Pick<
  Receipt,
  'storeName' | 'transactionDate' | 'totalMinor' | 'currency' | 'isRefund' | 'taxMinor' | 'registrationNumber' | 'memo'
> & {
  tagNames: string[];
};

export interface AmountRangeFormValues {
  currency: string;
  minText: string;
  maxText: string;
}

function createTextSchema(maxCharacterCount: number, error: ValidationError): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => countCharacters(text) <= maxCharacterCount, error);
}

const storeNameSchema = createTextSchema(MAX_STORE_NAME_LENGTH, 'storeNameTooLong');
const memoSchema = createTextSchema(MAX_MEMO_LENGTH, 'memoTooLong');
export const tagNameSchema = createTextSchema(MAX_TAG_NAME_LENGTH, 'tagNameTooLong')
  .min(1, 'tagNameEmpty')
  // The CSV export separates tags with a semicolon.
  .refine((name) => !name.includes(';'), 'tagNameHasSemicolon');

function checkOptionalAmount(context: z.RefinementCtx, fieldName: string, text: string, currency: string): void {
  const result = validateAmount(text, currency);
  if (text.trim() !== '' && 'error' in result) {
    context.addIssue({ code: 'custom', path: [fieldName], message: result.error });
  }
}

/** Tomorrow is allowed, since a receipt from another time zone can be a day ahead. */
function getMaxTransactionDate(today: CalendarDate): CalendarDate {
  return getCalendarDate(addDays(parseISO(today), 1));
}

export function createReceiptFormSchema(today: CalendarDate): z.ZodType<ReceiptFields, ReceiptFormValues> {
  return z
    .object({
      storeName: storeNameSchema,
      transactionDate: z.iso
        .date()
        .refine((date) => date <= getMaxTransactionDate(today), 'dateInFuture')
        .nullable(),
      amountText: z.string(),
      currency: z.string(),
      isRefund: z.boolean(),
      taxText: z.string(),
      registrationNumber: z.string(),
      memo: memoSchema,
      tagNames: z.array(tagNameSchema),
    })
    .superRefine(({ amountText, currency }, context) =>
      checkOptionalAmount(context, 'amountText', amountText, currency),
    )
    .transform(({ amountText, taxText, ...fields }) => ({
      ...fields,
      totalMinor: parseAmount(amountText, fields.currency),
      taxMinor: parseAmount(taxText, fields.currency),
      registrationNumber: fields.registrationNumber || null,
    }));
}

export const amountRangeSchema: z.ZodType<AmountRange, AmountRangeFormValues> = z
  .object({ currency: z.string(), minText: z.string(), maxText: z.string() })
  .superRefine(({ currency, minText, maxText }, context) => {
    checkOptionalAmount(context, 'minText', minText, currency);
    checkOptionalAmount(context, 'maxText', maxText, currency);
  })
  .transform(({ currency, minText, maxText }) => ({
    currency,
    minMinor: parseAmount(minText, currency),
    maxMinor: parseAmount(maxText, currency),
  }))
  .refine(({ minMinor, maxMinor }) => (minMinor ?? 0) <= (maxMinor ?? Infinity), {
    path: ['maxText'],
    error: 'amountRangeReversed',
  });

export type { ReceiptFormValues };
