import { foldText } from '../text';
import type { ReceiptLayout } from './layout';
import { findCompleteName, findPlainSpelling } from './logoSpelling';
import { extractStoreName, isBranchName, isGenericName } from './nameText';
import type { PrintedName } from './printedName';

const MIN_BRAND_LENGTH = 3;
const MIN_BRANCH_LENGTH = 3;
const CITY_PATTERN = /([A-Z][A-Z ]{2,24}?),? [A-Z]{2} \d{5}/i;
const PREPOSITION_END_PATTERN = / (?:OF|AT|IN)$/i;

/** Returns the start of a name such as カワセミ駅前店 that another row repeats without the branch. */
function findRepeatedBrand(printedName: PrintedName, { rows }: ReceiptLayout): PrintedName | undefined {
  const { name } = printedName;
  if (!name.endsWith('店') || !isBranchName(name)) return undefined;
  const otherRows = rows.filter(({ isAddress, text }) => !isAddress && !text.includes(name.slice(-MIN_BRANCH_LENGTH)));
  for (let length = name.length - MIN_BRANCH_LENGTH; length >= MIN_BRAND_LENGTH; length--) {
    const brand = name.slice(0, length).trim();
    if (!otherRows.some(({ text }) => text.includes(brand))) continue;
    return extractStoreName(brand) === brand && !isGenericName(brand) ? { ...printedName, name: brand } : undefined;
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
