import { foldText } from '../text';
import { removeJoinedBranch } from './branch';
import { correctWordsFromDomain, findDomainSpelling } from './domainSpelling';
import type { ReceiptLayout } from './layout';
import { findCompleteName, findPlainSpelling } from './logoSpelling';
import { isCompanyName } from './nameKinds';
import type { PrintedName } from './printedName';

const MIN_BRAND_LENGTH = 4;
const LEGAL_FORM_PATTERN = /(?:LTD|LIMITED|INC|LLC|PLC)\.?$/i;

/** Returns the brand with which a company's name starts, as Larkspur for Larkspur Stores Australia Pty Ltd. */
function findCompanyBrand({ name }: PrintedName, otherNames: PrintedName[]): PrintedName | undefined {
  if (!isCompanyName(name) || !LEGAL_FORM_PATTERN.test(name)) return undefined;
  return otherNames
    .filter(
      (other) => other.source !== 'website' && other.name.length >= MIN_BRAND_LENGTH && !isCompanyName(other.name),
    )
    .find((other) => foldText(name).startsWith(foldText(other.name)));
}

function applySpelling(printedName: PrintedName, spelling = printedName): PrintedName {
  return { ...printedName, name: spelling.name, spellingCells: spelling.spellingCells ?? spelling.cells };
}

/** Returns each of `printedNames` with the best spelling that the receipt has for it. */
export function correctSpellings(printedNames: PrintedName[], layout: ReceiptLayout): PrintedName[] {
  const names = printedNames.map((name) =>
    applySpelling(name, findDomainSpelling(name, layout) ?? removeJoinedBranch(name, layout)),
  );
  return names.map((name) => {
    const otherNames = names.filter(({ rowIndex }) => rowIndex !== name.rowIndex);
    const spelling =
      findCompanyBrand(name, otherNames) ??
      findPlainSpelling(name, otherNames, layout) ??
      findCompleteName(name, otherNames) ??
      correctWordsFromDomain(name, otherNames, layout);
    return applySpelling(name, spelling);
  });
}
