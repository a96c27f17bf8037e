import { foldText, matchesAny } from '../text';
import {
  BRANCH_KEYWORDS,
  BUSINESS_TYPE_SUFFIX_KEYWORDS,
  GENERIC_NAME_KEYWORDS,
  SHOP_TYPE_SUFFIX_KEYWORDS,
} from './keywords';

export const MALAYSIAN_COMPANY_PATTERN = /\bS[DB]N\b|BHD\b|S\/B\b|\bBERHAD\b/i;
export const CJK_COMPANY_PATTERN =
  /(?:株式|有限|合同)[会會]社|\([株有]\)|(?:財団|社団|医療|学校)法人|協同組合|有限(?:责任)?公司/;
const ENGLISH_COMPANY_PATTERN = /(?:LTD|\b(?:LIMITED|INC|LLC|PLC|PLT|CORP|CO|COMPANY|ENTERPRISES?|TRADING))\.?$/i;
// SS is a service station. These endings need a word boundary, which folded text does not have.
const LATIN_BRANCH_PATTERN = /[^\w ] ?S ?S\)?$|\b(?:BRANCH|OUTLET|MALL|PLAZA)$/i;

const JAPANESE_SENTENCE_PATTERNS = Object.values({
  punctuation: /[、。]|[^ -~][!?]/,
  particles: /を|として$|(?:[^ぁ-ん][のとでにはが](?![ぁ-ん]).*){3}/,
  description: /お店|の店$|屋さん$|専門店$|毎[日週月]|創業/,
  predicate: /\p{Script=Han}[いくるに]$/u,
});
const ENGLISH_SENTENCE_PATTERNS = Object.values({
  punctuation: /[!?]|[a-z]{5}\.$/i,
  sentenceCase: /^[A-Za-z][a-z']+(?:[,.]? [a-z']+)+\W?$|[a-z]{4}\. [A-Z][a-z]+ [a-z]/,
});
const TAGLINE_PATTERN = /\b(?:YOU|YOUR|WE|OUR)\b.{5}|\b(?:SINCE|EST\.?) ?\d{4}|^FREE /i;

export function isCompanyName(name: string): boolean {
  return matchesAny(name, [CJK_COMPANY_PATTERN, ENGLISH_COMPANY_PATTERN, MALAYSIAN_COMPANY_PATTERN]);
}

/** 渋谷店 is a branch, whereas 青果店 is a kind of shop. */
export function isBranchName(name: string): boolean {
  const foldedName = foldText(name);
  return (
    LATIN_BRANCH_PATTERN.test(name) || (BRANCH_KEYWORDS.test(foldedName) && !SHOP_TYPE_SUFFIX_KEYWORDS.test(foldedName))
  );
}

/** Returns whether `name` consists only of words for a kind of business or a legal form. */
export function isGenericName(name: string): boolean {
  return foldText(name).replace(GENERIC_NAME_KEYWORDS, '') === '';
}

export function isSlogan(text: string): boolean {
  if (matchesAny(text, JAPANESE_SENTENCE_PATTERNS)) return true;
  const hasNameWord = isCompanyName(text) || BUSINESS_TYPE_SUFFIX_KEYWORDS.test(foldText(text));
  return TAGLINE_PATTERN.test(text)
    ? !isCompanyName(text)
    : !hasNameWord && matchesAny(text, ENGLISH_SENTENCE_PATTERNS);
}
