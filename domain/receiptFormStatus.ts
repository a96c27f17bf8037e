import { parseAmount } from './money';
import type { Recognition, RecognitionResult } from './recognition';
import type { Draft, ReceiptFormValues } from './records';

export interface FormContent {
  values: ReceiptFormValues;
  /** The values that the user has set. Recognition never changes them. */
  typedValues: Draft['typedValues'];
}

export interface Scan {
  /** Of the read of the current pages. */
  status: 'recognizing' | RecognitionResult['status'];
  /** What the finished reads have found. */
  recognition: Recognition | null;
}

type FieldStatus = 'normal' | 'recognizing' | 'missing' | 'uncertain';

export function isUnread(scan: Scan | null): boolean {
  return scan?.status === 'recognizing' || scan?.status === 'failed';
}

/** Nothing is highlighted without a `scan`. */
export function getFieldStatus(
  { values, typedValues }: FormContent,
  scan: Scan | null,
  name: 'storeName' | 'transactionDate' | 'amountText',
): FieldStatus {
  if (!scan || name in typedValues) return 'normal';
  const isRecognizing = scan.status === 'recognizing';
  if (!values[name]) return isRecognizing ? 'recognizing' : 'missing';
  if (isRecognizing && !scan.recognition) return 'normal';
  return scan.recognition?.[name === 'amountText' ? 'totalMinor' : name]?.isConfident ? 'normal' : 'uncertain';
}

export function isHighlighted(status: FieldStatus): status is 'missing' | 'uncertain' {
  return status === 'missing' || status === 'uncertain';
}

/** True when the total is printed in another currency than the form's, which the user did not choose. */
export function isCurrencyUncertain({ values, typedValues }: FormContent, scan: Scan | null): boolean {
  if (!scan?.recognition?.totalMinor || 'currency' in typedValues) return false;
  return scan.recognition.currency !== values.currency;
}

/** True for a tax that remains from an earlier read, or that was read in another currency than the form's. */
export function isTaxUncertain({ values, typedValues }: FormContent, scan: Scan | null): boolean {
  if (!scan?.recognition || values.taxText === '' || 'taxText' in typedValues) return false;
  const { taxMinor, currency } = scan.recognition;
  if (!taxMinor?.isConfident || currency !== values.currency) return true;
  return taxMinor.value !== parseAmount(values.taxText, currency);
}

/** True for a number that remains from an earlier read. */
export function isRegistrationNumberUncertain({ typedValues }: FormContent, scan: Scan | null): boolean {
  return !('registrationNumber' in typedValues) && scan?.recognition?.registrationNumber?.isConfident === false;
}
