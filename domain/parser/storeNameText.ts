import { isAddress } from './address';
import { findDateMatches } from './dateFormats';
import {
  BUSINESS_TYPE_SUFFIX_KEYWORDS,
  FIELD_LABEL_KEYWORDS,
  MESSAGE_KEYWORDS,
  TITLE_KEYWORDS,
} from './storeNameKeywords';
import { foldText, matchesAny, removeMatches } from './text';

const MAX_STORE_NAME_LENGTH = 100;

export const MALAYSIAN_COMPANY_PATTERN = /\bS[DB]N\b|\bBHD\b|\bS\/B\b|\bBERHAD\b/i;
const COMPANY_PATTERN =
  /(?:株式|有限|合同)[会會]社|\([株有]\)|有限(?:责任)?公司|\b(?:LTD|LIMITED|INC|LLC|PLC|PLT|CORP|CO)\b\.?$/i;
const BRANCH_PATTERN = /(?:店|営業所|支社|売場)\)?$|\b(?:BRANCH|OUTLET|MALL|PLAZA|SHOPPING CENT(?:ER|RE))\)?$/i;

// Applied in order; each removes text that is printed on the same row as a name.
const ATTACHED_TEXT_PATTERNS = [
  /[<[(【]? ?領 ?[収收] ?[書証] ?[>\])】]?(?= |$)/,
  /(?:\b(?:TEL|PHONE|PH|FAX)(?![A-Z])|電話|电话|☎).*/i,
  /\(?\d{2,5}[-) ]{1,2}\d{2,4}[- ]?\d{4}.*/,
  /(?<=\b(?:BHD|S\/B|BERHAD)\b\.?)[^.].*/i,
  /\(? ?(?:CO\.? ?(?:NO|REG)[.: ]*)?\b[A-Z]{0,2}\d{5,}[- ]?[A-Z]? ?\)?$/i,
  /(?:\b(?:STORE|RESTAURANT|UNIT) ?)?(?:#|\bNO\.) ?\d+.*|\bSTORE ?\d+$|\(\d+\)$/i,
  /お客様相.*|(?:を|の)ご利用.*|[へに]ようこそ.*/,
  /^[^\p{L}\p{N}(&]+/u,
  /(?<=[\p{L}\p{N}).])[^\p{L}\p{N}).]+$/u,
];
const BRANCH_SUFFIX_PATTERN = /(?<=\S\S)(?: \S{2,}店| ?\(\S+店\))$/;
const LETTER_SPACING_PATTERN = /^(?:\S ){2,}\S$/;

const NON_NAME_PATTERNS = [
  /www\W|https?:|\w@\w+\.|\.(?:com|net|org|co|jp|cn|ca)\b/i,
  /\d:\d\d|\d ?[AP]M\b|\d[時年月]/i,
  /[$£¥€] ?\d|\d\.\d\d\b|\d ?[円元%]|\d{5}/,
  /^(?:ORDER|TABLE|TBL|CHECK|CHK|STORE|REG|TILL|TRANS|GUESTS?|TICKET|POS|ST)\W*\d/i,
  /\S ?:/,
];
const MIN_LETTER_RATIO = 0.5;

export function isCompanyName(name: string): boolean {
  return matchesAny(name, [COMPANY_PATTERN, MALAYSIAN_COMPANY_PATTERN]);
}

/** 渋谷店 is a branch, whereas 青果店 is a kind of business. */
export function isBranchName(name: string): boolean {
  return BRANCH_PATTERN.test(name) && !BUSINESS_TYPE_SUFFIX_KEYWORDS.test(foldText(name));
}

export function isMessage(text: string): boolean {
  return MESSAGE_KEYWORDS.test(foldText(text));
}

function isPossibleName(name: string): boolean {
  const foldedName = foldText(name);
  const letterCount = foldedName.replace(/\d/g, '').length;
  if (letterCount < 2 || letterCount < name.replaceAll(' ', '').length * MIN_LETTER_RATIO) return false;
  if (MALAYSIAN_COMPANY_PATTERN.test(name)) return true;
  return (
    !matchesAny(foldedName, [TITLE_KEYWORDS, MESSAGE_KEYWORDS, FIELD_LABEL_KEYWORDS]) &&
    !matchesAny(name, NON_NAME_PATTERNS) &&
    findDateMatches(name).length === 0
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
