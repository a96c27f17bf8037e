import { formatAmountText, parseUnsignedAmount } from './money';
import type { TypedValues } from './receiptForm';
import type { Recognition, RecognizedField } from './recognition';
import type { ReceiptFormValues } from './records';

type OptionalField<Value> = RecognizedField<Value> | null | undefined;

/** Returns the last confident field, or else the last that was found. */
function findBestField<Value>(fields: OptionalField<Value>[]): OptionalField<Value> {
  return fields.findLast((field) => field?.isConfident) ?? fields.findLast(Boolean);
}

/** A value that the last read does not confirm is uncertain, and has that read's candidates as its alternatives. */
function mergeFields<Value>(fields: OptionalField<Value>[]): RecognizedField<Value> | null {
  const bestField = findBestField(fields);
  const lastField = fields.at(-1);
  if (!bestField) return null;
  if (lastField && lastField.value === bestField.value) return lastField;

  const candidates = lastField ? [lastField.value, ...lastField.alternatives] : bestField.alternatives;
  const alternatives = candidates.filter((value) => value !== bestField.value);
  return { value: bestField.value, isConfident: false, alternatives, region: null };
}

/** Merges the successive reads of a draft whose pages were changed. A read that failed or found no text is null. */
export function mergeRecognitions(reads: (Recognition | null)[]): Recognition | null {
  const bestTotal = findBestField(reads.map((read) => read?.totalMinor));
  const totalRead = reads.findLast((read) => read && (!bestTotal || read.totalMinor === bestTotal));
  if (!totalRead) return null;

  const { currency, isRefund } = totalRead;
  const amountReads = reads.map((read) => (read?.currency === currency ? read : null));
  const { knownTagNames = [], ocrRaw = '', ocrConfidence = 0 } = reads.at(-1) ?? {};
  return {
    storeName: mergeFields(reads.map((read) => read?.storeName)),
    transactionDate: mergeFields(reads.map((read) => read?.transactionDate)),
    totalMinor: mergeFields(amountReads.map((read) => read?.totalMinor)),
    taxMinor: mergeFields(amountReads.map((read) => read?.taxMinor)),
    registrationNumber: mergeFields(reads.map((read) => read?.registrationNumber)),
    currency,
    isRefund,
    knownTagNames,
    ocrRaw,
    ocrConfidence,
  };
}

/** Returns `values` with what `recognition` found. A typed value stays, and so does one that it did not find. */
export function applyRecognition(
  values: ReceiptFormValues,
  typedValues: TypedValues,
  recognition: Recognition,
): ReceiptFormValues {
  const { storeName, transactionDate, totalMinor, taxMinor, registrationNumber, isRefund } = recognition;
  const amountText = typedValues.amountText ?? formatAmountText(totalMinor?.value, recognition.currency);
  const amountMinor = parseUnsignedAmount(amountText, recognition.currency);
  // Any number but the printed total may be meant in the currency that was shown beside it.
  const isPrintedAmount = amountText === '' || amountMinor === totalMinor?.value;
  const currency = typedValues.currency ?? (isPrintedAmount ? recognition.currency : values.currency);
  const isTaxApplicable = taxMinor && currency === recognition.currency && taxMinor.value <= (amountMinor ?? Infinity);
  return {
    ...values,
    storeName: storeName?.value ?? values.storeName,
    transactionDate: transactionDate?.value ?? values.transactionDate,
    amountText,
    currency,
    isRefund,
    taxText: isTaxApplicable ? formatAmountText(taxMinor.value, currency) : values.taxText,
    registrationNumber: registrationNumber?.value ?? values.registrationNumber,
    ...typedValues,
  };
}
