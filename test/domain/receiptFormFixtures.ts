import { getDraftFormValues, type TypedValues } from '@/domain/receiptForm';
import type { FormContent, Scan } from '@/domain/receiptFormStatus';
import type { Recognition, RecognizedField } from '@/domain/recognition';
import type { ReceiptFormValues } from '@/domain/records';
import { buildDraft } from '@/test/fakes/builders';

export const EMPTY_VALUES = getDraftFormValues(buildDraft(), 'JPY', '2025-03-10');

export function buildField<T>(value: T, alternatives: T[] = []): RecognizedField<T> {
  return { value, alternatives, isConfident: alternatives.length === 0, region: null };
}

export function buildRecognition(fields: Partial<Recognition> = {}): Recognition {
  return {
    storeName: null,
    transactionDate: null,
    totalMinor: null,
    taxMinor: null,
    registrationNumber: null,
    currency: 'JPY',
    isRefund: false,
    knownTagNames: [],
    ocrRaw: '',
    ocrConfidence: 0,
    ...fields,
  };
}

export const DOLLAR_RECEIPT = buildRecognition({
  totalMinor: buildField(2000),
  taxMinor: buildField(150),
  currency: 'USD',
});
export const REFUND_RECEIPT = buildRecognition({
  storeName: buildField('ヒカリ電器'),
  transactionDate: buildField('2025-03-09'),
  totalMinor: buildField(12_000),
  taxMinor: buildField(1090),
  registrationNumber: buildField('T1234567890123'),
  isRefund: true,
});

export const DOLLAR_SCAN: Scan = { status: 'recognized', recognition: DOLLAR_RECEIPT };

export function buildForm(filledValues: Partial<ReceiptFormValues>, typedValues: TypedValues = {}): FormContent {
  return { values: { ...EMPTY_VALUES, ...filledValues, ...typedValues }, typedValues };
}
