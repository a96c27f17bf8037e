import { findStorePhoneNumber, isTollFreeNumber } from './parser/phoneNumber';
import { findStoreRegistrationNumber } from './parser/registrationNumber';
import type { Receipt } from './records';
import { compareStrings, normalizeUnicode } from './text';

const SUFFIX_LENGTH = 4;
const MIN_NAME_ROW_LENGTH = 2;
const FULL_WIDTH_DIGITS = '０１２３４５６７８９';

interface StoreName {
  value: string;
  isConfident: boolean;
  alternatives: string[];
}

/** A saved receipt, and what it has in common with the one being read. */
interface KnownStore {
  receipt: Receipt;
  /** False for what may be another branch, or another store behind one toll-free number. */
  isSameStore: boolean;
  hasSameLocalPhoneNumber: boolean;
  hasSameRegistrationNumber: boolean;
  hasSamePrintedName: boolean;
}

function removeSpaces(text: string): string {
  return text.replace(/[ \u3000]/g, '');
}

/** Returns a test for the rows of `ocrRaw` that `printedName` was read from, with any spacing. */
function createNameMatcher(ocrRaw: string, printedName: string | undefined): (text: string) => boolean {
  if (!printedName) return () => false;
  const getKey = (text: string): string => removeSpaces(normalizeUnicode(text)).toLowerCase();
  const nameKey = getKey(printedName);
  const rows = ocrRaw.split('\n').filter((row) => row.length >= MIN_NAME_ROW_LENGTH);
  const wholeNameRow = rows.find((row) => getKey(row).includes(nameKey));
  const nameRows = wholeNameRow ? [wholeNameRow] : rows.filter((row) => nameKey.includes(getKey(row)));
  // Only a whole row counts, since a store's name can also be the brand of an item.
  const hasRow = (text: string, row: string): boolean =>
    text.includes(row.slice(0, MIN_NAME_ROW_LENGTH).trim()) &&
    `\n${removeSpaces(text)}\n`.includes(`\n${removeSpaces(row)}\n`);
  return (text) => nameRows.length > 0 && nameRows.every((row) => hasRow(text, row));
}

/** Returns a test that rules out most texts without `storeNumber`, at far less cost than parsing them. */
function createNumberFilter(ocrRaw: string, storeNumber: string | null): (text: string) => boolean {
  if (storeNumber === null) return () => false;
  const suffix = storeNumber.slice(-SUFFIX_LENGTH);
  const fullWidthSuffix = suffix.replace(/\d/g, (digit) => FULL_WIDTH_DIGITS.charAt(Number(digit)));
  const hasSuffix = (text: string): boolean => text.includes(suffix) || text.includes(fullWidthSuffix);
  // Some stores print the digits in pairs.
  return hasSuffix(ocrRaw) ? hasSuffix : () => true;
}

/** Returns null when either number is missing. */
function compareNumbers(first: string | null, second: string | null): 'same' | 'different' | null {
  if (first === null || second === null) return null;
  return first === second ? 'same' : 'different';
}

function getNamingTime({ storeNameUpdatedAt, createdAt }: Receipt): string {
  return storeNameUpdatedAt ?? createdAt;
}

/** Returns the most recently named of `receipts` from the store of `ocrRaw`, or else from a related store. */
export function findKnownStore(receipts: Receipt[], ocrRaw: string, printedName?: string): KnownStore | null {
  const phoneNumber = findStorePhoneNumber(ocrRaw);
  const registrationNumber = findStoreRegistrationNumber(ocrRaw);
  const hasPrintedName = createNameMatcher(ocrRaw, printedName);
  const mayHavePhoneNumber = createNumberFilter(ocrRaw, phoneNumber);
  const mayHaveRegistrationNumber = createNumberFilter(ocrRaw, registrationNumber);
  const candidates = receipts
    .filter(({ storeName }) => storeName !== '')
    .filter(({ ocrRaw: text }) => mayHavePhoneNumber(text) || mayHaveRegistrationNumber(text) || hasPrintedName(text))
    .sort((first, second) => compareStrings(getNamingTime(second), getNamingTime(first)));

  let relatedStore: KnownStore | null = null;
  for (const receipt of candidates) {
    const phoneMatch = compareNumbers(phoneNumber, findStorePhoneNumber(receipt.ocrRaw));
    const registrationMatch = compareNumbers(registrationNumber, findStoreRegistrationNumber(receipt.ocrRaw));
    const hasSameLocalPhoneNumber = phoneMatch === 'same' && !isTollFreeNumber(phoneNumber ?? '');
    const hasSameRegistrationNumber = registrationMatch === 'same';
    const hasSamePrintedName = hasPrintedName(receipt.ocrRaw);
    const isSameBusiness = hasSameRegistrationNumber || hasSamePrintedName;
    const hasConflict = phoneMatch === 'different' || registrationMatch === 'different';
    const isSameStore = hasSameLocalPhoneNumber || (isSameBusiness && !hasConflict);
    const store = { receipt, isSameStore, hasSameLocalPhoneNumber, hasSameRegistrationNumber, hasSamePrintedName };
    if (isSameStore) return store;
    if (isSameBusiness || phoneMatch === 'same') relatedStore ??= store;
  }
  return relatedStore;
}

/** Chooses between the name that was read and the one that the user saved. The other becomes an alternative. */
export function chooseStoreName(printedName: StoreName | null, knownStore: KnownStore): StoreName {
  const { receipt, isSameStore, hasSameLocalPhoneNumber, hasSameRegistrationNumber, hasSamePrintedName } = knownStore;
  const names = [receipt.storeName, ...(printedName ? [printedName.value, ...printedName.alternatives] : [])];
  const buildName = (value: string, isConfident: boolean): StoreName => {
    return { value, isConfident, alternatives: [...new Set(names)].filter((name) => name !== value) };
  };

  if (!isSameStore)
    return printedName?.isConfident ? buildName(printedName.value, true) : buildName(receipt.storeName, false);
  // One company can run several brands, and an uncertain name can be a row that many stores print.
  const isConfirmed = printedName?.isConfident ? hasSamePrintedName : hasSameRegistrationNumber;
  return buildName(
    receipt.storeName,
    hasSameLocalPhoneNumber || isConfirmed || printedName?.value === receipt.storeName,
  );
}
