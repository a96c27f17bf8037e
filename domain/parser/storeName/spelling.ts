import { getMinConfidence } from '../field';
import { foldText } from '../text';
import { findApproximateMatch } from './approximateMatch';
import { getTextHeight, type ReceiptLayout } from './layout';
import { extractStoreName, isBranchName, isCompanyName, isGenericName, isSlogan } from './nameText';
import type { PrintedName } from './printedName';

const MIN_NAME_LENGTH = 4;
const MAX_NAME_LENGTH = 24;
const MAX_EDIT_RATIO = 0.34;
const MIN_LOGO_HEIGHT_RATIO = 1.2;
const CONFIDENCE_TOLERANCE = 0.05;
const MIN_BRAND_LENGTH = 3;
const MAX_LOST_PREFIX_LENGTH = 8;
const MAX_LOST_SUFFIX_LENGTH = 2;
const CITY_PATTERN = /([A-Z][A-Z ]{2,24}?),? [A-Z]{2} \d{5}/i;
const PREPOSITION_END_PATTERN = / (?:OF|AT|IN)$/i;
const PLAIN_NAME_PATTERN = /^[\p{L}\p{N} &'’.-]+$/u;

/** Folds each character on its own, so that an index into the result is also an index into `text`. */
function foldCharacters(text: string): string {
  return text.replace(/[^]/g, (character) => foldText(character).charAt(0) || ' ');
}

/** Returns the part of `other` that spells `logo` with a few different characters. */
function findSimilarSpelling(logo: PrintedName, other: PrintedName): PrintedName[] {
  const { editCount, startIndex, endIndex } = findApproximateMatch(
    foldCharacters(logo.name),
    foldCharacters(other.name),
  );
  const name = extractStoreName(other.name.slice(startIndex, endIndex));
  const isNamePart = foldText(other.name.charAt(startIndex - 1)) === '' || isCompanyName(other.name);
  return name && isNamePart && editCount <= logo.name.length * MAX_EDIT_RATIO ? [{ ...other, name }] : [];
}

/** OCR misreads logos more often than plain type, so a smaller name that nearly repeats `logo` has its spelling. */
function findPlainSpelling(
  logo: PrintedName,
  otherNames: PrintedName[],
  layout: ReceiptLayout,
): PrintedName | undefined {
  if (logo.name.length < MIN_NAME_LENGTH || logo.name.length > MAX_NAME_LENGTH || isCompanyName(logo.name))
    return undefined;
  const isExactRepeat = ({ name }: PrintedName): boolean =>
    /^[ -~]+$/.test(logo.name) ? foldText(name).includes(foldText(logo.name)) : name.includes(logo.name);
  if (otherNames.some(isExactRepeat)) return undefined;
  const getConfidence = ({ cells }: PrintedName): number => getMinConfidence(cells.map(({ line }) => line));
  return otherNames
    .filter(({ source, rowIndex }) => source !== 'header' || rowIndex < layout.firstDateRowIndex)
    .filter((other) => getTextHeight(other.cells) * MIN_LOGO_HEIGHT_RATIO <= getTextHeight(logo.cells))
    .filter((other) => other.source !== 'website' || getConfidence(other) > getConfidence(logo) + CONFIDENCE_TOLERANCE)
    .filter((other) => getConfidence(other) >= getConfidence(logo) - CONFIDENCE_TOLERANCE)
    .flatMap((other) => findSimilarSpelling(logo, other))[0];
}

/** Returns the header name of which `fragment` is a part, as when OCR loses the stylized start of a logo. */
function findCompleteName(fragment: PrintedName, otherNames: PrintedName[]): PrintedName | undefined {
  const foldedFragment = foldText(fragment.name);
  return otherNames
    .filter(({ source, name }) => source !== 'website' && PLAIN_NAME_PATTERN.test(name))
    .filter(({ name }) => !isCompanyName(name) && !isBranchName(name) && !isSlogan(name))
    .find(({ name }) => {
      const foldedName = foldText(name);
      const prefixLength = foldedName.indexOf(foldedFragment);
      const lostLength = foldedName.length - foldedFragment.length;
      return (
        prefixLength >= 0 &&
        lostLength > 0 &&
        lostLength <= (prefixLength > 0 ? MAX_LOST_PREFIX_LENGTH : MAX_LOST_SUFFIX_LENGTH)
      );
    });
}

/** Returns the start of a name such as さくらマート駅前店 that another row repeats without the branch. */
function findRepeatedBrand(printedName: PrintedName, { rows }: ReceiptLayout): PrintedName | undefined {
  const { name } = printedName;
  if (!name.endsWith('店') || !isBranchName(name) || name.length > MAX_NAME_LENGTH) return undefined;
  const otherText = rows
    .filter(({ isAddress, text }) => !isAddress && !text.includes(name.slice(-MIN_BRAND_LENGTH)))
    .map(({ text }) => text)
    .join('\n');
  for (let length = name.length - 2; length >= MIN_BRAND_LENGTH; length--) {
    const brand = name.slice(0, length).trim();
    if (otherText.includes(brand))
      return isGenericName(brand) || extractStoreName(brand) !== brand ? undefined : { ...printedName, name: brand };
  }
  return undefined;
}

/** Returns a name such as "Larkspur Cedar Falls" without the city of the address. */
function removeCity(printedName: PrintedName, { headerRows }: ReceiptLayout): PrintedName | undefined {
  const city = headerRows.map(({ text }) => CITY_PATTERN.exec(text)?.[1]).find(Boolean);
  if (!city || !printedName.name.toUpperCase().endsWith(` ${city.toUpperCase()}`)) return undefined;
  const name = extractStoreName(printedName.name.slice(0, -city.length));
  return name && !isGenericName(name) && !PREPOSITION_END_PATTERN.test(name) ? { ...printedName, name } : undefined;
}

/** Returns the words of a row that spell the domain name in `website`, which has no spaces or capitals. */
function findDomainSpelling(website: PrintedName, { rows }: ReceiptLayout): PrintedName | undefined {
  if (website.source !== 'website') return undefined;
  const pattern = new RegExp(`(?<![\\w.@])${[...foldText(website.name)].join("[ '&-]{0,3}")}(?!\\w| ?\\. ?co)`, 'i');
  const row = rows.find(({ text }) => pattern.test(text));
  const name = row && extractStoreName(pattern.exec(row.text)?.[0] ?? '');
  return name ? { ...website, name, cells: row.cells } : undefined;
}

/** Returns `printedName` with the best spelling that the receipt has for it, and the cells that hold this spelling. */
export function correctSpelling(printedName: PrintedName, allNames: PrintedName[], layout: ReceiptLayout): PrintedName {
  const otherNames = allNames.filter(({ rowIndex }) => rowIndex !== printedName.rowIndex);
  const { name, cells } =
    findDomainSpelling(printedName, layout) ??
    findRepeatedBrand(printedName, layout) ??
    removeCity(printedName, layout) ??
    findPlainSpelling(printedName, otherNames, layout) ??
    findCompleteName(printedName, otherNames) ??
    printedName;
  return { ...printedName, name, spellingCells: cells };
}
