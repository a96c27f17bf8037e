import { closest, distance } from 'fastest-levenshtein';

import { foldText, matchesAny, removeMatches } from '../text';
import * as keywords from './keywords';

type NonTotalRole = keyof typeof keywords.NON_TOTAL_KEYWORDS;
export type AmountRole = NonTotalRole | 'payment' | 'total' | 'genericAmount' | 'item';

export interface Label {
  /** The folded letters of the label, with misread keywords corrected and item counts removed. */
  label: string;
  role: AmountRole;
}

// Applied in order, before folding.
const LABEL_REPLACEMENTS: [RegExp, string][] = [
  // Wide type is read as the two halves of each character.
  [/[言信] ?[十計计]/g, '計'],
  [/禾兑/g, '税'],
  [/客[頁真]/g, '額'],
  [/[含台盒今令] ?[計计]|合 ?[言訃討針診十什汁]/g, '合計'],
  [/小 ?[言訃討針十]/g, '小計'],
  [/お.か?り(?=合計)/, 'お預り'],
  [/T[O0]TA[1I!|]|\b(?:\w?[O0]TAL|T\w?TAL|TO\w?AL|TOT\w?L|TOTA\w?)\b/gi, 'TOTAL'],
  // The items of one tax rate: 8%合計.
  [/^\(? ?\d\d?(?:\.0+)? ?% ?(?:税込)?(?:合計|金額)/, '小計'],
  // Words that only contain a keyword.
  [/\b(?:TAXI|CASHEWS?|CASHIER|CASHMERE|EXCHANGE|OIL CHANGE)\b/gi, 'ITEM'],
  [/DISCOVER/gi, 'CREDIT'],
];
// What remains of 合計 when one character is misread or lost. Arithmetic must confirm it.
const HALF_TOTAL_PATTERN = /^(?:合.?|.?計|十)$/;
// A shorter label is one edit away from too many other words.
const CORRECTABLE_LABEL_PATTERN = /^.{4}|^[^A-Z]{3}/;

const ITEM_COUNT_PATTERNS = [/\d+ ?(?:点|(?:ITEM|UNIT)\(?S?\)?)/gi, /(?:ITEM\(?S?\)?|QTY|件数|数量)[ :.]*\d+/gi];
// Applied to folded text. These phrases say what a total contains, and do not turn it into a tax or a discount.
const INCLUSION_PATTERNS = [
  /(?:INC[A-Z]{0,8}?|WITH|AFTER|PLUS)(?:GST|SST|VAT|TAX(?:ES)?|SERVICE(?:CHARGE)?)|(?:GST|SST|VAT|TAX)INC(?:L(?:USIVE|UDED)?)?(?!.*TOTAL)/,
  /AFTER[A-Z]+|ROUNDED|(?:値引|割引)き?後|(?:优惠|折扣?)后/,
  /(?:消費)?税込み?|(?<=計)内税$|含税/,
];
const NON_TOTAL_ROLES = Object.keys(keywords.NON_TOTAL_KEYWORDS) as NonTotalRole[];
const TOTAL_WORD_PATTERNS = [RegExp(keywords.TOTAL_KEYWORDS, 'g'), RegExp(keywords.TOTAL_QUALIFIER_KEYWORDS, 'g')];
// OCR adds a stray character or two to a label, such as a misread currency symbol. Two Latin letters are a word.
const STRAY_TEXT_PATTERN = /^(?:.?|(?![A-Z]{2})..)$/;

function findKeywordRole(label: string): AmountRole | undefined {
  const nonTotalRole = NON_TOTAL_ROLES.find((role) => keywords.NON_TOTAL_KEYWORDS[role].test(label));
  if (nonTotalRole) return nonTotalRole;
  if (keywords.PAYMENT_KEYWORDS.test(label) && !keywords.AMOUNT_DUE_KEYWORDS.test(label)) return 'payment';
  if (keywords.TOTAL_KEYWORDS.test(label)) {
    // An unknown word makes it a partial total (FOOD TOTAL) or a product name.
    const unknownText = removeMatches(label, TOTAL_WORD_PATTERNS);
    return STRAY_TEXT_PATTERN.test(unknownText) ? 'total' : 'genericAmount';
  }
  return matchesAny(label, [keywords.GENERIC_AMOUNT_KEYWORDS, HALF_TOTAL_PATTERN]) ? 'genericAmount' : undefined;
}

function classifyLabel(label: string): AmountRole {
  if (keywords.GROSS_TOTAL_KEYWORDS.test(label)) return 'total';
  return findKeywordRole(removeMatches(label, INCLUSION_PATTERNS)) ?? findKeywordRole(label) ?? 'item';
}

/** Returns what an amount beside `labelText` is. An unknown label is read as a common one that is one edit away. */
export function parseLabel(labelText: string): Label {
  const text = LABEL_REPLACEMENTS.reduce((result, [pattern, keyword]) => result.replace(pattern, keyword), labelText);
  const label = foldText(removeMatches(text, ITEM_COUNT_PATTERNS)).replace(/\d/g, '');
  const role = classifyLabel(label);
  if ((role !== 'item' && role !== 'genericAmount') || !CORRECTABLE_LABEL_PATTERN.test(label)) return { label, role };
  const nearest = closest(label, keywords.COMMON_LABELS);
  return distance(label, nearest) === 1 ? { label: nearest, role: classifyLabel(nearest) } : { label, role };
}
