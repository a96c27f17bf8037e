import { foldText } from '../text';
import { CHAIN_TYPE_SUFFIX_KEYWORDS } from './keywords';
import type { ReceiptLayout } from './layout';
import { isBranchName, isGenericName } from './nameKinds';
import { extractStoreName } from './nameText';
import type { PrintedName } from './printedName';

const MIN_BRAND_LENGTH = 3;
const MIN_BRANCH_LENGTH = 3;
const KATAKANA_PAIR_PATTERN = /^[ァ-ヶー]{2}/;
const CJK_BRANCH_END_PATTERN = /[店所]$/;
const CITY_PATTERN = /([A-Z][A-Z ]{2,24}?),? [A-Z]{2} \d{5}/i;
const PREPOSITION_END_PATTERN = / (?:OF|AT|IN)$/i;

/** Returns the prefixes of `name` that leave room for a branch, longest first. */
function listBrandPrefixes(name: string): string[] {
  const maxLength = name.length - MIN_BRANCH_LENGTH;
  return Array.from({ length: maxLength - MIN_BRAND_LENGTH + 1 }, (_, index) =>
    name.slice(0, maxLength - index).trim(),
  );
}

/** Returns whether `text` has `brand` without a katakana word continuing past its end. */
function includesWholeBrand(text: string, brand: string): boolean {
  const index = text.indexOf(brand);
  return index >= 0 && !KATAKANA_PAIR_PATTERN.test(text.slice(index + brand.length - 1));
}

/** Returns the start of a name such as カワセミ駅前店 that another row repeats, or that ends in a kind of business. */
function findBrand(printedName: PrintedName, { rows }: ReceiptLayout): PrintedName | undefined {
  const { name } = printedName;
  if (!CJK_BRANCH_END_PATTERN.test(name) || !isBranchName(name)) return undefined;
  const otherRows = rows.filter(({ isAddress, text }) => !isAddress && !text.includes(name.slice(-MIN_BRANCH_LENGTH)));
  const prefixes = listBrandPrefixes(name);
  const repeatedPrefix = prefixes.find((prefix) =>
    otherRows.some(
      ({ text }) => text.includes(prefix) && (includesWholeBrand(text, prefix) || includesWholeBrand(name, prefix)),
    ),
  );
  const chainPrefix = prefixes.find((prefix) => CHAIN_TYPE_SUFFIX_KEYWORDS.test(foldText(prefix)));
  const brand = [repeatedPrefix, chainPrefix].find(
    (prefix) => prefix && extractStoreName(prefix) === prefix && !isGenericName(prefix),
  );
  return brand ? { ...printedName, name: brand } : undefined;
}

/** Returns a name such as "Larkspur Cedar Falls" without the city of the address. */
function removeCity(printedName: PrintedName, { headerRows }: ReceiptLayout): PrintedName | undefined {
  const city = headerRows.map(({ text }) => CITY_PATTERN.exec(text)?.[1]).find(Boolean);
  if (!city || !printedName.name.toUpperCase().endsWith(` ${city.toUpperCase()}`)) return undefined;
  const name = extractStoreName(printedName.name.slice(0, -city.length));
  return name && !isGenericName(name) && !PREPOSITION_END_PATTERN.test(name) ? { ...printedName, name } : undefined;
}

/** Returns `printedName` without a branch that no separator marks, or undefined if it has none. */
export function removeJoinedBranch(printedName: PrintedName, layout: ReceiptLayout): PrintedName | undefined {
  return findBrand(printedName, layout) ?? removeCity(printedName, layout);
}
