import { findShopPhoneNumber } from './parser/phoneNumber';
import { normalizeSearchText } from './text';
import type { Receipt } from './types';

const MAX_STORE_SUGGESTION_COUNT = 3;

// Receipts are immutable, so an entry stays valid until its receipt is replaced.
const phoneNumberCache = new WeakMap<Receipt, string | null>();

function getShopPhoneNumber(receipt: Receipt): string | null {
  if (!phoneNumberCache.has(receipt)) phoneNumberCache.set(receipt, findShopPhoneNumber(receipt.ocrRaw));
  return phoneNumberCache.get(receipt) ?? null;
}

/** Returns the first of `receipts` that has a store name and the shop phone number of `ocrRaw`. */
export function findSameShopReceipt(receipts: Receipt[], ocrRaw: string): Receipt | undefined {
  const phoneNumber = findShopPhoneNumber(ocrRaw);
  if (phoneNumber === null) return undefined;
  return receipts.find((receipt) => receipt.storeName !== '' && getShopPhoneNumber(receipt) === phoneNumber);
}

/** Returns a function that lists the first `storeNames` that contain the typed text. */
export function createStoreNameSuggester(storeNames: string[]): (typedText: string) => string[] {
  const candidates = storeNames.map((storeName) => ({ storeName, searchText: normalizeSearchText(storeName) }));
  return (typedText) => {
    const query = normalizeSearchText(typedText).trim();
    if (query === '') return [];
    return candidates
      .filter(({ storeName, searchText }) => searchText.includes(query) && storeName !== typedText.trim())
      .slice(0, MAX_STORE_SUGGESTION_COUNT)
      .map(({ storeName }) => storeName);
  };
}

export type DuplicateQuery = Pick<Receipt, 'id' | 'transactionDate' | 'totalMinor' | 'currency'>;

/** Returns another receipt with the same date, total and currency. */
export function findDuplicateReceipt(receipts: Receipt[], query: DuplicateQuery): Receipt | undefined {
  const { id, transactionDate, totalMinor, currency } = query;
  if (transactionDate === null || totalMinor === null) return undefined;
  return receipts.find(
    (receipt) =>
      receipt.totalMinor === totalMinor &&
      receipt.transactionDate === transactionDate &&
      receipt.currency === currency &&
      receipt.id !== id,
  );
}
