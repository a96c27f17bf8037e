import { addDays, parseISO } from 'date-fns';
import { z } from 'zod';

import { hasMinusSign, removeMinusSign } from './amountText';
import { getCalendarDate } from './dates';
import type { AmountRange } from './filter';
import { parseAmount, parseUnsignedAmount, validateAmount, type AmountError } from './money';
import {
  MAX_MEMO_LENGTH,
  MAX_STORE_NAME_LENGTH,
  MAX_TAG_NAME_LENGTH,
  type CalendarDate,
  type Receipt,
  type ReceiptFormValues,
} from './records';
import { normalizeRegistrationNumber } from './registrationNumber';
import { countCharacters } from './text';

/** The `message` of each schema issue. It has a user-facing text under `validation` in locales/. */
export type ValidationError =
  | AmountError
  | 'amountRangeReversed'
  | 'taxExceedsTotal'
  | 'registrationNumberInvalid'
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

// The Hangul fillers count as letters and the blank Braille pattern as a symbol, but they draw nothing.
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Cc}\p{Cf}\p{M}\u115F\u1160\u3164\uFFA0\u2800]/u;

function isBlank(text: string): boolean {
  return !VISIBLE_CHARACTER_PATTERN.test(text);
}

function createTextSchema(maxCharacterCount: number, error: ValidationError): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => countCharacters(text) <= maxCharacterCount, error);
}

// The input wraps a long name, and so accepts pasted line breaks.
const storeNameSchema = createTextSchema(MAX_STORE_NAME_LENGTH, 'storeNameTooLong').overwrite((name) =>
  isBlank(name) ? '' : name.replace(/\s*[\r\n\t]\s*/g, ' '),
);
const memoSchema = createTextSchema(MAX_MEMO_LENGTH, 'memoTooLong');
export const tagNameSchema = createTextSchema(MAX_TAG_NAME_LENGTH, 'tagNameTooLong')
  .refine((name) => !isBlank(name), 'tagNameEmpty')
  // The CSV export separates tags with a semicolon.
  .refine((name) => !name.includes(';'), 'tagNameHasSemicolon');

function checkOptionalAmount(context: z.RefinementCtx, fieldName: string, text: string, currency: string): void {
  const result = validateAmount(text, currency);
  if (!isBlank(text) && 'error' in result) {
    context.addIssue({ code: 'custom', path: [fieldName], message: result.error });
  }
}

/** Tomorrow is allowed, since a receipt from another time zone can be a day ahead. */
export function getMaxTransactionDate(today: CalendarDate): CalendarDate {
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
      // A refund prints its tax as a negative amount too.
      taxText: z.string().overwrite(removeMinusSign),
      registrationNumber: z
        .string()
        .refine((text) => isBlank(text) || normalizeRegistrationNumber(text) !== null, 'registrationNumberInvalid'),
      memo: memoSchema,
      // A name is validated as it is entered. A stored one can predate a rule, and must not block a save.
      tagNames: z.array(z.string()),
    })
    .superRefine(({ amountText, taxText, currency }, context) => {
      checkOptionalAmount(context, 'amountText', removeMinusSign(amountText), currency);
      checkOptionalAmount(context, 'taxText', taxText, currency);
      if ((parseAmount(taxText, currency) ?? 0) > (parseUnsignedAmount(amountText, currency) ?? Infinity)) {
        context.addIssue({ code: 'custom', path: ['taxText'], message: 'taxExceedsTotal' });
      }
    })
    .transform(({ amountText, taxText, ...fields }) => ({
      ...fields,
      totalMinor: parseUnsignedAmount(amountText, fields.currency),
      isRefund: fields.isRefund || hasMinusSign(amountText),
      taxMinor: parseAmount(taxText, fields.currency),
      registrationNumber: normalizeRegistrationNumber(fields.registrationNumber),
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
