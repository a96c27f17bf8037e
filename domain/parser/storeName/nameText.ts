import { MAX_STORE_NAME_LENGTH } from '@/domain/records';

import { isAddress } from '../address';
import { findDateMatches } from '../date/formats';
import { buildPhrase, type Phrase } from '../rows/phrases';
import { foldText, matchesAny, removeMatches } from '../text';
import { isFieldLabel, isMessage, isTitle } from './keywords';
import { isBranchName, isCompanyName, isSlogan, LEGAL_FORMS } from './nameKinds';

/** A text that can be the store name, and the phrase in which it is printed. */
export interface PrintedName extends Phrase {
  name: string;
  /** The phrase that `name` is spelled as in: its own, unless that was misread. */
  spelling: Phrase;
}

// Applied in order; each removes text that is printed on the same row as a name.
const ATTACHED_TEXT_PATTERNS = Object.values({
  title: /[<[(【]? ?領 ?[収收] ?[書証].*|(?:行程|结账|预结)单$/,
  labelledPhoneNumber: /(?:\b(?:TEL|PHONE|PH|FAX)(?=\W*(?:\d|NO\b|FAX|$))|電話|电话|☎).*/i,
  phoneNumber: /\(?\d{2,5}[-) ]{1,2}\d{2,4}[- ]?\d{4}.*/,
  afterLegalForm: new RegExp(`(?<=\\w\\W{1,3}(?:${LEGAL_FORMS})\\b\\.?)[^.].*`, 'i'),
  afterJapaneseLegalForm: /(?<=\S(?:..会社|\([株有]\)))(?: .*|.+(?:店|所|支社|部|カンパニー|S ?S)$)/,
  afterJapaneseCompanyName: /(?<=^(?:..会社|\([株有]\)) ?[^\w ]{2,}) .*/,
  location: /(?<=[A-Z]{3}) - [A-Z ]+$/i,
  storeNumber: /(?:\b(?:STORE|UNIT) ?)?(?:#|NO[.:]) ?\d+.*|\bSTORE ?\d+$|\d{3,}店$|(?:\(\d+\)| (?!19|20)\d{4})$/i,
  registrationNumber: /\(? ?(?:CO\.? ?(?:NO|REG)[.: ]*)?\b[A-Z]{0,2}\d{5,7}(?:\d*(?:[- ]?[A-Z] ?\)?|\)))?$/i,
  maskedPersonName: /^\*+[^ -~]{1,2}(?:\(.*)?$/,
  customerService: /お客様相.*|お問い?合.*/,
  label: /^.*\b(?:OWNED|OPERATED|MANAGED) BY|^(?:会?社名|名称|(?:BUSINESS|COMPANY) NAME) ?:/i,
  leadingDecoration: /^[^\p{L}\p{N}(]+/u,
  misreadEmblem: /^[A-Z] (?=[^ -~]{3})/i,
  trailingDecoration: /(?<=[\p{L}\p{N}).])[^\p{L}\p{N}).:]+$/u,
});
// A letterhead has the name and the address on one line.
const LETTERHEAD_SUFFIX_PATTERN = /(?<=\w{3}\.?)(?: [|•·] |, \d+ [A-Z]).*/;
const BRANCH_SUFFIX_PATTERN = /(?<=\S\S)(?: \S+(?:店|営業所)| ?\(\S+店\))$/;
// 領収書 is set in wide type, of which OCR often reads one character.
const MISREAD_TITLE_PATTERN = /^(?:.?領.{1,2}|.?収.{0,2}|..[証書]|..?言正)$/;
const LETTER_SPACING_PATTERN = /^(?:\S ){2,}\S$/;

const NON_NAME_PATTERNS = Object.values({
  website: /www\W|https?:|\w@\w+ ?\.|^(?!\w+\.co(?:m|\.jp)$).*\w\.(?:com|net|org|co\.|jp|cn|ca\b)/i,
  time: /\d:\d\d|\d ?[AP]M\b|\d[時年月]/i,
  number: /[$£¥€] ?\d|No ?\d|\d\.\d\d\b|\d ?[円元%]|\d{5}/,
  quantity: /\d ?[点個枚名泊]$/,
  maskedCardNumber: /[X*]{5}/i,
  numberedField:
    /^(?:[O0]RDER|TABLE|TBL|CHECK|CHK|STORE|REG|TILL|TRANS|GUESTS?|TICKET|PAGE|POS|ST|NO)\W*[A-Z]{0,2}-?\d|^\d+ ?GUEST/i,
  registration: /\b(?:CO|REG|VAT|ROC|BR)\W{0,2}(?:NO|REG)\b/i,
  labelledField: /\S ?:/,
});
const MIN_LETTER_RATIO = 0.5;

function isPossibleName(name: string): boolean {
  const foldedName = foldText(name);
  const letterCount = foldedName.replace(/\d/g, '').length;
  if (letterCount < 2 || letterCount < name.replaceAll(' ', '').length * MIN_LETTER_RATIO) return false;
  if (matchesAny(name, NON_NAME_PATTERNS) || findDateMatches(name).length > 0) return false;
  if (isCompanyName(name) && !isSlogan(name)) return !isMessage(name);
  return !isTitle(name) && !isMessage(name) && !isFieldLabel(name) && !MISREAD_TITLE_PATTERN.test(foldedName);
}

/** Removes a title, phone number, store number, branch or decoration. Returns null if no name remains. */
export function extractStoreName(phraseText: string): string | null {
  const text = phraseText.replace(LETTERHEAD_SUFFIX_PATTERN, '');
  let name = removeMatches(text, ATTACHED_TEXT_PATTERNS).trim();
  if (LETTER_SPACING_PATTERN.test(name)) name = name.replaceAll(' ', '');
  if (isBranchName(name)) name = name.replace(BRANCH_SUFFIX_PATTERN, '');
  if (!isPossibleName(name) || (isAddress(text) && !isCompanyName(name))) return null;
  return name.slice(0, MAX_STORE_NAME_LENGTH).trim();
}

/** Returns the name in `text`, with those of `cells` that print it, as a list of at most one element. */
export function findPhraseNames({ text, cells, rowIndex }: Phrase): PrintedName[] {
  const name = extractStoreName(text);
  if (name === null) return [];
  const isInName = (part: string): boolean =>
    part !== '' && (foldText(name).includes(part) || part.includes(foldText(name)));
  const nameCells = cells.filter((cell) => isInName(foldText(cell.text)));
  const phrase = buildPhrase(nameCells.length > 0 ? nameCells : cells, rowIndex);
  return [{ ...phrase, name, spelling: phrase }];
}
