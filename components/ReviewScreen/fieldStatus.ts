import type { DraftScan } from './useDraftScan';
import type { ReceiptForm } from './useReceiptForm';

export interface RecognizedFieldProps {
  form: ReceiptForm;
  /** Nothing is highlighted while it is null. */
  scan: DraftScan | null;
}

export type FieldStatus = 'normal' | 'recognizing' | 'missing' | 'uncertain';

export function getFieldStatus(
  { form, scan }: RecognizedFieldProps,
  name: 'storeName' | 'transactionDate' | 'amountText',
): FieldStatus {
  if (!scan || name in form.typedValues) return 'normal';
  const isEmpty = !form.values[name];
  if (scan.status === 'recognizing') return isEmpty ? 'recognizing' : 'normal';
  if (isEmpty) return 'missing';
  return scan.recognition?.[name === 'amountText' ? 'totalMinor' : name]?.isConfident ? 'normal' : 'uncertain';
}

export function isHighlighted(status: FieldStatus): status is 'missing' | 'uncertain' {
  return status === 'missing' || status === 'uncertain';
}
