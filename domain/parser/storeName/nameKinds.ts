import { foldText, matchesAny, separateWords } from '../text';
import { BRANCH_KEYWORDS, endsInBusinessType, GENERIC_NAME_KEYWORDS, STORE_TYPE_SUFFIX_KEYWORDS } from './keywords';

export const LEGAL_FORMS = 'LTD|LIMITED|INC|LLC|LLP|PLC|PBC|GMBH|BHD';
const COMPANY_PATTERNS = [
  /(?:株式|有限|合同)[会會]社|\([株有]\)|(?:財団|社団|医療|学校)法人|協同組合|有限(?:责任)?公司/,
  new RegExp(`\\w\\W{1,3}(?:${LEGAL_FORMS})\\b(?!\\W*(?:VAT|GST|TAX|TIME))`, 'i'),
  /(?:LTD|LLC|INC\.|\b(?:CORP(?:ORATION)?|CO|COMPANY))\.?$/i,
];
// SS is a service station. These endings need a word boundary, which folded text does not have.
const LATIN_BRANCH_PATTERN =
  /[^\w ] ?S ?S\)?$|\b(?:BRANCH|OUTLET|MALL|PLAZA|AIRPORT|SQUARE|DOWNTOWN|CENT[ER]{2}|VILLAGE|COURT|STREET|ROAD|AVENUE)$/i;

export const DESCRIPTION_PATTERN =
  /^(?:AMERICAN|ASIAN|CHINESE|GREEK|INDIAN|ITALIAN|JAPANESE|KOREAN|MEXICAN|THAI|VIETNAMESE|VEGETARIAN|FAMILY |FINE )/i;
// Three capitals are usually an abbreviation, and anything else this short is usually noise.
export const SHORT_NAME_PATTERN = /^(?![A-Z][A-Z&][A-Z]$)(?:[ -~]{1,3}|.{1,2})$/;
// A digit inside or after a word, or a change of case that names rarely have.
export const IRREGULAR_SPELLING_PATTERN =
  /[A-Za-z]\d[A-Za-z]|[A-Za-z]{3}\d+$|[A-Z]{2}[a-z](?![a-z]{2})|\b[a-z]{2,}[A-Z]|^[a-z]{1,3} [A-Z]{2}/;

/** What OCR reads in a picture. */
export const NOISE_PATTERNS = Object.values({
  symbol: /[^\p{L}\p{N} &'’.,()・·/@+×®★☆-]/u,
  strayCharacterInLatinWord: /[A-Z][@ぁ-ヶ一-鿿][A-Z]/,
  looseCharacters: /^[^ -~]{1,2} ?[a-z]{1,2}$|^[a-z]{1,2} ?[^ -~]{1,2}$/,
  strokes: /^[ーンッャュョ]|[ー一二]{2}/,
});
const JAPANESE_SENTENCE_PATTERNS = Object.values({
  punctuation: /[、。]|[^ -~][!?]/,
  particles: /を|として$|(?:[^ぁ-ん][のとでにはが](?![ぁ-ん]).*){3}/,
  list: /[一-鿿]・.+・/,
  description:
    /お店|の店$|屋さん$|専門店$|毎[日週月]|創業|いつも|安心|新鮮|笑顔|[暮く]らし|こだわり|あなた|地域|応援|フェア$|感謝/,
  predicate: /\p{Script=Han}[いくるにけえ]$|しい$|まで$|から$/u,
});
const ENGLISH_SENTENCE_PATTERNS = Object.values({
  punctuation: /[!?]|[a-z]{4}\.$| .+ [A-Z]{4,}\.$/,
  sentenceCase: /^[A-Za-z][a-z']+(?:[,.]? [a-z']+)+\W?$|[a-z]{4}\. [A-Z][a-z]+ [a-z]/,
});
const TAGLINE_PATTERNS = Object.values({
  pronoun: /\b(?:YOU|YOUR|WE|OUR|EVERY)\b.{5}/i,
  foundingYear: /\b(?:SINCE|EST\.?) ?\d{4}/i,
  opening:
    /^(?:FREE|WHERE|HOME OF|SERVING|PROUDLY|AUTHENTIC|JOIN|EARN|ENJOY|TRY|ASK|NOW|GET|SAVE|TEXT|VISIT|SCAN|HAPPY HOUR|AN?(?= \w{2,} ))\b /i,
});

export function isCompanyName(name: string): boolean {
  return matchesAny(separateWords(name), COMPANY_PATTERNS);
}

/** 渋谷店 is a branch, whereas 青果店 is a kind of store. */
export function isBranchName(name: string): boolean {
  const foldedName = foldText(name);
  if (LATIN_BRANCH_PATTERN.test(separateWords(name))) return true;
  return BRANCH_KEYWORDS.test(foldedName) && !STORE_TYPE_SUFFIX_KEYWORDS.test(foldedName);
}

/** Returns whether `name` consists only of words for a kind of business or a legal form. */
export function isGenericName(name: string): boolean {
  return foldText(name).replace(GENERIC_NAME_KEYWORDS, '') === '';
}

export function isSlogan(text: string): boolean {
  if (matchesAny(text, JAPANESE_SENTENCE_PATTERNS)) return true;
  const isSentence = matchesAny(text, ENGLISH_SENTENCE_PATTERNS) && !endsInBusinessType(text);
  return (isSentence || matchesAny(separateWords(text), TAGLINE_PATTERNS)) && !isCompanyName(text);
}
