import { foldText } from '../text';
import { findApproximateMatch } from './approximateMatch';
import { getTextHeight, type ReceiptLayout } from './layout';
import { isBranchName, isCompanyName, isSlogan } from './nameKinds';
import { extractStoreName } from './nameText';
import { getRelativeConfidence } from './ocrConfidence';
import { isRepeated } from './position';
import type { PrintedName } from './printedName';

const MIN_LOGO_LENGTH = 4;
const MAX_LOGO_LENGTH = 24;
const MAX_EDIT_RATIO = 0.34;
const MIN_LOGO_HEIGHT_RATIO = 1.2;
const CONFIDENCE_TOLERANCE = 0.05;
const MAX_LOST_PREFIX_LENGTH = 8;
const MAX_LOST_SUFFIX_LENGTH = 2;
const ASCII_PATTERN = /^[ -~]+$/;
const PLAIN_NAME_PATTERN = /^[\p{L}\p{N} &'’.-]+$/u;

/** Folds each character on its own, so that an index into the result is also an index into `text`. */
function foldCharacters(text: string): string {
  return text.replace(/./g, (character) => foldText(character).charAt(0) || ' ');
}

/** Latin spellings are compared without case and spaces. Others are compared exactly, since folding hides voicing marks. */
function includesSpelling(text: string, name: string): boolean {
  return ASCII_PATTERN.test(name) ? foldText(text).includes(foldText(name)) : text.includes(name);
}

function isMoreLegible(other: PrintedName, logo: PrintedName, layout: ReceiptLayout): boolean {
  const { confidenceScale } = layout;
  const confidenceGain =
    getRelativeConfidence(other.cells, confidenceScale) - getRelativeConfidence(logo.cells, confidenceScale);
  if (Math.abs(confidenceGain) >= CONFIDENCE_TOLERANCE) return confidenceGain > 0;
  const isSmaller = getTextHeight(other.cells) * MIN_LOGO_HEIGHT_RATIO <= getTextHeight(logo.cells);
  // A domain name often differs from the store's name on purpose, so its text height is ignored.
  return (isSmaller && other.source !== 'website') || (isRepeated(other, layout) && !isRepeated(logo, layout));
}

/** Returns the part of `other` that spells `logo` with a few different characters. */
function findSimilarSpelling(logo: PrintedName, other: PrintedName): PrintedName | undefined {
  const match = findApproximateMatch(foldCharacters(logo.name), foldCharacters(other.name));
  if (match.editCount > logo.name.length * MAX_EDIT_RATIO) return undefined;
  const startsWord = foldText(other.name.charAt(match.startIndex - 1)) === '';
  const name = extractStoreName(other.name.slice(match.startIndex, match.endIndex));
  return name && (startsWord || isCompanyName(other.name)) ? { ...other, name } : undefined;
}

/** OCR misreads logos more often than plain type, so a more legible name that nearly repeats `logo` has its spelling. */
export function findPlainSpelling(
  logo: PrintedName,
  otherNames: PrintedName[],
  layout: ReceiptLayout,
): PrintedName | undefined {
  const { name } = logo;
  if (name.length < MIN_LOGO_LENGTH || name.length > MAX_LOGO_LENGTH || isCompanyName(name)) return undefined;
  if (logo.source !== 'header') return undefined;
  if (otherNames.some((other) => includesSpelling(other.name, name))) return undefined;
  return otherNames
    .filter(({ source, rowIndex }) => source !== 'header' || rowIndex < layout.firstDateRowIndex)
    .filter((other) => !isSlogan(other.name) && isMoreLegible(other, logo, layout))
    .map((other) => findSimilarSpelling(logo, other))
    .find(Boolean);
}

function isFragment(foldedFragment: string, foldedName: string): boolean {
  const lostLength = foldedName.length - foldedFragment.length;
  const maxLostLength = foldedName.startsWith(foldedFragment) ? MAX_LOST_SUFFIX_LENGTH : MAX_LOST_PREFIX_LENGTH;
  return foldedName.includes(foldedFragment) && lostLength > 0 && lostLength <= maxLostLength;
}

/** Returns the name of which `fragment` is a part, as when OCR loses the stylized start of a logo. */
export function findCompleteName(fragment: PrintedName, otherNames: PrintedName[]): PrintedName | undefined {
  const foldedFragment = foldText(fragment.name);
  return otherNames
    .filter(({ source, name }) => source !== 'website' && isFragment(foldedFragment, foldText(name)))
    .find(
      ({ name }) => PLAIN_NAME_PATTERN.test(name) && !isCompanyName(name) && !isBranchName(name) && !isSlogan(name),
    );
}
