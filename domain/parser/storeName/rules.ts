import { getConfidenceDeficit } from '../rows/phrases';
import { applyRules, rankCandidates, type Rules, type Scored } from '../rules';
import { CJK_PATTERN, foldText, matchesAny } from '../text';
import { findChainName } from './chains';
import { hasBusinessType, isInstitution } from './keywords';
import type { ReceiptLayout } from './layout';
import * as kinds from './nameKinds';
import * as position from './position';
import type { SourcedName } from './sources';

// Low OCR confidence counts against a name, unless it is a chain's.
const DEFICIT_WEIGHT = -24;
const MAX_DEFICIT = 0.4;
// Added to the topmost name of the header that has a minimum score without it.
const FIRST_NAME_WEIGHT = 3;
const MIN_FIRST_NAME_SCORE = 2;
const MIN_FIRST_DOCUMENT_NAME_SCORE = 5;

/** A slip's name is above its address and date, but a Japanese or Chinese company is the issuer wherever it is. */
function followsHeader({ name, source, rowIndex }: SourcedName, layout: ReceiptLayout): boolean {
  const isCjkCompany = CJK_PATTERN.test(name) && kinds.isCompanyName(name);
  // A date on the first row is printed above the header, not below it.
  const endIndex = Math.min(layout.contactRowIndex, layout.dateRowIndex || Infinity);
  return rowIndex > endIndex && source === 'header' && layout.medium === 'slip' && !isCjkCompany;
}

/** A Latin brand is common on any receipt, but a Latin company name on a Japanese one is a translation. */
function isForeignScript({ name }: SourcedName, { isLatinScript }: ReceiptLayout): boolean {
  return isLatinScript ? CJK_PATTERN.test(name) : !CJK_PATTERN.test(name) && kinds.isCompanyName(name);
}

export const STORE_NAME_RULES = {
  isLarge: { weight: 2.25, test: ({ kind, cells }) => kind === 'position' && cells.some((cell) => cell.isLarge) },
  isRepeated: { weight: 3.25, test: position.isRepeated },
  isChain: { weight: 4.5, test: ({ name }, { chains }) => chains.has(foldText(name)) },
  containsChain: { weight: 2, test: ({ name }, { chains }) => findChainName(name, chains) !== undefined },
  // Only `correctChainName` gives a spelling that is printed nowhere.
  isRespelled: { weight: 2.5, test: ({ name, spelling }) => !foldText(spelling.text).includes(foldText(name)) },
  isCompany: { weight: 2.5, test: ({ name }) => kinds.isCompanyName(name) },
  hasBusinessType: { weight: 2, test: ({ name, source }) => source !== 'website' && hasBusinessType(name) },
  isDocumentSeller: { weight: 3, test: ({ source }, { medium }) => source === 'sellerLabel' && medium === 'document' },
  isScreenPayee: { weight: 2, test: (_, { medium }) => medium === 'paymentScreen' },
  isStoreLink: { weight: 6, test: position.isStoreLink },
  headsAddressBlock: { weight: 3.5, test: position.headsAddressBlock },
  headsSellerBlock: { weight: 2.5, test: position.headsSellerBlock },
  hasBranchOnRow: { weight: 3.5, test: position.hasBranchOnRow },
  precedesBranch: { weight: 1.5, test: position.precedesBranch },
  precedesContact: { weight: 1, test: (name, layout) => [0, 1, 2, 3].includes(layout.contactRowIndex - name.rowIndex) },
  adjoinsContact: { weight: 0.5, test: position.adjoinsContact },
  followsHeader: { weight: -3.5, test: followsHeader },
  isFieldValue: { weight: -6, test: (name, layout) => name.kind !== 'label' && position.followsLabel(name, layout) },
  precedesLogo: { weight: -4, test: position.precedesLogo },
  isLocality: { weight: -5, test: (name, layout) => name.kind === 'position' && position.isLocality(name, layout) },
  isBranch: { weight: -3, test: position.isBranchWithoutBrand },
  isInstitution: { weight: -5, test: ({ name }) => isInstitution(name) },
  isGeneric: { weight: -5.5, test: ({ name }) => kinds.isGenericName(name) },
  isDescription: { weight: -3, test: ({ name, rowIndex }) => rowIndex > 0 && kinds.DESCRIPTION_PATTERN.test(name) },
  isSlogan: { weight: -5.25, test: ({ name }) => kinds.isSlogan(name) },
  isExclamation: { weight: -4.5, test: ({ name, text }) => text.startsWith(`${name}!`) && !hasBusinessType(name) },
  isShort: { weight: -2.5, test: ({ name }) => kinds.SHORT_NAME_PATTERN.test(name) },
  isNoise: { weight: -5, test: ({ name }) => matchesAny(name, kinds.NOISE_PATTERNS) },
  hasIrregularSpelling: { weight: -1, test: ({ name }) => kinds.IRREGULAR_SPELLING_PATTERN.test(name) },
  isForeignScript: { weight: -5, test: isForeignScript },
} satisfies Rules<SourcedName, ReceiptLayout>;

export type StoreNameCandidate = Scored<SourcedName, typeof STORE_NAME_RULES>;

/** A document opens with headings, and a Japanese one with the buyer, so coming first says less there. */
function canBeFirstName({ kind, score, rowIndex }: StoreNameCandidate, layout: ReceiptLayout): boolean {
  if (kind === 'mention' || !layout.headerRows.some(({ index }) => index === rowIndex)) return false;
  if (layout.medium !== 'document' || rowIndex === 0) return score >= MIN_FIRST_NAME_SCORE;
  return layout.isLatinScript && score >= MIN_FIRST_DOCUMENT_NAME_SCORE;
}

/** Returns a candidate for each of `names`, which are ordered from top to bottom; most likely first. */
export function rankStoreNames(names: SourcedName[], layout: ReceiptLayout): StoreNameCandidate[] {
  const candidates = names.map((name) => {
    const candidate = applyRules(STORE_NAME_RULES, name, layout);
    const deficit = candidate.matchedRules.has('isChain') ? 0 : getConfidenceDeficit(name.spelling);
    candidate.score += name.weight + Math.min(deficit, MAX_DEFICIT) * DEFICIT_WEIGHT;
    return candidate;
  });
  const firstName = candidates.find((candidate) => canBeFirstName(candidate, layout));
  if (firstName) firstName.score += FIRST_NAME_WEIGHT;
  return rankCandidates(candidates);
}
