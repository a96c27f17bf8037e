import { foldText, removeMatches } from '../text';
import * as keywords from './keywords';

export type AmountRole =
  | 'total'
  | 'genericAmount'
  | 'subtotal'
  | 'tax'
  | 'discount'
  | 'surcharge'
  | 'rounding'
  | 'cash'
  | 'payment'
  | 'redemption'
  | 'change'
  | 'unrelated'
  | 'item';

// The first match wins. All of these outrank a total keyword in the same label: 税合計, お預り合計, TOTAL SAVINGS.
const NON_TOTAL_ROLES: [AmountRole, RegExp][] = [
  ['redemption', keywords.REDEMPTION_KEYWORDS],
  ['unrelated', keywords.UNRELATED_KEYWORDS],
  ['change', keywords.CHANGE_KEYWORDS],
  ['subtotal', keywords.SUBTOTAL_KEYWORDS],
  ['discount', keywords.DISCOUNT_KEYWORDS],
  ['rounding', keywords.ROUNDING_KEYWORDS],
  ['tax', keywords.TAX_KEYWORDS],
  ['surcharge', keywords.SURCHARGE_KEYWORDS],
  ['cash', keywords.CASH_KEYWORDS],
];

const MISREAD_KEYWORDS: [RegExp, string][] = [
  [/[A-Z17][O0]TA[L1I]\b|T\wTAL|T[O0]\wAL\b|T[O0]T\wL|T[O0]TA[L1I!|]|\bT[O0]T[AL]\w?\b|\b[O0]TAL\b/gi, 'TOTAL'],
  [/\b(?:S\wB|SU\w|\w?UB)[ -]?TOTAL/gi, 'SUBTOTAL'],
  [/[含台盒今令] ?[計计]|合 ?[言訃討針診十什汁]十?/g, '合計'],
  [/小 ?[言訃討針十]十?/g, '小計'],
  [/言十/g, '計'],
  [/お[予頂項須頭]頁?か?り/g, 'お預り'],
];
// 8%合計 sums the items of one tax rate.
const TAX_RATE_TOTAL_PATTERN = /^\(? ?\d\d?(?:\.0+)? ?% ?(?:税込)?合計/;

const ITEM_COUNT_PATTERNS = [/\d+ ?(?:点|(?:ITEM|UNIT)\(?S?\)?)/gi, /(?:ITEM\(?S?\)?|QTY|件数|数量)[ :.]*\d+/gi];
// Applied to folded text. These phrases say what a total contains, and do not turn it into a tax or a discount.
const INCLUSION_PATTERNS = [
  /(?:INC[A-Z]{0,8}?|WITH|AFTER|PLUS)(?:GST|SST|VAT|TAX(?:ES)?|SERVICE(?:CHARGE)?)|(?:GST|SST|VAT|TAX)INC(?:L(?:USIVE|UDED)?)?(?!.*TOTAL)/,
  /AFTER[A-Z]+|ROUNDED|(?:値引|割引)き?後|(?:优惠|折扣?)后/,
  /(?:消費)?税込み?|(?<=計)内税$|含税|価税/,
];
const ALL_TOTAL_KEYWORDS = new RegExp(keywords.TOTAL_KEYWORDS, 'g');
// OCR adds a stray character or two to a label, such as a misread currency symbol. Two Latin letters are a word.
const STRAY_TEXT_PATTERN = /^(?:.?|(?![A-Z]{2})..)$/;

/** Returns the letters of `labelText`, folded, with misread keywords corrected and item counts removed. */
export function normalizeLabel(labelText: string): string {
  const correctedText = MISREAD_KEYWORDS.reduce(
    (text, [pattern, keyword]) => text.replace(pattern, keyword),
    labelText,
  );
  const labelWords = removeMatches(correctedText, ITEM_COUNT_PATTERNS).replace(TAX_RATE_TOTAL_PATTERN, '小計');
  return foldText(labelWords).replace(/\d/g, '');
}

function findKeywordRole(label: string): AmountRole | undefined {
  const nonTotalRole = NON_TOTAL_ROLES.find(([, pattern]) => pattern.test(label));
  if (nonTotalRole) return nonTotalRole[0];
  if (keywords.PAYMENT_KEYWORDS.test(label) && !keywords.AMOUNT_DUE_KEYWORDS.test(label)) return 'payment';
  if (keywords.TOTAL_KEYWORDS.test(label)) {
    // An unknown word makes it a partial total (FOOD TOTAL) or a product name.
    const unknownText = removeMatches(label, [ALL_TOTAL_KEYWORDS, keywords.TOTAL_QUALIFIER_KEYWORDS]);
    return STRAY_TEXT_PATTERN.test(unknownText) ? 'total' : 'genericAmount';
  }
  return keywords.GENERIC_AMOUNT_KEYWORDS.test(label) ? 'genericAmount' : undefined;
}

/** Returns what an amount beside `label` is. `label` is a result of `normalizeLabel`. */
export function classifyLabel(label: string): AmountRole {
  return findKeywordRole(removeMatches(label, INCLUSION_PATTERNS)) ?? findKeywordRole(label) ?? 'item';
}
