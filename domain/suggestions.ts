import type { CalendarDate, Receipt } from './records';
import { filterByName } from './search/filterByName';
import { compareStrings } from './text';

const MAX_STORE_SUGGESTION_COUNT = 3;

function sortByLatestEdit(receipts: Receipt[]): Receipt[] {
  return [...receipts].sort((first, second) => compareStrings(second.updatedAt, first.updatedAt));
}

/** Returns each store name once, the most recently edited first. */
export function listStoreNames(receipts: Receipt[]): string[] {
  const latestReceiptsByName = new Map<string, Receipt>();
  for (const receipt of receipts) {
    const latestReceipt = latestReceiptsByName.get(receipt.storeName);
    if (!latestReceipt || receipt.updatedAt > latestReceipt.updatedAt)
      latestReceiptsByName.set(receipt.storeName, receipt);
  }
  return sortByLatestEdit([...latestReceiptsByName.values()]).map(({ storeName }) => storeName);
}

/** Returns a function that lists the first `storeNames` that contain the typed text. */
export function createStoreNameSuggester(storeNames: string[]): (typedText: string) => string[] {
  const stores = storeNames.map((name) => ({ name }));
  return (typedText) => {
    const typedName = typedText.trim();
    if (typedName === '') return [];
    return filterByName(stores, typedName)
      .map(({ name }) => name)
      .filter((name) => name !== '' && name !== typedName)
      .slice(0, MAX_STORE_SUGGESTION_COUNT);
  };
}

type DuplicateQuery = Pick<Receipt, 'id' | 'transactionDate' | 'totalMinor' | 'currency' | 'isRefund'>;

/** Returns another receipt with the same date, total and currency. A refund is no duplicate of its purchase. */
export function findDuplicateReceipt(receipts: Receipt[], query: DuplicateQuery): Receipt | undefined {
  const { id, transactionDate, totalMinor, currency, isRefund } = query;
  if (transactionDate === null || totalMinor === null) return undefined;
  return receipts.find(
    (receipt) =>
      receipt.totalMinor === totalMinor &&
      receipt.transactionDate === transactionDate &&
      receipt.currency === currency &&
      receipt.isRefund === isRefund &&
      receipt.id !== id,
  );
}

/** Returns the date of the most recently added receipt that has one. */
export function findLastSavedDate(receipts: Receipt[]): CalendarDate | null {
  let lastReceipt: Receipt | undefined;
  for (const receipt of receipts) {
    if (receipt.transactionDate !== null && receipt.createdAt > (lastReceipt?.createdAt ?? '')) lastReceipt = receipt;
  }
  return lastReceipt?.transactionDate ?? null;
}
