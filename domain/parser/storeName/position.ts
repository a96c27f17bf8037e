import { isAddress, isContact } from '../address';
import { findStorePhoneNumber } from '../phoneNumber';
import type { Row } from '../rows';
import { listColumn, type Phrase } from '../rows/phrases';
import { CJK_PATTERN, foldText } from '../text';
import { GENERIC_NAME_KEYWORDS } from './keywords';
import { hasPrice, type ReceiptLayout } from './layout';
import { isBranchName, isCompanyName, isSlogan } from './nameKinds';
import { extractStoreName, type PrintedName } from './nameText';

const MIN_BRAND_LENGTH = 5;
const MAX_CHINESE_BRANCH_LENGTH = 5;
const MIN_LOGO_HEIGHT_RATIO = 1.8;
const MIN_LOGO_TO_TAGLINE_RATIO = 1.5;
const ADDRESS_BLOCK_ROW_COUNT = 6;
const CITY_SUFFIX_PATTERN = /^[A-Z]{0,14}\d{5}|^[市区町駅店]/;
// A Japanese brand before its branch is in kana or Latin letters, where a location is in kanji. A mall is no brand.
const JAPANESE_BRAND_PATTERN = /^(?!.{0,6}(?:モール|タウン|プラザ|シティ))[一-鿿]{0,3}[ぁ-ーA-Z&-]{4}.{2,}店$/i;
const TAX_NUMBER_PATTERN = /T\d{13}|登録番号|\b(?:VAT|ABN|EIN|GSTIN|TAX (?:ID|NUMBER))\b/i;

/** Returns the other rows that have the name, with or without its kind of business and legal form. */
function findRepetitions({ name, cells }: PrintedName, { rows }: ReceiptLayout): Row[] {
  const foldedName = foldText(name);
  const brand = foldedName.split(GENERIC_NAME_KEYWORDS).find(({ length }) => length >= MIN_BRAND_LENGTH) ?? foldedName;
  const matches = rows.filter((row) => row.foldedText.includes(brand) && !cells.some((own) => row.cells.includes(own)));
  // A few letters also occur inside unrelated words.
  return /^\w{1,3}$/.test(brand) ? matches.filter(({ text }) => text.split(/\W/).includes(name)) : matches;
}

export function isRepeated(name: PrintedName, layout: ReceiptLayout): boolean {
  return findRepetitions(name, layout).some((row) => !hasPrice(row) && !isAddress(row.text));
}

export function isInDomain(name: PrintedName, layout: ReceiptLayout): boolean {
  return findRepetitions(name, layout).some(({ text }) => /www\.|\w@\w|\.co/i.test(text));
}

/** Returns whether the address has `name` as its city, as when a chain's logo is a picture above the location. */
export function isLocality({ name, rowIndex }: PrintedName, { headerRows }: ReceiptLayout): boolean {
  return headerRows
    .filter(({ foldedText }) => CITY_SUFFIX_PATTERN.test(foldedText.split(foldText(name))[1] ?? ''))
    .some(({ index, text }) => index !== rowIndex && isAddress(text));
}

export function isBranchWithoutBrand({ name, rowIndex }: PrintedName, layout: ReceiptLayout): boolean {
  if (!isBranchName(name) || isCompanyName(name)) return false;
  // On the first row, Garden Centre is more often a name than a location.
  if (layout.isLatinScript) return rowIndex > 0;
  return layout.currency === 'CNY' ? name.length <= MAX_CHINESE_BRANCH_LENGTH : !JAPANESE_BRAND_PATTERN.test(name);
}

/** Returns whether the row continues with a branch after `name`, as in カワセミ 駅前店. */
export function hasBranchOnRow({ name, rowIndex }: PrintedName, { rows }: ReceiptLayout): boolean {
  return isBranchName(rows[rowIndex]?.text.split(name)[1] ?? '') && !isCompanyName(name) && !isBranchName(name);
}

/** Returns whether the name is in very large type and in the receipt's own script. */
export function isLogo({ name, height }: PrintedName, { medianHeight, isLatinScript }: ReceiptLayout): boolean {
  return height >= medianHeight * MIN_LOGO_HEIGHT_RATIO && CJK_PATTERN.test(name) !== isLatinScript;
}

/** A Japanese tagline is printed above the name, which is in larger type or has its branch on the next row. */
export function isTagline({ name, rowIndex, height }: PrintedName, { headerRows }: ReceiptLayout): boolean {
  const minRatio = /^\S+店(?: |$)/.test(headerRows[rowIndex + 2]?.text ?? '') ? 0.9 : MIN_LOGO_TO_TAGLINE_RATIO;
  const nextText = headerRows[rowIndex + 1]?.phrases.find((phrase) => phrase.height >= height * minRatio)?.text;
  if (!nextText || !CJK_PATTERN.test(name) || [name, nextText].some(isCompanyName)) return false;
  return !isBranchName(nextText) && !isSlogan(nextText) && extractStoreName(nextText) !== null;
}

/** Latin slips only, since the one row above a Japanese or Chinese address is often the branch. */
export function isOnlyRowAboveContact({ rowIndex }: Phrase, layout: ReceiptLayout): boolean {
  return layout.isLatinScript && rowIndex === 0 && layout.contactRowIndex === 1;
}

/** A row far above the header's address is an advertisement or a survey invitation. */
export function isFarAboveContact({ rowIndex }: Phrase, { contactRowIndex, headerRows }: ReceiptLayout): boolean {
  return contactRowIndex <= headerRows.length && contactRowIndex - rowIndex > ADDRESS_BLOCK_ROW_COUNT;
}

/** Returns whether `phrase` is the value of a field, as in "Contact: Dana Reed". */
export function followsLabel({ rowIndex, left }: Phrase, { rows }: ReceiptLayout): boolean {
  return rows[rowIndex]?.phrases.findLast(({ right }) => right < left)?.text.endsWith(':') ?? false;
}

/** On a document, each party's name has its address below it. */
export function headsAddressBlock(phrase: Phrase, { rows, medium }: ReceiptLayout): boolean {
  const lines = medium === 'document' ? listColumn(phrase, rows, 3) : [];
  // A representative or a department can be printed between the two.
  return isContact(lines.find(({ text }) => !/代表|担当|[部課]$/.test(text))?.text ?? '');
}

/** The seller's block has a phone number or a tax number, which the buyer's seldom has. */
export function headsSellerBlock(phrase: Phrase, layout: ReceiptLayout): boolean {
  const lines = headsAddressBlock(phrase, layout) ? listColumn(phrase, layout.rows, ADDRESS_BLOCK_ROW_COUNT) : [];
  return lines.some(({ text }) => TAX_NUMBER_PATTERN.test(text) || findStorePhoneNumber(text) !== null);
}
