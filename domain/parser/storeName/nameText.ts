import { isAddress } from '../address';
import { findDateMatches } from '../date/formats';
import { foldText, matchesAny, removeMatches } from '../text';
import {
  BUSINESS_TYPE_SUFFIX_KEYWORDS,
  FIELD_LABEL_KEYWORDS,
  GENERIC_NAME_KEYWORDS,
  MESSAGE_KEYWORDS,
  SHOP_TYPE_SUFFIX_KEYWORDS,
  TITLE_KEYWORDS,
} from './keywords';

const MAX_STORE_NAME_LENGTH = 100;

export const MALAYSIAN_COMPANY_PATTERN = /\bS[DB]N\b|BHD\b|S\/B\b|\bBERHAD\b/i;
export const CJK_COMPANY_PATTERN =
  /(?:[株林抹]式|有限|合同)[会會]社|\([株有]\)|(?:財団|社団|医療|学校)法人|協同組合|有限(?:责任)?公司/;
const ENGLISH_COMPANY_PATTERN = /(?:LTD|\b(?:LIMITED|INC|LLC|PLC|PLT|CORP|CO|COMPANY|ENTERPRISES?|TRADING))\.?$/i;
const BRANCH_PATTERN =
  /(?:店|営業所|支社|売場|[^\w ] ?S ?S)\)?$|\b(?:BRANCH|OUTLET|MALL|PLAZA|SHOPPING CENT(?:ER|RE))$/i;

// Applied in order; each removes text that is printed on the same row as a name.
const ATTACHED_TEXT_PATTERNS = Object.values({
  title: /[<[(【]? ?領 ?[収收] ?[書証].*/,
  labelledPhoneNumber: /(?:\b(?:TEL|PHONE|PH|FAX)(?=\W*(?:\d|NO\b|FAX|$))|電話|电话|☎).*/i,
  phoneNumber: /\(?\d{2,5}[-) ]{1,2}\d{2,4}[- ]?\d{4}.*/,
  afterLegalForm:
    /(?<=\b(?:BHD|S\/B|BERHAD)\b\.?)[^.].*|(?<=\S(?:..会社|\([株有]\))) .*|(?<=^(?:..会社|\([株有]\)) ?[^\w ]{2,}) .*/i,
  registrationNumber: /\(? ?(?:CO\.? ?(?:NO|REG)[.: ]*)?\b[A-Z]{0,2}\d{5,}[- ]?[A-Z]? ?\)?$/i,
  customerService: /お客様相.*|お問い?合.*/,
  ownerLabel: /^.*\b(?:(?:OWNED|OPERATED|MANAGED) BY|DIMILIKI(?: OLEH)?)/i,
  storeNumber: /(?:\b(?:STORE|UNIT) ?)?(?:#|\bNO\.) ?\d+.*|\bSTORE ?\d+$|\(\d+\)$/i,
  leadingDecoration: /^[^\p{L}\p{N}(]+/u,
  misreadEmblem: /^[A-Z] (?=[^ -~]{3})/i,
  trailingDecoration: /(?<=[\p{L}\p{N}).])[^\p{L}\p{N}).]+$/u,
});
const BRANCH_SUFFIX_PATTERN = /(?<=\S\S)(?: \S+(?:店|営業所)| ?\(\S+店\))$/;
// 領収書 is set in wide type, of which OCR often reads one character.
const MISREAD_TITLE_PATTERN = /^(?:.?領.{1,2}|.?収.{0,2}|..[証書]|..?言正)$/;
const LETTER_SPACING_PATTERN = /^(?:\S ){2,}\S$|(?:^| )[^ -~] [^ -~](?: |$)/;

const NON_NAME_PATTERNS = Object.values({
  website: /www\W|https?:|\w@\w+ ?\.|\w\.(?:com|net|org|co\.|jp|cn|ca\b)/i,
  time: /\d:\d\d|\d ?[AP]M\b|\d[時年月]/i,
  number: /[$£¥€] ?\d|No ?\d|\d\.\d\d\b|\d ?[円元%]|\d{5}/,
  numberedField:
    /^(?:[O0]RDER|TABLE|TBL|CHECK|CHK|STORE|REG|TILL|TRANS|GUESTS?|TICKET|POS|ST|NO)\W*[A-Z]{0,2}-?\d|^\d+ ?GUEST/i,
  registration: /\b(?:CO|REG|VAT|ROC|BR)\W{0,2}(?:NO|REG)\b/i,
  labelledField: /\S ?:/,
});
const JAPANESE_SENTENCE_PATTERNS = Object.values({
  punctuation: /[、。]|[^ -~][!?]/,
  particles: /を|として$|(?:[^ぁ-ん][のとでにはが](?![ぁ-ん]).*){3}/,
  description: /お店$|の店$|屋さん$|毎日/,
  predicate: /\p{Script=Han}[いくるに]$/u,
});
const ENGLISH_SENTENCE_PATTERNS = Object.values({
  punctuation: /[!?]|[a-z]{5}\.$/i,
  sentenceCase: /^[A-Za-z][a-z']+(?:[,.]? [a-z']+)+\W?$|[a-z]{4}\. [A-Z][a-z]+ [a-z]/,
});
const TAGLINE_PATTERN = /\b(?:YOU|YOUR|WE|OUR)\b.{5}|\b(?:SINCE|EST\.?) ?\d{4}/i;
const MIN_LETTER_RATIO = 0.5;

export function isCompanyName(name: string): boolean {
  return matchesAny(name, [CJK_COMPANY_PATTERN, ENGLISH_COMPANY_PATTERN, MALAYSIAN_COMPANY_PATTERN]);
}

/** 渋谷店 is a branch, whereas 青果店 is a kind of shop. */
export function isBranchName(name: string): boolean {
  return BRANCH_PATTERN.test(name) && !SHOP_TYPE_SUFFIX_KEYWORDS.test(foldText(name));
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

function isPossibleName(name: string): boolean {
  const foldedName = foldText(name);
  const letterCount = foldedName.replace(/\d/g, '').length;
  if (letterCount < 2 || letterCount < name.replaceAll(' ', '').length * MIN_LETTER_RATIO) return false;
  if (matchesAny(name, NON_NAME_PATTERNS) || findDateMatches(name).length > 0) return false;
  return (
    MALAYSIAN_COMPANY_PATTERN.test(name) ||
    !matchesAny(foldedName, [TITLE_KEYWORDS, MESSAGE_KEYWORDS, FIELD_LABEL_KEYWORDS, MISREAD_TITLE_PATTERN])
  );
}

/** Returns `text` without a title, phone number, store number, branch or decoration, or null if no name remains. */
export function extractStoreName(text: string): string | null {
  let name = removeMatches(text, ATTACHED_TEXT_PATTERNS).trim();
  if (LETTER_SPACING_PATTERN.test(name)) name = name.replaceAll(' ', '');
  if (isBranchName(name)) name = name.replace(BRANCH_SUFFIX_PATTERN, '');
  if (!isPossibleName(name) || (isAddress(text) && !isCompanyName(name))) return null;
  return name.slice(0, MAX_STORE_NAME_LENGTH).trim();
}
