import { hasTypedValues } from './drafts';
import { formatAmountText } from './money';
import { isCurrencyUncertain, isUnread, type FormContent, type Scan } from './receiptFormStatus';
import type { CalendarDate, Draft, Receipt, ReceiptFormValues, Tag } from './records';
import { getTagNames } from './tags';

export type TypedValues = Draft['typedValues'];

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

/** Returns `typedValues` with the shown defaults that they rely on, which can differ when the draft is opened again. */
export function getStorableValues(form: FormContent, scan: Scan | null): TypedValues {
  const { values, typedValues } = form;
  const isFirstReadPending = isUnread(scan) && !scan?.recognition;
  // A stored currency counts as chosen, so it is left out while a read can still correct or highlight it.
  const isCurrencyFinal = !isFirstReadPending && !isCurrencyUncertain(form, scan);
  return {
    ...(!scan && hasTypedValues(typedValues) && { transactionDate: values.transactionDate }),
    ...('amountText' in typedValues && isCurrencyFinal && { currency: values.currency }),
    ...typedValues,
  };
}
