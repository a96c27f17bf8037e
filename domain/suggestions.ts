import { findShopPhoneNumber } from './parser/phoneNumber';
import type { Receipt } from './records';
import { compareStrings, normalizeSearchText } from './text';

const MAX_STORE_SUGGESTION_COUNT = 3;
const PHONE_SUFFIX_DIGIT_COUNT = 4;
const FULL_WIDTH_DIGITS = '０１２３４５６７８９';

function sortByLatestEdit(receipts: Receipt[]): Receipt[] {
  return [...receipts].sort((first, second) => compareStrings(second.updatedAt, first.updatedAt));
}

/** Returns the most recently edited of `receipts` that has a store name and the shop phone number of `ocrRaw`. */
export function findSameShopReceipt(receipts: Receipt[], ocrRaw: string): Receipt | undefined {
  const phoneNumber = findShopPhoneNumber(ocrRaw);
  if (phoneNumber === null) return undefined;

  // A search for the last digits is far cheaper than `findShopPhoneNumber`, but some shops print them in pairs.
  const suffix = phoneNumber.slice(-PHONE_SUFFIX_DIGIT_COUNT);
  const fullWidthSuffix = suffix.replace(/\d/g, (digit) => FULL_WIDTH_DIGITS.charAt(Number(digit)));
  const hasSuffix = (text: string): boolean => text.includes(suffix) || text.includes(fullWidthSuffix);
  const candidates = hasSuffix(ocrRaw) ? receipts.filter((receipt) => hasSuffix(receipt.ocrRaw)) : receipts;

  return sortByLatestEdit(candidates).find(
    (receipt) => receipt.storeName !== '' && findShopPhoneNumber(receipt.ocrRaw) === phoneNumber,
  );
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
