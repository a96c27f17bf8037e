import { isAddress, isContact } from '../address';
import { findStorePhoneNumber } from '../phoneNumber';
import type { Row } from '../rows';
import { listColumn, type Phrase } from '../rows/phrases';
import { foldText } from '../text';
import { GENERIC_NAME_KEYWORDS, hasBusinessType } from './keywords';
import { hasPrice, type ReceiptLayout } from './layout';
import { isBranchName, isCompanyName, isSlogan } from './nameKinds';
import { extractStoreName, type PrintedName } from './nameText';

const MIN_BRAND_LENGTH = 5;
const MAX_CHINESE_BRANCH_LENGTH = 5;
const MIN_LOGO_HEIGHT_RATIO = 1.5;
const ADDRESS_BLOCK_ROW_COUNT = 6;
const LINK_PATTERN = /^[^<〈>]+[>〉›]$/;
const CITY_AND_REGION_PATTERN = /^[A-Z][\w .-]+, ?[A-Z][A-Za-z. ]+$/;
const CITY_SUFFIX_PATTERN = /^[A-Z]{0,14}\d{5}|^[市区町駅店]/;
// A Japanese brand before its branch is in kana or Latin letters, where a location is in kanji. A mall is no brand.
const JAPANESE_BRAND_PATTERN = /^(?!.{0,6}(?:モール|タウン|プラザ|シティ))[一-鿿]{0,3}[ぁ-ーA-Z&-]{4}.{2,}店$/i;
const TAX_NUMBER_PATTERN = /T\d{13}|登録番号|\b(?:VAT|ABN|EIN|GSTIN|TAX (?:ID|NUMBER))\b/i;

/** Returns whether another row has the name, with or without its kind of business and legal form. */
export function isRepeated({ name, cells }: PrintedName, { rows }: ReceiptLayout): boolean {
  const foldedName = foldText(name);
  const brand = foldedName.split(GENERIC_NAME_KEYWORDS).find(({ length }) => length >= MIN_BRAND_LENGTH) ?? foldedName;
  const matches = rows.filter((row) => row.foldedText.includes(brand) && !cells.some((own) => row.cells.includes(own)));
  // A few letters also occur inside unrelated words.
  const isWholeWord = ({ text }: Row): boolean => !/^\w{1,3}$/.test(brand) || text.split(/\W/).includes(name);
  return matches.some((row) => isWholeWord(row) && !hasPrice(row) && !isAddress(row.text));
}

/** Returns whether `name` is a city, as when a chain's logo is a picture above the location. */
export function isLocality({ name, text, rowIndex }: PrintedName, { headerRows }: ReceiptLayout): boolean {
  if (rowIndex > 0 && CITY_AND_REGION_PATTERN.test(text) && !isCompanyName(text)) return true;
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
  return /[店所]\W*$/.test(rows[rowIndex]?.text.split(name)[1] ?? '') && !isCompanyName(name) && !isBranchName(name);
}

/** Returns whether the next row starts with a branch. */
export function precedesBranch({ text, rowIndex }: Phrase, { rows }: ReceiptLayout): boolean {
  return /^\S+店(?: |$)/.test(rows[rowIndex + 1]?.text ?? '') && !isBranchName(text);
}

/** An app's order page links to the store on one of the two rows above the first price. */
export function isStoreLink({ rowIndex }: Phrase, { headerRows }: ReceiptLayout): boolean {
  return headerRows.slice(-2).some(({ index, text }) => index === rowIndex && LINK_PATTERN.test(text));
}

/** A tagline or an advertisement is above the name, which is in larger type or has its branch on the next row. */
export function precedesLogo({ name, rowIndex, height }: PrintedName, layout: ReceiptLayout): boolean {
  const getMinHeight = (next: Phrase): number => height * (precedesBranch(next, layout) ? 0.9 : MIN_LOGO_HEIGHT_RATIO);
  const next = layout.headerRows[rowIndex + 1]?.phrases.find((phrase) => phrase.height >= getMinHeight(phrase));
  if (!next || [name, next.text].some(isCompanyName)) return false;
  return !isBranchName(next.text) && !isSlogan(next.text) && extractStoreName(next.text) !== null;
}

/** A Latin name is on the row above its address. A Japanese one can share a row with its phone number. */
export function adjoinsContact({ rowIndex }: Phrase, { contactRowIndex, isLatinScript }: ReceiptLayout): boolean {
  return contactRowIndex === (isLatinScript ? rowIndex + 1 : rowIndex);
}

/** Returns whether `phrase` is the value of a field, as in "Contact: Dana Reed". */
export function followsLabel({ rowIndex, left }: Phrase, { rows }: ReceiptLayout): boolean {
  return rows[rowIndex]?.phrases.findLast(({ right }) => right < left)?.text.endsWith(':') ?? false;
}

/** On a document, each party's name has its address below it. */
export function headsAddressBlock(phrase: Phrase, { rows, medium }: ReceiptLayout): boolean {
  const lines = medium === 'document' ? listColumn(phrase, rows, 3) : [];
  // A person, a department or a translation can be printed between a business and its address.
  const isBusiness = lines.length > 0 && (isCompanyName(phrase.text) || hasBusinessType(phrase.text));
  return lines.slice(0, isBusiness ? undefined : 1).some(({ text }) => isContact(text) || /代表|担当/.test(text));
}

/** The seller's block has a phone number or a tax number, which the buyer's seldom has. */
export function headsSellerBlock(phrase: Phrase, layout: ReceiptLayout): boolean {
  const lines = headsAddressBlock(phrase, layout) ? listColumn(phrase, layout.rows, ADDRESS_BLOCK_ROW_COUNT) : [];
  return lines.some(({ text }) => TAX_NUMBER_PATTERN.test(text) || findStorePhoneNumber(text) !== null);
}
