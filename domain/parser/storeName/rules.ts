import { applyRules, rankCandidates, type Rules, type Scored } from '../rules';
import { CJK_PATTERN } from '../text';
import { hasBusinessType, isInstitution } from './keywords';
import { getConfidenceDeficit, type ReceiptLayout } from './layout';
import * as kinds from './nameKinds';
import * as position from './position';
import { NAME_SOURCES, type SourcedName } from './sources';

const CONFIDENCE_DEFICIT_WEIGHT = -24;
const MAX_CONFIDENCE_DEFICIT = 0.4;
// Added to the topmost name of the header that has a minimum score without it.
const FIRST_NAME_WEIGHT = 3;
const MIN_FIRST_NAME_SCORE = 2.25;
const MIN_FIRST_DOCUMENT_NAME_SCORE = 5;

/** Returns whether only its position, and no wording, marks the name as the store's. */
function isUnmarked({ source }: SourcedName): boolean {
  return source === 'header' || source === 'issuer';
}

/** A slip opens with its name, but a Japanese or Chinese company is the issuer wherever it is printed. */
function followsRow({ name, source, rowIndex }: SourcedName, { medium }: ReceiptLayout, index: number): boolean {
  const isCjkCompany = CJK_PATTERN.test(name) && kinds.isCompanyName(name);
  return rowIndex > index && source === 'header' && medium !== 'document' && !isCjkCompany;
}

export const STORE_NAME_RULES = {
  isLarge: { weight: 2.25, test: (name, layout) => isUnmarked(name) && name.height >= layout.medianHeight * 1.3 },
  isLogo: { weight: 1, test: position.isLogo },
  isRepeated: { weight: 3, test: position.isRepeated },
  isCompany: { weight: 2.5, test: ({ name }) => kinds.isCompanyName(name) },
  hasBusinessType: { weight: 2, test: ({ name, source }) => source !== 'website' && hasBusinessType(name) },
  matchesDomain: { weight: 2, test: (name, layout) => isUnmarked(name) && position.isInDomain(name, layout) },
  isDocumentSeller: { weight: 3, test: ({ source }, { medium }) => source === 'sellerLabel' && medium === 'document' },
  headsAddressBlock: { weight: 3, test: position.headsAddressBlock },
  headsSellerBlock: { weight: 2.5, test: position.headsSellerBlock },
  hasBranchOnRow: { weight: 3.5, test: position.hasBranchOnRow },
  precedesContact: { weight: 1, test: (name, layout) => [0, 1, 2, 3].includes(layout.contactRowIndex - name.rowIndex) },
  isOnlyRowAboveContact: { weight: 0.5, test: position.isOnlyRowAboveContact },
  isFarAboveContact: { weight: -2, test: position.isFarAboveContact },
  followsContact: { weight: -3.5, test: (name, layout) => followsRow(name, layout, layout.contactRowIndex) },
  // A date on the first row is printed above the header, not below it.
  followsDateRow: { weight: -1.5, test: (name, layout) => followsRow(name, layout, layout.dateRowIndex || Infinity) },
  isFieldValue: { weight: -6, test: (name, layout) => isUnmarked(name) && position.followsLabel(name, layout) },
  isTagline: { weight: -4, test: position.isTagline },
  isLocality: { weight: -5, test: (name, layout) => isUnmarked(name) && position.isLocality(name, layout) },
  isBranch: { weight: -3, test: position.isBranchWithoutBrand },
  isInstitution: { weight: -5, test: ({ name }) => isInstitution(name) },
  isGeneric: { weight: -5, test: ({ name }) => kinds.isGenericName(name) },
  isSlogan: { weight: -5.25, test: ({ name, text }) => kinds.isSlogan(name) || text.startsWith(`${name}!`) },
  isShort: { weight: -2.5, test: ({ name }) => kinds.SHORT_NAME_PATTERN.test(name) },
  isNoise: { weight: -6, test: ({ name }) => kinds.isNoise(name) },
  hasIrregularSpelling: { weight: -1, test: ({ name }) => kinds.IRREGULAR_SPELLING_PATTERN.test(name) },
  isForeignScript: { weight: -5, test: ({ name }, { isLatinScript }) => isLatinScript && CJK_PATTERN.test(name) },
} satisfies Rules<SourcedName, ReceiptLayout>;

export type StoreNameCandidate = Scored<SourcedName, typeof STORE_NAME_RULES>;

/** A document opens with headings, and a Japanese one with the buyer, so coming first says less there. */
function canBeFirstName({ source, score, rowIndex }: StoreNameCandidate, layout: ReceiptLayout): boolean {
  if (source === 'website' || !layout.headerRows.some(({ index }) => index === rowIndex)) return false;
  if (layout.medium !== 'document' || rowIndex === 0) return score >= MIN_FIRST_NAME_SCORE;
  return layout.isLatinScript && score >= MIN_FIRST_DOCUMENT_NAME_SCORE;
}

/** Returns a candidate for each of `names`, which are ordered from top to bottom; most likely first. */
export function rankStoreNames(names: SourcedName[], layout: ReceiptLayout): StoreNameCandidate[] {
  const candidates = names.map((name) => {
    const candidate = applyRules(STORE_NAME_RULES, name, layout);
    const deficit = Math.min(getConfidenceDeficit(name.spelling, layout), MAX_CONFIDENCE_DEFICIT);
    candidate.score += NAME_SOURCES[name.source].weight + deficit * CONFIDENCE_DEFICIT_WEIGHT;
    return candidate;
  });
  const firstName = candidates.find((candidate) => canBeFirstName(candidate, layout));
  if (firstName) firstName.score += FIRST_NAME_WEIGHT;
  return rankCandidates(candidates);
}
