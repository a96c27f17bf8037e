import { formatAmountText, parseUnsignedAmount } from './money';
import type { Recognition } from './recognition';
import type { CalendarDate, Draft, Receipt, ReceiptFormValues, Tag } from './records';
import { getTagNames } from './tags';

export type TypedValues = Draft['typedValues'];

export function hasTypedValues(typedValues: TypedValues): boolean {
  return Object.keys(typedValues).length > 0;
}

export function getDraftFormValues(draft: Draft, defaultCurrency: string, today: CalendarDate): ReceiptFormValues {
  return {
    storeName: '',
    transactionDate: draft.source === 'manual' ? today : null,
    amountText: '',
    currency: defaultCurrency,
    isRefund: false,
    taxText: '',
    registrationNumber: '',
    memo: '',
    tagNames: [],
    ...draft.typedValues,
  };
}

export function getReceiptFormValues(receipt: Receipt, tags: Tag[]): ReceiptFormValues {
  return {
    storeName: receipt.storeName,
    transactionDate: receipt.transactionDate,
    amountText: formatAmountText(receipt.totalMinor, receipt.currency),
    currency: receipt.currency,
    isRefund: receipt.isRefund,
    taxText: formatAmountText(receipt.taxMinor, receipt.currency),
    registrationNumber: receipt.registrationNumber ?? '',
    memo: receipt.memo,
    tagNames: getTagNames(receipt.tagIds, tags),
  };
}

/** Returns `typedValues` with the shown values that they rely on, which `getDraftFormValues` would not give again. */
export function getStorableValues(
  { source }: Draft,
  values: ReceiptFormValues,
  typedValues: TypedValues,
  defaultCurrency: string,
): TypedValues {
  const { transactionDate, currency } = values;
  return {
    ...(source === 'manual' && hasTypedValues(typedValues) && { transactionDate }),
    ...('amountText' in typedValues && currency !== defaultCurrency && { currency }),
    ...typedValues,
  };
}

/** Returns `values` with what `recognition` found. A typed value stays, and so does one that it did not find. */
export function applyRecognition(
  values: ReceiptFormValues,
  typedValues: TypedValues,
  recognition: Recognition,
): ReceiptFormValues {
  const { storeName, transactionDate, totalMinor, taxMinor, registrationNumber } = recognition;
  const amountText =
    typedValues.amountText ?? (formatAmountText(totalMinor?.value, recognition.currency) || values.amountText);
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
    isRefund: recognition.isRefund || values.isRefund,
    taxText: isTaxApplicable ? formatAmountText(taxMinor.value, currency) : values.taxText,
    registrationNumber: registrationNumber?.value ?? values.registrationNumber,
    ...typedValues,
  };
}
