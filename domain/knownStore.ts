import { findStorePhoneNumber, isTollFreeNumber } from './parser/phoneNumber';
import { findStoreRegistrationNumber } from './parser/registrationNumber';
import type { Receipt } from './records';
import { compareStrings, normalizeUnicode } from './text';

const PHONE_SUFFIX_LENGTHS = [4];
const REGISTRATION_SUFFIX_LENGTHS = [13, 4];
const MIN_NAME_ROW_LENGTH = 2;
const FULL_WIDTH_DIGITS = '０１２３４５６７８９';

type TextPredicate = (text: string) => boolean;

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
  /** A local phone number or a registration number. */
  hasSameNumber: boolean;
  hasSamePrintedName: boolean;
}

function removeSpaces(text: string): string {
  return text.replace(/[ \u3000]/g, '');
}

/** Returns a test for the rows of `ocrRaw` that `printedName` was read from, with any spacing. */
function createNameMatcher(ocrRaw: string, printedName: string | undefined): TextPredicate {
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
function createNumberFilter(ocrRaw: string, storeNumber: string | null, suffixLengths: number[]): TextPredicate {
  if (storeNumber === null) return () => false;
  const suffixFilters = suffixLengths.map((length): TextPredicate => {
    const suffix = storeNumber.slice(-length);
    const fullWidthSuffix = suffix.replace(/\d/g, (digit) => FULL_WIDTH_DIGITS.charAt(Number(digit)));
    return (text) => text.includes(suffix) || text.includes(fullWidthSuffix);
  });
  // A store that prints the digits in groups or pairs has only a short suffix in one piece, or none.
  return suffixFilters.find((hasSuffix) => hasSuffix(ocrRaw)) ?? (() => true);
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
  const mayHavePhoneNumber = createNumberFilter(ocrRaw, phoneNumber, PHONE_SUFFIX_LENGTHS);
  const mayHaveRegistrationNumber = createNumberFilter(ocrRaw, registrationNumber, REGISTRATION_SUFFIX_LENGTHS);
  const candidates = receipts
    .filter(({ storeName }) => storeName !== '')
    .filter(({ ocrRaw: text }) => mayHavePhoneNumber(text) || mayHaveRegistrationNumber(text) || hasPrintedName(text))
    .sort((first, second) => compareStrings(getNamingTime(second), getNamingTime(first)));

  let relatedStore: KnownStore | null = null;
  for (const receipt of candidates) {
    const phoneMatch = compareNumbers(phoneNumber, findStorePhoneNumber(receipt.ocrRaw));
    const registrationMatch = compareNumbers(registrationNumber, findStoreRegistrationNumber(receipt.ocrRaw));
    const hasSameLocalPhoneNumber = phoneMatch === 'same' && !isTollFreeNumber(phoneNumber ?? '');
    const hasSameNumber = hasSameLocalPhoneNumber || registrationMatch === 'same';
    const hasSamePrintedName = hasPrintedName(receipt.ocrRaw);
    const hasMatch = hasSameNumber || hasSamePrintedName;
    const isSameStore = hasMatch && phoneMatch !== 'different' && registrationMatch !== 'different';
    const store = { receipt, isSameStore, hasSameNumber, hasSamePrintedName };
    if (isSameStore) return store;
    if (hasMatch || phoneMatch === 'same') relatedStore ??= store;
  }
  return relatedStore;
}

/** Chooses between the name that was read and the one that the user saved. The other becomes an alternative. */
export function chooseStoreName(printedName: StoreName | null, knownStore: KnownStore): StoreName {
  const { receipt, isSameStore, hasSameNumber, hasSamePrintedName } = knownStore;
  const names = [receipt.storeName, ...(printedName ? [printedName.value, ...printedName.alternatives] : [])];
  const buildName = (value: string, isConfident: boolean): StoreName => {
    return { value, isConfident, alternatives: [...new Set(names)].filter((name) => name !== value) };
  };

  // An uncertain name can be a row that many stores print, so only a number confirms the match.
  if (!printedName?.isConfident) return buildName(receipt.storeName, isSameStore && hasSameNumber);
  if (!isSameStore || printedName.value === receipt.storeName) return buildName(printedName.value, true);
  // One company can run several brands, and the number on an invoice can be the buyer's.
  return buildName(receipt.storeName, hasSamePrintedName);
}
