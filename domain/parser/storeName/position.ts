import { CJK_PATTERN, foldText, matchesAny } from '../text';
import { CARD_SLIP_KEYWORDS } from './keywords';
import { getTextHeight, type ReceiptLayout } from './layout';
import { CJK_COMPANY_PATTERN, isBranchName, isCompanyName, MALAYSIAN_COMPANY_PATTERN } from './nameKinds';
import { extractStoreName } from './nameText';
import type { PrintedName } from './printedName';

/** The weights of the features that depend on the receipt's other rows. */
export const POSITION_WEIGHTS = {
  isLarge: 2,
  isVeryLarge: 1,
  isRepeated: 2.5,
  // A Malaysian tax invoice is filed under the company in its header, not the brand above it.
  isMalaysianIssuer: 7,
  hasRegistrationNumber: 3,
  hasBranchOnRow: 2.25,
  precedesBranchRow: 1.5,
  // The logo above the title of a card slip is the payment processor's.
  precedesCardSlipTitle: -5,
  // Japanese and Chinese receipts print a tagline in small type above the logo.
  precedesLogo: -2.25,
  precedesContactRow: 1,
  // Plain type this far above the address is an advertisement or a survey invitation.
  isFarAboveContactRow: -1.5,
  followsContactRow: -3,
  followsDateRow: -1.5,
  isLocality: -5,
};

export type PositionFeatures = Record<keyof typeof POSITION_WEIGHTS, boolean>;

const LARGE_HEIGHT_RATIO = 1.3;
const VERY_LARGE_HEIGHT_RATIO = 1.8;
const MIN_LOGO_TO_TAGLINE_RATIO = 1.5;
const MAX_CONTACT_DISTANCE = 3;
const MIN_FAR_CONTACT_DISTANCE = 8;
// A date on these first rows is printed above the header, not below it.
const TOP_ROW_COUNT = 2;

const ABBREVIATION_PATTERN = /^\w{1,3}$/;
const REGISTRATION_NUMBER_PATTERN = /(?<![\d-])\d{5,9} ?-? ?[A-Z]\b|\b(?:CO|COMPANY)\W{0,2}(?:REG|NO)\b/i;
const SOLE_TRADER_PATTERN = /\b(?:ENTERPRISE|TRADING)$/i;
const CITY_SUFFIX_PATTERN = /^[A-Z]{0,14}\d{5}|^[市区町駅店]/;

export function isRepeated({ name, rowIndex, endRowIndex }: PrintedName, { rows }: ReceiptLayout): boolean {
  const foldedName = foldText(name);
  const matchingRows = rows
    .filter(({ foldedText }) => foldedText.includes(foldedName))
    .filter(({ index, isAddress, hasPrice }) => (index < rowIndex || index > endRowIndex) && !isAddress && !hasPrice);
  if (!ABBREVIATION_PATTERN.test(foldedName)) return matchingRows.length > 0;
  // A few letters also occur inside unrelated words.
  return matchingRows.some(({ text }) => text.toUpperCase().split(/\W/).includes(foldedName));
}

/** Returns whether the address has `name` as its city, as when a chain's logo is a picture above the location. */
function isLocality({ name, rowIndex }: PrintedName, { headerRows }: ReceiptLayout): boolean {
  return headerRows
    .filter(({ index, isAddress }) => isAddress && index !== rowIndex)
    .some(({ foldedText }) => CITY_SUFFIX_PATTERN.test(foldedText.split(foldText(name))[1] ?? ''));
}

function hasRegistrationNumber({ endRowIndex }: PrintedName, { headerRows }: ReceiptLayout): boolean {
  const [text = '', nextText = ''] = [headerRows[endRowIndex]?.text, headerRows[endRowIndex + 1]?.text];
  // A number beside another company's name is that company's.
  const isOnNextRow = REGISTRATION_NUMBER_PATTERN.test(nextText) && !MALAYSIAN_COMPANY_PATTERN.test(nextText);
  return isOnNextRow || REGISTRATION_NUMBER_PATTERN.test(text);
}

/** Returns whether the row continues with a branch after `name`, as in カワセミ 駅前店. */
function hasBranchOnRow({ name, rowIndex }: PrintedName, { rows }: ReceiptLayout): boolean {
  const textAfter = rows[rowIndex]?.text.split(name)[1] ?? '';
  return !isCompanyName(name) && !isBranchName(name) && isBranchName(textAfter);
}

function precedesBranchRow({ name, endRowIndex }: PrintedName, { rows }: ReceiptLayout): boolean {
  return CJK_PATTERN.test(name) && !isCompanyName(name) && isBranchName(rows[endRowIndex + 1]?.text ?? '');
}

function precedesLogo({ name, endRowIndex, cells }: PrintedName, { headerRows }: ReceiptLayout): boolean {
  const nextRow = headerRows[endRowIndex + 1];
  if (!nextRow || !CJK_PATTERN.test(name) || isCompanyName(name) || isBranchName(nextRow.text)) return false;
  const isLarger = getTextHeight(nextRow.cells) >= getTextHeight(cells) * MIN_LOGO_TO_TAGLINE_RATIO;
  return isLarger && extractStoreName(nextRow.text) !== null;
}

/** Requires a row for the merchant between the title and the address or phone number. */
function precedesCardSlipTitle(
  { endRowIndex }: PrintedName,
  { headerRows, firstContactRowIndex }: ReceiptLayout,
): boolean {
  const isTitleNext = CARD_SLIP_KEYWORDS.test(headerRows[endRowIndex + 1]?.foldedText ?? '');
  return isTitleNext && firstContactRowIndex > endRowIndex + 2 && firstContactRowIndex < headerRows.length;
}

function isFarAboveContactRow(
  { endRowIndex }: PrintedName,
  { rows, firstContactRowIndex, firstDateRowIndex }: ReceiptLayout,
): boolean {
  const bodyRowIndex = Math.min(
    rows.findIndex(({ hasPrice }) => hasPrice),
    firstDateRowIndex,
  );
  return firstContactRowIndex < bodyRowIndex && firstContactRowIndex - endRowIndex >= MIN_FAR_CONTACT_DISTANCE;
}

export function getPositionFeatures(printedName: PrintedName, layout: ReceiptLayout): PositionFeatures {
  const { name, source, rowIndex, endRowIndex, cells } = printedName;
  const { firstContactRowIndex, firstDateRowIndex, medianHeight } = layout;
  const heightRatio = source === 'header' || source === 'issuer' ? getTextHeight(cells) / medianHeight : 1;
  const contactDistance = firstContactRowIndex - endRowIndex;
  const isAboveContactRow = contactDistance >= 0;
  // A Japanese or Chinese company is the issuer wherever it is printed.
  const isOrderRelevant = source === 'header' && !CJK_COMPANY_PATTERN.test(name);
  return {
    isLarge: heightRatio >= LARGE_HEIGHT_RATIO,
    isVeryLarge: heightRatio >= VERY_LARGE_HEIGHT_RATIO,
    isRepeated: isRepeated(printedName, layout),
    isMalaysianIssuer: isAboveContactRow && matchesAny(name, [MALAYSIAN_COMPANY_PATTERN, SOLE_TRADER_PATTERN]),
    hasRegistrationNumber: isAboveContactRow && hasRegistrationNumber(printedName, layout),
    hasBranchOnRow: hasBranchOnRow(printedName, layout),
    precedesBranchRow: precedesBranchRow(printedName, layout),
    precedesCardSlipTitle: precedesCardSlipTitle(printedName, layout),
    precedesLogo: precedesLogo(printedName, layout),
    precedesContactRow: isAboveContactRow && contactDistance <= MAX_CONTACT_DISTANCE,
    isFarAboveContactRow: heightRatio < LARGE_HEIGHT_RATIO && isFarAboveContactRow(printedName, layout),
    followsContactRow: isOrderRelevant && !isAboveContactRow,
    followsDateRow: isOrderRelevant && firstDateRowIndex >= TOP_ROW_COUNT && rowIndex > firstDateRowIndex,
    isLocality: source === 'header' && isLocality(printedName, layout),
  };
}
